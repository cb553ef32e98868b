import { addDays, earlier, listDays, weekOf } from "@/lib/engine/basics/dates";
import { portion, sumBy, totalOf } from "@/lib/engine/basics/money";
import { costsOf, type Extras, extrasOf } from "@/lib/engine/entries/costs";
import { periodLeft } from "@/lib/engine/periods/closing";
import {
  daysUntilIncome,
  isBill,
  keptBy,
  leftToSpend,
  spendable,
} from "@/lib/engine/periods/period";
import type { Budget, Day } from "@/types";

import {
  isOver,
  planDays,
  type PlannedDay,
  planToday,
  TENTHS,
} from "./daily-limits";

export interface WeekDay {
  date: Day;
  /** Missing for a day outside the period. */
  plan?: { limit: number; spent: number; isOver: boolean };
}

export interface TodayFigures {
  /** Missing once the income is due. */
  day?: { limit: number; spent: number; left: number; isOver: boolean };
  /** Tomorrow's limit if nothing more is spent. Missing on the last day. */
  tomorrow?: number;
  /** Whether that is above today's. */
  tomorrowRises: boolean;
  periodLeft: number;
  /** Set while a debt keeps the limit very low: the day on which that ends. */
  lowUntil?: Day;
  daysLeft: number;
  week: WeekDay[];
  weekLeft: number;
}

export function todayFigures(budget: Budget, today: Day): TodayFigures {
  const planned = new Map(planDays(budget, today).map((d) => [d.date, d]));
  const day = planned.get(today);
  const week = listDays(weekOf(today)).map((date) => ({
    date,
    plan: weekPlan(planned.get(date)),
  }));
  const ahead = week.flatMap(({ date, plan }) =>
    plan && date >= today ? [plan] : []
  );
  const next = addDays(today, 1);
  const tomorrow = planToday(budget, next)?.limit;
  return {
    day: day && {
      limit: day.limit,
      spent: day.spent,
      left: day.limit - day.spent,
      isOver: isOver(day),
    },
    tomorrow,
    tomorrowRises: (tomorrow ?? 0) > (day?.limit ?? 0),
    periodLeft: periodLeft(budget, today),
    lowUntil: day && lowUntil(budget, planned.get(isOver(day) ? next : today)),
    daysLeft: daysUntilIncome(budget.open.period, today),
    week,
    weekLeft: sumBy(ahead, ({ limit, spent }) => Math.max(0, limit - spent)),
  };
}

function lowUntil(
  { open }: Budget,
  day: PlannedDay | undefined
): Day | undefined {
  if (!day) return undefined;
  const { keptFor, nextIncomeDate } = open.period;
  // Four fifths of the money or more is kept for a bill.
  if (keptFor && 4 * day.morning.left <= keptBy(open)) return keptFor.date;
  const monday = addDays(weekOf(day.date).last, 1);
  return day.cut > 0 && 2 * day.limit <= day.base
    ? earlier(monday, nextIncomeDate)
    : undefined;
}

function weekPlan(day: PlannedDay | undefined): WeekDay["plan"] {
  if (!day) return undefined;
  const { limit, spent } = day;
  return { limit, spent, isOver: isOver(day) };
}

/**
 * startBalance − savingsGoal + extras − bills − kept − spentBefore = moneyLeft
 * floor((moneyLeft + debt) × weight / weightToEnd) = base
 * base − cut − shortfall = limit
 * With no money left there is nothing to share, and all from debt on is 0.
 */
export interface LimitTerms {
  startBalance: number;
  savingsGoal: number;
  extras: Extras;
  bills: number;
  kept: number;
  spentBefore: number;
  moneyLeft: number;
  debt: number;
  toShare: number;
  daysLeft: number;
  weight: number;
  weightToEnd: number;
  /** Whether today gets a plain share of one day in `daysLeft`. */
  isEven: boolean;
  base: number;
  cut: number;
  /** What is taken off because the period has no more than this. */
  shortfall: number;
  limit: number;
}

export function limitTerms(budget: Budget, today: Day): LimitTerms | undefined {
  const day = planToday(budget, today);
  if (!day) return undefined;
  const { open } = budget;
  const { left, weight, weightToEnd } = day.morning;
  const bills = totalOf(costsOf(open).filter((cost) => isBill(cost, today)));
  const daysLeft = daysUntilIncome(open.period, today);
  const [debt, base] = left > 0 ? [day.morning.debt, day.base] : [0, 0];
  const cut = Math.min(day.cut, base);
  return {
    startBalance: open.period.startBalance,
    savingsGoal: open.period.savingsGoal,
    extras: extrasOf(open.receipts),
    bills,
    kept: keptBy(open),
    spentBefore: spendable(open) - keptBy(open) - bills - left,
    moneyLeft: left,
    debt,
    toShare: Math.max(0, left + debt),
    daysLeft,
    weight: weight / TENTHS,
    weightToEnd: weightToEnd / TENTHS,
    isEven: weight * daysLeft === weightToEnd,
    base,
    cut,
    shortfall: base - cut - day.limit,
    limit: day.limit,
  };
}

const LAST_DAYS = 3;

/** On the last days, what is left beyond the period's usual daily money, if that is at least two days' worth. */
export function surplusToSave(budget: Budget, today: Day): number {
  const days = planDays(budget, today);
  const daysLeft = daysUntilIncome(budget.open.period, today);
  const usual = portion(days[0]?.morning.left ?? 0, 1, days.length);
  const surplus = leftToSpend(budget.open) - usual * daysLeft;
  return daysLeft <= LAST_DAYS && usual > 0 && surplus >= 2 * usual
    ? surplus - (surplus % 1_000)
    : 0;
}
