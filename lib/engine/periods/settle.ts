import {
  MAX_BILL_SERIES,
  MAX_EXPENSES_PER_PERIOD,
  MAX_RECEIPTS_PER_PERIOD,
  MAX_TRANSFERS_PER_PERIOD,
} from "@/constants/bounds";
import { type Problem, Refusal } from "@/lib/engine/basics/refusal";
import { placeBills } from "@/lib/engine/bills/series";
import { keepMatchesTrue, nextStamp } from "@/lib/engine/entries/covering";
import { isCapped, liveExpenses } from "@/lib/engine/entries/expenses";
import { planDays, planToday } from "@/lib/engine/limits/daily-limits";
import { workOutKept } from "@/lib/engine/limits/kept";
import type { Budget, BudgetWithHistory, Day, Moment } from "@/types";

import { keptBy, todayIn, withOpen, withPeriod, withSettings } from "./period";

/** The day on which each budget was last found to be right. */
const settledOn = new WeakMap<Budget, Day>();

/**
 * Brings what is derived and stored up to the clock's day. Returns the same
 * budget if all is right already.
 */
export function settle<Changed extends Budget>(
  budget: Changed,
  clock: Moment
): Changed {
  if (settledOn.get(budget) === clock.today) return budget;
  const today = todayIn(budget.open.period, clock.today);
  let next = storeKept(placeBills(budget, today), today);
  // A clock that is before the period touches no stored limit.
  if (today === clock.today) {
    next = storeLimits(next, clock);
    // What a dear week cannot pay itself is made up over all the weeks before the bill.
    if (
      keptBy(next.open) > 0 &&
      next.open.period.plannedOn !== today &&
      hasNothingForToday(next, today)
    )
      next = storeLimits(
        storeKept(withPeriod(next, { plannedOn: today }), today),
        clock
      );
  }
  settledOn.set(next, clock.today);
  return next;
}

const hasNothingForToday = (budget: Budget, today: Day): boolean =>
  (planToday(budget, today)?.morning.left ?? 1) <= 0;

function storeKept<Changed extends Budget>(
  budget: Changed,
  today: Day
): Changed {
  const { plannedOn, kept, keptFor } = budget.open.period;
  const fields = workOutKept(budget, today);
  if (plannedOn && JSON.stringify(fields) === JSON.stringify({ kept, keptFor }))
    return budget;
  const planned = withPeriod(budget, {
    ...fields,
    plannedOn: plannedOn ?? today,
  });
  return !plannedOn && fields.kept
    ? withSettings(planned, { explainsKept: true })
    : planned;
}

/** No change may take a count past its cap. A series' payments come by themselves, and are not counted. */
const CAPS: {
  count(budget: Budget): number;
  most: number;
  problem: Extract<Problem["kind"], `tooMany${string}`>;
}[] = [
  {
    count: (budget) => liveExpenses(budget).filter(isCapped).length,
    most: MAX_EXPENSES_PER_PERIOD,
    problem: "tooManyExpenses",
  },
  {
    count: ({ open }) => open.receipts.length,
    most: MAX_RECEIPTS_PER_PERIOD,
    problem: "tooManyReceipts",
  },
  {
    count: ({ open }) => open.transfers.length,
    most: MAX_TRANSFERS_PER_PERIOD,
    problem: "tooManyTransfers",
  },
  {
    count: ({ billSeries }) => billSeries.length,
    most: MAX_BILL_SERIES,
    problem: "tooManySeries",
  },
];

/** Runs a change as the app does, whether to save it or to preview it. */
export function applyChange<Result extends Budget>(
  budget: BudgetWithHistory,
  change: (budget: BudgetWithHistory, moment: Moment) => Result,
  clock: Moment
): Result {
  const today = todayIn(budget.open.period, clock.today);
  const before = settle(budget, clock);
  const changed = change(before, { today, now: nextStamp(before, clock.now) });
  const after = settle(
    keepMatchesTrue(
      before,
      placeBills(changed, todayIn(changed.open.period, clock.today))
    ),
    clock
  );
  for (const { count, most, problem } of CAPS) {
    if (count(after) > most && count(after) > count(before))
      throw new Refusal("form", { kind: problem });
  }
  return after;
}

/**
 * Every past day keeps the limit it has, or gets the loop's; today's is worked
 * out again; later ones go. Returns the same budget if nothing differs.
 */
function storeLimits<Changed extends Budget>(
  budget: Changed,
  { today, now }: Moment
): Changed {
  const { dayLimits } = budget.open;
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
      date,
      limit,
      base,
      computedAt: now,
    }));

  return added.length === 0 && kept.length === dayLimits.length
    ? budget
    : withOpen(budget, { dayLimits: [...kept, ...added] });
}
