import {
  MAX_DAYS_AHEAD,
  MAX_DAYS_AHEAD_IF_PAY_VARIES,
  MAX_POSTPONEMENTS,
} from "@/constants/bounds";
import {
  addDays,
  dayOfMonth,
  daysBetween,
  earlier,
  FRIDAY,
  isWeekend,
  later,
  weekdayOf,
} from "@/lib/engine/basics/days";
import { nextDayInMonth } from "@/lib/engine/basics/months";
import { Refusal } from "@/lib/engine/basics/refusal";
import type {
  Budget,
  Day,
  DayRange,
  Ledger,
  Moment,
  Period,
  Rhythm,
} from "@/types";

import { daysUntilIncome, isIncomeDue, withOpen } from "./period";

/** The commonest payday in Korea; offered at setup. */
const COMMON_PAYDAY = 25;
const DAYS_TO_LAST_IF_PAY_VARIES = 30;
/** A usual payday sooner than this after an arrival is that same pay. */
const SHORTEST_GAP = { monthly: 14, fortnightly: 7, weekly: 4 };
const CYCLE = { fortnightly: 14, weekly: 7 };
/** Pay is seldom more days early than this. */
const MOST_DAYS_EARLY = 5;

export type PaySchedule = Required<
  Pick<Period, "rhythm" | "payday" | "usualPayDate" | "fridayBefore">
>;

export const usualOn = (
  day: Day
): Pick<PaySchedule, "payday" | "usualPayDate"> => ({
  payday: dayOfMonth(day),
  usualPayDate: day,
});

/** Data without a schedule is monthly, on the day of its income date. */
export const scheduleOf = (period: Period): PaySchedule => ({
  rhythm: period.rhythm ?? "monthly",
  payday: period.payday ?? dayOfMonth(period.nextIncomeDate),
  usualPayDate: period.usualPayDate ?? period.nextIncomeDate,
  fridayBefore: period.fridayBefore ?? false,
});

export const incomeDateRange = (
  after: Day,
  today: Day,
  rhythm?: Rhythm
): DayRange => ({
  first: addDays(after, 1),
  last: addDays(
    today,
    rhythm === "varies" ? MAX_DAYS_AHEAD_IF_PAY_VARIES : MAX_DAYS_AHEAD
  ),
});

export function suggestFirstIncomeDate(today: Day, rhythm: Rhythm): Day {
  if (rhythm === "monthly")
    return nextDayInMonth(addDays(today, 1), COMMON_PAYDAY);
  return addDays(
    today,
    rhythm === "varies" ? DAYS_TO_LAST_IF_PAY_VARIES : CYCLE[rhythm]
  );
}

function nextInCycle(from: Day, usual: Day, cycle: number): Day {
  return addDays(from, ((daysBetween(from, usual) % cycle) + cycle) % cycle);
}

/** May be today or earlier, so that each missed pay is asked for in turn. */
export function suggestNextIncomeDate(
  schedule: PaySchedule,
  arrivedOn: Day,
  today: Day
): Day {
  const { rhythm } = schedule;
  if (rhythm === "varies") return addDays(today, DAYS_TO_LAST_IF_PAY_VARIES);
  const from = addDays(arrivedOn, SHORTEST_GAP[rhythm]);
  const usual =
    rhythm === "monthly"
      ? nextDayInMonth(from, schedule.payday)
      : nextInCycle(from, schedule.usualPayDate, CYCLE[rhythm]);
  const weekday = weekdayOf(usual);
  return schedule.fridayBefore && isWeekend(weekday)
    ? addDays(usual, FRIDAY - weekday)
    : usual;
}

/** The paydays that will never be asked for if `picked` is the next income date. */
export function skippedPaydays(
  schedule: PaySchedule,
  arrivedOn: Day,
  picked: Day,
  today: Day
): Day[] {
  if (schedule.rhythm === "varies") return [];
  // One that is still to come and near the picked day is that same pay, late.
  const last = later(
    earlier(today, addDays(picked, -1)),
    addDays(picked, -SHORTEST_GAP[schedule.rhythm])
  );
  const skipped: Day[] = [];
  let day = suggestNextIncomeDate(schedule, arrivedOn, today);
  for (; day <= last; day = suggestNextIncomeDate(schedule, day, today))
    skipped.push(day);
  return skipped;
}

/** Well before payday, or just after a close, money may not be the regular pay. */
export function isUnusualDayForPay({ period }: Ledger, today: Day): boolean {
  const length = daysBetween(period.startDate, period.nextIncomeDate);
  return daysUntilIncome(period, today) > Math.min(MOST_DAYS_EARLY, length / 3);
}

export const postponementsLeft = (period: Period): number =>
  MAX_POSTPONEMENTS - (period.postponements ?? 0);

/** "Not yet": the income is now expected tomorrow, and the payday stays. */
export function postponeIncome(budget: Budget, { today }: Moment): Budget {
  const { period } = budget.open;
  if (!isIncomeDue(period, today)) return budget;
  if (postponementsLeft(period) === 0)
    throw new Refusal("form", { kind: "noPostponementsLeft" });
  return withOpen(budget, {
    period: {
      ...period,
      ...scheduleOf(period),
      nextIncomeDate: addDays(today, 1),
      firstDueDate: period.firstDueDate ?? period.nextIncomeDate,
      postponements: (period.postponements ?? 0) + 1,
    },
  });
}
