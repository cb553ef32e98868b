import { MAX_BALANCE } from "@/constants/bounds";
import { totalOf } from "@/lib/engine/basics/money";
import { requireAmount } from "@/lib/engine/basics/refusal";
import { costsOf } from "@/lib/engine/entries/costs";
import type { Budget, BudgetWithHistory, Ledger } from "@/types";

import { remaining, withOpen } from "./period";

/** The two parts of a savings goal. */
export interface GoalParts {
  savedSoFar: number;
  toSave: number;
}

/** How much of a goal is intact, with this much left of S. */
export const savingsLeft = (goal: number, left: number): number =>
  Math.max(0, Math.min(goal, left + goal));

/** Where the split was not stored, it is what the period before kept. */
export function goalParts({ open, history }: BudgetWithHistory): GoalParts {
  const { savingsGoal, savedSoFar: stored } = open.period;
  const before = history.at(-1);
  const kept = before
    ? savingsLeft(before.period.savingsGoal, before.savedVsPlan)
    : 0;
  const savedSoFar = Math.min(savingsGoal, stored ?? kept);
  return { savedSoFar, toSave: savingsGoal - savedSoFar };
}

/** The period's fields for a goal. A part that is kept may be past the maximum. */
export function goalFields(
  current: GoalParts,
  changes: Partial<GoalParts>
): { savingsGoal: number; savedSoFar: number } {
  const part = (name: keyof GoalParts) => {
    const amount = changes[name] ?? current[name];
    if (amount !== current[name]) requireAmount(name, amount, 0, MAX_BALANCE);
    return amount;
  };
  const savedSoFar = part("savedSoFar");
  return { savingsGoal: savedSoFar + part("toSave"), savedSoFar };
}

/** Bills that fell due while the pay was late: they are not savings spent. */
export function lateBills(closed: Ledger): number {
  const due = closed.period.firstDueDate ?? closed.period.plannedIncomeDate;
  return due
    ? totalOf(costsOf(closed).filter(({ fixed, date }) => fixed && date >= due))
    : 0;
}

/** What a closed period hands on as saved so far. */
export const savingsKept = (closed: Ledger): number =>
  savingsLeft(closed.period.savingsGoal, remaining(closed) + lateBills(closed));

/** Set once the open period has spent more than S. */
export function overdraft(
  open: Ledger
): { by: number; goal: number; savingsLeft: number } | undefined {
  const left = remaining(open);
  const goal = open.period.savingsGoal;
  return left < 0
    ? { by: -left, goal, savingsLeft: savingsLeft(goal, left) }
    : undefined;
}

/** Keeps the split where the periods it was worked out from are to go. */
export const withGoalSplit = (budget: BudgetWithHistory): Budget =>
  withOpen(budget, {
    period: { ...budget.open.period, savedSoFar: goalParts(budget).savedSoFar },
  });
