import { useDeferredValue } from "react";

import { todayIn } from "@/lib/engine/periods/period";
import { useAppStore } from "@/lib/store";
import type { BudgetWithHistory, Day, Moment } from "@/types";

/** For screens that are shown only once there is a budget. */
export function useBudget(): { budget: BudgetWithHistory; today: Day } {
  const budget = useAppStore((state) => state.budget);
  const clockDay = useAppStore((state) => state.clockDay);
  if (!budget) throw new Error("There is no budget yet");
  return { budget, today: todayIn(budget.open.period, clockDay) };
}

/** For the tabs that look back: after a save, they redraw once Today has. */
export function useDeferredBudget(): ReturnType<typeof useBudget> {
  const { budget, today } = useBudget();
  return { budget: useDeferredValue(budget), today: useDeferredValue(today) };
}

/** For a change that is only previewed, whose stamps are never stored. */
export const previewMoment = (today: Day): Moment => ({ today, now: today });
