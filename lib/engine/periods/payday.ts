import { MAX_DAYS_AHEAD, MAX_POSTPONEMENTS } from "@/constants/bounds";
import { addDays, dayOfMonth, later } from "@/lib/engine/basics/days";
import { addMonths, dayInMonth, monthOf } from "@/lib/engine/basics/months";
import { Refusal } from "@/lib/engine/basics/refusal";
import type { Budget, Day, DayRange, Moment, Period } from "@/types";

import { isIncomeDue } from "./period";

/** The commonest payday in Korea; offered at setup. */
const COMMON_PAYDAY = 25;
/** A usual payday this soon after an early pay is that same pay. */
const SHORTEST_USUAL_PERIOD = 14;

export const paydayOf = (period: Period): number =>
  period.payday ?? dayOfMonth(period.nextIncomeDate);

export const incomeDateRange = (today: Day): DayRange => ({
  first: addDays(today, 1),
  last: addDays(today, MAX_DAYS_AHEAD),
});

function paydayFrom(first: Day, payday: number): Day {
  const thisMonths = dayInMonth(monthOf(first), payday);
  return thisMonths >= first
    ? thisMonths
    : dayInMonth(addMonths(monthOf(first), 1), payday);
}

export const suggestFirstIncomeDate = (today: Day): Day =>
  paydayFrom(incomeDateRange(today).first, COMMON_PAYDAY);

export function suggestNextIncomeDate(
  period: Period,
  arrivedOn: Day,
  allowed: DayRange
): Day {
  const usual = paydayFrom(
    later(allowed.first, addDays(arrivedOn, SHORTEST_USUAL_PERIOD)),
    paydayOf(period)
  );
  return usual <= allowed.last ? usual : allowed.first;
}

export const postponementsLeft = (period: Period): number =>
  MAX_POSTPONEMENTS - (period.postponements ?? 0);

/** "Not yet": the income is now expected tomorrow, and the payday stays. */
export function postponeIncome(budget: Budget, { today }: Moment): Budget {
  const { period } = budget.open;
  if (!isIncomeDue(period, today)) return budget;
  if (postponementsLeft(period) === 0) {
    throw new Refusal("form", { kind: "noPostponementsLeft" });
  }
  const postponed = {
    ...period,
    nextIncomeDate: addDays(today, 1),
    payday: paydayOf(period),
    postponements: (period.postponements ?? 0) + 1,
  };
  return { ...budget, open: { ...budget.open, period: postponed } };
}
