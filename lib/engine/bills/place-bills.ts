import { addDays, later } from "@/lib/engine/basics/days";
import { paidBackFor } from "@/lib/engine/entries/costs";
import { datedAfter, heldRange, withOpen } from "@/lib/engine/periods/period";
import type { Budget, Day, Expense } from "@/types";

import {
  dateOfOccurrence,
  EDITABLE,
  hasOccurrence,
  makeOccurrence,
} from "./series";

/** Bills are made this far ahead, so that those coming soon can be told. */
export const DAYS_OF_NOTICE = 31;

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
  const horizon = later(last, addDays(today, DAYS_OF_NOTICE));
  const joining = budget.waitingBills.filter(({ date }) => date <= last);
  const leaving = datedAfter(last, expenses);
  const waiting = new Map(
    [...datedAfter(last, budget.waitingBills), ...leaving].map((bill) => [
      bill.id,
      bill,
    ])
  );
  const paidBack = paidBackFor(receipts);

  /** Whether the series would make this one again just as it is. */
  const isUntouched = (made: Expense) => {
    const bill = waiting.get(made.id);
    return (
      !paidBack.has(made.id) &&
      EDITABLE.every((name) => bill?.[name] === made[name])
    );
  };

  const billSeries = budget.billSeries.map((series) => {
    let { made } = series;
    // One is always kept waiting, so that the series can be seen and changed.
    let waits = [...waiting.values()].filter(
      ({ seriesId }) => seriesId === series.id
    ).length;
    while (
      hasOccurrence(series, made + 1) &&
      (waits === 0 || dateOfOccurrence(series, made + 1) <= horizon)
    ) {
      const bill = makeOccurrence(series, ++made, period.id);
      if (bill.date <= last) joining.push(bill);
      else {
        waiting.set(bill.id, bill);
        waits++;
      }
    }
    // A clock that was years ahead leaves bills that need not exist yet.
    for (; waits > 1; made--, waits--) {
      const bill = makeOccurrence(series, made, period.id);
      if (bill.date <= horizon || !isUntouched(bill)) break;
      waiting.delete(bill.id);
    }
    return made === series.made ? series : { ...series, made };
  });

  const isSame = billSeries.every(
    (series, index) => series === budget.billSeries[index]
  );
  if (isSame && joining.length + leaving.length === 0) return budget;
  return {
    ...withOpen(budget, {
      expenses: [...expenses.filter(({ date }) => date <= last), ...joining],
    }),
    billSeries,
    waitingBills: [...waiting.values()],
  };
}
