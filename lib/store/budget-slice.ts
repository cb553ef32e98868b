import type { StateCreator } from "zustand";

import { Refusal } from "@/lib/engine/basics/refusal";
import {
  repeatBill,
  stopSeries,
  type StopInput,
} from "@/lib/engine/bills/bills";
import {
  moveBudget,
  undoTransfer,
  type TransferInput,
} from "@/lib/engine/categories/transfers";
import {
  addEntry,
  editEntry,
  type EntryInput,
} from "@/lib/engine/entries/entries";
import { deleteExpense } from "@/lib/engine/entries/expenses";
import { matchBank, type MatchInput } from "@/lib/engine/entries/matching";
import { deleteReceipt } from "@/lib/engine/entries/receipts";
import { closePeriod, type CloseInput } from "@/lib/engine/periods/closing";
import { postponeIncome } from "@/lib/engine/periods/payday";
import { withSettings } from "@/lib/engine/periods/period";
import {
  changePlan,
  startBudget,
  type FirstPlan,
  type PlanChange,
} from "@/lib/engine/periods/plan";
import { settle } from "@/lib/engine/periods/settle";
import { undoClose } from "@/lib/engine/periods/undo-close";
import {
  setCardDates,
  type CardDates,
} from "@/lib/engine/summaries/statements";
import { newId } from "@/lib/new-id";
import type { IndexEntry } from "@/lib/storage/stored-format";
import type { Budget, Change, Period, Settings } from "@/types";

import type { HistorySlice } from "./history-slice";
import type { SessionSlice } from "./session-slice";

type Preferences = Pick<
  Settings,
  | "amountsHidden"
  | "reminderEnabled"
  | "reminderTime"
  | "language"
  | "billsAsked"
  | "caughtUpOn"
>;

/** Each rejects with a Refusal or a WriteFailure. */
export interface BudgetSlice {
  /** The payday form as it was filled in for a close that has been undone. */
  undoneClose?: Period;
  startBudget(plan: FirstPlan): Promise<void>;
  changePlan(change: PlanChange): Promise<Budget>;
  addEntry(entry: EntryInput): Promise<Budget>;
  editEntry(entry: EntryInput): Promise<Budget>;
  deleteExpense(id: string): Promise<Budget>;
  deleteReceipt(id: string): Promise<Budget>;
  repeatMonthly(expenseId: string): Promise<Budget>;
  stopSeries(input: StopInput): Promise<Budget>;
  matchBank(input: MatchInput): Promise<Budget>;
  moveBudget(input: TransferInput): Promise<Budget>;
  undoTransfer(id: string): Promise<Budget>;
  postponeIncome(): Promise<Budget>;
  closePeriod(input: CloseInput): Promise<Budget>;
  undoClose(entry: IndexEntry): Promise<Budget>;
  setCardDates(dates: CardDates | undefined): Promise<Budget>;
  setPreferences(preferences: Partial<Preferences>): Promise<Budget>;
}

export const budgetSlice: StateCreator<
  SessionSlice & HistorySlice & BudgetSlice,
  [],
  [],
  BudgetSlice
> = (set, get) => {
  const commit = (change: Change) => get().commit(change);
  const answerPayday = async (change: Change) => {
    const saved = await commit(change);
    set({ undoneClose: undefined });
    return saved;
  };
  return {
    async startBudget(plan) {
      const clock = get().readClock();
      get().setBudget(
        await get().store.create(
          settle(startBudget(newId(), plan, clock), clock)
        )
      );
    },
    changePlan: (change) => commit((b, at) => changePlan(b, change, at)),
    addEntry: (entry) => commit((b, at) => addEntry(b, entry, at)),
    editEntry: (entry) => commit((b, at) => editEntry(b, entry, at)),
    deleteExpense: (id) => commit((b) => deleteExpense(b, id)),
    deleteReceipt: (id) => commit((b) => deleteReceipt(b, id)),
    repeatMonthly: (id) => commit((b, at) => repeatBill(b, id, "monthly", at)),
    stopSeries: (input) => commit((b, at) => stopSeries(b, input, at)),
    matchBank: (input) => commit((b, at) => matchBank(b, input, at)),
    moveBudget: (input) => commit((b, at) => moveBudget(b, input, at)),
    undoTransfer: (id) => commit((b) => undoTransfer(b, id)),
    postponeIncome: () => answerPayday(postponeIncome),
    closePeriod: (input) => answerPayday((b, at) => closePeriod(b, input, at)),
    async undoClose(entry) {
      await get().loadClosed([entry]);
      const closed = get().closedByKey.get(entry.key);
      if (!closed) throw new Refusal("form", { kind: "nothingToUndo" });
      set({ undoneClose: closed.period });
      return commit((b) => undoClose(b, closed));
    },
    setCardDates: (dates) => commit((b) => setCardDates(b, dates)),
    setPreferences: (preferences) =>
      commit((b) => withSettings(b, preferences)),
  };
};
