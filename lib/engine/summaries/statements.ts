import {
  LAST_DAY_OF_MONTH,
  MAX_DAYS_AHEAD,
  MAX_EXPENSE,
} from "@/constants/bounds";
import {
  addDays,
  addMonths,
  dayInMonth,
  dayOfMonth,
  isWithin,
  listMonths,
  monthOf,
  nextDayInMonth,
} from "@/lib/engine/basics/dates";
import { businessDayFrom } from "@/lib/engine/basics/holidays";
import { totalOf } from "@/lib/engine/basics/money";
import {
  requireAmount,
  requireCount,
  requireDay,
} from "@/lib/engine/basics/refusal";
import type { BillInput } from "@/lib/engine/bills/bills";
import { refundsIn, totalsByMethod } from "@/lib/engine/entries/costs";
import { liveExpenses } from "@/lib/engine/entries/expenses";
import { oldestFirst } from "@/lib/engine/entries/lists";
import { closedWithin, firstTrackedDay } from "@/lib/engine/periods/history";
import { withSettings } from "@/lib/engine/periods/period";
import type {
  Budget,
  BudgetWithHistory,
  ClosedLedger,
  Day,
  DayRange,
  Expense,
  Ledger,
  Month,
  PeriodDigest,
  Settings,
} from "@/types";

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

function statementClosingIn(
  month: Month,
  { closingDay, paymentDay }: CardDates
): StatementDates {
  const last = dayInMonth(month, closingDay);
  const first = addDays(dayInMonth(addMonths(month, -1), closingDay), 1);
  return {
    first,
    last,
    due: businessDayFrom(nextDayInMonth(addDays(last, 1), paymentDay), 1),
  };
}

/** Those that have begun and are due today or later, oldest first. */
export const statementDates = (
  dates: CardDates,
  today: Day
): StatementDates[] =>
  // None is due later than the third month after it closes.
  listMonths(addMonths(monthOf(today), -3), 5)
    .map((month) => statementClosingIn(month, dates))
    .filter(({ first, due }) => first <= today && due >= today);

/** What went on the card through today and, negative, back to it, each dated within its statement. */
function cardCharges(
  budget: Budget,
  ledgers: Ledger[],
  dates: CardDates,
  today: Day
): { date: Day; amount: number }[] {
  const series = new Map(
    [
      ...budget.billSeries,
      ...ledgers.flatMap((each) => each.finishedSeries),
    ].map((each) => [each.id as string | undefined, each])
  );
  function dayOf({ date, seriesId, instalments }: Expense): Day {
    // A short month must not pull an instalment onto the statement of the one before.
    const day = (instalments && series.get(seriesId)?.dayOfMonth) || 0;
    return day > dates.closingDay &&
      date === dayInMonth(monthOf(date), day) &&
      dayOfMonth(date) <= dates.closingDay
      ? addDays(date, 1)
      : date;
  }
  return ledgers.flatMap(({ expenses, receipts }) => {
    const purchases = expenses.filter(
      ({ method, isCardBill, date }) =>
        method === "credit" && !isCardBill && date <= today
    );
    const refunds = refundsIn(receipts).flatMap(
      ({ toCard, expenseId, date, amount }) => {
        const purchase = purchases.find(({ id }) => id === expenseId);
        if (!toCard || date > today || (expenseId && !purchase)) return [];
        const bought = purchase && dayOf(purchase);
        const isInTime =
          bought &&
          date <
            statementClosingIn(
              monthOf(nextDayInMonth(bought, dates.closingDay)),
              dates
            ).due;
        return { date: isInTime ? bought : date, amount: -amount };
      }
    );
    return [
      ...purchases.map((each) => ({ date: dayOf(each), amount: each.amount })),
      ...refunds,
    ];
  });
}

/** The closed periods that the statements on show reach into, or whose money back may be on one. */
export function periodsOnStatements<Digest extends PeriodDigest>(
  { settings, history }: { settings: Settings; history: Digest[] },
  today: Day
): Digest[] {
  const dates = cardDatesOf(settings);
  const first = dates && statementDates(dates, today)[0]?.first;
  return first
    ? closedWithin(history, {
        first: addDays(first, -MAX_DAYS_AHEAD),
        last: today,
      })
    : [];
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
  const charges = cardCharges(budget, [...closed, budget.open], dates, today);
  return statementDates(dates, today)
    .filter(({ last }) => last >= tracked)
    .map((statement) => ({
      ...statement,
      amount: totalOf(charges.filter(({ date }) => isWithin(date, statement))),
      trackedFrom: tracked > statement.first ? tracked : undefined,
    }));
}

/** The bills for purchases made before setup that are still to be paid, earliest first. */
export const cardBillsAhead = (budget: Budget, today: Day): Expense[] =>
  oldestFirst(
    liveExpenses(budget).filter(
      ({ isCardBill, date }) => isCardBill && date >= today
    )
  );

/** For someone who uses credit. Without the card's dates it is the period's credit total, and has no day. */
export function nextCardBill(
  budget: BudgetWithHistory,
  closed: readonly ClosedLedger[],
  today: Day
): { date?: Day; amount: number } | undefined {
  const bills = [
    ...cardBillsAhead(budget, today),
    ...cardStatements(budget, closed, today).map(({ due, amount }) => ({
      date: due,
      amount,
    })),
  ].filter(({ amount }) => amount > 0);
  const [date] = bills.map((each) => each.date).sort();
  if (date)
    return {
      date,
      amount: totalOf(bills.filter((each) => each.date === date)),
    };
  const amount = totalsByMethod(budget.open).credit;
  return amount > 0 && !cardDatesOf(budget.settings) ? { amount } : undefined;
}

export interface CardDebt {
  /** The next bill, its day, and what has gone on the card since its statement closed. */
  amount: number;
  date: Day;
  since: number;
}

/** Each part becomes a one-off bill on the day that it will be paid. */
export function cardDebtBills(
  id: string,
  { amount, date, since }: CardDebt,
  today: Day
): BillInput[] {
  if (amount + since === 0) return [];
  requireAmount("cardAmount", amount, 0, MAX_EXPENSE);
  requireAmount("cardSince", since, 0, MAX_EXPENSE);
  requireDay("cardDate", date, {
    first: today,
    last: addDays(today, MAX_DAYS_AHEAD),
  });
  const following = businessDayFrom(
    dayInMonth(addMonths(monthOf(date), 1), dayOfMonth(date)),
    1
  );
  return [
    { id: `${id}-card`, date, amount },
    { id: `${id}-since`, date: following, amount: since },
  ]
    .filter((each) => each.amount > 0)
    .map((each) => ({
      ...each,
      category: "other",
      method: "check",
      isCardBill: true,
    }));
}
