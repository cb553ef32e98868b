import { addDays, isWithin, listDays } from "@/lib/engine/basics/days";
import { sumBy } from "@/lib/engine/basics/money";
import { expenseDateRange } from "@/lib/engine/entries/expenses";
import { isOver, planDays } from "@/lib/engine/limits/daily-limits";
import {
  EMPTY_DAY,
  totalsByDay,
  type DayTotals,
} from "@/lib/engine/limits/day-totals";
import { plannedRange } from "@/lib/engine/periods/period";
import type {
  Budget,
  ClosedLedger,
  Day,
  DayRange,
  Ledger,
  Period,
} from "@/types";

/** One period's side of a day. An arrival day can have two. */
export interface DayPart extends DayTotals {
  period: Period;
  /** Missing for a day past the planned end. */
  limit?: number;
  left?: number;
}

export interface CalendarDay extends DayTotals {
  date: Day;
  /** Oldest first; empty for a day outside every period. */
  parts: DayPart[];
  limit?: number;
  verdict: "within" | "over" | "projected" | "none";
  isNoSpend: boolean;
}

export interface DayCounts {
  withinLimit: number;
  withLimit: number;
  noSpend: number;
}

type PartFinder = (date: Day) => DayPart[];

function partFinder(
  { period, expenses }: Ledger,
  limitList: readonly { date: Day; limit: number }[],
  ownDays: DayRange,
  today: Day
): PartFinder {
  const totals = totalsByDay(expenses, today);
  const limits = new Map(limitList.map(({ date, limit }) => [date, limit]));
  return (date) => {
    const found = totals.get(date);
    if (!found && !isWithin(date, ownDays)) return [];
    const { spent, bills } = found ?? EMPTY_DAY;
    const limit = limits.get(date);
    const left = limit === undefined ? undefined : limit - spent;
    return [{ period, spent, bills, limit, left }];
  };
}

const closedFinder = (ledger: Ledger): PartFinder =>
  partFinder(
    ledger,
    ledger.dayLimits,
    plannedRange(ledger.period),
    ledger.period.nextIncomeDate
  );

function toCalendarDay(
  date: Day,
  finders: PartFinder[],
  today: Day
): CalendarDay {
  const parts = finders.flatMap((find) => find(date));
  const spent = sumBy(parts, (part) => part.spent);
  const bills = sumBy(parts, (part) => part.bills);
  const limited = parts.flatMap(({ spent, limit }) =>
    limit === undefined ? [] : [{ spent, limit }]
  );
  let verdict: CalendarDay["verdict"] = "within";
  if (limited.length === 0) verdict = "none";
  else if (date > today) verdict = "projected";
  else if (limited.some(isOver)) verdict = "over";
  return {
    date,
    parts,
    spent,
    bills,
    limit: limited.length ? sumBy(limited, ({ limit }) => limit) : undefined,
    verdict,
    isNoSpend: date < today && parts.length > 0 && spent + bills === 0,
  };
}

/** `closed` holds at least the closed periods that overlap the range. */
export function calendarDays(
  budget: Budget,
  closed: readonly ClosedLedger[],
  range: DayRange,
  today: Day
): CalendarDay[] {
  const finders = closed.map(closedFinder);
  const ownDays = expenseDateRange(budget.open.period, today);
  if (ownDays.first <= range.last) {
    finders.push(
      partFinder(budget.open, planDays(budget, today), ownDays, today)
    );
  }
  return listDays(range).map((date) => toCalendarDay(date, finders, today));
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
  const { startDate, nextIncomeDate } = ledger.period;
  const finders = [closedFinder(ledger)];
  const afterwards = addDays(nextIncomeDate, 1);
  const days = listDays({ first: startDate, last: nextIncomeDate });
  return countDays(
    days.map((date) => toCalendarDay(date, finders, afterwards)),
    afterwards
  );
}
