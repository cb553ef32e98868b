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
  later,
  nextDayInMonth,
} from "@/lib/engine/basics/dates";
import { businessDayFrom } from "@/lib/engine/basics/holidays";
import { Refusal } from "@/lib/engine/basics/refusal";
import type {
  Budget,
  Day,
  DayRange,
  Ledger,
  Moment,
  PaySchedule,
  Period,
  Rhythm,
} from "@/types";

import { daysUntilIncome, isIncomeDue, withPeriod } from "./period";

/** The commonest payday in Korea; offered at setup. */
const COMMON_PAYDAY = 25;
/** A usual payday sooner than this after a pay is that same pay. */
const SHORTEST_GAP = { monthly: 14, fortnightly: 7, weekly: 4 };
const CYCLE = { fortnightly: 14, weekly: 7 };
/** Pay is seldom more days early than this. */
const MOST_DAYS_EARLY = 5;
const PAYS_REMEMBERED = 3;

export const payVaries = ({ schedule }: Period): boolean =>
  schedule.rhythm === "varies";

/** Where pay varies, the day until which money lasts for that many months. */
export const lastingUntil = (today: Day, months = 2): Day =>
  addDays(today, 30 * months);

export const usualOn = (
  day: Day
): Pick<PaySchedule, "payday" | "usualPayDate"> => ({
  payday: dayOfMonth(day),
  usualPayDate: day,
});

export const lastPays = (pays: (number | undefined)[]): number[] =>
  pays.filter((pay): pay is number => Boolean(pay)).slice(-PAYS_REMEMBERED);

/** The pay that can be counted on, if any can. */
export function usualPay(period: Period): number | undefined {
  const { recentPays } = period;
  return recentPays.length === 0 || payVaries(period)
    ? undefined
    : Math.min(...recentPays);
}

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
  return rhythm === "varies"
    ? lastingUntil(today)
    : addDays(today, CYCLE[rhythm]);
}

function usualPaydayFrom(
  { rhythm, payday, usualPayDate }: PaySchedule,
  from: Day
): Day {
  if (rhythm === "monthly" || rhythm === "varies")
    return nextDayInMonth(from, payday);
  const cycle = CYCLE[rhythm];
  return addDays(
    from,
    ((daysBetween(from, usualPayDate) % cycle) + cycle) % cycle
  );
}

/** Whether they bring pay on different days, holidays aside. */
export const paydaysDiffer = (a: PaySchedule, b: PaySchedule): boolean =>
  a.rhythm !== b.rhythm ||
  (a.rhythm === "monthly"
    ? a.payday !== b.payday
    : usualPaydayFrom(a, b.usualPayDate) !== b.usualPayDate);

type Paid = Pick<Period, "schedule" | "dueOn" | "nextIncomeDate">;

/** The days on which the later pays come, without end. Early or late, this one skips none. */
function* paydaysAfter(
  { schedule, dueOn, nextIncomeDate }: Paid,
  arrivedOn: Day
): Generator<Day> {
  if (schedule.rhythm === "varies") return;
  const from = addDays(
    [dueOn, nextIncomeDate].reduce(earlier, arrivedOn),
    SHORTEST_GAP[schedule.rhythm]
  );
  for (
    let usual = usualPaydayFrom(schedule, from);
    ;
    usual = usualPaydayFrom(schedule, addDays(usual, 1))
  )
    yield schedule.businessDayBefore ? businessDayFrom(usual, -1) : usual;
}

/** May be today or earlier, so that each missed pay is asked for in turn. */
export function suggestNextIncomeDate(
  period: Paid,
  arrivedOn: Day,
  today: Day
): Day {
  for (const day of paydaysAfter(period, arrivedOn))
    if (day > arrivedOn) return day;
  return lastingUntil(today);
}

/** The paydays that will never be asked for if `picked` is the next income date. */
export function skippedPaydays(
  period: Paid,
  arrivedOn: Day,
  picked: Day,
  today: Day
): Day[] {
  const { rhythm } = period.schedule;
  if (rhythm === "varies") return [];
  // One that is still to come and near the picked day is that same pay, late.
  const last = later(
    earlier(today, addDays(picked, -1)),
    addDays(picked, -SHORTEST_GAP[rhythm])
  );
  const suggested = suggestNextIncomeDate(period, arrivedOn, today);
  const skipped: Day[] = [];
  for (const day of paydaysAfter(period, arrivedOn)) {
    if (day > last || (picked === suggested && day >= picked)) break;
    skipped.push(day);
  }
  return skipped;
}

/** Well before payday, or just after a close, money may not be the regular pay. */
export function isUnusualDayForPay({ period }: Ledger, today: Day): boolean {
  const length = daysBetween(period.startDate, period.nextIncomeDate);
  return daysUntilIncome(period, today) > Math.min(MOST_DAYS_EARLY, length / 3);
}

export const postponementsLeft = (period: Period): number =>
  MAX_POSTPONEMENTS - period.postponements;

/** "Not yet": the income is now expected tomorrow, and the payday stays. */
export function postponeIncome(budget: Budget, { today }: Moment): Budget {
  const { period } = budget.open;
  if (!isIncomeDue(period, today)) return budget;
  if (postponementsLeft(period) === 0)
    throw new Refusal("form", { kind: "noPostponementsLeft" });
  return withPeriod(budget, {
    nextIncomeDate: addDays(today, 1),
    postponements: period.postponements + 1,
    undone: undefined,
  });
}
