import { MAX_EXPENSE } from "@/constants/bounds";
import {
  addMonths,
  dayInMonth,
  dayOfMonth,
  monthOf,
} from "@/lib/engine/basics/dates";
import { totalOf } from "@/lib/engine/basics/money";
import {
  checkedMemo,
  Refusal,
  requireAmount,
  requireDay,
} from "@/lib/engine/basics/refusal";
import {
  heldRange,
  isBill,
  withOpen,
  withPeriod,
  withSettings,
} from "@/lib/engine/periods/period";
import type {
  Budget,
  Day,
  DayRange,
  Expense,
  Ledger,
  Moment,
  Period,
} from "@/types";

import { paidForId } from "./costs";

export type ExpenseInput = Omit<Expense, "createdAt" | "updatedAt">;

/** From the period's start to a year after today. A later day makes a bill. */
export const expenseDateRange = (period: Period, today: Day): DayRange => ({
  first: period.startDate,
  last: dayInMonth(addMonths(monthOf(today), 12), dayOfMonth(today)),
});

/** The open period's expenses, and the bills that wait for a later one. */
export const liveExpenses = ({ open, waitingBills }: Budget): Expense[] => [
  ...open.expenses,
  ...waitingBills,
];

/** The open period with the bills that wait beside it, for lists of both. */
export const withWaiting = (budget: Budget): Ledger => ({
  ...budget.open,
  expenses: liveExpenses(budget),
});

export const isCapped = ({ seriesId, fixed }: Expense): boolean =>
  !(seriesId && fixed);

export function requireExpense(budget: Budget, id: string): Expense {
  const expense = liveExpenses(budget).find((each) => each.id === id);
  if (!expense) throw new Refusal("form", { kind: "notInOpenPeriod" });
  return expense;
}

/** Replaces each expense in place; one that becomes undefined goes, with its money back. */
export function reviseExpenses(
  budget: Budget,
  revise: (expense: Expense) => Expense | undefined
): Budget {
  const gone = new Set<string | undefined>();
  const revised = (expenses: Expense[]) =>
    expenses.flatMap((expense) => {
      const kept = revise(expense);
      if (!kept) gone.add(expense.id);
      else if (kept !== expense) requireRefundsFit(budget.open, kept);
      return kept ?? [];
    });
  const [expenses, waitingBills] = [
    revised(budget.open.expenses),
    revised(budget.waitingBills),
  ];
  const receipts = budget.open.receipts.filter(
    (each) => !gone.has(paidForId(each))
  );
  return { ...withOpen(budget, { expenses, receipts }), waitingBills };
}

function requireRefundsFit(
  { receipts }: Ledger,
  { id, amount, date }: Expense
): void {
  const refunds = receipts.filter((each) => paidForId(each) === id);
  const min = totalOf(refunds);
  if (amount < min)
    throw new Refusal("amount", { kind: "lessThanPaidBack", min });
  const early = refunds.find((refund) => refund.date < date);
  if (early)
    throw new Refusal("date", { kind: "afterItsRefund", date: early.date });
}

function toRecord(
  period: Period,
  input: ExpenseInput,
  { today, now }: Moment,
  existing?: Expense
): Expense {
  requireAmount("amount", input.amount, 1, MAX_EXPENSE);
  if (input.date !== existing?.date)
    requireDay("date", input.date, expenseDateRange(period, today));
  return {
    createdAt: now,
    ...existing,
    ...input,
    memo: checkedMemo(input.memo),
    fixed: isBill(input, today) || undefined,
    updatedAt: now,
  };
}

/** Adding the same id again replaces it, so a repeated save is one record. */
export function addExpense(
  budget: Budget,
  input: ExpenseInput,
  moment: Moment
): Budget {
  const { period, expenses } = budget.open;
  if (liveExpenses(budget).some(({ id }) => id === input.id)) {
    return editExpense(budget, input, moment);
  }
  const expense = toRecord(period, input, moment);
  const waits = expense.date > heldRange(period, moment.today).last;

  const added = waits
    ? { ...budget, waitingBills: [...budget.waitingBills, expense] }
    : withOpen(budget, { expenses: [...expenses, expense] });
  const isLater = expense.fixed && expense.date >= period.nextIncomeDate;
  const planned = isLater
    ? withPeriod(added, { plannedOn: moment.today })
    : added;
  return expense.fixed
    ? planned
    : withSettings(planned, { lastMethod: expense.method });
}

export function editExpense(
  budget: Budget,
  input: ExpenseInput,
  moment: Moment
): Budget {
  const existing = requireExpense(budget, input.id);
  const edited = toRecord(budget.open.period, input, moment, existing);
  return reviseExpenses(budget, (each) => (each === existing ? edited : each));
}

export function deleteExpense(budget: Budget, id: string): Budget {
  const existing = requireExpense(budget, id);
  return reviseExpenses(budget, (each) =>
    each === existing ? undefined : each
  );
}
