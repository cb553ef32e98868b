import { buildReport } from "@/lib/engine/periods/report";
import type { Archive, Ledger, Period } from "@/types";
import { budgetPartsOf, emptyLists, LIST_NAMES } from "@/types/budget";

import type { Backup } from "./backup-format";
import { InvalidBackup } from "./invalid-backup";
import { comparePeriods, identityOf, requireSoundArchive } from "./soundness";

/** Sorts a backup's records into periods, checking that they fit together. */
export function assembleArchive(backup: Backup): Archive {
  requireUniqueRecords(backup);
  const ledgers = new Map<string, Ledger>(
    inOrder(backup.periods).map((period) => [
      period.id,
      { period, ...emptyLists() },
    ])
  );
  const ledgerOf = ({ periodId }: { periodId: string }): Ledger => {
    const ledger = ledgers.get(periodId);
    if (!ledger)
      throw new InvalidBackup({ kind: "unknownPeriod", id: periodId });
    return ledger;
  };
  for (const name of LIST_NAMES) {
    for (const record of backup[name])
      (ledgerOf(record)[name] as unknown[]).push(record);
  }
  const reports = new Map(
    backup.reports.map((report) => [ledgerOf(report), report])
  );

  const earlierOnes = [...ledgers.values()];
  const open = earlierOnes.pop();
  if (open?.period.status !== "open")
    throw new InvalidBackup({ kind: "openNotLast" });
  if (reports.has(open)) throw new InvalidBackup({ kind: "reportOnOpen" });
  const closed = earlierOnes.map((ledger) => ({
    ...ledger,
    report: reports.get(ledger) ?? buildReport(ledger),
  }));
  const archive = { ...budgetPartsOf({ ...backup, open }), closed };
  requireSoundArchive(archive);
  return archive;
}

function requireUniqueRecords(backup: Backup): void {
  const lists = {
    ...backup,
    expenses: [...backup.expenses, ...backup.waitingBills],
  };
  for (const [list, records] of Object.entries(lists)) {
    const seen = new Set<string>();
    for (const record of Array.isArray(records) ? records : []) {
      const id = identityOf(record);
      if (seen.has(id)) throw new InvalidBackup({ kind: "repeated", list, id });
      seen.add(id);
    }
  }
}

/** Oldest first. Periods may share an arrival day, or be zero days long. */
function inOrder(periods: Period[]): Period[] {
  const count = periods.filter(({ status }) => status === "open").length;
  if (count !== 1) throw new InvalidBackup({ kind: "openCount", count });

  const sorted = [...periods].sort(comparePeriods);
  sorted.forEach(({ id, startDate, nextIncomeDate }, index) => {
    if (nextIncomeDate < startDate)
      throw new InvalidBackup({ kind: "endsBeforeStart", id });
    const before = sorted[index - 1];
    if (before && before.nextIncomeDate > startDate) {
      throw new InvalidBackup({ kind: "overlap", id: before.id, other: id });
    }
  });
  return sorted;
}
