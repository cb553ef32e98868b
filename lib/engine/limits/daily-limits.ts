import { DAYS_IN_WEEK, listDays, weekdayOf } from "@/lib/engine/basics/days";
import { portion, sumBy } from "@/lib/engine/basics/money";
import { costsOf } from "@/lib/engine/entries/costs";
import { plannedRange, spendable } from "@/lib/engine/periods/period";
import type { Budget, Day } from "@/types";

import { EMPTY_DAY, totalsByDay, type DayTotals } from "./day-totals";
import { evenWeights, weighDays } from "./weights";

export interface PlannedDay extends DayTotals {
  date: Day;
  limit: number;
  /** The day's share before the cut for this week's overspend. */
  base: number;
  cut: number;
  /** What the day takes from the period: its limit too, unless it is past. */
  used: number;
  morning: {
    /** The period's money, with every bill set aside. */
    left: number;
    /** This week's overspend that is still unpaid. */
    debt: number;
    /** In tenths: this day's weight, and that of all days from it to the end. */
    weight: number;
    weightToEnd: number;
  };
}

/** The limit of every day of the open period, as docs/money-rules.md gives it. */
export function planDays({ open, settings }: Budget, today: Day): PlannedDay[] {
  const range = plannedRange(open.period);
  const dates = listDays(range);
  const totals = totalsByDay(costsOf(open), today);
  const totalsOn = (date: Day) => totals.get(date) ?? EMPTY_DAY;
  const stored = new Map(open.dayLimits.map((record) => [record.date, record]));
  const weighed = weighDays(range, settings);
  const firstWeekday = weekdayOf(range.first);
  const end = dates.length - 1;

  let left = spendable(open) - sumBy(dates, (date) => totalsOn(date).bills);
  let debt = 0;

  return dates.map((date, d) => {
    const weekday = (firstWeekday + d) % DAYS_IN_WEEK;
    const sun = Math.min(end, d + DAYS_IN_WEEK - 1 - weekday);
    const W = weighed(d, end) === 0 ? evenWeights : weighed;
    const weight = W(d, d);
    const { spent, bills } = totalsOn(date);
    const isPast = date < today;
    if (weekday === 0) debt = 0;

    let base = portion(Math.max(0, left + debt), weight, W(d, end));
    const cut = portion(debt, weight, W(d, sun));
    let limit = Math.max(0, Math.min(base - cut, left));
    const record = isPast && stored.get(date);
    if (record) [limit, base] = [record.limit, record.base ?? record.limit];
    const used = isPast ? spent : Math.max(limit, spent);

    const morning = { left, debt, weight, weightToEnd: W(d, end) };
    left -= used;
    debt = Math.max(0, debt + used - base);
    return { date, spent, bills, limit, base, cut, used, morning };
  });
}

/** Undefined once the income is due: days past the planned end have none. */
export const planToday = (budget: Budget, today: Day): PlannedDay | undefined =>
  planDays(budget, today).find((day) => day.date === today);

/** Exactly at a limit is not over it. */
export const isOver = (day: { spent: number; limit: number }): boolean =>
  day.spent > day.limit;
