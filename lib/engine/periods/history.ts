import {
  addDays,
  ANY_DAY,
  daysBetween,
  earlier,
  monthOf,
} from "@/lib/engine/basics/dates";
import { nextWaiting } from "@/lib/engine/bills/series";
import { costsOf, totalsByMethod } from "@/lib/engine/entries/costs";
import { commonEntriesOf } from "@/lib/engine/entries/habits";
import type {
  Budget,
  BudgetWithHistory,
  ClosedLedger,
  Day,
  DayRange,
  Ledger,
  Month,
  PeriodDigest,
} from "@/types";

import { heldRange, lastDayOf } from "./period";
import { goalMargin } from "./report";

/** A close report offers an export when there has been none for this long. */
const DAYS_BETWEEN_EXPORTS = 30;
const DAYS_ON_CARD = 62;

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

export const monthTotalsOf = (
  ledger: Ledger,
  through: Day = ANY_DAY.last
): Pick<PeriodDigest, "spentByMonth" | "extraIncomeByMonth"> => ({
  spentByMonth: totalsByMonth(
    costsOf(ledger).filter(({ date }) => date <= through)
  ),
  extraIncomeByMonth: totalsByMonth(
    ledger.receipts.filter(({ kind }) => kind === "income")
  ),
});

const lastCreditIn = ({ expenses }: Ledger, through: Day): Day | undefined =>
  expenses
    .filter(
      ({ method, isCardBill, date }) =>
        (method === "credit" || isCardBill) && date <= through
    )
    .map(({ date }) => date)
    .sort()
    .at(-1);

/** Whether anything has gone on credit so lately that it may still be unpaid. */
export const mayOweOnCard = (
  { open, history }: BudgetWithHistory,
  today: Day
): boolean =>
  [
    lastCreditIn(open, today),
    ...closedWithin(history, {
      first: addDays(today, -DAYS_ON_CARD),
      last: today,
    }).map((each) => each.lastCreditOn),
  ].some((day) => day && daysBetween(day, today) <= DAYS_ON_CARD);

export function digestOf(ledger: ClosedLedger): PeriodDigest {
  const { id, startDate, arrivedOn, savingsGoal, pay, closedAt } =
    ledger.period;

  return {
    period: { id, startDate, arrivedOn, savingsGoal, pay, closedAt },
    goalMet: ledger.report.goalMet,
    margin: goalMargin(ledger),
    commonEntries: commonEntriesOf(ledger),
    creditTotal: totalsByMethod(ledger).credit,
    lastCreditOn: lastCreditIn(ledger, ledger.period.arrivedOn),
    ...monthTotalsOf(ledger),
  };
}

export const gapsWithin = (
  { gaps }: Budget,
  { first, last }: DayRange
): DayRange[] => gaps.filter((gap) => gap.first <= last && gap.last >= first);

/** A closed period reaches through its arrival day, which may hold expenses. */
export const closedWithin = <Digest extends PeriodDigest>(
  history: readonly Digest[],
  { first, last }: DayRange
): Digest[] =>
  history.filter(
    ({ period }) => period.startDate <= last && period.arrivedOn >= first
  );

export const firstTrackedDay = ({
  history,
  open,
  gaps,
}: BudgetWithHistory): Day =>
  gaps.reduce(
    (day, { first }) => earlier(day, first),
    (history[0] ?? open).period.startDate
  );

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

/** The same, and on to the last day that has a projected limit, or a bill that is next. */
export const monthsWithPlans = (
  budget: BudgetWithHistory,
  today: Day
): MonthSpan =>
  monthsWithData(
    budget,
    lastDayOf(nextWaiting(budget), heldRange(budget.open.period, today).last)
  );

export function isExportDue(budget: BudgetWithHistory, today: Day): boolean {
  const days = daysBetween(budget.exportedOn ?? firstTrackedDay(budget), today);
  return days < 0 || days >= DAYS_BETWEEN_EXPORTS;
}
