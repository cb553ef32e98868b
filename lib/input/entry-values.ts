import { Refusal } from "@/lib/engine/basics/refusal";
import type { BillInput } from "@/lib/engine/bills/bills";
import type { EntryInput } from "@/lib/engine/entries/entries";
import { isBill, mustBeBill } from "@/lib/engine/periods/period";
import type { Category, Day, Expense, Method, Receipt } from "@/types";

import { readAmount } from "./read-amount";

export const EARLIER = "earlier";

/** What the one form holds, whichever type is chosen. */
export interface EntryValues {
  type: EntryInput["type"];
  amount: string;
  date: Day;
  memo: string;
  category: Category;
  method: Method;
  repeat: "once" | "monthly" | "instalments";
  months: number;
  kind: "income" | "refund";
  /** An expense's id, or EARLIER. */
  refundFor?: string;
  toCard: boolean;
}

/** The record to edit, or what a new one starts with. */
export interface EntryStart extends Partial<EntryValues> {
  expense?: Expense;
  receipt?: Receipt;
}

const COMMON_INSTALMENTS = 3;

export function openingEntry(
  { expense, receipt, ...given }: EntryStart,
  today: Day,
  usual: Pick<EntryValues, "category" | "method">
): EntryValues {
  const record = expense ?? receipt;
  const type = expense
    ? isBill(expense, today)
      ? "bill"
      : "spent"
    : receipt && "received";
  return {
    type: type ?? given.type ?? "spent",
    amount: String(record?.amount ?? given.amount ?? ""),
    date: record?.date ?? given.date ?? today,
    memo: record?.memo ?? "",
    category:
      expense?.category ??
      given.category ??
      (given.type === "bill" ? "living" : usual.category),
    method: expense?.method ?? usual.method,
    repeat: given.repeat ?? "once",
    months: COMMON_INSTALMENTS,
    kind: receipt?.kind === "refund" || given.refundFor ? "refund" : "income",
    refundFor:
      receipt?.kind === "refund"
        ? (receipt.expenseId ?? EARLIER)
        : given.refundFor,
    toCard: receipt?.toCard ?? false,
  };
}

/** A date after today makes spending a bill. */
export const typeOf = (
  { type, date }: EntryValues,
  today: Day
): EntryValues["type"] =>
  type === "spent" && mustBeBill(date, today) ? "bill" : type;

export function readBill(id: string, values: EntryValues): BillInput {
  const { date, memo, category, method, repeat, months } = values;
  const amount = readAmount("amount", values.amount);
  return {
    id,
    date,
    amount,
    memo,
    category,
    method,
    repeat: repeat === "instalments" ? months : repeat,
  };
}

export function readEntry(
  id: string,
  values: EntryValues,
  today: Day
): EntryInput {
  const { repeat, ...expense } = readBill(id, values);
  const type = typeOf(values, today);
  if (type === "spent") return { type, ...expense };
  if (type === "bill") return { type, ...expense, repeat };

  const { kind, refundFor, toCard } = values;
  if (kind === "refund" && !refundFor)
    throw new Refusal("refundFor", { kind: "refundTargetMissing" });
  const { date, amount, memo } = expense;
  return {
    type,
    id,
    kind,
    date,
    amount,
    memo,
    toCard,
    expenseId: refundFor === EARLIER ? undefined : refundFor,
  };
}
