import { isBill } from "@/lib/engine/periods/period";
import type { Day, Expense } from "@/types";

export interface DayTotals {
  /** Ordinary spending: what counts against the day's limit. */
  spent: number;
  bills: number;
}

export const EMPTY_DAY: DayTotals = { spent: 0, bills: 0 };

export function totalsByDay(
  expenses: readonly Expense[],
  today: Day
): Map<Day, DayTotals> {
  const days = new Map<Day, DayTotals>();
  for (const expense of expenses) {
    let totals = days.get(expense.date);
    if (!totals) days.set(expense.date, (totals = { spent: 0, bills: 0 }));
    if (isBill(expense, today)) totals.bills += expense.amount;
    else totals.spent += expense.amount;
  }
  return days;
}
