import { totalOf } from "@/lib/engine/basics/money";
import {
  billsIn,
  daysUntilIncome,
  spendable,
} from "@/lib/engine/periods/period";
import type { Budget, Day } from "@/types";

import { planToday } from "./daily-limits";
import { TENTHS } from "./weights";

/**
 * startBalance − savingsGoal − bills − spentBefore = moneyLeft
 * floor(max(0, moneyLeft + debt) × weight / weightToEnd) = base
 * base − cut − shortfall = limit
 */
export interface LimitTerms {
  startBalance: number;
  savingsGoal: number;
  bills: number;
  spentBefore: number;
  moneyLeft: number;
  debt: number;
  toShare: number;
  daysLeft: number;
  weight: number;
  weightToEnd: number;
  base: number;
  cut: number;
  /** What is taken off because the period has no more than this. */
  shortfall: number;
  limit: number;
}

export function limitTerms(budget: Budget, today: Day): LimitTerms | undefined {
  const day = planToday(budget, today);
  if (!day) return undefined;
  const { period, expenses } = budget.open;
  const bills = totalOf(billsIn(expenses, today));
  const cut = Math.min(day.cut, day.base);
  return {
    startBalance: period.startBalance,
    savingsGoal: period.savingsGoal,
    bills,
    spentBefore: spendable(period) - bills - day.left,
    moneyLeft: day.left,
    debt: day.debt,
    toShare: day.left + day.debt,
    daysLeft: daysUntilIncome(period, today),
    weight: day.weight / TENTHS,
    weightToEnd: day.weightToEnd / TENTHS,
    base: day.base,
    cut,
    shortfall: day.base - cut - day.limit,
    limit: day.limit,
  };
}
