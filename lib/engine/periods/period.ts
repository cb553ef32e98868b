import {
  addDays,
  daysBetween,
  earlier,
  later,
} from "@/lib/engine/basics/dates";
import { totalOf } from "@/lib/engine/basics/money";
import { costsOf, extrasOf } from "@/lib/engine/entries/costs";
import type {
  Budget,
  Day,
  DayRange,
  Expense,
  Ledger,
  Period,
  PeriodDigest,
  Settings,
} from "@/types";

/** S: what the period may spend in all. */
export const spendable = ({ period, receipts }: Ledger): number =>
  period.startBalance - period.savingsGoal + extrasOf(receipts).total;

/** R: what is left of S. Negative once the savings are being spent. */
export const remaining = (ledger: Ledger): number =>
  spendable(ledger) - totalOf(costsOf(ledger));

/** K: what it keeps for later bills. It may be more than R. */
export const keptBy = ({ period }: Ledger): number => period.kept ?? 0;

/** R − K: what may still be spent. */
export const leftToSpend = (ledger: Ledger): number =>
  remaining(ledger) - keptBy(ledger);

/** The day that its pay is due on: moving the income date later is late pay. */
export const dueDayOf = ({ dueOn, nextIncomeDate }: Period): Day =>
  earlier(dueOn, nextIncomeDate);

/** All the money that a period hands on: what is left, and what it held back as savings. */
export const carryOver = (ledger: Ledger): number =>
  remaining(ledger) + ledger.period.savingsGoal;

/** The money that the user should have now, savings included. */
export const balanceNow = (ledger: Ledger, today: Day): number =>
  carryOver(ledger) + totalOf(datedAfter(today, costsOf(ledger)));

/** The days that have a limit: the start to the day before the income. */
export const plannedRange = (period: Period): DayRange => ({
  first: period.startDate,
  last: addDays(period.nextIncomeDate, -1),
});

/** The days that the open period holds: through today while the income is due. */
export function heldRange(period: Period, today: Day): DayRange {
  const { first, last } = plannedRange(period);
  return { first, last: later(last, today) };
}

/** A clock that is before the period's start reads as its first day. */
export const todayIn = (period: Period, clockDay: Day): Day =>
  later(clockDay, period.startDate);

export const isIncomeDue = (period: Period, today: Day): boolean =>
  today >= period.nextIncomeDate;

export const daysUntilIncome = (period: Period, today: Day): number =>
  Math.max(0, daysBetween(today, period.nextIncomeDate));

export const mustBeBill = (date: Day, today: Day): boolean => date > today;

/** Bills come off the period's money at once and never off a day's limit. */
export const isBill = (
  expense: Pick<Expense, "date" | "fixed">,
  today: Day
): boolean => expense.fixed === true || mustBeBill(expense.date, today);

export const datedAfter = <Dated extends { date: Day }>(
  day: Day,
  records: readonly Dated[]
): Dated[] => records.filter(({ date }) => date > day);

export const lastDayOf = (records: readonly { date: Day }[], from: Day): Day =>
  records.reduce((last, { date }) => later(last, date), from);

export const withOpen = <Changed extends { open: Ledger }>(
  budget: Changed,
  parts: Partial<Ledger>
): Changed => ({
  ...budget,
  open: { ...budget.open, ...parts },
});

export const withSettings = <Changed extends Budget>(
  budget: Changed,
  settings: Partial<Settings>
): Changed => ({
  ...budget,
  settings: { ...budget.settings, ...settings },
});

/** From a period's start to its pay, as it is named on screen. */
export const periodSpan = (
  period: Period | PeriodDigest["period"]
): DayRange => ({
  first: period.startDate,
  last: "arrivedOn" in period ? period.arrivedOn : period.nextIncomeDate,
});

export const withPeriod = <Changed extends { open: Ledger }>(
  budget: Changed,
  fields: Partial<Period>
): Changed =>
  withOpen(budget, { period: { ...budget.open.period, ...fields } });
