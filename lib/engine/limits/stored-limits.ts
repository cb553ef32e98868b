import type { Budget, Day, DayLimit, Moment } from "@/types";

import { planDays, planToday, type PlannedDay } from "./daily-limits";

const toRecord = (
  { open }: Budget,
  { date, limit, base }: PlannedDay,
  computedAt: string
): DayLimit => ({ periodId: open.period.id, date, limit, base, computedAt });

/** Stores today's limit. Returns the same budget if it is already right. */
export function storeTodaysLimit(budget: Budget, moment: Moment): Budget {
  const day = planToday(budget, moment.today);
  if (!day) return budget;
  const records = budget.open.dayLimits;
  const index = records.findIndex((record) => record.date === day.date);
  const known = records[index];
  if (known) {
    const isRight =
      known.limit === day.limit && (known.base ?? known.limit) === day.base;
    // The clock was put back: this day has been past once, so its limit stays.
    const wasPast = records.slice(index).some(({ date }) => date > day.date);
    if (isRight || wasPast) return budget;
  }
  const dayLimits = [
    ...records.filter((record) => record !== known),
    toRecord(budget, day, moment.now),
  ];
  return { ...budget, open: { ...budget.open, dayLimits } };
}

/** The limits a period keeps for good: one for each planned day to `last`. */
export function finalLimits(
  budget: Budget,
  last: Day,
  moment: Moment
): DayLimit[] {
  const kept = budget.open.dayLimits.filter(({ date }) => date <= last);
  const known = new Set(kept.map(({ date }) => date));
  const missing = planDays(budget, moment.today)
    .filter(({ date }) => date <= last && !known.has(date))
    .map((day) => toRecord(budget, day, moment.now));
  return [...kept, ...missing];
}
