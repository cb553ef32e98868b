import { localDayOf, localInstant } from "@/lib/clock";
import { addDays, listDays } from "@/lib/engine/basics/days";
import type { Expense } from "@/types";

/** A daily trigger cannot skip a day, so these are one-shots. iOS keeps 64. */
const DAYS_SCHEDULED = 60;

export function reminderInstants(
  time: string,
  expenses: readonly Expense[],
  now: Date
): Date[] {
  const today = localDayOf(now);
  const hasRecordedToday = expenses.some(
    ({ date, createdAt }) => date === today && localDayOf(createdAt) === today
  );
  return listDays({
    first: hasRecordedToday ? addDays(today, 1) : today,
    last: addDays(today, DAYS_SCHEDULED - 1),
  })
    .map((day) => localInstant(day, time))
    .filter((instant) => instant > now);
}
