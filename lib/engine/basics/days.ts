import { FIRST_YEAR, LAST_YEAR } from "@/constants/bounds";
import type { Day, DayRange } from "@/types";

// Days are counted in UTC, where none is longer or shorter than another.
// Plain Date calls, because these run inside the per-day loops.
const DAY_MS = 86_400_000;
const EPOCH_WEEKDAY = 3;

export const DAYS_IN_WEEK = 7;

const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;

const dayAt = (number: number): Day =>
  new Date(number * DAY_MS).toISOString().slice(0, 10);

export const dayOfMonth = (day: Day): number => Number(day.slice(8));

export const addDays = (day: Day, count: number): Day =>
  dayAt(dayNumber(day) + count);

export const daysBetween = (from: Day, to: Day): number =>
  dayNumber(to) - dayNumber(from);

/** 0 on Monday to 6 on Sunday. */
export const weekdayOf = (day: Day): number =>
  (dayNumber(day) + EPOCH_WEEKDAY) % DAYS_IN_WEEK;

export const FRIDAY = 4;

export const isWeekend = (weekday: number): boolean => weekday > FRIDAY;

export function weekOf(day: Day): DayRange {
  const first = addDays(day, -weekdayOf(day));
  return { first, last: addDays(first, DAYS_IN_WEEK - 1) };
}

export function listDays({ first, last }: DayRange): Day[] {
  const days: Day[] = [];
  const end = dayNumber(last);
  for (let number = dayNumber(first); number <= end; number++) {
    days.push(dayAt(number));
  }
  return days;
}

export const isWithin = (day: Day, { first, last }: DayRange): boolean =>
  first <= day && day <= last;

export const earlier = (a: Day, b: Day): Day => (a < b ? a : b);
export const later = (a: Day, b: Day): Day => (a > b ? a : b);

/** Days, months and ISO instants all sort as plain text. */
export const compareDates = (a: string, b: string): number =>
  Number(a > b) - Number(a < b);

export const ANY_DAY: DayRange = {
  first: `${FIRST_YEAR}-01-01`,
  last: `${LAST_YEAR}-12-31`,
};
