import { daysBetween } from "@/lib/engine/basics/days";
import {
  perCategory,
  portion,
  sumBy,
  totalOf,
  totalsByCategory,
} from "@/lib/engine/basics/money";
import { weighDays } from "@/lib/engine/limits/weights";
import {
  billsIn,
  daysUntilIncome,
  plannedRange,
  spendable,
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
  /** allotted + movedIn − movedOut = limit */
  allotted: number;
  movedIn: number;
  movedOut: number;
}

export interface PacedStanding extends Standing {
  /** Where spending would be tonight at the period's weighted pace. */
  pace: number;
  aheadOfPace: number;
  perDay: number;
}

export function standings(ledger: Ledger): PerCategory<Standing> {
  const shares = sharesOf(ledger);
  const allotments = allot(spendable(ledger.period), shares);
  const spending = totalsByCategory(ledger.expenses);
  return perCategory((category) => {
    const moved = (side: "fromCategory" | "toCategory") =>
      totalOf(ledger.transfers.filter((move) => move[side] === category));
    const movedIn = moved("toCategory");
    const movedOut = moved("fromCategory");
    const limit = allotments[category] + movedIn - movedOut;
    return {
      category,
      percent: shares[category],
      allotted: allotments[category],
      movedIn,
      movedOut,
      limit,
      spent: spending[category],
      left: limit - spending[category],
    };
  });
}

export function pacedStandings(
  { open, settings }: Budget,
  today: Day
): PerCategory<PacedStanding> {
  const plain = standings(open);
  const bills = totalsByCategory(billsIn(open.expenses, today));
  const daysLeft = daysUntilIncome(open.period, today);
  const weighed = weighDays(plannedRange(open.period), settings);
  const weights = weighed.some(Boolean) ? weighed : weighed.map(() => 1);
  const daysSoFar = daysBetween(open.period.startDate, today) + 1;
  const weightSoFar = sumBy(weights.slice(0, daysSoFar), Number);
  const wholeWeight = sumBy(weights, Number);

  return perCategory((category) => {
    const standing = plain[category];
    // Bills count at once, so that rent does not look like haste.
    const dayToDay = Math.max(0, standing.limit - bills[category]);
    const pace = bills[category] + portion(dayToDay, weightSoFar, wholeWeight);
    return {
      ...standing,
      pace,
      aheadOfPace: Math.max(0, standing.spent - pace),
      perDay: portion(Math.max(0, standing.left), 1, daysLeft),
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

/** Returns the same ledger if its stored limits are already right. */
export function refreshCategoryLimits(ledger: Ledger): Ledger {
  const current = standings(ledger);
  const { categoryBudgets } = ledger;
  if (categoryBudgets.every((b) => b.limit === current[b.category].limit)) {
    return ledger;
  }
  return {
    ...ledger,
    categoryBudgets: categoryBudgets.map((record) => ({
      ...record,
      limit: current[record.category].limit,
    })),
  };
}
