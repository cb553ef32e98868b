import { addDays, listDays, weekOf } from "@/lib/engine/basics/days";
import { sumBy } from "@/lib/engine/basics/money";
import { daysUntilIncome, remaining } from "@/lib/engine/periods/period";
import type { Budget, Day } from "@/types";

import { isOver, planDays, planToday, type PlannedDay } from "./daily-limits";

export interface WeekDay {
  date: Day;
  /** Missing for a day outside the period. */
  plan?: { limit: number; spent: number; base: number; isOver: boolean };
}

export interface TodayFigures {
  /** Missing once the income is due. */
  day?: { limit: number; spent: number; left: number; isOver: boolean };
  /** Tomorrow's limit if nothing more is spent. Missing on the last day. */
  tomorrow?: number;
  /** Whether that is more than the week's own, which assumes today's is spent. */
  tomorrowRises: boolean;
  periodLeft: number;
  daysLeft: number;
  week: WeekDay[];
  weekLeft: number;
  /** What this week's overspend takes from today and its later days. */
  weekCut: number;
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
    tomorrowRises: tomorrow !== planned.get(next)?.limit,
    periodLeft: remaining(budget.open),
    daysLeft: daysUntilIncome(budget.open.period, today),
    week,
    weekLeft: sumBy(ahead, ({ limit, spent }) => Math.max(0, limit - spent)),
    weekCut: sumBy(ahead, ({ base, limit }) => base - limit),
  };
}

function weekPlan(day: PlannedDay | undefined): WeekDay["plan"] {
  if (!day) return undefined;
  const { limit, spent, base } = day;
  return { limit, spent, base, isOver: isOver(day) };
}
