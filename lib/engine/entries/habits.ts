import { addDays, daysBetween, later } from "@/lib/engine/basics/days";
import { perCategory } from "@/lib/engine/basics/money";
import type { Budget, Category, Day } from "@/types";

const RECENT_EXPENSES = 20;
/** How much the last period's usual category counts, until newer ones replace it. */
const CARRIED_VOTES = 2;
const QUIET_DAYS = 3;

/** The category used most for recent day-to-day spending; the later wins a tie. */
export function usualCategory({ open, settings }: Budget): Category {
  const { lastCategory } = settings;
  const votes = [
    ...(lastCategory ? Array<Category>(CARRIED_VOTES).fill(lastCategory) : []),
    ...open.expenses
      .filter(({ fixed }) => !fixed)
      .slice(-RECENT_EXPENSES)
      .map(({ category }) => category),
  ].slice(-RECENT_EXPENSES);
  const counts = perCategory(() => 0);
  let usual: Category = "food";
  for (const category of votes) {
    if (++counts[category] >= counts[usual]) usual = category;
  }
  return usual;
}

/** The first of three or more days up to yesterday with no spending and no answer. */
export function nothingRecordedSince(
  { open, settings }: Budget,
  today: Day
): Day | undefined {
  const { period, expenses } = open;
  let lastSpent = addDays(period.startDate, -1);
  for (const { date, fixed } of expenses) {
    if (!fixed && date < today) lastSpent = later(lastSpent, date);
  }
  const { caughtUpOn = lastSpent } = settings;
  const answered = caughtUpOn <= today ? caughtUpOn : lastSpent;
  const since = later(addDays(lastSpent, 1), answered);
  return daysBetween(since, today) >= QUIET_DAYS ? since : undefined;
}
