import { DAYS_IN_WEEK, listDays, weekdayOf } from "@/lib/engine/basics/days";
import { portion, sumBy } from "@/lib/engine/basics/money";
import { plannedRange, spendable } from "@/lib/engine/periods/period";
import type { Budget, Day } from "@/types";

import { EMPTY_DAY, totalsByDay, type DayTotals } from "./day-totals";
import { TENTHS, weighDays } from "./weights";

export interface PlannedDay extends DayTotals {
  date: Day;
  limit: number;
  /** The day's share before the cut for this week's overspend. */
  base: number;
  cut: number;
  /** What the day takes from the period: its limit too, unless it is past. */
  used: number;
  /** The period's money that morning, with every bill set aside. */
  left: number;
  /** This week's overspend that was still unpaid that morning. */
  debt: number;
  /** In tenths: this day's weight, and that of all days from it to the end. */
  weight: number;
  weightToEnd: number;
}

/** The limit of every day of the open period. See docs/money-rules.md. */
export function planDays({ open, settings }: Budget, today: Day): PlannedDay[] {
  const range = plannedRange(open.period);
  const dates = listDays(range);
  const weights = weighDays(range, settings);
  const totals = totalsByDay(open.expenses, today);
  const stored = new Map(open.dayLimits.map((record) => [record.date, record]));
  const firstWeekday = weekdayOf(range.first);

  let left =
    spendable(open.period) - sumBy([...totals.values()], (day) => day.bills);
  let debt = 0;
  let weightToEnd = sumBy(weights, Number);
  let weightToSunday = 0;

  return dates.map((date, index) => {
    const weekday = (firstWeekday + index) % DAYS_IN_WEEK;
    const onlySkippedDaysLeft = weightToEnd === 0;
    if (onlySkippedDaysLeft) {
      weights.fill(TENTHS, index);
      weightToEnd = TENTHS * (dates.length - index);
    }
    const startsWeek = weekday === 0 || index === 0;
    if (startsWeek) debt = 0;
    if (startsWeek || onlySkippedDaysLeft) {
      const nextMonday = index + DAYS_IN_WEEK - weekday;
      weightToSunday = sumBy(weights.slice(index, nextMonday), Number);
    }

    const weight = weights[index] ?? 0;
    const isPast = date < today;
    const record = isPast ? stored.get(date) : undefined;
    const base = record
      ? (record.base ?? record.limit)
      : portion(Math.max(0, left + debt), weight, weightToEnd);
    const cut = portion(debt, weight, weightToSunday);
    const limit = record?.limit ?? Math.max(0, Math.min(base - cut, left));
    const { spent, bills } = totals.get(date) ?? EMPTY_DAY;
    const used = isPast ? spent : Math.max(limit, spent);
    // prettier-ignore
    const day = { date, spent, bills, limit, base, cut, used, left, debt, weight, weightToEnd };

    left -= used;
    debt = Math.max(0, debt + used - base);
    weightToEnd -= weight;
    weightToSunday -= weight;
    return day;
  });
}

/** Undefined once the income is due: days past the planned end have none. */
export const planToday = (budget: Budget, today: Day): PlannedDay | undefined =>
  planDays(budget, today).find((day) => day.date === today);

/** Exactly at a limit is not over it. */
export const isOver = (day: { spent: number; limit: number }): boolean =>
  day.spent > day.limit;
