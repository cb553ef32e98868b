import type { Day, DayRange } from "@/types";
import { fitsMemo, isDay } from "@/types/fields";

import { isWithin } from "./dates";

/** The input that a refusal is shown beside; "form" is none in particular. */
export type Field =
  | "form"
  | "amount"
  | "date"
  | "memo"
  | "toCategory"
  | "startBalance"
  | "nextIncomeDate"
  | "expectedIncome"
  | "savedSoFar"
  | "toSave"
  | "skippedPay"
  | "payday"
  | "instalments"
  | "refundFor"
  | "have"
  | "elsewhere"
  | "unpaid"
  | "cardAmount"
  | "cardDate"
  | "cardSince"
  | "closingDay"
  | "paymentDay"
  | "mealsOut"
  | "meetups"
  | "weekdayWeight"
  | "weekendWeight"
  | "shares";

export type Problem =
  | { kind: "amountTooSmall"; min: number }
  | { kind: "amountTooLarge"; max: number }
  | { kind: "dateOutOfRange"; first: Day; last: Day }
  | { kind: "moreThanSourceHas"; max: number }
  | { kind: "countOutOfRange"; min: number; max: number }
  | { kind: "moreThanWasPaid"; max: number }
  | { kind: "lessThanPaidBack"; min: number }
  | { kind: "afterItsRefund"; date: Day }
  | { kind: "sharesTotal"; total: number }
  | {
      kind:
        | "amountMissing"
        | "amountHasDecimal"
        | "amountHasSign"
        | "amountIsSum"
        | "amountSplitByZero"
        | "amountHasLetters"
        | "amountBadlyGrouped"
        | "amountAmbiguous"
        | "memoTooLong"
        | "tooManyReceipts"
        | "tooManySeries"
        | "noBalance"
        | "refundTargetMissing"
        | "unpaidMissing"
        | "instalmentsAreFixed"
        | "incomeIsDue"
        | "nothingToUndo"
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

export function requireCount(
  field: Field,
  count: number,
  min: number,
  max: number
): void {
  if (!Number.isInteger(count) || count < min || count > max) {
    throw new Refusal(field, { kind: "countOutOfRange", min, max });
  }
}

/** The memo as it is kept; undefined for an empty one. */
export function checkedMemo(typed = ""): string | undefined {
  const memo = typed.trim().normalize();
  if (!fitsMemo(memo)) throw new Refusal("memo", { kind: "memoTooLong" });
  return memo || undefined;
}

export function requireDay(field: Field, day: Day, range: DayRange): void {
  if (!isDay(day) || !isWithin(day, range)) {
    throw new Refusal(field, { kind: "dateOutOfRange", ...range });
  }
}
