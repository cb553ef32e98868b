import { addDays, isWithin, listDays } from "@/lib/engine/basics/dates";
import { costsWithin } from "@/lib/engine/entries/costs";
import { withWaiting } from "@/lib/engine/entries/expenses";
import {
  type DayTotals,
  EMPTY_DAY,
  isOver,
  planDays,
  totalsByDay,
} from "@/lib/engine/limits/daily-limits";
import { heldRange } from "@/lib/engine/periods/period";
import type { Budget, ClosedLedger, Day, DayRange, Ledger } from "@/types";

export interface CalendarDay extends DayTotals {
  date: Day;
  isTracked: boolean;
  /** Missing outside every period, and past a planned end. */
  limit?: number;
  left?: number;
  verdict: "within" | "over" | "projected" | "none";
  isNoSpend: boolean;
}

export interface DayCounts {
  withinLimit: number;
  withLimit: number;
  noSpend: number;
}

/** The days that a period holds, and its limits for them. */
interface Holding {
  range: DayRange;
  limits: Map<Day, number>;
}

const holding = (
  range: DayRange,
  limits: readonly { date: Day; limit: number }[]
): Holding => ({
  range,
  limits: new Map(limits.map(({ date, limit }) => [date, limit])),
});

/** The arrival day belongs to the next period, so limits from it on do not show. */
const closedHolding = ({ period, dayLimits }: ClosedLedger): Holding =>
  holding(
    { first: period.startDate, last: addDays(period.arrivedOn, -1) },
    dayLimits
  );

/** A day has the limit of the latest period that holds it, and all its spending. */
function describeDays(
  ledgers: readonly Ledger[],
  holdings: Holding[],
  range: DayRange,
  today: Day
): CalendarDay[] {
  const totals = totalsByDay(
    ledgers.flatMap((ledger) => costsWithin(ledger, range)),
    today
  );
  const latestFirst = [...holdings].reverse();
  return listDays(range).map((date) => {
    const holder = latestFirst.find((each) => isWithin(date, each.range));
    const limit = holder?.limits.get(date);
    const { spent, bills } = totals.get(date) ?? EMPTY_DAY;
    let verdict: CalendarDay["verdict"] = "none";
    if (limit !== undefined)
      verdict = isOver({ spent, limit }) ? "over" : "within";
    if (limit !== undefined && date > today) verdict = "projected";
    return {
      date,
      isTracked: holder !== undefined || totals.has(date),
      spent,
      bills,
      limit,
      left: limit === undefined ? undefined : limit - spent,
      verdict,
      isNoSpend: date < today && holder !== undefined && !totals.has(date),
    };
  });
}

/** `closed` holds the closed periods that overlap the range, oldest first. */
export function calendarDays(
  budget: Budget,
  closed: readonly ClosedLedger[],
  range: DayRange,
  today: Day
): CalendarDay[] {
  const holdings = closed.map(closedHolding);
  const held = heldRange(budget.open.period, today);
  if (held.first <= range.last)
    holdings.push(holding(held, planDays(budget, today)));
  // A day whose records were lost may not have been a no-spend day.
  return describeDays(
    [...closed, withWaiting(budget)],
    holdings,
    range,
    today
  ).map((day) =>
    day.isNoSpend && budget.gaps.some((gap) => isWithin(day.date, gap))
      ? { ...day, isNoSpend: false }
      : day
  );
}

/** Counts finished days only: today can still go either way. */
export function countDays(days: readonly CalendarDay[], today: Day): DayCounts {
  const past = days.filter(({ date }) => date < today);
  const count = (counts: (day: CalendarDay) => boolean) =>
    past.filter(counts).length;
  return {
    withinLimit: count(({ verdict }) => verdict === "within"),
    withLimit: count(({ verdict }) => verdict !== "none"),
    noSpend: count(({ isNoSpend }) => isNoSpend),
  };
}

/** The day counts of a close report, from that period's own expenses. */
export function countClosedDays(ledger: ClosedLedger): DayCounts {
  const arrival = ledger.period.arrivedOn;
  const own = closedHolding(ledger);
  return countDays(describeDays([ledger], [own], own.range, arrival), arrival);
}
