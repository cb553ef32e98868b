import {
  DAYS_IN_WEEK,
  isWeekend,
  listDays,
  weekdayOf,
} from "@/lib/engine/basics/dates";
import { holidayOn } from "@/lib/engine/basics/holidays";
import { portion, sumBy } from "@/lib/engine/basics/money";
import { Refusal } from "@/lib/engine/basics/refusal";
import { costsOf } from "@/lib/engine/entries/costs";
import { matchesIn } from "@/lib/engine/entries/covering";
import {
  isBill,
  keptBy,
  plannedRange,
  spendable,
} from "@/lib/engine/periods/period";
import type { Budget, Day, DayRange, Expense, Weights } from "@/types";
import { isWeight } from "@/types/fields";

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
  const matchDays = new Set(matchesIn(open).map(({ date }) => date));
  const weighed = weighDays(range, settings);
  const firstWeekday = weekdayOf(range.first);
  const end = dates.length - 1;

  let left =
    spendable(open) -
    keptBy(open) -
    sumBy(dates, (date) => totalsOn(date).bills);
  let debt = 0;

  return dates.map((date, d) => {
    const weekday = (firstWeekday + d) % DAYS_IN_WEEK;
    const sun = Math.min(end, d + DAYS_IN_WEEK - 1 - weekday);
    const W = weighed(d, end) === 0 ? evenWeights : weighed;
    const weight = W(d, d);
    const { spent, bills } = totalsOn(date);
    const isPast = date < today;
    if (weekday === 0 || matchDays.has(date)) debt = 0;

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

export interface DayTotals {
  /** Ordinary spending: what counts against the day's limit. */
  spent: number;
  bills: number;
}

export const EMPTY_DAY: DayTotals = { spent: 0, bills: 0 };

/** Has only the days on which there is an expense. */
export function totalsByDay(
  costs: readonly Expense[],
  today: Day
): Map<Day, DayTotals> {
  const days = new Map<Day, DayTotals>();
  for (const cost of costs) {
    let totals = days.get(cost.date);
    if (!totals) days.set(cost.date, (totals = { spent: 0, bills: 0 }));
    if (isBill(cost, today)) totals.bills += cost.amount;
    else totals.spent += cost.amount;
  }
  return days;
}

export const DEFAULT_WEIGHTS: Weights = {
  weekdayWeight: 1,
  weekendWeight: 1.5,
};

export const TENTHS = 10;

const toTenths = (weight: number): number => Math.round(weight * TENTHS);

export function requireWeights(weights: Weights): void {
  for (const field of ["weekdayWeight", "weekendWeight"] as const) {
    if (!isWeight(weights[field])) {
      throw new Refusal(field, { kind: "badWeight" });
    }
  }
  if (weights.weekdayWeight === 0 && weights.weekendWeight === 0) {
    throw new Refusal("weekendWeight", { kind: "bothWeightsZero" });
  }
}

export const isDayOff = (day: Day, { holidaysAsWeekend }: Weights): boolean =>
  isWeekend(weekdayOf(day)) || Boolean(holidaysAsWeekend && holidayOn(day));

/** W(from..to): the weight of a run of a period's days, counted from 0. */
export type WeightOf = (from: number, to: number) => number;

/** In whole tenths, so that no sum meets a fraction. */
export function weighDays(range: DayRange, weights: Weights): WeightOf {
  const before = [0];
  let sum = 0;
  for (const day of listDays(range)) {
    before.push(
      (sum += toTenths(
        isDayOff(day, weights) ? weights.weekendWeight : weights.weekdayWeight
      ))
    );
  }
  return (from, to) => (before[to + 1] ?? 0) - (before[from] ?? 0);
}

/** For days that all weigh 0: they count as 1 each. */
export const evenWeights: WeightOf = (from, to) => TENTHS * (to - from + 1);
