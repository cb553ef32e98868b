import { isWithin } from "@/lib/engine/basics/days";
import { totalOf } from "@/lib/engine/basics/money";
import type { DayRange, Expense, Ledger, Receipt } from "@/types";

export type Records = Pick<Ledger, "expenses" | "receipts">;

/** How much has come back for each expense, by its id. */
export function paidBackFor(receipts: readonly Receipt[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { expenseId, amount } of receipts) {
    if (expenseId) totals.set(expenseId, (totals.get(expenseId) ?? 0) + amount);
  }
  return totals;
}

/** The expenses as they count: each less what was paid back for it. */
export function costsOf({ expenses, receipts }: Records): Expense[] {
  const paidBack = paidBackFor(receipts);
  if (paidBack.size === 0) return expenses;
  return expenses.map((expense) => {
    const back = paidBack.get(expense.id);
    return back ? { ...expense, amount: expense.amount - back } : expense;
  });
}

/** What came in besides the pay and changes S, by kind. */
export interface Extras {
  income: number;
  earlierRefunds: number;
  corrections: number;
  total: number;
}

export function extrasOf(receipts: readonly Receipt[]): Extras {
  const loose = receipts.filter(({ expenseId }) => !expenseId);
  const total = (kind: Receipt["kind"]) =>
    totalOf(loose.filter((each) => each.kind === kind));
  return {
    income: total("income"),
    earlierRefunds: total("refund"),
    corrections: total("correction"),
    total: totalOf(loose),
  };
}

export const costsWithin = (
  { expenses, receipts }: Records,
  range: DayRange
): Expense[] =>
  costsOf({
    expenses: expenses.filter(({ date }) => isWithin(date, range)),
    receipts,
  });

export const totalPaidBack = (receipts: readonly Receipt[]): number =>
  totalOf(receipts.filter(({ expenseId }) => expenseId));
