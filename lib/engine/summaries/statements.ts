import { LAST_DAY_OF_MONTH } from "@/constants/bounds";
import { addDays, isWithin } from "@/lib/engine/basics/days";
import { totalOf } from "@/lib/engine/basics/money";
import {
  addMonths,
  dayInMonth,
  listMonths,
  monthOf,
  nextDayInMonth,
} from "@/lib/engine/basics/months";
import { requireCount } from "@/lib/engine/basics/refusal";
import { closedWithin, firstTrackedDay } from "@/lib/engine/periods/history";
import { withSettings } from "@/lib/engine/periods/period";
import type {
  Budget,
  BudgetWithHistory,
  ClosedLedger,
  Day,
  DayRange,
  PeriodDigest,
  Settings,
} from "@/types";

import { cardCharges } from "./method-totals";

export interface CardDates {
  closingDay: number;
  paymentDay: number;
}

export interface StatementDates extends DayRange {
  due: Day;
}

export interface Statement extends StatementDates {
  amount: number;
  /** Set where records start after its first day. */
  trackedFrom?: Day;
}

/** Last month's purchases, paid on the 14th. */
export const COMMON_CARD_DATES: CardDates = { closingDay: 31, paymentDay: 14 };

export function cardDatesOf({
  cardClosingDay,
  cardPaymentDay,
}: Settings): CardDates | undefined {
  return cardClosingDay && cardPaymentDay
    ? { closingDay: cardClosingDay, paymentDay: cardPaymentDay }
    : undefined;
}

export function setCardDates(
  budget: Budget,
  dates: CardDates | undefined
): Budget {
  if (dates) {
    requireCount("closingDay", dates.closingDay, 1, LAST_DAY_OF_MONTH);
    requireCount("paymentDay", dates.paymentDay, 1, LAST_DAY_OF_MONTH);
  }
  return withSettings(budget, {
    cardClosingDay: dates?.closingDay,
    cardPaymentDay: dates?.paymentDay,
  });
}

/** Those that have begun and are due today or later, oldest first. */
export function statementDates(
  { closingDay, paymentDay }: CardDates,
  today: Day
): StatementDates[] {
  // None is due later than the second month after it closes.
  return listMonths(addMonths(monthOf(today), -2), 4)
    .map((month) => {
      const last = dayInMonth(month, closingDay);
      const first = addDays(dayInMonth(addMonths(month, -1), closingDay), 1);
      return { first, last, due: nextDayInMonth(addDays(last, 1), paymentDay) };
    })
    .filter(({ first, due }) => first <= today && due >= today);
}

/** The closed periods that the statements on show reach into. */
export function periodsOnStatements<Digest extends PeriodDigest>(
  { settings, history }: { settings: Settings; history: Digest[] },
  today: Day
): Digest[] {
  const dates = cardDatesOf(settings);
  const first = dates && statementDates(dates, today)[0]?.first;
  return first ? closedWithin(history, { first, last: today }) : [];
}

/** Empty until the user has given the card's dates. */
export function cardStatements(
  budget: BudgetWithHistory,
  closed: readonly ClosedLedger[],
  today: Day
): Statement[] {
  const dates = cardDatesOf(budget.settings);
  if (!dates) return [];
  const tracked = firstTrackedDay(budget);
  const charges = [...closed, budget.open]
    .flatMap(cardCharges)
    .filter(({ date }) => date <= today);
  return statementDates(dates, today)
    .filter(({ last }) => last >= tracked)
    .map((statement) => ({
      ...statement,
      amount: totalOf(charges.filter(({ date }) => isWithin(date, statement))),
      trackedFrom: tracked > statement.first ? tracked : undefined,
    }));
}

/** The card purchases that, by the app's records, have not been paid for yet. */
export function estimateUnpaidCard(
  budget: BudgetWithHistory,
  closed: readonly ClosedLedger[],
  today: Day
): number {
  const unpaid = cardDatesOf(budget.settings)
    ? cardStatements(budget, closed, today)
    : cardCharges(budget.open).filter(({ date }) => date <= today);
  return Math.max(0, totalOf(unpaid));
}
