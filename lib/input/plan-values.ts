import { type Field, Refusal } from "@/lib/engine/basics/refusal";
import { usualOn } from "@/lib/engine/periods/payday";
import type { PlanChange } from "@/lib/engine/periods/plan";
import { type GoalParts, goalParts } from "@/lib/engine/periods/savings";
import type { Budget, Day, Period, Rhythm } from "@/types";
import { isDay } from "@/types/fields";

import {
  readAmountOrZero,
  readOptionalAmount,
  toHalfWidth,
} from "./read-amount";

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

/** Takes a decimal comma too, since some keypads offer no point. */
export function readWeight(field: Field, text: string): number {
  const plain = toHalfWidth(text).replace(",", ".");
  if (!/^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(plain)) {
    throw new Refusal(field, { kind: "badWeight" });
  }
  return Number(plain);
}

export const planValues = (
  { settings, open: { period } }: Budget,
  {
    rhythm = period.schedule.rhythm,
    nextIncomeDate = period.nextIncomeDate,
  }: { rhythm?: Rhythm; nextIncomeDate?: Day }
) => ({
  holidaysAsWeekend: settings.holidaysAsWeekend === true,
  expectedIncome: String(period.expectedIncome ?? ""),
  weekdayWeight: String(settings.weekdayWeight),
  weekendWeight: String(settings.weekendWeight),
  ...goalValues(goalParts(period)),
  ...period.schedule,
  // A new rhythm starts from the next income date, as at setup.
  ...(rhythm !== period.schedule.rhythm &&
    isDay(nextIncomeDate) &&
    usualOn(nextIncomeDate)),
  nextIncomeDate: period.nextIncomeDate,
  makesUsual: false,
});

export type PlanValues = ReturnType<typeof planValues>;

export const canMakeUsual = (
  { nextIncomeDate, rhythm }: PlanValues,
  period: Period
): boolean => nextIncomeDate !== period.nextIncomeDate && rhythm !== "varies";

export function readPlanChange(values: PlanValues, period: Period): PlanChange {
  const { rhythm, payday, usualPayDate, businessDayBefore, nextIncomeDate } =
    values;
  return {
    weights: {
      weekdayWeight: readWeight("weekdayWeight", values.weekdayWeight),
      weekendWeight: readWeight("weekendWeight", values.weekendWeight),
      holidaysAsWeekend: values.holidaysAsWeekend,
    },
    ...(rhythm !== "varies" && {
      expectedIncome: readOptionalAmount(
        "expectedIncome",
        values.expectedIncome
      ),
    }),
    ...readGoal(values),
    schedule: { rhythm, payday, usualPayDate, businessDayBefore },
    nextIncomeDate,
    makesUsual: values.makesUsual && canMakeUsual(values, period),
  };
}
