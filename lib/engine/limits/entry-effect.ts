import { weekOf } from "@/lib/engine/basics/dates";
import { sumBy } from "@/lib/engine/basics/money";
import { movedMatch } from "@/lib/engine/entries/covering";
import {
  datedAfter,
  keptBy,
  leftToSpend,
  remaining,
} from "@/lib/engine/periods/period";
import type { Budget, Day, Expense } from "@/types";

import { planDays, type PlannedDay } from "./daily-limits";

export type EntryEffect =
  | { kind: "waits" | "matched"; date: Day }
  | { kind: "overdrawn"; by: number }
  | { kind: "periodLeft"; left: number }
  | { kind: "newLimit"; from: number; to: number; overBy: number }
  | { kind: "leftToday"; left: number }
  | {
      kind: "overToday";
      by: number;
      wasOver: boolean;
      weekDrop: number;
      laterDrop: number;
    };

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
  const match = movedMatch(before, after);
  if (match && remaining(before.open) === remaining(after.open))
    return { kind: "matched", date: match.date };
  const isIt = (each: Expense) => each.id === id;
  const waiting = after.waitingBills.find(isIt);
  const isKept = keptBy(after.open) !== keptBy(before.open);
  if (waiting && !isKept && !before.open.expenses.some(isIt))
    return { kind: "waits", date: waiting.date };
  const periodLeft = leftToSpend(after.open);
  const fall = remaining(before.open) - remaining(after.open);
  if (remaining(after.open) < 0 && fall > 0)
    return { kind: "overdrawn", by: Math.min(-remaining(after.open), fall) };

  const [was, now] = [outlook(before, today), outlook(after, today)];
  if (!was.day || !now.day) return { kind: "periodLeft", left: periodLeft };
  const { limit, spent } = now.day;
  const wasOverBy = Math.max(0, was.day.spent - was.day.limit);
  // This entry's part of it alone.
  const overBy = Math.max(0, spent - limit - wasOverBy);
  if (was.day.limit !== limit)
    return { kind: "newLimit", from: was.day.limit, to: limit, overBy };
  if (spent <= limit) return { kind: "leftToday", left: limit - spent };
  if (overBy === 0) return { kind: "periodLeft", left: periodLeft };
  return {
    kind: "overToday",
    by: overBy,
    wasOver: wasOverBy > 0,
    weekDrop: was.week - now.week,
    laterDrop: was.later - now.later,
  };
}

/** Whether a change takes half of the week's later days, while later weeks could help. */
export function halvesRestOfWeek(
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
