import { MAX_BALANCE } from "@/constants/bounds";
import { Refusal, requireAmount } from "@/lib/engine/basics/refusal";
import type { BillInput } from "@/lib/engine/bills/bills";
import { type EntryInput, saveEntry } from "@/lib/engine/entries/entries";
import { payVaries } from "@/lib/engine/periods/payday";
import { isBill, mustBeBill } from "@/lib/engine/periods/period";
import { makeLast, receivePayment } from "@/lib/engine/periods/varying-pay";
import type {
  BudgetWithHistory,
  Category,
  Day,
  Expense,
  Method,
  Moment,
  Period,
  Receipt,
  Revision,
} from "@/types";

import { readSum } from "./read-amount";

export const EARLIER = "earlier";

export const REPEATS = {
  once: undefined,
  monthly: { everyMonths: 1 },
  quarterly: { everyMonths: 3 },
  yearly: { everyMonths: 12 },
  instalments: { everyMonths: 1 },
} as const;

/** What the one form holds, whichever type is chosen. */
export interface EntryValues {
  type: EntryInput["type"];
  amount: string;
  date: Day;
  memo: string;
  category: Category;
  method: Method;
  repeat: keyof typeof REPEATS;
  instalments: number;
  /** Whether an edit reaches the later payments of its series too. */
  andLater?: boolean;
  kind: "income" | "refund";
  /** An expense's id, or EARLIER. */
  refundFor?: string;
  toCard: boolean;
  /** The match of its own day that holds it already. */
  heldBy?: string;
  /** Where pay varies: whether income makes the money last longer, and until when. */
  isPayment: boolean;
  nextIncomeDate?: Day;
}

/** The record to edit, or what a new one starts with. */
export interface EntryStart extends Partial<EntryValues> {
  expense?: Expense;
  receipt?: Receipt;
  /** The user has said already that this money is not the pay. */
  isNotPay?: boolean;
}

const COMMON_INSTALMENTS = 3;
export const BILL_START = { category: "living", method: "check" } as const;

export function openingEntry(
  { expense, receipt, ...given }: EntryStart,
  today: Day,
  usual: Pick<EntryValues, "category" | "method">,
  chosenType = given.type
): EntryValues {
  const record = expense ?? receipt;
  // One that is a bill only by its date is spending again once that is today.
  const isBillByChoice =
    expense &&
    isBill(expense, today) &&
    !(expense.byDate && expense.date > today);
  const type = receipt
    ? "received"
    : expense && (isBillByChoice ? "bill" : "spent");
  const start = chosenType === "bill" ? BILL_START : usual;
  return {
    type: type ?? given.type ?? "spent",
    amount: String(record?.amount ?? given.amount ?? ""),
    date: record?.date ?? given.date ?? today,
    memo: record?.memo ?? given.memo ?? "",
    category: expense?.category ?? given.category ?? start.category,
    method: expense?.method ?? start.method,
    heldBy: record?.heldBy,
    isPayment: !receipt,
    repeat: given.repeat ?? "once",
    instalments: COMMON_INSTALMENTS,
    kind: receipt?.kind === "refund" || given.refundFor ? "refund" : "income",
    refundFor:
      receipt?.kind === "refund"
        ? (receipt.expenseId ?? EARLIER)
        : given.refundFor,
    toCard: receipt?.kind === "refund" && receipt.toCard === true,
  };
}

/** A date after today makes spending a bill. */
export const typeOf = (
  { type, date }: EntryValues,
  today: Day
): EntryValues["type"] =>
  type === "spent" && mustBeBill(date, today) ? "bill" : type;

export function readBill(id: string, values: EntryValues): BillInput {
  const { date, memo, category, method, heldBy, repeat, instalments } = values;
  const amount = readSum("amount", values.amount);
  return {
    id,
    date,
    amount,
    memo,
    category,
    method,
    heldBy,
    repeat:
      repeat === "instalments"
        ? { ...REPEATS[repeat], instalments }
        : REPEATS[repeat],
  };
}

export function readEntry(
  id: string,
  values: EntryValues,
  today: Day
): EntryInput {
  const { repeat, ...expense } = readBill(id, values);
  const type = typeOf(values, today);
  if (type === "spent") return { type, ...expense, byDate: undefined };
  if (type === "bill")
    return {
      type,
      ...expense,
      byDate: values.type === "spent" || undefined,
      repeat,
      andLater: values.andLater,
    };

  const { kind, refundFor, toCard } = values;
  if (kind === "refund" && !refundFor)
    throw new Refusal("refundFor", { kind: "refundTargetMissing" });
  const { date, amount, memo, heldBy } = expense;
  return {
    type,
    id,
    kind,
    date,
    amount,
    memo,
    heldBy,
    toCard,
    expenseId: refundFor === EARLIER ? undefined : refundFor,
  };
}

/** Where pay varies, new income is a payment unless the user says otherwise. */
const isPayment = (values: EntryValues, period: Period): boolean =>
  values.type === "received" &&
  values.kind === "income" &&
  values.isPayment &&
  payVaries(period);

export function applyEntry(
  id: string,
  values: EntryValues,
  isEdit: boolean,
  budget: BudgetWithHistory,
  at: Moment
): Revision {
  const entry = readEntry(id, values, at.today);
  const { period } = budget.open;
  if (!isPayment(values, period)) return saveEntry(budget, entry, at, isEdit);
  const { date, amount, memo } = entry;
  requireAmount("amount", amount, 1, MAX_BALANCE);
  return makeLast(values.nextIncomeDate, period.nextIncomeDate, at, (until) =>
    receivePayment(budget, { id, date, amount, memo }, until, at)
  );
}
