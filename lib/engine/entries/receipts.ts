import { MAX_BALANCE, MAX_EXPENSE } from "@/constants/bounds";
import { later } from "@/lib/engine/basics/dates";
import {
  checkedMemo,
  Refusal,
  requireAmount,
  requireDay,
} from "@/lib/engine/basics/refusal";
import { withOpen } from "@/lib/engine/periods/period";
import type {
  Budget,
  Day,
  DayRange,
  Expense,
  Ledger,
  Moment,
  Period,
  Receipt,
  Refund,
} from "@/types";

import { costsOf, paidBackFor } from "./costs";
import { requireExpense } from "./expenses";
import { oldestFirst } from "./lists";

export interface ReceiptInput extends Omit<
  Refund,
  "kind" | "createdAt" | "updatedAt"
> {
  kind: Receipt["kind"];
}

export const receiptDateRange = (
  period: Period,
  today: Day,
  paidFor?: Expense
): DayRange => ({
  first: paidFor?.date ?? period.startDate,
  last: today,
});

/** Money can go back to the card for a card purchase, or for something earlier. */
export const canGoToCard = (paidFor: Expense | undefined): boolean =>
  !paidFor || paidFor.method === "credit";

const otherThan = (id: string, receipts: Receipt[]) =>
  receipts.filter((each) => each.id !== id);

/** What can still be paid back, each at that amount: newest first. */
export function refundable(
  open: Ledger,
  today: Day,
  receiptId: string
): Expense[] {
  return oldestFirst(
    costsOf({ ...open, receipts: otherThan(receiptId, open.receipts) })
  )
    .filter(({ date, amount }) => date <= today && amount > 0)
    .reverse();
}

function requireAmountOf(
  { id, kind, amount }: ReceiptInput,
  open: Ledger,
  paidFor?: Expense
): void {
  if (kind === "correction") return;
  requireAmount(
    "amount",
    amount,
    1,
    kind === "income" ? MAX_BALANCE : MAX_EXPENSE
  );
  if (!paidFor) return;
  const max =
    paidFor.amount -
    (paidBackFor(otherThan(id, open.receipts)).get(paidFor.id) ?? 0);
  if (amount > max)
    throw new Refusal("amount", { kind: "moreThanWasPaid", max });
}

/** Adding the same id again replaces it, so a repeated save is one record. */
export function addReceipt(
  budget: Budget,
  input: ReceiptInput,
  { today, now }: Moment
): Budget {
  const { open } = budget;
  const existing = open.receipts.find(({ id }) => id === input.id);

  const isRefund = input.kind === "refund";
  const paidFor =
    isRefund && input.expenseId
      ? requireExpense(budget, input.expenseId)
      : undefined;
  requireAmountOf(input, open, paidFor);
  const lastDay = later(today, existing?.date ?? today);
  requireDay(
    "date",
    input.date,
    receiptDateRange(open.period, lastDay, paidFor)
  );

  const { expenseId, toCard, ...fields } = input;
  const receipt: Receipt = {
    createdAt: existing?.createdAt ?? now,
    ...fields,
    ...(isRefund && {
      expenseId,
      toCard: (toCard && canGoToCard(paidFor)) || undefined,
    }),
    memo: checkedMemo(input.memo),
    updatedAt: now,
  };
  return withOpen(budget, {
    receipts: [...otherThan(input.id, open.receipts), receipt],
  });
}

function requireReceipt({ open }: Budget, id: string): void {
  if (!open.receipts.some((each) => each.id === id))
    throw new Refusal("form", { kind: "notInOpenPeriod" });
}

export function editReceipt(
  budget: Budget,
  input: ReceiptInput,
  moment: Moment
): Budget {
  requireReceipt(budget, input.id);
  return addReceipt(budget, input, moment);
}

export function deleteReceipt(budget: Budget, id: string): Budget {
  requireReceipt(budget, id);
  return withOpen(budget, { receipts: otherThan(id, budget.open.receipts) });
}
