import {
  MAX_BILL_SERIES,
  MAX_EXPENSES_PER_PERIOD,
  MAX_RECEIPTS_PER_PERIOD,
  MAX_TRANSFERS_PER_PERIOD,
} from "@/constants/bounds";
import type { BackupFault } from "@/lib/backup/invalid-backup";
import { ANY_DAY, earlier, later } from "@/lib/engine/basics/dates";
import { sumOfCategories } from "@/lib/engine/basics/money";
import { dateOfOccurrence, hasOccurrence } from "@/lib/engine/bills/series";
import { DEFAULT_SHARES } from "@/lib/engine/categories/shares";
import { paidBackFor, paidForId } from "@/lib/engine/entries/costs";
import { isCapped, liveExpenses } from "@/lib/engine/entries/expenses";
import { periodSpan, withPeriod } from "@/lib/engine/periods/period";
import { buildReport, isReportTrue } from "@/lib/engine/periods/report";
import { newId } from "@/lib/new-id";
import type {
  Archive,
  BillSeries,
  Budget,
  ClosedLedger,
  ClosedPeriod,
  Day,
  Expense,
  Ledger,
  Period,
} from "@/types";
import { mapValues, periodLists } from "@/types/lists";

// What makes records fit together, each rule with its mend. An import is a
// mend whose `report` throws.

type Report = (fault: BackupFault) => void;

/** Keeps all that it can. A closed period that is sound stays the same object. */
export function mendArchive(archive: Archive, report: Report): Archive {
  const seen = new Set<string>();
  const unique = <Item extends object>(
    list: string,
    records: Item[],
    onFault = report,
    periodId = ""
  ): Item[] =>
    records.filter((record) => {
      const {
        id = `${periodId} ${(record as { date?: Day }).date ?? JSON.stringify(record)}`,
      } = record as { id?: string };
      if (!seen.has(`${list} ${id}`)) return seen.add(`${list} ${id}`);
      onFault({ kind: "repeated", list, id });
      return false;
    });

  const gaps = [...archive.gaps];
  const closed: ClosedLedger[] = [];
  function mend<Kind extends Ledger>(
    given: Kind,
    waiting: Expense[],
    onFault: Report
  ): Kind {
    const before = closed.at(-1)?.period;
    const period = mendPeriod(given.period, before, onFault);
    if (before && before.arrivedOn < period.startDate)
      gaps.push({ first: before.arrivedOn, last: period.startDate });
    const lists = mapValues(periodLists, (_list, name) =>
      unique<object>(name, given[name], onFault, period.id)
    );
    return mendRecords({ ...given, ...lists, period }, waiting, onFault);
  }

  for (const ledger of archive.closed) {
    if (unique("periods", [ledger.period]).length === 0) continue;
    let isSound = true;
    const note: Report = (fault) => {
      isSound = false;
      report(fault);
    };
    const mended = mend(ledger, [], note);
    if (!isReportTrue(mended))
      note({ kind: "reportDisagrees", id: ledger.period.id });

    closed.push(isSound ? ledger : { ...mended, report: buildReport(mended) });
  }
  const isTaken = unique("periods", [archive.open.period]).length === 0;
  const open = mend(
    (isTaken ? withPeriod(archive, { id: newId() }) : archive).open,
    archive.waitingBills,
    report
  );
  const waitingBills = movedInto(
    open.period,
    unique("expenses", archive.waitingBills),
    report
  );
  const budget = { ...archive, closed, open, waitingBills };
  if (archive.billSeries.length > MAX_BILL_SERIES)
    report({ kind: "tooManySeries" });
  return {
    ...budget,
    gaps: [...new Map(gaps.map((gap) => [gap.first + gap.last, gap])).values()],
    billSeries: unique("billSeries", archive.billSeries).flatMap((series) =>
      mendSeries(series, budget, report)
    ),
  };
}

function mendPeriod<Kind extends Period>(
  given: Kind,
  before: ClosedPeriod | undefined,
  report: Report
): Kind {
  const period = { ...given };
  const { id } = period;
  if (periodSpan(period).last < period.startDate) {
    report({ kind: "endsBeforeStart", id });
    period.startDate = before?.arrivedOn ?? periodSpan(period).last;
  }
  if (before && before.arrivedOn > period.startDate) {
    report({ kind: "overlap", id: before.id, other: id });
    period.startDate = before.arrivedOn;
  }
  const end = "arrivedOn" in period ? "arrivedOn" : "nextIncomeDate";
  Object.assign(period, {
    [end]: later(period.startDate, periodSpan(period).last),
  });
  if (sumOfCategories(period.shares) !== 100) {
    report({ kind: "shares", id });
    period.shares = DEFAULT_SHARES;
  }
  return period;
}

/** A record dated outside its period moves to the nearest day, so that its money still counts. */
function movedInto<Dated extends { id: string; date: Day }>(
  period: Period,
  records: Dated[],
  report: Report
): Dated[] {
  const last = "arrivedOn" in period ? periodSpan(period).last : ANY_DAY.last;
  return records.map((record) => {
    const date = later(period.startDate, earlier(last, record.date));
    if (date === record.date) return record;
    report({ kind: "outsidePeriod", id: record.id, date: record.date });
    return { ...record, date };
  });
}

function mendRecords<Kind extends Ledger>(
  ledger: Kind,
  waiting: Expense[],
  report: Report
): Kind {
  const { period } = ledger;
  const counts = [
    // Twice the cap, since release 1.1.0 could pass it and export the result.
    [
      "expenses",
      ledger.expenses.filter(isCapped).length,
      2 * MAX_EXPENSES_PER_PERIOD,
    ],
    ["transfers", ledger.transfers.length, MAX_TRANSFERS_PER_PERIOD],
    ["receipts", ledger.receipts.length, MAX_RECEIPTS_PER_PERIOD],
  ] as const;
  for (const [list, count, most] of counts) {
    if (count > most) report({ kind: "tooMany", id: period.id, list, most });
  }
  const expenses = movedInto(period, ledger.expenses, report);
  const paidBack = paidBackFor(ledger.receipts);
  const receipts = ledger.receipts.flatMap((receipt) => {
    const expenseId = paidForId(receipt);
    if (!expenseId) return movedInto(period, [receipt], report);
    const expense = [...expenses, ...waiting].find(
      ({ id }) => id === expenseId
    );
    if (
      expense &&
      expense.date <= receipt.date &&
      expense.amount >= (paidBack.get(expenseId) ?? 0)
    )
      return receipt;
    report({ kind: "badRefund", id: receipt.id });
    return [];
  });
  return { ...ledger, expenses, receipts };
}

/** A series that has made too few would charge something twice, or in the past. */
function mendSeries(
  series: BillSeries,
  budget: Budget,
  report: Report
): BillSeries[] {
  let made = liveExpenses(budget).reduce(
    (most, { seriesId, occurrence = 0 }) =>
      seriesId === series.id ? Math.max(most, occurrence) : most,
    series.made
  );
  while (
    hasOccurrence(series, made + 1) &&
    dateOfOccurrence(series, made + 1) < budget.open.period.startDate
  )
    made++;
  const isPayable = series.amount >= (series.instalments ?? 1);
  if (!isPayable || made > series.made)
    report({ kind: "badSeries", id: series.id });
  return isPayable ? [{ ...series, made }] : [];
}
