import type { GoalParts } from "@/lib/engine/periods/savings";

import { readAmountOrZero } from "./read-amount";

export type GoalValues = Record<keyof GoalParts, string>;

export const goalValues = ({ savedSoFar, toSave }: GoalParts): GoalValues => ({
  savedSoFar: String(savedSoFar),
  toSave: String(toSave),
});

/** An empty part is none. */
export const readGoal = ({ savedSoFar, toSave }: GoalValues): GoalParts => ({
  savedSoFar: readAmountOrZero("savedSoFar", savedSoFar),
  toSave: readAmountOrZero("toSave", toSave),
});
