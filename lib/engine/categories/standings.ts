import { daysBetween } from "@/lib/engine/basics/dates";
import {
  perCategory,
  portion,
  sumOfCategories,
  totalOf,
  totalsByCategory,
} from "@/lib/engine/basics/money";
import { costsOf } from "@/lib/engine/entries/costs";
import { evenWeights, weighDays } from "@/lib/engine/limits/daily-limits";
import { keptBy, plannedRange, spendable } from "@/lib/engine/periods/period";
import type { Budget, Category, Day, Ledger, PerCategory } from "@/types";

import { allot } from "./shares";

export interface Outcome {
  category: Category;
  limit: number;
  spent: number;
  /** Negative when over. */
  left: number;
  bills: number;
  /** The limit and the spending without the bills, which cancel in both. */
  dayToDay: { limit: number; spent: number };
}

export interface Standing extends Outcome {
  percent: number;
  /** allotted + bills + movedIn − movedOut = limit */
  allotted: number;
  movedIn: number;
  movedOut: number;
  /** What the bills leave of S, which the shares divide. */
  shared: number;
}

export interface PacedStanding extends Standing {
  /** Where day-to-day spending would be tonight at the period's weighted pace. */
  pace: number;
  overPace: number;
}

export function standings(ledger: Ledger): PerCategory<Standing> {
  const costs = costsOf(ledger);
  const spending = totalsByCategory(costs);
  const bills = totalsByCategory(costs.filter(({ fixed }) => fixed));
  const shared = Math.max(
    0,
    spendable(ledger) - keptBy(ledger) - sumOfCategories(bills)
  );
  const { shares } = ledger.period;
  const allotments = allot(shared, shares);
  return perCategory((category) => {
    const moved = (side: "fromCategory" | "toCategory") =>
      totalOf(ledger.transfers.filter((move) => move[side] === category));
    const movedIn = moved("toCategory");
    const movedOut = moved("fromCategory");
    const dayToDay = {
      limit: allotments[category] + movedIn - movedOut,
      spent: spending[category] - bills[category],
    };
    return {
      category,
      percent: shares[category],
      allotted: allotments[category],
      bills: bills[category],
      movedIn,
      movedOut,
      shared,
      dayToDay,
      limit: dayToDay.limit + bills[category],
      spent: spending[category],
      left: dayToDay.limit - dayToDay.spent,
    };
  });
}

export function pacedStandings(
  { open, settings }: Budget,
  today: Day
): PerCategory<PacedStanding> {
  const plain = standings(open);

  const range = plannedRange(open.period);
  const end = daysBetween(range.first, range.last);
  const tonight = Math.min(end, daysBetween(range.first, today));
  const weighed = weighDays(range, settings);
  const W = weighed(0, end) === 0 ? evenWeights : weighed;

  return perCategory((category) => {
    const standing = plain[category];
    const { limit, spent } = standing.dayToDay;
    const pace = portion(Math.max(0, limit), W(0, tonight), W(0, end));
    return {
      ...standing,
      pace,
      overPace: Math.max(0, spent - pace),
    };
  });
}

/** How far a change leaves a category over, if it made that worse; else 0. */
export function newOverrun(
  before: Ledger,
  after: Ledger,
  category: Category
): number {
  const { left } = standings(after)[category];
  return left < Math.min(0, standings(before)[category].left) ? -left : 0;
}

/** The category that a change has just put over, by most. A bill can do that to any of them. */
export function newlyOver(before: Ledger, after: Ledger): Standing | undefined {
  const was = standings(before);
  return Object.values(standings(after))
    .filter(({ category, left }) => left < 0 && was[category].left >= 0)
    .sort((a, b) => a.left - b.left)[0];
}
