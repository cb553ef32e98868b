import { weekOf } from "@/lib/engine/basics/days";
import { sumBy } from "@/lib/engine/basics/money";
import { datedAfter, remaining } from "@/lib/engine/periods/period";
import type { Budget, Day, Expense } from "@/types";

import { planDays, type PlannedDay } from "./daily-limits";

export type EntryEffect =
  | { kind: "waits"; date: Day }
  | { kind: "overdrawn"; by: number }
  | { kind: "periodLeft"; left: number }
  | { kind: "newLimit"; from: number; to: number; overBy: number }
  | { kind: "leftToday"; left: number }
  | { kind: "overToday"; by: number; weekDrop: number; laterDrop: number };

/** The limits from today on, and their totals for this week and for later. */
function outlook(budget: Budget, today: Day) {
  const [day, ...ahead] = planDays(budget, today).filter(
    ({ date }) => date >= today
  );
  const sunday = weekOf(today).last;
  const total = (days: PlannedDay[]) => sumBy(days, ({ limit }) => limit);
  const later = total(datedAfter(sunday, ahead));
  return { day, week: total(ahead) - later, later };
}

/** The one thing worth saying about saving the record with this id. */
export function entryEffect(
  before: Budget,
  after: Budget,
  today: Day,
  id: string
): EntryEffect {
  const isIt = (each: Expense) => each.id === id;
  const waiting = after.waitingBills.find(isIt);
  if (waiting && !before.open.expenses.some(isIt))
    return { kind: "waits", date: waiting.date };
  const periodLeft = remaining(after.open);
  if (periodLeft < 0) return { kind: "overdrawn", by: -periodLeft };

  const [was, now] = [outlook(before, today), outlook(after, today)];
  if (!was.day || !now.day) return { kind: "periodLeft", left: periodLeft };
  const { limit, spent } = now.day;
  const overBy = Math.max(0, spent - limit);
  if (was.day.limit !== limit)
    return { kind: "newLimit", from: was.day.limit, to: limit, overBy };
  if (overBy === 0) return { kind: "leftToday", left: limit - spent };
  return {
    kind: "overToday",
    by: overBy,
    weekDrop: was.week - now.week,
    laterDrop: was.later - now.later,
  };
}

/** Whether a change takes half of the week's later days, while later weeks could help. */
export function gutsTheWeek(
  before: Budget,
  after: Budget,
  today: Day
): boolean {
  const [was, now] = [outlook(before, today), outlook(after, today)];
  return was.week > 0 && 2 * now.week <= was.week && now.later > 0;
}

/** Whether it leaves today or the period over. */
export const isWarning = (effect: EntryEffect): boolean =>
  effect.kind === "overdrawn" ||
  effect.kind === "overToday" ||
  (effect.kind === "newLimit" && effect.overBy > 0);
