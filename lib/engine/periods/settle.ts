import { refreshCategoryLimits } from "@/lib/engine/categories/standings";
import { storeTodaysLimit } from "@/lib/engine/limits/stored-limits";
import type { Budget, Moment } from "@/types";

import { todayIn } from "./period";

/** Brings the stored, derived figures up to date. Follows every change. */
export function settle<Changed extends Budget>(
  changed: Changed,
  clock: Moment
): Changed {
  const today = todayIn(changed.open.period, clock.today);
  const stamped = storeTodaysLimit(changed, { ...clock, today });
  const open = refreshCategoryLimits(stamped.open);
  return open === changed.open ? changed : { ...changed, open };
}
