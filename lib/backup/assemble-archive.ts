import {
  MAX_EXPENSES_PER_PERIOD,
  MAX_TRANSFERS_PER_PERIOD,
} from "@/constants/bounds";
import { CATEGORIES } from "@/constants/categories";
import { backupCopy } from "@/constants/copy/en/backup";
import { compareDates } from "@/lib/engine/basics/days";
import { sumOfCategories } from "@/lib/engine/basics/money";
import { sharesOf } from "@/lib/engine/categories/shares";
import { buildReport } from "@/lib/engine/periods/report";
import type { Archive, Ledger, Period, PeriodReport } from "@/types";

import type { Backup } from "./backup-format";
import { InvalidBackup } from "./invalid-backup";

const { cause } = backupCopy;

/** Sorts a backup's records into periods, checking that they fit together. */
export function assembleArchive(backup: Backup): Archive {
  requireUniqueRecords(backup);
  const ledgers = new Map<string, Ledger>();
  for (const period of inOrder(backup.periods)) {
    ledgers.set(period.id, {
      period,
      categoryBudgets: [],
      expenses: [],
      transfers: [],
      dayLimits: [],
    });
  }
  const ledgerOf = ({ periodId }: { periodId: string }): Ledger => {
    const ledger = ledgers.get(periodId);
    if (!ledger) throw new InvalidBackup(cause.unknownPeriod(periodId));
    return ledger;
  };
  for (const r of backup.categoryBudgets) ledgerOf(r).categoryBudgets.push(r);
  for (const r of backup.expenses) ledgerOf(r).expenses.push(r);
  for (const r of backup.transfers) ledgerOf(r).transfers.push(r);
  for (const r of backup.dayLimits) ledgerOf(r).dayLimits.push(r);
  const reports = new Map<Ledger, PeriodReport>(
    backup.reports.map((report) => [ledgerOf(report), report])
  );

  const closed = [...ledgers.values()];
  closed.forEach(requireSoundLedger);
  const open = closed.pop();
  if (open?.period.status !== "open")
    throw new InvalidBackup(cause.openNotLast);
  if (reports.has(open)) throw new InvalidBackup(cause.reportOnOpen);
  return {
    settings: backup.settings,
    coachAnswers: backup.coachAnswers,
    open,
    closed: closed.map((ledger) => ({
      ...ledger,
      report: reports.get(ledger) ?? buildReport(ledger),
    })),
  };
}

function requireUniqueRecords(backup: Backup): void {
  const ids = (records: { id: string }[]) => records.map(({ id }) => id);
  const lists = {
    periods: ids(backup.periods),
    expenses: ids(backup.expenses),
    transfers: ids(backup.transfers),
    categoryBudgets: ids(backup.categoryBudgets),
    dayLimits: backup.dayLimits.map((r) => `${r.periodId} ${r.date}`),
    reports: backup.reports.map(({ periodId }) => periodId),
  };
  for (const [list, keys] of Object.entries(lists)) {
    const seen = new Set<string>();
    for (const key of keys) {
      if (seen.has(key)) throw new InvalidBackup(cause.repeated(list, key));
      seen.add(key);
    }
  }
}

/** Oldest first. Periods may share an arrival day, or be zero days long. */
function inOrder(periods: Period[]): Period[] {
  const isOpen = (period: Period) => period.status === "open";
  const openCount = periods.filter(isOpen).length;
  if (openCount !== 1) throw new InvalidBackup(cause.openCount(openCount));

  const sorted = [...periods].sort(
    (a, b) =>
      compareDates(a.startDate, b.startDate) ||
      compareDates(a.nextIncomeDate, b.nextIncomeDate) ||
      Number(isOpen(a)) - Number(isOpen(b))
  );
  sorted.forEach(({ id, startDate, nextIncomeDate }, index) => {
    if (nextIncomeDate < startDate) {
      throw new InvalidBackup(cause.endsBeforeStart(id));
    }
    const before = sorted[index - 1];
    if (before && before.nextIncomeDate > startDate) {
      throw new InvalidBackup(cause.overlap(before.id, id));
    }
  });
  return sorted;
}

function requireSoundLedger(ledger: Ledger): void {
  const { period, categoryBudgets, expenses, transfers } = ledger;
  const categories = new Set(categoryBudgets.map(({ category }) => category));
  if (
    categoryBudgets.length !== CATEGORIES.length ||
    categories.size !== CATEGORIES.length ||
    sumOfCategories(sharesOf(ledger)) !== 100
  ) {
    throw new InvalidBackup(cause.shares(period.id));
  }
  if (expenses.length > MAX_EXPENSES_PER_PERIOD) {
    throw new InvalidBackup(
      cause.tooMany(period.id, MAX_EXPENSES_PER_PERIOD, "expenses")
    );
  }
  if (transfers.length > MAX_TRANSFERS_PER_PERIOD) {
    throw new InvalidBackup(
      cause.tooMany(period.id, MAX_TRANSFERS_PER_PERIOD, "transfers")
    );
  }
  const stray = expenses.find(
    ({ date }) =>
      date < period.startDate ||
      (period.status === "closed" && date > period.nextIncomeDate)
  );
  if (stray) throw new InvalidBackup(cause.outsidePeriod(stray.id, stray.date));
}
