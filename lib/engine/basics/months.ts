import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

import { LAST_DAY_OF_MONTH } from "@/constants/bounds";
import type { Day, DayRange, Month } from "@/types";

dayjs.extend(utc);

export const monthOf = (day: Day): Month => day.slice(0, 7);

const monthIndex = (month: Month): number =>
  Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;

const twoDigits = (number: number): string => String(number).padStart(2, "0");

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
