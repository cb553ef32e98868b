import { ANY_DAY } from "@/lib/engine/basics/days";
import { portion } from "@/lib/engine/basics/money";
import { addMonths, dayInMonth } from "@/lib/engine/basics/months";
import { liveExpenses } from "@/lib/engine/entries/expenses";
import type { BillSeries, Budget, Day, Expense } from "@/types";

export const dateOfOccurrence = (series: BillSeries, number: number): Day =>
  dayInMonth(addMonths(series.firstMonth, number - 1), series.dayOfMonth);

/** The first instalment also takes the remainder. */
export function amountOfOccurrence(
  { amount, instalments }: Pick<BillSeries, "amount" | "instalments">,
  number: number
): number {
  if (!instalments) return amount;
  return (
    portion(amount, 1, instalments) + (number === 1 ? amount % instalments : 0)
  );
}

export const hasOccurrence = (series: BillSeries, number: number): boolean =>
  number <= (series.instalments ?? Infinity) &&
  dateOfOccurrence(series, number) <= ANY_DAY.last;

/** Stamped with its series' time: the user entered nothing on the day it is made. */
export function makeOccurrence(
  series: BillSeries,
  number: number,
  periodId: string
): Expense {
  const { id, firstMonth, dayOfMonth, made, ...shared } = series;
  return {
    ...shared,
    id: `${id}-${number}`,
    periodId,
    date: dateOfOccurrence(series, number),
    amount: amountOfOccurrence(series, number),
    fixed: true,
    seriesId: id,
    occurrence: number,
    updatedAt: series.createdAt,
  };
}

/** Undefined for a one-off, and once its series has been stopped. */
export const seriesOf = (
  { billSeries }: Budget,
  { seriesId }: Expense
): BillSeries | undefined => billSeries.find(({ id }) => id === seriesId);

export function withoutFinishedSeries<Changed extends Budget>(
  budget: Changed
): Changed {
  const live = new Set(liveExpenses(budget).map(({ seriesId }) => seriesId));
  return {
    ...budget,
    billSeries: budget.billSeries.filter(
      (series) => live.has(series.id) || hasOccurrence(series, series.made + 1)
    ),
  };
}

/** What the user can change of an occurrence, or of its series. */
export const EDITABLE = [
  "date",
  "amount",
  "category",
  "method",
  "memo",
] as const;
