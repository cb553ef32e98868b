import { weekOf } from "@/lib/engine/basics/days";
import { sumBy } from "@/lib/engine/basics/money";
import { remaining } from "@/lib/engine/periods/period";
import type { Budget, Day } from "@/types";

import { isOver, planDays, type PlannedDay } from "./daily-limits";

export type ExpenseEffect =
  | { kind: "overdrawn"; by: number }
  | { kind: "periodLeft"; left: number }
  | { kind: "newLimit"; from: number; to: number }
  | { kind: "leftToday"; left: number }
  | { kind: "overToday"; by: number; weekDrop: number; laterDrop: number };

/** The one thing worth saying about a change to the expenses. */
export function expenseEffect(
  before: Budget,
  after: Budget,
  today: Day
): ExpenseEffect {
  const periodLeft = remaining(after.open);
  if (periodLeft < 0) return { kind: "overdrawn", by: -periodLeft };

  const fromToday = (budget: Budget) =>
    planDays(budget, today).filter(({ date }) => date >= today);
  const [was, ...wereAhead] = fromToday(before);
  const [now, ...areAhead] = fromToday(after);
  if (!was || !now) return { kind: "periodLeft", left: periodLeft };
  if (was.limit !== now.limit) {
    return { kind: "newLimit", from: was.limit, to: now.limit };
  }
  if (!isOver(now)) {
    return { kind: "leftToday", left: now.limit - now.spent };
  }

  const sunday = weekOf(today).last;
  const dropOver = (counts: (day: PlannedDay) => boolean) =>
    sumBy(wereAhead.filter(counts), ({ limit }) => limit) -
    sumBy(areAhead.filter(counts), ({ limit }) => limit);
  return {
    kind: "overToday",
    by: now.spent - now.limit,
    weekDrop: dropOver(({ date }) => date <= sunday),
    laterDrop: dropOver(({ date }) => date > sunday),
  };
}
