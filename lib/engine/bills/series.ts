import { addMonths, ANY_DAY, dayInMonth } from "@/lib/engine/basics/dates";
import { portion } from "@/lib/engine/basics/money";
import { paidBackFor } from "@/lib/engine/entries/costs";
import { liveExpenses } from "@/lib/engine/entries/expenses";
import { oldestFirst } from "@/lib/engine/entries/lists";
import { datedAfter, heldRange, withOpen } from "@/lib/engine/periods/period";
import type { BillSeries, Budget, Day, Expense } from "@/types";

export const dateOfOccurrence = (
  series: Pick<BillSeries, "firstMonth" | "dayOfMonth" | "everyMonths">,
  number: number
): Day =>
  dayInMonth(
    addMonths(series.firstMonth, (number - 1) * series.everyMonths),
    series.dayOfMonth
  );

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
export function makeOccurrence(series: BillSeries, number: number): Expense {
  const { id, firstMonth, dayOfMonth, made, ...shared } = series;
  return {
    ...shared,
    id: `${id}-${number}`,
    date: dateOfOccurrence(series, number),
    amount: amountOfOccurrence(series, number),
    fixed: true,
    seriesId: id,
    occurrence: number,
    updatedAt: series.createdAt,
  };
}

/** The occurrences that the series have yet to make before a day. */
export function unmadeBefore(billSeries: BillSeries[], day: Day): Expense[] {
  const unmade: Expense[] = [];
  for (const series of billSeries) {
    for (
      let next = series.made + 1;
      dateOfOccurrence(series, next) < day && hasOccurrence(series, next);
      next++
    )
      unmade.push(makeOccurrence(series, next));
  }
  return unmade;
}

/** Of the bills that are made and those yet to be, the ones before a day, earliest first. */
export const billsBefore = (
  made: Expense[],
  billSeries: BillSeries[],
  day: Day
): Expense[] =>
  oldestFirst([
    ...made.filter(({ date }) => date < day),
    ...unmadeBefore(billSeries, day),
  ]);

/** Undefined for a one-off, and once its series has been stopped. */
export const seriesOf = (
  { billSeries }: Budget,
  { seriesId }: Expense
): BillSeries | undefined => billSeries.find(({ id }) => id === seriesId);

/** The instalments that have nothing left to pay or to make. */
export function finishedSeries(budget: Budget): BillSeries[] {
  const live = new Set(liveExpenses(budget).map(({ seriesId }) => seriesId));
  return budget.billSeries.filter(
    (series) => !live.has(series.id) && !hasOccurrence(series, series.made + 1)
  );
}

/** What the user can change of an occurrence, or of its series. */
export const EDITABLE = [
  "date",
  "amount",
  "category",
  "method",
  "memo",
] as const;

/** This many coming payments of a series are made ahead, so that it can be changed from any of them. */
const MADE_AHEAD = 3;

/** Waiting lists that were found to be right, with what for: most changes touch no bill. */
const inPlace = new WeakMap<
  Expense[],
  { billSeries: BillSeries[]; last: Day }
>();

/**
 * Makes the occurrences that are due, and puts each bill in the open period or
 * on the waiting list. Returns the same budget if all are in place.
 */
export function placeBills<Changed extends Budget>(
  budget: Changed,
  today: Day
): Changed {
  const { period, expenses, receipts } = budget.open;
  const { last } = heldRange(period, today);
  const leaving = datedAfter(last, expenses);
  const known = inPlace.get(budget.waitingBills);
  if (
    known?.billSeries === budget.billSeries &&
    known.last === last &&
    leaving.length === 0
  )
    return budget;
  const joining = budget.waitingBills.filter(({ date }) => date <= last);
  const waiting = new Map(
    [...datedAfter(last, budget.waitingBills), ...leaving].map((bill) => [
      bill.id,
      bill,
    ])
  );
  const counts = new Map<string | undefined, number>();
  for (const { seriesId } of waiting.values())
    counts.set(seriesId, (counts.get(seriesId) ?? 0) + 1);

  const paidBack = paidBackFor(receipts);
  /** Whether the series would make this one again just as it is. */
  const isUntouched = (made: Expense) =>
    !paidBack.has(made.id) &&
    EDITABLE.every((name) => waiting.get(made.id)?.[name] === made[name]);

  const billSeries = budget.billSeries.map((series) => {
    let { made } = series;
    let waits = counts.get(series.id) ?? 0;
    while (
      (waits < MADE_AHEAD || dateOfOccurrence(series, made + 1) <= last) &&
      hasOccurrence(series, made + 1)
    ) {
      const bill = makeOccurrence(series, ++made);
      if (bill.date <= last) joining.push(bill);
      else {
        waiting.set(bill.id, bill);
        waits++;
      }
    }
    // A clock that was years ahead leaves bills that need not exist yet.
    for (; waits > MADE_AHEAD; made--, waits--) {
      const bill = makeOccurrence(series, made);
      if (!isUntouched(bill)) break;
      waiting.delete(bill.id);
    }
    return made === series.made ? series : { ...series, made };
  });

  const isSame = billSeries.every(
    (series, index) => series === budget.billSeries[index]
  );
  if (isSame && joining.length + leaving.length === 0) {
    inPlace.set(budget.waitingBills, { billSeries: budget.billSeries, last });
    return budget;
  }
  return {
    ...withOpen(budget, {
      expenses: [...expenses.filter(({ date }) => date <= last), ...joining],
    }),
    billSeries,
    waitingBills: [...waiting.values()],
  };
}

/** The payments of a bill's series that can still be changed, earliest first. */
export const paymentsOf = (budget: Budget, { seriesId }: Expense): Expense[] =>
  oldestFirst(
    liveExpenses(budget).filter(
      (each) => seriesId && each.seriesId === seriesId
    )
  );

/** Of the bills that wait, each one-off and the next of each series. */
export function nextWaiting({ waitingBills }: Budget): Expense[] {
  const seen = new Set<string>();
  return oldestFirst(waitingBills).filter(
    ({ seriesId }) => !seriesId || (!seen.has(seriesId) && seen.add(seriesId))
  );
}
