import { isBill } from "@/lib/engine/periods/period";
import type { Day, Expense } from "@/types";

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
