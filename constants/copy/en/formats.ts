import {
  groupDigits,
  monthNumber,
  partsOf,
  shortDigits,
  yearOf,
} from "@/lib/format";
import type { Day, DayRange, Month } from "@/types";

const WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];
const MONTHS = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

const SHORT_UNITS = [
  [1e9, "B"],
  [1e6, "M"],
] as const;

export const counted = (count: number, noun: string): string =>
  `${groupDigits(count)} ${noun}${count === 1 ? "" : "s"}`;

export const won = (amount: number): string =>
  `${amount < 0 ? "-" : ""}₩${groupDigits(Math.abs(amount))}`;

export const amounts = {
  won,
  short: (amount: number, scale?: number) =>
    shortDigits(amount, SHORT_UNITS, scale),
  hidden: "₩••••",
  overBy: (amount: string) => `Over by ${amount}`,
};

const monthName = (date: Day | Month) => MONTHS[monthNumber(date) - 1] ?? "";
const shortMonth = (date: Day | Month) => monthName(date).slice(0, 3);
const weekday = (day: Day) => WEEKDAYS[partsOf(day).weekday] ?? "";
const short = (day: Day) => `${partsOf(day).date} ${shortMonth(day)}`;
const full = (day: Day) => `${short(day)} ${yearOf(day)}`;

export const dates = {
  weekdays: WEEKDAYS,
  weekday,
  short,
  full,
  withWeekday: (day: Day) => `${weekday(day)} ${short(day)}`,
  fullWithWeekday: (day: Day) => `${weekday(day)} ${full(day)}`,
  year: (year: number) => String(year),
  month: (month: Month) => `${monthName(month)} ${yearOf(month)}`,
  shortMonth,
  narrowMonth: (month: Month) => monthName(month).slice(0, 1),
  /** For days of one month. */
  daysOfMonth: ({ first, last }: DayRange) =>
    first === last ? short(last) : `${partsOf(first).date}–${short(last)}`,
  range: ({ first, last }: DayRange) =>
    `${yearOf(first) === yearOf(last) ? short(first) : full(first)} – ${full(last)}`,
};
