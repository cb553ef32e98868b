import dayjs from "dayjs";

import type { DayRange } from "@/lib/engine/basics/days";
import type { Day, Month, PeriodOutline } from "@/types";

// Noon exists on every day; midnight does not, where clocks change then.
const show = (day: Day, pattern: string): string =>
  dayjs(`${day}T12:00`).format(pattern);

export const shortDate = (day: Day): string => show(day, "D MMM");
export const fullDate = (day: Day): string => show(day, "D MMM YYYY");
export const weekdayAndDate = (day: Day): string => show(day, "ddd D MMM");
export const weekdayName = (day: Day): string => show(day, "ddd");

export const monthAndYear = (month: Month): string =>
  show(`${month}-01`, "MMMM YYYY");
export const shortMonth = (month: Month): string => show(`${month}-01`, "MMM");

/** For days of one month. */
export const daysOfMonth = ({ first, last }: DayRange): string =>
  first === last ? shortDate(last) : `${show(first, "D")}–${shortDate(last)}`;

export const periodDates = (period: PeriodOutline): string =>
  `${shortDate(period.startDate)} – ${fullDate(period.nextIncomeDate)}`;
