import type { Copy } from "@/constants/copy";
import {
  groupDigits,
  monthNumber,
  partsOf,
  shortDigits,
  yearOf,
} from "@/lib/format";
import type { Day, Month, Rhythm } from "@/types";

// Sentences are phrased so that no particle depends on a word that varies:
// an amount always ends in 원, and dates and names take 에, 부터 or a colon.

const WEEKDAYS = ["월", "화", "수", "목", "금", "토", "일"];
const SHORT_UNITS = [
  [1e8, "억"],
  [1e4, "만"],
] as const;

export const amounts: Copy["amounts"] = {
  won: (amount) => `${groupDigits(amount)}원`,
  short: (amount, scale) => shortDigits(amount, SHORT_UNITS, scale),
  hidden: "••••원",
  overBy: (amount) => `${amount} 초과`,
};

const shortMonth = (date: Day | Month) => `${monthNumber(date)}월`;
const weekday = (day: Day) => WEEKDAYS[partsOf(day).weekday] ?? "";
const short = (day: Day) => `${shortMonth(day)} ${partsOf(day).date}일`;
const full = (day: Day) => `${yearOf(day)}년 ${short(day)}`;

export const dates: Copy["dates"] = {
  weekdays: WEEKDAYS,
  weekday,
  short,
  full,
  withWeekday: (day) => `${short(day)} (${weekday(day)})`,
  fullWithWeekday: (day) => `${full(day)} (${weekday(day)})`,
  year: (year) => `${year}년`,
  month: (month) => `${yearOf(month)}년 ${shortMonth(month)}`,
  shortMonth,
  narrowMonth: (month) => String(monthNumber(month)),
  daysOfMonth: ({ first, last }) =>
    first === last
      ? short(last)
      : `${shortMonth(first)} ${partsOf(first).date}~${partsOf(last).date}일`,
  range: ({ first, last }) =>
    `${full(first)} ~ ${yearOf(first) === yearOf(last) ? short(last) : full(last)}`,
};

/** Korean names pay by how often it comes. Each of these ends in a consonant, so takes the same particles. */
export interface PayWords {
  pay: string;
  payday: string;
}

const ANY_PAY = { pay: "수입", payday: "수입일" };

export const PAY_WORDS: Record<Rhythm, PayWords> = {
  monthly: { pay: "월급", payday: "월급날" },
  weekly: { pay: "주급", payday: "주급날" },
  fortnightly: ANY_PAY,
  varies: ANY_PAY,
};
