import { dayOfMonth, weekdayOf } from "@/lib/engine/basics/days";
import type { Day, Month } from "@/types";

export const yearOf = (date: Day | Month): number => Number(date.slice(0, 4));

/** 1 to 12. */
export const monthNumber = (date: Day | Month): number =>
  Number(date.slice(5, 7));

export const partsOf = (day: Day) => ({
  year: yearOf(day),
  month: monthNumber(day),
  date: dayOfMonth(day),
  weekday: weekdayOf(day),
});
