import { totalOf } from "@/lib/engine/basics/money";
import { costsOf, extrasOf, type Extras } from "@/lib/engine/entries/costs";
import {
  daysUntilIncome,
  isBill,
  spendable,
} from "@/lib/engine/periods/period";
import type { Budget, Day } from "@/types";

import { planToday } from "./daily-limits";
import { TENTHS } from "./weights";

/**
 * startBalance − savingsGoal + extras − bills − spentBefore = moneyLeft
 * floor((moneyLeft + debt) × weight / weightToEnd) = base
 * base − cut − shortfall = limit
 * With no money left there is nothing to share, and all from debt on is 0.
 */
export interface LimitTerms {
  startBalance: number;
  savingsGoal: number;
  extras: Extras;
  bills: number;
  spentBefore: number;
  moneyLeft: number;
  debt: number;
  toShare: number;
  daysLeft: number;
  weight: number;
  weightToEnd: number;
  /** Whether today gets a plain share of one day in `daysLeft`. */
  isEven: boolean;
  base: number;
  cut: number;
  /** What is taken off because the period has no more than this. */
  shortfall: number;
  limit: number;
}

export function limitTerms(budget: Budget, today: Day): LimitTerms | undefined {
  const day = planToday(budget, today);
  if (!day) return undefined;
  const { open } = budget;
  const { left, weight, weightToEnd } = day.morning;
  const bills = totalOf(costsOf(open).filter((cost) => isBill(cost, today)));
  const daysLeft = daysUntilIncome(open.period, today);
  const [debt, base] = left > 0 ? [day.morning.debt, day.base] : [0, 0];
  const cut = Math.min(day.cut, base);
  return {
    startBalance: open.period.startBalance,
    savingsGoal: open.period.savingsGoal,
    extras: extrasOf(open.receipts),
    bills,
    spentBefore: spendable(open) - bills - left,
    moneyLeft: left,
    debt,
    toShare: Math.max(0, left + debt),
    daysLeft,
    weight: weight / TENTHS,
    weightToEnd: weightToEnd / TENTHS,
    isEven: weight * daysLeft === weightToEnd,
    base,
    cut,
    shortfall: base - cut - day.limit,
    limit: day.limit,
  };
}
