import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

import { FIRST_YEAR, LAST_DAY_OF_MONTH, LAST_YEAR } from "@/constants/bounds";
import type { Day, DayRange, Month } from "@/types";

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

const FRIDAY = 4;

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

/** Days and months sort as plain text. */
export const compareDates = (a: string, b: string): number =>
  Number(a > b) - Number(a < b);

/** Not as text, since a backup's instants may have any offset or precision. */
export const compareInstants = (a: string, b: string): number =>
  Date.parse(a) - Date.parse(b);

export const ANY_DAY: DayRange = {
  first: `${FIRST_YEAR}-01-01`,
  last: `${LAST_YEAR}-12-31`,
};

dayjs.extend(utc);

export const monthOf = (day: Day): Month => day.slice(0, 7);

const monthIndex = (month: Month): number =>
  Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;

const twoDigits = (number: number): string => String(number).padStart(2, "0");

export const monthsBetween = (from: Month, to: Month): number =>
  monthIndex(to) - monthIndex(from);

export function addMonths(month: Month, count: number): Month {
  const index = monthIndex(month) + count;
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
}

/** That day of the month, or its last where the month is shorter. */
export function dayInMonth(month: Month, number: number): Day {
  const length = number > 28 ? dayjs.utc(`${month}-01`).daysInMonth() : number;
  return `${month}-${twoDigits(Math.min(number, length))}`;
}

/** The first such day of a month that is on or after `from`. */
export function nextDayInMonth(from: Day, number: number): Day {
  const thisMonths = dayInMonth(monthOf(from), number);
  return thisMonths >= from
    ? thisMonths
    : dayInMonth(addMonths(monthOf(from), 1), number);
}

export const monthRange = (month: Month): DayRange => ({
  first: `${month}-01`,
  last: dayInMonth(month, LAST_DAY_OF_MONTH),
});

export const listMonths = (first: Month, count: number): Month[] =>
  Array.from({ length: count }, (_, index) => addMonths(first, index));
