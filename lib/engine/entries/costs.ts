import { isWithin } from "@/lib/engine/basics/dates";
import { totalOf } from "@/lib/engine/basics/money";
import type {
  DayRange,
  Expense,
  Ledger,
  Method,
  Receipt,
  Refund,
} from "@/types";

export type Records = Pick<Ledger, "expenses" | "receipts">;

/** The expense that a receipt is money back for, if there is one. */
export const paidForId = (receipt: Receipt): string | undefined =>
  receipt.kind === "refund" ? receipt.expenseId : undefined;

export const refundsIn = (receipts: readonly Receipt[]): Refund[] =>
  receipts.filter((each) => each.kind === "refund");

/** How much has come back for each expense, by its id. */
export function paidBackFor(receipts: readonly Receipt[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { expenseId, amount } of refundsIn(receipts)) {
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
  const loose = receipts.filter((each) => !paidForId(each));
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
  totalOf(receipts.filter(paidForId));

/** What was paid by each method. Only money back to the card lowers one. */
export function totalsByMethod({
  expenses,
  receipts,
}: Ledger): Record<Method, number> {
  const paidBy = (wanted: Method) =>
    totalOf(
      expenses.filter(
        ({ method, isCardBill }) => method === wanted && !isCardBill
      )
    );
  const credit = new Set(
    expenses.flatMap(({ id, method }) => (method === "credit" ? id : []))
  );
  const toCard = refundsIn(receipts).filter(
    ({ toCard, expenseId }) => toCard && (!expenseId || credit.has(expenseId))
  );
  return {
    check: paidBy("check"),
    credit: paidBy("credit") - totalOf(toCard),
    cash: paidBy("cash"),
  };
}
