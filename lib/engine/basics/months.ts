import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

import type { Day, DayRange, Month } from "@/types";

dayjs.extend(utc);

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const addMonths = (month: Month, count: number): Month =>
  dayjs.utc(`${month}-01`).add(count, "month").format("YYYY-MM");

/** That day of the month, or its last where the month is shorter. */
export function dayInMonth(month: Month, number: number): Day {
  const length = dayjs.utc(`${month}-01`).daysInMonth();
  return `${month}-${String(Math.min(number, length)).padStart(2, "0")}`;
}

export const monthRange = (month: Month): DayRange => ({
  first: `${month}-01`,
  last: dayInMonth(month, 31),
});

export const listMonths = (first: Month, count: number): Month[] =>
  Array.from({ length: count }, (_, index) => addMonths(first, index));
