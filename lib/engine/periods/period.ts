import { addDays, daysBetween, later } from "@/lib/engine/basics/days";
import { totalOf } from "@/lib/engine/basics/money";
import type {
  Day,
  DayRange,
  Expense,
  Ledger,
  Period,
  PeriodOutline,
} from "@/types";

type Funds = Pick<Period, "startBalance" | "savingsGoal">;

/** S: what the period may spend in all. */
export const spendable = (period: Funds): number =>
  period.startBalance - period.savingsGoal;

/** R: what is left of S. Negative once the savings are being spent. */
export const remaining = (ledger: Ledger): number =>
  spendable(ledger.period) - totalOf(ledger.expenses);

/** The days that have a limit: the start to the day before the income. */
export const plannedRange = (period: Period): DayRange => ({
  first: period.startDate,
  last: addDays(period.nextIncomeDate, -1),
});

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

export const billsIn = (expenses: readonly Expense[], today: Day): Expense[] =>
  expenses.filter((expense) => isBill(expense, today));

export const lastExpenseDay = (expenses: readonly Expense[], from: Day): Day =>
  expenses.reduce((last, expense) => later(last, expense.date), from);

/** From a period's start to its income date, as it is named on screen. */
export const periodSpan = (period: PeriodOutline): DayRange => ({
  first: period.startDate,
  last: period.nextIncomeDate,
});
