import { monthOf } from "@/lib/engine/basics/months";
import { expenseDateRange } from "@/lib/engine/entries/expenses";
import { totalsByMethod } from "@/lib/engine/summaries/method-totals";
import type {
  BudgetWithHistory,
  Day,
  DayRange,
  Ledger,
  Month,
  PeriodDigest,
} from "@/types";

import { lastExpenseDay, remaining } from "./period";

export interface MonthSpan {
  first: Month;
  last: Month;
}

export function digestOf(ledger: Ledger): PeriodDigest {
  const spentByMonth: Record<Month, number> = {};
  for (const { date, amount } of ledger.expenses) {
    const month = monthOf(date);
    spentByMonth[month] = (spentByMonth[month] ?? 0) + amount;
  }
  const { id, startDate, nextIncomeDate, savingsGoal, actualIncome } =
    ledger.period;
  return {
    period: { id, startDate, nextIncomeDate, savingsGoal, actualIncome },
    savedVsPlan: remaining(ledger),
    creditTotal: totalsByMethod(ledger.expenses).credit,
    spentByMonth,
  };
}

/** A closed period reaches through its arrival day, which may hold expenses. */
export const closedWithin = (
  history: readonly PeriodDigest[],
  { first, last }: DayRange
): PeriodDigest[] =>
  history.filter(
    ({ period }) => period.startDate <= last && period.nextIncomeDate >= first
  );

export const firstTrackedDay = ({ history, open }: BudgetWithHistory): Day =>
  (history[0] ?? open).period.startDate;

/** From the first period to today, or to the last bill entered ahead. */
export const monthsWithData = (
  budget: BudgetWithHistory,
  today: Day
): MonthSpan => ({
  first: monthOf(firstTrackedDay(budget)),
  last: monthOf(lastExpenseDay(budget.open.expenses, today)),
});

/** The same, and on to the last day that has a projected limit. */
export const monthsWithPlans = (
  budget: BudgetWithHistory,
  today: Day
): MonthSpan =>
  monthsWithData(budget, expenseDateRange(budget.open.period, today).last);
