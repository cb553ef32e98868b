import {
  addBill,
  editThisAndLater,
  repeatBill,
  type BillInput,
} from "@/lib/engine/bills/bills";
import type { Budget, Moment } from "@/types";

import { addExpense, editExpense, type ExpenseInput } from "./expenses";
import { addReceipt, editReceipt, type ReceiptInput } from "./receipts";

/** What the one form saves. */
export type EntryInput =
  | ({ type: "spent" } & ExpenseInput)
  | ({ type: "bill"; andLater?: boolean } & BillInput)
  | ({ type: "received" } & ReceiptInput);

export function addEntry(
  budget: Budget,
  entry: EntryInput,
  moment: Moment
): Budget {
  if (entry.type === "received") {
    const { type, ...receipt } = entry;
    return addReceipt(budget, receipt, moment);
  }
  if (entry.type === "bill") {
    const { type, andLater, ...bill } = entry;
    return addBill(budget, bill, moment);
  }
  const { type, ...expense } = entry;
  return addExpense(budget, expense, moment);
}

export function editEntry(
  budget: Budget,
  entry: EntryInput,
  moment: Moment
): Budget {
  if (entry.type === "received") {
    const { type, ...receipt } = entry;
    return editReceipt(budget, receipt, moment);
  }
  if (entry.type === "spent") {
    const { type, ...expense } = entry;
    return editExpense(budget, { ...expense, fixed: false }, moment);
  }
  const { type, andLater, repeat, ...fields } = entry;
  const bill = { ...fields, fixed: true };
  if (andLater) return editThisAndLater(budget, bill, moment);
  const edited = editExpense(budget, bill, moment);
  return repeat === "once"
    ? edited
    : repeatBill(edited, bill.id, repeat, moment);
}
