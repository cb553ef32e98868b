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

export function isDay(text: string): boolean {
  if (!/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  const year = Number(text.slice(0, 4));
  if (year < FIRST_YEAR || year > LAST_YEAR) return false;
  if (dayOfMonth(text) <= 28) return true;
  const number = dayNumber(text);
  return !Number.isNaN(number) && dayAt(number) === text;
}

const ISO_TIME =
  /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/;

export const isInstant = (text: string): boolean =>
  ISO_TIME.test(text) && isDay(text.slice(0, 10));

export const isTimeOfDay = (text: string): boolean =>
  /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const dayOfMonth = (day: Day): number => Number(day.slice(8));

export const addDays = (day: Day, count: number): Day =>
  dayAt(dayNumber(day) + count);

export const daysBetween = (from: Day, to: Day): number =>
  dayNumber(to) - dayNumber(from);

/** 0 on Monday to 6 on Sunday. */
export const weekdayOf = (day: Day): number =>
  (dayNumber(day) + EPOCH_WEEKDAY) % DAYS_IN_WEEK;

export const isWeekend = (weekday: number): boolean => weekday >= 5;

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
