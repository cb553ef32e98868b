import {
  addDays,
  daysBetween,
  later,
  listDays,
} from "@/lib/engine/basics/dates";
import { paidForId } from "@/lib/engine/entries/costs";
import { planDays } from "@/lib/engine/limits/daily-limits";
import { balanceNow } from "@/lib/engine/periods/period";
import type { Budget, Day } from "@/types";

export interface BalanceFlow {
  /** Each morning's balance, from the start to the income date. */
  points: { date: Day; balance: number }[];
  /** Points up to this one are actual; the rest are projected. */
  todayIndex: number;
  now: number;
  atEnd: number;
  goal: number;
  /** The ends and the middle of the chart's scale. */
  lowest: number;
  middle: number;
  highest: number;
}

export function balanceFlow(budget: Budget, today: Day): BalanceFlow {
  const { open } = budget;
  const { period, expenses, receipts } = open;
  // The line follows the money: a price leaves on its day, and comes back on another.
  const moves = new Map<Day, number>();
  const move = (date: Day, amount: number) =>
    moves.set(date, (moves.get(date) ?? 0) + amount);
  const own = new Set(expenses.map(({ id }) => id));
  for (const { date, amount } of expenses) move(date, -amount);
  for (const receipt of receipts) {
    const id = paidForId(receipt);
    if (!id || own.has(id)) move(receipt.date, receipt.amount);
  }
  for (const { date, used, spent } of planDays(budget, today))
    move(date, spent - used);
  const last = addDays([...moves.keys()].reduce(later, today), 1);

  let balance = period.startBalance;
  const points = listDays({ first: period.startDate, last }).map((date) => {
    const point = { date, balance };
    balance += moves.get(date) ?? 0;
    return point;
  });
  const goal = period.savingsGoal;
  const lowest = points.reduce(
    (least, point) => Math.min(least, point.balance),
    goal
  );
  const highest = points.reduce(
    (most, point) => Math.max(most, point.balance),
    goal
  );
  return {
    points,
    todayIndex: daysBetween(period.startDate, today),
    now: balanceNow(open, today),
    atEnd: balance,
    goal,
    lowest,
    middle: Math.floor((lowest + highest) / 2),
    highest,
  };
}
