import { dayOfMonth, weekdayOf } from "@/lib/engine/basics/dates";
import { periodSpan } from "@/lib/engine/periods/period";
import type {
  Day,
  DayRange,
  Expense,
  Month,
  PerCategory,
  PeriodDigest,
  Receipt,
} from "@/types";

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

// By hand, because Intl formatters are slow to construct on Android.
export const groupDigits = (amount: number | string): string =>
  String(amount).replace(/\B(?=(\d{3})+$)/g, ",");

const MILLION = 1_000_000;

/**
 * An amount for a narrow place, in the largest of `units` that `scale` reaches.
 * Cut, not rounded, so that it never overstates.
 */
export function shortDigits(
  amount: number,
  units: readonly (readonly [size: number, suffix: string])[],
  scale = Math.abs(amount)
): string {
  if (amount < 0) return `-${shortDigits(-amount, units, scale)}`;
  const unit = units.find(([size]) => scale >= size);
  if (!unit || scale < MILLION || amount === 0) return groupDigits(amount);
  const [size, suffix] = unit;
  const step = scale < 100 * size ? 100 : 1;
  return `${groupDigits(Math.floor((amount * step) / size) / step)}${suffix}`;
}

/** A record's memo, or else what kind of record it is. */
export const nameOf = (
  record: Pick<Expense, "memo" | "category" | "isCardBill"> | Receipt,
  words: {
    categories: PerCategory<string>;
    cardBill: string;
    receiptKinds: Record<Receipt["kind"], string>;
  }
): string =>
  record.memo ||
  ("kind" in record
    ? words.receiptKinds[record.kind]
    : record.isCardBill
      ? words.cardBill
      : words.categories[record.category]);

export const periodNames = (
  digests: readonly PeriodDigest[],
  dates: { range(range: DayRange): string }
): string =>
  digests.map(({ period }) => dates.range(periodSpan(period))).join(", ");
