import {
  type BillInput,
  editThisAndLater,
  repeatBill,
} from "@/lib/engine/bills/bills";
import type { Budget, Moment } from "@/types";

import { addExpense, editExpense, type ExpenseInput } from "./expenses";
import { addReceipt, editReceipt, type ReceiptInput } from "./receipts";

/** What the one form saves. */
export type EntryInput =
  | ({ type: "spent" } & ExpenseInput)
  | ({ type: "bill"; andLater?: boolean } & BillInput)
  | ({ type: "received" } & ReceiptInput);

export function saveEntry(
  budget: Budget,
  entry: EntryInput,
  moment: Moment,
  isEdit = false
): Budget {
  if (entry.type === "received") {
    const { type, ...receipt } = entry;
    return (isEdit ? editReceipt : addReceipt)(budget, receipt, moment);
  }
  const { type, andLater, repeat, ...fields } = {
    andLater: false,
    repeat: undefined,
    ...entry,
  };
  const expense = { ...fields, fixed: type === "bill" };
  if (andLater) return editThisAndLater(budget, expense, moment);
  const saved = (isEdit ? editExpense : addExpense)(budget, expense, moment);
  return repeat ? repeatBill(saved, expense.id, repeat, moment) : saved;
}
