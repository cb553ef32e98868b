import { withOpen } from "@/lib/engine/periods/period";
import type { Budget, Moment } from "@/types";

import { planDays } from "./daily-limits";

/**
 * Every past day keeps the limit it has, or gets the loop's; today's is worked
 * out again; later ones go. Returns the same budget if nothing differs.
 */
export function storeLimits<Changed extends Budget>(
  budget: Changed,
  { today, now }: Moment
): Changed {
  const { period, dayLimits } = budget.open;
  const days = planDays(budget, today).filter(({ date }) => date <= today);
  const current = days.find(({ date }) => date === today);

  const kept = dayLimits.filter(
    ({ date, limit, base = limit }) =>
      date < today ||
      (date === current?.date &&
        limit === current.limit &&
        base === current.base)
  );
  const known = new Set(kept.map(({ date }) => date));
  const added = days
    .filter(({ date }) => !known.has(date))
    .map(({ date, limit, base }) => ({
      periodId: period.id,
      date,
      limit,
      base,
      computedAt: now,
    }));

  return added.length === 0 && kept.length === dayLimits.length
    ? budget
    : withOpen(budget, { dayLimits: [...kept, ...added] });
}
