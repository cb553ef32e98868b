import { dayOfMonth } from "@/lib/engine/basics/days";
import {
  perCategory,
  portion,
  sumBy,
  sumOfCategories,
  toPercents,
  totalOf,
  totalsByCategory,
} from "@/lib/engine/basics/money";
import {
  addMonths,
  dayInMonth,
  monthOf,
  monthRange,
} from "@/lib/engine/basics/months";
import { findExpenses } from "@/lib/engine/entries/expense-groups";
import { closedWithin, firstTrackedDay } from "@/lib/engine/periods/history";
import { lastExpenseDay, plannedRange } from "@/lib/engine/periods/period";
import type {
  BudgetWithHistory,
  ClosedLedger,
  Day,
  DayRange,
  Month,
  PerCategory,
  Period,
  PeriodDigest,
} from "@/types";

import { calendarDays, countDays, type DayCounts } from "./calendar";

export interface Pay {
  date: Day;
  amount: number;
}

export interface MonthChange {
  /** The days compared: the same ones of each month while it is in progress. */
  current: DayRange;
  previous: DayRange;
  /** Set where records start partway through the earlier month. */
  trackedFrom?: Day;
  total: number;
  perCategory: PerCategory<number>;
}

export interface MonthSummary {
  month: Month;
  stage: "over" | "inProgress" | "upcoming";
  /** Set in the first month, where records start after its first day. */
  trackedFrom?: Day;
  pays: Pay[];
  /** The next income, in a month that is not over. */
  nextPay?: { date: Day; amount?: number };
  income: number;
  spent: number;
  saved: number;
  /** Set where something was saved. */
  savedPercent?: number;
  perCategory: PerCategory<number>;
  percents: PerCategory<number>;
  bills: number;
  dayToDay: number;
  /** Day-to-day spending for each tracked day so far. */
  dailyAverage: number;
  days: DayCounts;
  change?: MonthChange;
  closedPeriods: PeriodDigest[];
  openPeriod?: Period;
}

/** The days whose periods a summary reads: its month and the one before. */
export const summaryRange = (month: Month): DayRange => ({
  first: monthRange(addMonths(month, -1)).first,
  last: monthRange(month).last,
});

/** Only money that arrived is income; balances and expectations are not. */
export const paysIn = (history: readonly PeriodDigest[], month: Month): Pay[] =>
  history.flatMap(({ period: { nextIncomeDate, actualIncome } }) =>
    actualIncome && nextIncomeDate.startsWith(month)
      ? [{ date: nextIncomeDate, amount: actualIncome }]
      : []
  );

/** `closed` holds at least the closed periods within `summaryRange`. */
export function summariseMonth(
  budget: BudgetWithHistory,
  closed: readonly ClosedLedger[],
  month: Month,
  today: Day
): MonthSummary {
  const range = monthRange(month);
  const stage = stageOf(month, today);
  const tracked = firstTrackedDay(budget);
  const { period, expenses } = budget.open;
  const spentIn = (days: DayRange) =>
    totalsByCategory(findExpenses([...closed, budget.open], { range: days }));

  const totals = spentIn(range);
  const spent = sumOfCategories(totals);
  const pays = paysIn(budget.history, month);
  const income = totalOf(pays);
  const saved = income - spent;
  const days = calendarDays(budget, closed, range, today);
  const dayToDay = sumBy(days, (day) => day.spent);
  const daysSoFar = days.filter((d) => d.parts.length > 0 && d.date <= today);
  const openOverlaps =
    period.startDate <= range.last &&
    (plannedRange(period).last >= range.first ||
      lastExpenseDay(expenses, today) >= range.first);

  return {
    month,
    stage,
    trackedFrom: tracked > range.first ? tracked : undefined,
    pays,
    nextPay:
      stage === "over"
        ? undefined
        : { date: period.nextIncomeDate, amount: period.expectedIncome },
    income,
    spent,
    saved,
    savedPercent: saved > 0 ? portion(saved, 100, income) : undefined,
    perCategory: totals,
    percents: toPercents(totals),
    bills: spent - dayToDay,
    dayToDay,
    dailyAverage: portion(dayToDay, 1, daysSoFar.length),
    days: countDays(days, today),
    change: changeFromMonthBefore(month, today, tracked, spentIn),
    closedPeriods: closedWithin(budget.history, range),
    openPeriod: openOverlaps ? period : undefined,
  };
}

function stageOf(month: Month, today: Day): MonthSummary["stage"] {
  if (month === monthOf(today)) return "inProgress";
  return month < monthOf(today) ? "over" : "upcoming";
}

function changeFromMonthBefore(
  month: Month,
  today: Day,
  tracked: Day,
  spentIn: (days: DayRange) => PerCategory<number>
): MonthChange | undefined {
  const stage = stageOf(month, today);
  const lastDay = stage === "inProgress" ? dayOfMonth(today) : 31;
  const comparedDays = (of: Month) => ({
    first: dayInMonth(of, 1),
    last: dayInMonth(of, lastDay),
  });
  const current = comparedDays(month);
  const previous = comparedDays(addMonths(month, -1));
  if (stage === "upcoming" || tracked > previous.last) return undefined;

  const [now, before] = [spentIn(current), spentIn(previous)];
  const change = perCategory((name) => now[name] - before[name]);
  return {
    current,
    previous,
    trackedFrom: tracked > previous.first ? tracked : undefined,
    total: sumOfCategories(change),
    perCategory: change,
  };
}
