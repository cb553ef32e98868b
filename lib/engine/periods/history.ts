import { addDays, isWithin } from "@/lib/engine/basics/days";
import { monthOf } from "@/lib/engine/basics/months";
import { costsOf } from "@/lib/engine/entries/costs";
import { totalsByMethod } from "@/lib/engine/summaries/method-totals";
import type {
  Budget,
  BudgetWithHistory,
  Day,
  DayRange,
  Ledger,
  Month,
  PeriodDigest,
} from "@/types";

import { heldRange, lastDayOf, remaining } from "./period";

/** A close report offers an export when there has been none for this long. */
const DAYS_BETWEEN_EXPORTS = 30;

export interface MonthSpan {
  first: Month;
  last: Month;
}

function totalsByMonth(
  records: readonly { date: Day; amount: number }[]
): Record<Month, number> {
  const totals: Record<Month, number> = {};
  for (const { date, amount } of records) {
    const month = monthOf(date);
    totals[month] = (totals[month] ?? 0) + amount;
  }
  return totals;
}

export function digestOf(ledger: Ledger): PeriodDigest {
  const { id, startDate, nextIncomeDate, savingsGoal, actualIncome } =
    ledger.period;
  const incomes = ledger.receipts.filter(({ kind }) => kind === "income");
  return {
    period: { id, startDate, nextIncomeDate, savingsGoal, actualIncome },
    savedVsPlan: remaining(ledger),
    creditTotal: totalsByMethod(ledger).credit,
    spentByMonth: totalsByMonth(costsOf(ledger)),
    extraIncomeByMonth: incomes.length > 0 ? totalsByMonth(incomes) : undefined,
  };
}

/** A closed period reaches through its arrival day, which may hold expenses. */
export const closedWithin = <Digest extends PeriodDigest>(
  history: readonly Digest[],
  { first, last }: DayRange
): Digest[] =>
  history.filter(
    ({ period }) => period.startDate <= last && period.nextIncomeDate >= first
  );

export const firstTrackedDay = ({ history, open }: BudgetWithHistory): Day =>
  (history[0] ?? open).period.startDate;

/** From the first period to today, or to the last record dated ahead. */
export const monthsWithData = (
  budget: BudgetWithHistory,
  today: Day
): MonthSpan => ({
  first: monthOf(firstTrackedDay(budget)),
  last: monthOf(
    lastDayOf(budget.open.expenses, lastDayOf(budget.open.receipts, today))
  ),
});

/** The same, and on to the last day that has a projected limit. */
export const monthsWithPlans = (
  budget: BudgetWithHistory,
  today: Day
): MonthSpan =>
  monthsWithData(budget, heldRange(budget.open.period, today).last);

export const isExportDue = ({ exportedOn }: Budget, today: Day): boolean =>
  !exportedOn ||
  !isWithin(exportedOn, {
    first: addDays(today, 1 - DAYS_BETWEEN_EXPORTS),
    last: today,
  });
