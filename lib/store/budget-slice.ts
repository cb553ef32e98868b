import { readClock } from "@/lib/clock";
import {
  moveBudget,
  undoTransfer,
  type TransferInput,
} from "@/lib/engine/categories/transfers";
import {
  addExpense,
  deleteExpense,
  editExpense,
  type ExpenseInput,
} from "@/lib/engine/entries/expenses";
import { closePeriod, type CloseInput } from "@/lib/engine/periods/closing";
import { postponeIncome } from "@/lib/engine/periods/payday";
import {
  changePlan,
  startBudget,
  type PlanChange,
} from "@/lib/engine/periods/plan";
import { settle } from "@/lib/engine/periods/settle";
import { newId } from "@/lib/new-id";
import type { Budget, Settings } from "@/types";

import type { SessionSlice } from "./session-slice";
import type { SliceOf } from "./types";

type Preferences = Pick<
  Settings,
  "amountsHidden" | "reminderEnabled" | "reminderTime"
>;

/** Each rejects with a Refusal, or with the storage's own error. */
export interface BudgetSlice {
  startBudget(plan: PlanChange): Promise<void>;
  changePlan(change: PlanChange): Promise<Budget>;
  addExpense(input: ExpenseInput): Promise<Budget>;
  editExpense(input: ExpenseInput): Promise<Budget>;
  deleteExpense(id: string): Promise<Budget>;
  moveBudget(input: TransferInput): Promise<Budget>;
  undoTransfer(id: string): Promise<Budget>;
  postponeIncome(): Promise<Budget>;
  closePeriod(input: CloseInput): Promise<Budget>;
  setPreferences(preferences: Partial<Preferences>): Promise<Budget>;
}

export const budgetSlice: SliceOf<BudgetSlice> = (_set, get) => {
  const commit: SessionSlice["commit"] = async (change) => {
    const saved = await get().commit(change);
    void get().syncReminders();
    return saved;
  };
  return {
    async startBudget(plan) {
      const clock = readClock();
      const budget = settle(startBudget(newId(), plan, clock), clock);
      get().setBudget(await get().store.create(budget));
    },
    changePlan: (change) => commit((b, at) => changePlan(b, change, at)),
    addExpense: (input) => commit((b, at) => addExpense(b, input, at)),
    editExpense: (input) => commit((b, at) => editExpense(b, input, at)),
    deleteExpense: (id) => commit((b) => deleteExpense(b, id)),
    moveBudget: (input) => commit((b, at) => moveBudget(b, input, at)),
    undoTransfer: (id) => commit((b) => undoTransfer(b, id)),
    postponeIncome: () => commit(postponeIncome),
    closePeriod: (input) => commit((b, at) => closePeriod(b, input, at)),
    setPreferences: (preferences) =>
      commit((b) => ({ ...b, settings: { ...b.settings, ...preferences } })),
  };
};
