import type { ClosedLedger } from "@/types";

import type { SliceOf } from "./types";

export interface HistorySlice {
  /** The closed periods read so far, by id. */
  closedLedgers: ReadonlyMap<string, ClosedLedger>;
  loadClosed(periodIds: readonly string[]): Promise<void>;
}

export const historySlice: SliceOf<HistorySlice> = (set, get) => ({
  closedLedgers: new Map(),

  async loadClosed(periodIds) {
    const { store, budget, closedLedgers } = get();
    const unread = periodIds.filter((id) => !closedLedgers.has(id));
    if (unread.length === 0) return;
    const ledgers = await store.readClosed(unread);
    // An import in the meantime may reuse these ids for other periods.
    if (get().budget?.history !== budget?.history) return;
    const entries = ledgers.map((each) => [each.period.id, each] as const);
    set({ closedLedgers: new Map([...get().closedLedgers, ...entries]) });
  },
});
