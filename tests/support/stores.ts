import { readFileSync } from "node:fs";

import { createStore } from "zustand";

import { writeBackup } from "@/lib/backup/backup-format";
import { readBackup } from "@/lib/backup/read-backup";
import { stopSeries } from "@/lib/engine/bills/bills";
import { saveEntry } from "@/lib/engine/entries/entries";
import { deleteExpense } from "@/lib/engine/entries/expenses";
import { matchBank } from "@/lib/engine/entries/matching";
import { deleteReceipt } from "@/lib/engine/entries/receipts";
import { closePeriod } from "@/lib/engine/periods/closing";
import { postponeIncome } from "@/lib/engine/periods/payday";
import { changePlan, startBudget } from "@/lib/engine/periods/plan";
import { setCardDates } from "@/lib/engine/summaries/statements";
import { BudgetStore } from "@/lib/storage/budget-store";
import { memoryValues } from "@/lib/storage/device";
import { budgetSlice } from "@/lib/store/budget-slice";
import { dataSlice } from "@/lib/store/data-slice";
import { historySlice } from "@/lib/store/history-slice";
import { sessionSlice } from "@/lib/store/session-slice";
import { mapValues } from "@/types/lists";

import { nextId, on } from "./budgets";

export const storeOn = (items) =>
  new BudgetStore({ values: memoryValues(items) });

/** Everything that a store holds, as a backup; null if it is empty. */
export const contentsOf = async (store) =>
  (await store.load()) && writeBackup((await store.exportAll()).archive);

export function readContent(content, today = "2027-01-06") {
  const bytes = Buffer.from(content);
  return readBackup({ size: bytes.length, bytes: async () => bytes }, today);
}

export const readText = async (content) => (await readContent(content)).archive;

/** What each form or button commits. */
const namedChanges = ({ start, commit }) => ({
  startBudget: (plan) => start((_blank, at) => startBudget(nextId(), plan, at)),
  ...mapValues(
    {
      addEntry: saveEntry,
      editEntry: (...given) => saveEntry(...given, true),
      deleteExpense,
      deleteReceipt,
      stopSeries,
      matchBank,
      changePlan,
      closePeriod,
      setCardDates,
    },
    (change) => (input) => commit((budget, at) => change(budget, input, at))
  ),
  postponeIncome: () => commit(postponeIncome),
});

/** The app's own state and actions, on a store in memory and a clock that a test sets. */
export function appOn(items, day) {
  const clock = { day };
  const state = createStore((...args) => ({
    ...sessionSlice(storeOn(items), () => on(clock.day))(...args),
    ...historySlice(...args),
    ...budgetSlice(...args),
    ...dataSlice(...args),
  }));
  return {
    clock,
    app: () => ({ ...state.getState(), ...namedChanges(state.getState()) }),
  };
}

export const storedFixture = (format) =>
  new Map(
    Object.entries(
      JSON.parse(readFileSync(`tests/fixtures/${format}/stored.json`, "utf8"))
    )
  );
