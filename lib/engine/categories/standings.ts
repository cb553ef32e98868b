import { CATEGORIES } from "@/constants/categories";
import { daysBetween } from "@/lib/engine/basics/days";
import {
  perCategory,
  portion,
  sumBy,
  sumOfCategories,
  totalOf,
  totalsByCategory,
} from "@/lib/engine/basics/money";
import { costsOf } from "@/lib/engine/entries/costs";
import { evenWeights, weighDays } from "@/lib/engine/limits/weights";
import {
  daysUntilIncome,
  plannedRange,
  spendable,
  withOpen,
} from "@/lib/engine/periods/period";
import type { Budget, Category, Day, Ledger, PerCategory } from "@/types";

import { allot, sharesOf } from "./shares";

export interface Outcome {
  category: Category;
  limit: number;
  spent: number;
  /** Negative when over. */
  left: number;
}

export interface Standing extends Outcome {
  percent: number;
  /** allotted + bills + movedIn − movedOut = limit */
  allotted: number;
  bills: number;
  movedIn: number;
  movedOut: number;
  /** What the bills leave of S, which the shares divide. */
  shared: number;
  /** The limit and the spending without the bills, which cancel in both. */
  dayToDay: { limit: number; spent: number };
}

export interface PacedStanding extends Standing {
  /** Where day-to-day spending would be tonight at the period's weighted pace. */
  pace: number;
  overPace: number;
  /** Never more than the whole period has left. */
  perDay: number;
}

export function standings(ledger: Ledger): PerCategory<Standing> {
  const costs = costsOf(ledger);
  const spending = totalsByCategory(costs);
  const bills = totalsByCategory(costs.filter(({ fixed }) => fixed));
  const shared = Math.max(0, spendable(ledger) - sumOfCategories(bills));
  const shares = sharesOf(ledger);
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
  const periodLeft =
    spendable(open) - sumBy(CATEGORIES, (name) => plain[name].spent);
  const daysLeft = daysUntilIncome(open.period, today);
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
      perDay: portion(
        Math.max(0, Math.min(standing.left, periodLeft)),
        1,
        daysLeft
      ),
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

/** Returns the same budget if its stored category limits are already right. */
export function storeCategoryLimits<Changed extends { open: Ledger }>(
  budget: Changed
): Changed {
  const current = standings(budget.open);
  const { categoryBudgets } = budget.open;
  if (categoryBudgets.every((b) => b.limit === current[b.category].limit))
    return budget;
  return withOpen(budget, {
    categoryBudgets: categoryBudgets.map((record) => ({
      ...record,
      limit: current[record.category].limit,
    })),
  });
}
