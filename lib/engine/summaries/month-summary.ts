import { CATEGORIES } from "@/constants/categories";
import {
  addDays,
  addMonths,
  compareDates,
  dayInMonth,
  dayOfMonth,
  earlier,
  isWithin,
  later,
  listMonths,
  monthOf,
  monthRange,
} from "@/lib/engine/basics/dates";
import {
  perCategory,
  portion,
  sumBy,
  sumOfCategories,
  toPercents,
  totalOf,
  totalsByCategory,
} from "@/lib/engine/basics/money";
import { billsBefore } from "@/lib/engine/bills/series";
import { costsWithin, extrasOf } from "@/lib/engine/entries/costs";
import { liveExpenses } from "@/lib/engine/entries/expenses";
import {
  closedWithin,
  firstTrackedDay,
  monthsWithData,
  monthTotalsOf,
} from "@/lib/engine/periods/history";
import { datedAfter, dueDayOf, heldRange } from "@/lib/engine/periods/period";
import type {
  BudgetWithHistory,
  Category,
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

interface Income {
  date: Day;
  amount: number;
  /** Missing for the regular pay. */
  receipt?: Receipt;
}

/** Of day-to-day spending. */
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
  nextPay?: { date: Day; amount?: number; isOverdue?: boolean };
  income: number;
  spent: number;
  corrections: number;
  earlierRefunds: number;
  /** income − spent + corrections + earlierRefunds */
  saved: number;
  /** Set where something was saved. */
  savedPercent?: number;
  perCategory: PerCategory<number>;
  dayToDayPerCategory: PerCategory<number>;
  bills: number;
  /** Dated after today, and in no other figure. */
  billsToCome: number;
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
const paysIn = (history: readonly PeriodDigest[], month: Month): Income[] =>
  history.flatMap(({ period: { arrivedOn, pay } }) =>
    pay > 0 && arrivedOn.startsWith(month)
      ? [{ date: arrivedOn, amount: pay }]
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
  const costsIn = (days: DayRange) =>
    ledgers.flatMap((ledger) =>
      costsWithin(ledger, { ...days, last: earlier(days.last, today) })
    );
  const dayToDayIn = (days: DayRange) =>
    totalsByCategory(costsIn(days).filter(({ fixed }) => !fixed));

  const totals = totalsByCategory(costsIn(range));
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
  const isUnusual = pays.length > USUAL_PAYS_IN_MONTH[period.schedule.rhythm];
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
        : {
            date:
              dueDayOf(period) < today
                ? dueDayOf(period)
                : period.nextIncomeDate,
            amount: period.expectedIncome,
            isOverdue: dueDayOf(period) < today,
          },
    income,
    spent,
    corrections,
    earlierRefunds,
    saved,
    savedPercent:
      saved > 0 && saved <= income ? portion(saved, 100, income) : undefined,
    perCategory: totals,
    dayToDayPerCategory: dayToDayIn(range),
    bills: spent - dayToDay,
    billsToCome: totalOf(
      datedAfter(
        today,
        billsBefore(
          liveExpenses(budget),
          budget.billSeries,
          addDays(range.last, 1)
        )
      ).filter(({ date }) => isWithin(date, range))
    ),
    dayToDay,
    dailyAverage: portion(dayToDay, 1, daysSoFar.length),
    days: countDays(days, today),
    change: changeFromMonthBefore(month, today, tracked, dayToDayIn),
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

export interface TrendMonth {
  month: Month;
  income: number;
  spent: number;
}

/**
 * Up to `length` months around the selected one, from the digests alone.
 * Windows are counted back from the last month, so that selecting a month
 * that is on show does not move the others.
 */
export function monthTrend(
  budget: BudgetWithHistory,
  selected: Month,
  length: number,
  today: Day
): TrendMonth[] {
  const span = monthsWithData(budget, today);
  let start = addMonths(span.last, 1 - length);
  while (start > selected) start = addMonths(start, -length);
  const last = earlier(span.last, addMonths(start, length - 1));
  const first = later(span.first, start);

  const digests = [...budget.history, monthTotalsOf(budget.open, today)];
  return listMonths(first, length)
    .filter((month) => month <= last)
    .map((month) => ({
      month,
      income:
        totalOf(paysIn(budget.history, month)) +
        sumBy(
          digests,
          ({ extraIncomeByMonth }) => extraIncomeByMonth[month] ?? 0
        ),
      spent: sumBy(digests, ({ spentByMonth }) => spentByMonth[month] ?? 0),
    }));
}

/** The categories that have any spending, largest first. */
export function slicesOf(
  amounts: PerCategory<number>
): { category: Category; amount: number; percent: number }[] {
  const percents = toPercents(amounts);
  return CATEGORIES.map((category) => ({
    category,
    amount: amounts[category],
    percent: percents[category],
  }))
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => b.amount - a.amount);
}
