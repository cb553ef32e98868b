import { useDeferredValue } from "react";

import { addDays } from "@/lib/engine/basics/dates";
import { todayIn } from "@/lib/engine/periods/period";
import { applyChange } from "@/lib/engine/periods/settle";
import type { StoredBudget } from "@/lib/storage/stored-format";
import { useAppStore } from "@/lib/store";
import type { Budget, BudgetWithHistory, Day, Moment } from "@/types";

/** The clock's day, or the open period's first if the clock is before it. */
export const useToday = (): Day =>
  useAppStore(({ budget, clockDay }) =>
    budget ? todayIn(budget.open.period, clockDay) : clockDay
  );

/** For screens that are shown only once there is a budget. */
export function useBudget(): { budget: StoredBudget; today: Day } {
  const budget = useAppStore((state) => state.budget);
  const today = useToday();
  if (!budget) throw new Error("There is no budget yet");
  return { budget, today };
}

/** For the other tabs, and a form that is closing: after a save, Today redraws first. */
export function useDeferredBudget(): ReturnType<typeof useBudget> {
  const { budget, today } = useBudget();
  return { budget: useDeferredValue(budget), today: useDeferredValue(today) };
}

/** A preview runs the change that Save will, and then throws it away. */
export const preview = <Result extends Budget>(
  budget: BudgetWithHistory,
  change: (budget: BudgetWithHistory, moment: Moment) => Result,
  today: Day
): Result =>
  applyChange(budget, change, { today, now: `${addDays(today, 1)}T12:00:00Z` });
