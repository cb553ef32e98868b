import {
  MAX_BILL_SERIES,
  MAX_EXPENSES_PER_PERIOD,
  MAX_RECEIPTS_PER_PERIOD,
  MAX_TRANSFERS_PER_PERIOD,
} from "@/constants/bounds";
import { CATEGORIES } from "@/constants/categories";
import { ANY_DAY, compareDates, isWithin } from "@/lib/engine/basics/days";
import { sumOfCategories } from "@/lib/engine/basics/money";
import { dateOfOccurrence, hasOccurrence } from "@/lib/engine/bills/series";
import { sharesOf } from "@/lib/engine/categories/shares";
import { paidBackFor } from "@/lib/engine/entries/costs";
import { liveExpenses } from "@/lib/engine/entries/expenses";
import { isReportTrue } from "@/lib/engine/periods/report";
import type {
  Archive,
  BillSeries,
  Budget,
  Day,
  DayRange,
  Expense,
  Ledger,
  Period,
  Receipt,
} from "@/types";

import { InvalidBackup } from "./invalid-backup";

// What makes records fit together. An import refuses what does not, and a
// salvage mends it.

/** What no two records of a list may share. */
export function identityOf(
  record: { id: string } | { periodId: string; date?: Day }
): string {
  return "id" in record
    ? record.id
    : `${record.periodId} ${record.date ?? ""}`.trim();
}

export const comparePeriods = (a: Period, b: Period): number =>
  compareDates(a.startDate, b.startDate) ||
  compareDates(a.nextIncomeDate, b.nextIncomeDate) ||
  Number(a.status === "open") - Number(b.status === "open");

/** Where a period's expenses may be dated. */
export const daysOf = ({
  startDate,
  nextIncomeDate,
  status,
}: Period): DayRange => ({
  first: startDate,
  last: status === "closed" ? nextIncomeDate : ANY_DAY.last,
});

export const hasSoundShares = (ledger: Ledger): boolean =>
  ledger.categoryBudgets.length === CATEGORIES.length &&
  new Set(ledger.categoryBudgets.map(({ category }) => category)).size ===
    CATEGORIES.length &&
  sumOfCategories(sharesOf(ledger)) === 100;

/** Money back that names no expense of its period, or is before it or more than it. */
export function badRefunds(
  { expenses, receipts }: Ledger,
  waiting: readonly Expense[] = []
): Receipt[] {
  const paidBack = paidBackFor(receipts);
  return receipts.filter(({ expenseId, kind, date }) => {
    if (expenseId === undefined) return false;
    const isIt = ({ id }: Expense) => id === expenseId;
    const expense = expenses.find(isIt) ?? waiting.find(isIt);
    return (
      kind !== "refund" ||
      !expense ||
      date < expense.date ||
      (paidBack.get(expenseId) ?? 0) > expense.amount
    );
  });
}

/** The least that a series can have made, or it would charge something twice or in the past. */
export function leastMade(series: BillSeries, budget: Budget): number {
  const own = liveExpenses(budget).filter(
    ({ seriesId }) => seriesId === series.id
  );
  let made = own.reduce(
    (most, { occurrence = 0 }) => Math.max(most, occurrence),
    0
  );
  while (
    hasOccurrence(series, made + 1) &&
    dateOfOccurrence(series, made + 1) < budget.open.period.startDate
  )
    made++;
  return made;
}

export const isPayable = ({ amount, instalments = 1 }: BillSeries): boolean =>
  amount >= instalments;

function requireSoundLedger(
  ledger: Ledger,
  waiting: readonly Expense[] = []
): void {
  const { period, expenses, transfers, receipts } = ledger;
  const { id } = period;
  if (!hasSoundShares(ledger)) throw new InvalidBackup({ kind: "shares", id });
  const counts = [
    // Bills join a period by themselves, however full it is.
    [
      "expenses",
      expenses.filter(({ fixed, seriesId }) => !fixed && !seriesId).length,
      MAX_EXPENSES_PER_PERIOD,
    ],
    ["transfers", transfers.length, MAX_TRANSFERS_PER_PERIOD],
    ["receipts", receipts.length, MAX_RECEIPTS_PER_PERIOD],
  ] as const;
  for (const [list, count, most] of counts) {
    if (count > most)
      throw new InvalidBackup({ kind: "tooMany", id, list, most });
  }
  const days = daysOf(period);
  const stray = [
    ...expenses,
    ...waiting,
    ...receipts.filter(({ expenseId }) => !expenseId),
  ].find(({ date }) => !isWithin(date, days));
  if (stray)
    throw new InvalidBackup({
      kind: "outsidePeriod",
      id: stray.id,
      date: stray.date,
    });
  const [refund] = badRefunds(ledger, waiting);
  if (refund) throw new InvalidBackup({ kind: "badRefund", id: refund.id });
}

export function requireSoundArchive(archive: Archive): void {
  const { closed, open, waitingBills, billSeries } = archive;
  closed.forEach((ledger) => requireSoundLedger(ledger));
  requireSoundLedger(open, waitingBills);
  const untrue = closed.find((ledger) => !isReportTrue(ledger));
  if (untrue)
    throw new InvalidBackup({ kind: "reportDisagrees", id: untrue.period.id });
  const lost = waitingBills.find(({ periodId }) => periodId !== open.period.id);
  if (lost)
    throw new InvalidBackup({ kind: "unknownPeriod", id: lost.periodId });
  if (billSeries.length > MAX_BILL_SERIES)
    throw new InvalidBackup({ kind: "tooManySeries" });
  const bad = billSeries.find(
    (series) => !isPayable(series) || series.made < leastMade(series, archive)
  );
  if (bad) throw new InvalidBackup({ kind: "badSeries", id: bad.id });
}
