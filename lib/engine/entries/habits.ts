import { addDays, daysBetween, later } from "@/lib/engine/basics/dates";
import { perCategory } from "@/lib/engine/basics/money";
import type {
  Budget,
  BudgetWithHistory,
  Category,
  Day,
  Ledger,
  UsualEntry,
} from "@/types";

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

/** Usual entries are learned from this many closed periods, as far as they are recent. */
export const PERIODS_OF_HABIT = 4;
const DAYS_OF_HABIT = 62;
const [MOST_READ, MOST_KEPT, MOST_OFFERED] = [200, 12, 4];

/** Adds up those that are alike, commonest first; of two as common, the later. */
function tally(entries: UsualEntry[]): UsualEntry[] {
  const alike = new Map<string, UsualEntry>();
  for (const { amount, category, method, memo, count } of [
    ...entries,
  ].reverse()) {
    const key = [amount, category, method, memo].join();
    alike.set(key, {
      amount,
      category,
      method,
      memo,
      count: count + (alike.get(key)?.count ?? 0),
    });
  }
  return [...alike.values()].sort((a, b) => b.count - a.count);
}

export const commonEntriesOf = ({ expenses }: Ledger): UsualEntry[] =>
  tally(
    expenses
      .slice(-MOST_READ)
      .filter(({ fixed }) => !fixed)
      .map((each) => ({ ...each, count: 1 }))
  ).slice(0, MOST_KEPT);

/** What the user has entered more than once lately. */
export function usualEntries(
  { history, open }: BudgetWithHistory,
  today: Day
): UsualEntry[] {
  const recent = history
    .slice(-PERIODS_OF_HABIT)
    .filter(
      ({ period }) => daysBetween(period.arrivedOn, today) <= DAYS_OF_HABIT
    );
  return tally([
    ...recent.flatMap(({ commonEntries = [] }) => commonEntries),
    ...commonEntriesOf(open).reverse(),
  ])
    .filter(({ count }) => count > 1)
    .slice(0, MOST_OFFERED);
}
