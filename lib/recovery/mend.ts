import { CATEGORIES } from "@/constants/categories";
import {
  badRefunds,
  daysOf,
  hasSoundShares,
  identityOf,
  isPayable,
  leastMade,
} from "@/lib/backup/soundness";
import { earlier, later } from "@/lib/engine/basics/days";
import { sumOfCategories } from "@/lib/engine/basics/money";
import {
  DEFAULT_SHARES,
  newCategoryBudgets,
  sharesOf,
} from "@/lib/engine/categories/shares";
import { storeCategoryLimits } from "@/lib/engine/categories/standings";
import { inPeriod } from "@/lib/engine/periods/closing";
import { lastDayOf } from "@/lib/engine/periods/period";
import { buildReport, isReportTrue } from "@/lib/engine/periods/report";
import type {
  Archive,
  ClosedLedger,
  Day,
  Expense,
  Ledger,
  Period,
} from "@/types";
import { LIST_NAMES, type ListName } from "@/types/budget";

/** Makes readable records fit together again, keeping all that it can. */
export function mendArchive(archive: Archive): Archive {
  const isNew = firstOfEach();
  const periods = withoutOverlaps([...archive.closed, archive.open], isNew);

  const closed = archive.closed.map((ledger, index) => {
    const mended = mendLedger(
      { ...ledger, period: periods[index] ?? ledger.period },
      [],
      isNew
    );
    const result = { ...mended, report: ledger.report };
    // The same object where nothing changed, so that it need not be stored again.
    if (JSON.stringify(result) === JSON.stringify(ledger) && isReportOf(ledger))
      return ledger;
    return isReportOf(result) ? result : withNewReport(mended);
  });

  const period = periods.at(-1) ?? archive.open.period;
  const waitingBills = movedInto(
    period,
    archive.waitingBills.filter((bill) => isNew("expenses", bill))
  );
  const open = mendLedger({ ...archive.open, period }, waitingBills, isNew);
  const budget = { ...archive, closed, open, waitingBills };
  return {
    ...budget,
    billSeries: archive.billSeries
      .filter((series) => isPayable(series) && isNew("billSeries", series))
      .map((series) => ({
        ...series,
        made: Math.max(series.made, leastMade(series, budget)),
      })),
  };
}

const isReportOf = (ledger: ClosedLedger) =>
  ledger.report.periodId === ledger.period.id && isReportTrue(ledger);

/** Its category limits are those that the period stored. */
export function withNewReport(ledger: Ledger): ClosedLedger {
  const report = buildReport(ledger);
  for (const { category, limit } of ledger.categoryBudgets)
    report.perCategory[category].limit = limit;
  return { ...ledger, report };
}

type IsNew = (
  list: string,
  record: Parameters<typeof identityOf>[0]
) => boolean;

function firstOfEach(): IsNew {
  const seen = new Set<string>();
  return (list, record) => {
    const name = `${list} ${identityOf(record)}`;
    return !seen.has(name) && Boolean(seen.add(name));
  };
}

/** Where two periods overlap, the date that contradicts the records gives way. */
function withoutOverlaps(ledgers: Ledger[], isNew: IsNew): Period[] {
  const periods: Period[] = [];
  ledgers.forEach(({ period }, index) => {
    const before = periods.at(-1);
    const isOpen = index === ledgers.length - 1;
    let { startDate } = period;
    if (before && before.nextIncomeDate > startDate) {
      const lastUsed = lastDayOf(
        ledgers[index - 1]?.expenses ?? [],
        before.startDate
      );
      if (lastUsed <= startDate) before.nextIncomeDate = startDate;
      else startDate = before.nextIncomeDate;
    }
    if (startDate > period.nextIncomeDate)
      startDate = before?.nextIncomeDate ?? period.nextIncomeDate;
    periods.push({
      ...period,
      id: isNew("periods", period) ? period.id : `${period.id}-${index}`,
      startDate,
      nextIncomeDate: later(startDate, period.nextIncomeDate),
      status: isOpen ? "open" : "closed",
    });
  });
  return periods;
}

/** A record dated outside its period moves to the nearest day, so that its money still counts. */
function movedInto<Dated extends { periodId: string; date: Day }>(
  period: Period,
  records: Dated[]
): Dated[] {
  const { first, last } = daysOf(period);
  return inPeriod(period.id, records).map((each) => ({
    ...each,
    date: later(first, earlier(last, each.date)),
  }));
}

function mendLedger(given: Ledger, waiting: Expense[], isNew: IsNew): Ledger {
  const { period } = given;
  const lists = LIST_NAMES.map((name) => [
    name,
    inPeriod<Ledger[ListName][number]>(period.id, given[name]).filter(
      (record) => isNew(name, record)
    ),
  ]);
  const ledger: Ledger = {
    period,
    ...(Object.fromEntries(lists) as Pick<Ledger, ListName>),
  };
  ledger.expenses = movedInto(period, ledger.expenses);
  ledger.receipts = ledger.receipts.flatMap((each) =>
    each.expenseId ? each : movedInto(period, [each])
  );
  const bad = badRefunds(ledger, waiting);
  ledger.receipts = ledger.receipts.filter((each) => !bad.includes(each));
  if (hasSoundShares(ledger)) return ledger;

  const shares = sharesOf(ledger);
  const lost = CATEGORIES.filter(
    (name) => !ledger.categoryBudgets.some(({ category }) => category === name)
  );
  const rest = 100 - sumOfCategories(shares);
  const [onlyLost] = lost.length === 1 && rest >= 0 ? lost : [];
  const categoryBudgets = newCategoryBudgets(
    period.id,
    onlyLost ? { ...shares, [onlyLost]: rest } : DEFAULT_SHARES
  );
  return storeCategoryLimits({ open: { ...ledger, categoryBudgets } }).open;
}
