import { compareDates, dayOfMonth, isWithin } from "@/lib/engine/basics/days";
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
import { costsWithin, extrasOf } from "@/lib/engine/entries/costs";
import { closedWithin, firstTrackedDay } from "@/lib/engine/periods/history";
import { scheduleOf } from "@/lib/engine/periods/payday";
import { heldRange } from "@/lib/engine/periods/period";
import type {
  BudgetWithHistory,
  ClosedLedger,
  Day,
  DayRange,
  Month,
  PerCategory,
  Period,
  PeriodDigest,
  Receipt,
} from "@/types";

import { calendarDays, countDays, type DayCounts } from "./calendar";

export interface Income {
  date: Day;
  amount: number;
  /** Missing for the regular pay. */
  receipt?: Receipt;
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
  /** Pay and extra income, oldest first. */
  incomes: Income[];
  /** The paydays, where there are more than the schedule usually brings in a month. */
  unusualPays: Day[];
  hasPay: boolean;
  /** The next income, in a month that is not over. */
  nextPay?: { date: Day; amount?: number };
  income: number;
  spent: number;
  corrections: number;
  earlierRefunds: number;
  /** income − spent + corrections + earlierRefunds */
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

const USUAL_PAYS_IN_MONTH = {
  monthly: 1,
  fortnightly: 2,
  weekly: 4,
  varies: Infinity,
};

/** The days whose periods a summary reads: its month and the one before. */
export const summaryRange = (month: Month): DayRange => ({
  first: monthRange(addMonths(month, -1)).first,
  last: monthRange(month).last,
});

/** Only money that arrived is income; balances and expectations are not. */
export const paysIn = (
  history: readonly PeriodDigest[],
  month: Month
): Income[] =>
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
  const { period } = budget.open;
  const ledgers = [...closed, budget.open];
  const spentIn = (days: DayRange) =>
    totalsByCategory(ledgers.flatMap((ledger) => costsWithin(ledger, days)));

  const totals = spentIn(range);
  const spent = sumOfCategories(totals);
  const receipts = ledgers
    .flatMap((ledger) => ledger.receipts)
    .filter(({ date }) => isWithin(date, range));
  const { corrections, earlierRefunds } = extrasOf(receipts);
  const pays = paysIn(budget.history, month);
  const incomes = [
    ...pays,
    ...receipts
      .filter(({ kind }) => kind === "income")
      .map((receipt) => ({
        date: receipt.date,
        amount: receipt.amount,
        receipt,
      })),
  ].sort((a, b) => compareDates(a.date, b.date));
  const income = totalOf(incomes);
  const saved = income - spent + corrections + earlierRefunds;
  const isUnusual =
    pays.length > USUAL_PAYS_IN_MONTH[scheduleOf(period).rhythm];
  const days = calendarDays(budget, closed, range, today);
  const dayToDay = sumBy(days, (day) => day.spent);
  const daysSoFar = days.filter((d) => d.isTracked && d.date <= today);
  const openOverlaps =
    period.startDate <= range.last &&
    heldRange(period, today).last >= range.first;

  return {
    month,
    stage,
    trackedFrom: tracked > range.first ? tracked : undefined,
    incomes,
    unusualPays: isUnusual ? pays.map(({ date }) => date) : [],
    hasPay: pays.length > 0,
    nextPay:
      stage === "over"
        ? undefined
        : { date: period.nextIncomeDate, amount: period.expectedIncome },
    income,
    spent,
    corrections,
    earlierRefunds,
    saved,
    savedPercent:
      saved > 0 && saved <= income ? portion(saved, 100, income) : undefined,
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
