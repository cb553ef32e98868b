import { MAX_WEIGHT } from "@/constants/bounds";
import {
  DAYS_IN_WEEK,
  daysBetween,
  isWeekend,
  weekdayOf,
} from "@/lib/engine/basics/days";
import { Refusal } from "@/lib/engine/basics/refusal";
import type { DayRange, Weights } from "@/types";

export const DEFAULT_WEIGHTS: Weights = {
  weekdayWeight: 1,
  weekendWeight: 1.5,
};

export const TENTHS = 10;

const toTenths = (weight: number): number => Math.round(weight * TENTHS);

export const isWeight = (weight: number): boolean =>
  weight >= 0 &&
  weight <= MAX_WEIGHT &&
  Math.abs(weight * TENTHS - toTenths(weight)) < 1e-9;

export function requireWeights(weights: Weights): void {
  for (const field of ["weekdayWeight", "weekendWeight"] as const) {
    if (!isWeight(weights[field])) {
      throw new Refusal(field, { kind: "badWeight" });
    }
  }
  if (weights.weekdayWeight === 0 && weights.weekendWeight === 0) {
    throw new Refusal("weekendWeight", { kind: "bothWeightsZero" });
  }
}

/** Each day's weight in whole tenths, so that no sum meets a fraction. */
export function weighDays(range: DayRange, weights: Weights): number[] {
  const firstWeekday = weekdayOf(range.first);
  const weekday = toTenths(weights.weekdayWeight);
  const weekend = toTenths(weights.weekendWeight);
  return Array.from(
    { length: daysBetween(range.first, range.last) + 1 },
    (_, index) =>
      isWeekend((firstWeekday + index) % DAYS_IN_WEEK) ? weekend : weekday
  );
}
