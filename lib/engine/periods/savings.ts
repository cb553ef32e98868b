import { MAX_BALANCE } from "@/constants/bounds";
import { totalOf } from "@/lib/engine/basics/money";
import { requireAmount } from "@/lib/engine/basics/refusal";
import { costsOf } from "@/lib/engine/entries/costs";
import type { Ledger, Period } from "@/types";

import { dueDayOf, remaining } from "./period";

/** The two parts of a savings goal. */
export interface GoalParts {
  savedSoFar: number;
  toSave: number;
}

/** How much of a goal is intact, with this much left of S. */
export const savingsLeft = (goal: number, left: number): number =>
  Math.max(0, Math.min(goal, left + goal));

export const goalParts = ({ savingsGoal, savedSoFar }: Period): GoalParts => ({
  savedSoFar,
  toSave: savingsGoal - savedSoFar,
});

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
export const lateBills = (closed: Ledger): number =>
  totalOf(
    costsOf(closed).filter(
      ({ fixed, date }) => fixed && date >= dueDayOf(closed.period)
    )
  );

/** What a closed period hands on as saved so far. */
export const savingsKept = (closed: Ledger): number =>
  savingsLeft(closed.period.savingsGoal, remaining(closed) + lateBills(closed));

/** Set once the open period has spent more than S. */
export function overdraft(open: Ledger): { savingsLeft: number } | undefined {
  const left = remaining(open) + lateBills(open);
  return left < 0
    ? { savingsLeft: savingsLeft(open.period.savingsGoal, left) }
    : undefined;
}
