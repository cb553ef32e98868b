import type { Day, DayRange, Expense } from "@/types";

import { isDay, isWithin } from "./days";

/** The input that a refusal is shown beside; "form" is none in particular. */
export type Field =
  | "form"
  | "amount"
  | "date"
  | "memo"
  | "target"
  | "startBalance"
  | "nextIncomeDate"
  | "expectedIncome"
  | "savingsGoal"
  | "weekdayWeight"
  | "weekendWeight"
  | "shares";

export type Problem =
  | { kind: "amountTooSmall"; min: number }
  | { kind: "amountTooLarge"; max: number }
  | { kind: "dateOutOfRange"; first: Day; last: Day }
  | { kind: "moreThanSourceHas"; max: number }
  | { kind: "strandsExpense"; expense: Expense }
  | { kind: "sharesTotal"; total: number }
  | {
      kind:
        | "amountMissing"
        | "amountHasDecimal"
        | "amountHasSign"
        | "amountHasLetters"
        | "amountBadlyGrouped"
        | "memoTooLong"
        | "tooManyExpenses"
        | "tooManyTransfers"
        | "sameCategory"
        | "nothingToSpend"
        | "badWeight"
        | "bothWeightsZero"
        | "noPostponementsLeft"
        | "notInOpenPeriod"
        | "changedElsewhere";
    };

/** A change that the rules do not allow. Nothing has been changed. */
export class Refusal extends Error {
  constructor(
    readonly field: Field,
    readonly problem: Problem
  ) {
    super(`${field}: ${problem.kind}`);
  }
}

export type Attempt<Value> =
  | { value: Value; refusal?: undefined }
  | { value?: undefined; refusal: Refusal };

/** Lets a form preview a change with the same code that will save it. */
export function attempt<Value>(run: () => Value): Attempt<Value> {
  try {
    return { value: run() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}

export function requireAmount(
  field: Field,
  amount: number,
  min: number,
  max: number
): void {
  if (amount < min) throw new Refusal(field, { kind: "amountTooSmall", min });
  if (amount > max) throw new Refusal(field, { kind: "amountTooLarge", max });
  if (!Number.isInteger(amount)) {
    throw new Refusal(field, { kind: "amountHasDecimal" });
  }
}

export function requireDay(field: Field, day: Day, range: DayRange): void {
  if (!isDay(day) || !isWithin(day, range)) {
    throw new Refusal(field, { kind: "dateOutOfRange", ...range });
  }
}
