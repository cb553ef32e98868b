import { createStore } from "zustand";

import { writeBackup } from "@/lib/backup/backup-format";
import { readBackup } from "@/lib/backup/read-backup";
import { BudgetStore } from "@/lib/storage/budget-store";
import { memoryValues } from "@/lib/storage/memory-values";
import { budgetSlice } from "@/lib/store/budget-slice";
import { dataSlice } from "@/lib/store/data-slice";
import { historySlice } from "@/lib/store/history-slice";
import { sessionSlice } from "@/lib/store/session-slice";

import { on } from "./budgets";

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

/** The app's own state and actions, on a store in memory and a clock that a test sets. */
export function appOn(items, day) {
  const clock = { day };
  const state = createStore((...args) => ({
    ...sessionSlice(storeOn(items), () => on(clock.day))(...args),
    ...historySlice(...args),
    ...budgetSlice(...args),
    ...dataSlice(...args),
  }));
  return { clock, app: state.getState };
}
