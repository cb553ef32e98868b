import { placeBills } from "@/lib/engine/bills/place-bills";
import { storeCategoryLimits } from "@/lib/engine/categories/standings";
import { storeLimits } from "@/lib/engine/limits/stored-limits";
import type { Budget, BudgetWithHistory, Moment } from "@/types";

import { todayIn } from "./period";

/**
 * Brings what is derived and stored up to the clock's day. Returns the same
 * budget if all is right already.
 */
export function settle<Changed extends Budget>(
  budget: Changed,
  clock: Moment
): Changed {
  const today = todayIn(budget.open.period, clock.today);
  const placed = storeCategoryLimits(placeBills(budget, today));
  // A clock that is before the period touches no stored limit.
  return today === clock.today ? storeLimits(placed, clock) : placed;
}

/** Runs a change as the app does, whether to save it or to preview it. */
export function applyChange<Result extends Budget>(
  budget: BudgetWithHistory,
  change: (budget: BudgetWithHistory, moment: Moment) => Result,
  clock: Moment
): Result {
  const today = todayIn(budget.open.period, clock.today);
  return settle(change(settle(budget, clock), { ...clock, today }), clock);
}
