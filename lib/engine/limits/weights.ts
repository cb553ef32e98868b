import {
  DAYS_IN_WEEK,
  daysBetween,
  isWeekend,
  weekdayOf,
} from "@/lib/engine/basics/days";
import { Refusal } from "@/lib/engine/basics/refusal";
import type { DayRange, Weights } from "@/types";
import { isWeight } from "@/types/values";

export const DEFAULT_WEIGHTS: Weights = {
  weekdayWeight: 1,
  weekendWeight: 1.5,
};

export const TENTHS = 10;

const toTenths = (weight: number): number => Math.round(weight * TENTHS);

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

/** W(from..to): the weight of a run of a period's days, counted from 0. */
export type WeightOf = (from: number, to: number) => number;

/** In whole tenths, so that no sum meets a fraction. */
export function weighDays(range: DayRange, weights: Weights): WeightOf {
  const firstWeekday = weekdayOf(range.first);
  const before = [0];
  for (
    let day = 0, sum = 0, last = daysBetween(range.first, range.last);
    day <= last;
    day++
  ) {
    const isOff = isWeekend((firstWeekday + day) % DAYS_IN_WEEK);
    sum += toTenths(isOff ? weights.weekendWeight : weights.weekdayWeight);
    before.push(sum);
  }
  return (from, to) => (before[to + 1] ?? 0) - (before[from] ?? 0);
}

/** For days that all weigh 0: they count as 1 each. */
export const evenWeights: WeightOf = (from, to) => TENTHS * (to - from + 1);
