import type { StateCreator } from "zustand";

import { settle } from "@/lib/engine/periods/settle";
import type { IndexEntry, StoredBudget } from "@/lib/storage/stored-format";
import type { Archive, ClosedLedger } from "@/types";

import type { BudgetSlice } from "./budget-slice";
import type { HistorySlice } from "./history-slice";
import type { OverlaySlice } from "./overlay-slice";
import type { SessionSlice } from "./session-slice";

/** The changes that reach past the open period. */
export interface DataSlice {
  /** Counts replacements of all data; each starts the screens afresh. */
  generation: number;
  /** The closed periods in the last file exported since launch. */
  exported: readonly IndexEntry[];
  /** The keys are of periods that are stored already. */
  replaceAll(
    archive: Archive,
    keys?: ReadonlyMap<ClosedLedger, string>
  ): Promise<void>;
  deleteAll(): Promise<void>;
  removePeriods(entries: readonly IndexEntry[]): Promise<void>;
  /** Never rejects: a full store must not spoil an export. */
  noteExport(): Promise<void>;
}

export const dataSlice: StateCreator<
  SessionSlice & HistorySlice & BudgetSlice & OverlaySlice & DataSlice,
  [],
  [],
  DataSlice
> = (set, get) => {
  const startAfresh = (budget: StoredBudget | null) => {
    get().setBudget(budget);
    set({
      generation: get().generation + 1,
      closedByKey: new Map(),
      exported: [],
      undoneClose: undefined,
      sheet: undefined,
    });
  };
  return {
    generation: 0,
    exported: [],

    async replaceAll(archive, keys) {
      startAfresh(
        await get().store.importAll(settle(archive, get().readClock()), keys)
      );
    },

    async deleteAll() {
      await get().store.deleteAll();
      startAfresh(null);
    },

    async removePeriods(entries) {
      get().setBudget(await get().store.removeClosed(entries));
    },

    async noteExport() {
      set({ exported: get().budget?.history ?? [] });
      await get()
        .commit((budget, { today }) => ({ ...budget, exportedOn: today }))
        .catch(() => undefined);
    },
  };
};
