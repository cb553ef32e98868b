import {
  addDays,
  daysBetween,
  later,
  listDays,
} from "@/lib/engine/basics/days";
import { planDays } from "@/lib/engine/limits/daily-limits";
import { EMPTY_DAY, totalsByDay } from "@/lib/engine/limits/day-totals";
import { lastExpenseDay } from "@/lib/engine/periods/period";
import type { Budget, Day } from "@/types";

export interface BalanceFlow {
  /** Each morning's balance, from the start to the income date. */
  points: { date: Day; balance: number }[];
  /** Points up to this one are actual; the rest are projected. */
  todayIndex: number;
  thisMorning: number;
  atEnd: number;
  goal: number;
  /** The ends and the middle of the chart's scale. */
  lowest: number;
  middle: number;
  highest: number;
}

export function balanceFlow(budget: Budget, today: Day): BalanceFlow {
  const { period, expenses } = budget.open;
  const totals = totalsByDay(expenses, today);
  const used = new Map(planDays(budget, today).map((d) => [d.date, d.used]));
  const last = later(
    period.nextIncomeDate,
    addDays(lastExpenseDay(expenses, today), 1)
  );

  let balance = period.startBalance;
  let thisMorning = balance;
  const points = listDays({ first: period.startDate, last }).map((date) => {
    const point = { date, balance };
    if (date === today) thisMorning = balance;
    const { spent, bills } = totals.get(date) ?? EMPTY_DAY;
    balance -= (used.get(date) ?? spent) + bills;
    return point;
  });
  const lowest = Math.min(balance, period.savingsGoal);
  const highest = Math.max(period.startBalance, period.savingsGoal);
  return {
    points,
    todayIndex: daysBetween(period.startDate, today),
    thisMorning,
    atEnd: balance,
    goal: period.savingsGoal,
    lowest,
    middle: Math.floor((lowest + highest) / 2),
    highest,
  };
}
