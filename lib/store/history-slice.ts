import { createQueue } from "@/lib/queue";
import type { ClosedByKey } from "@/lib/storage/budget-store";
import type { IndexEntry } from "@/lib/storage/stored-format";
import type { Slice } from "@/lib/store";

export interface HistorySlice {
  /** Those read so far. A key is never written twice, so none goes stale. */
  closedByKey: ClosedByKey;
  /** With `again`, reads even those that it has tried before. */
  loadClosed(entries: readonly IndexEntry[], again?: boolean): Promise<void>;
}

export const historySlice: Slice<HistorySlice> = (set, get) => {
  const enqueue = createQueue();
  return {
    closedByKey: new Map(),

    loadClosed: (entries, again) =>
      enqueue(async () => {
        const unread = entries.filter(
          ({ key }) => again || !get().closedByKey.has(key)
        );
        if (unread.length === 0) return;
        const read = await get().store.readClosed(unread);
        const current = new Set(get().budget?.history.map(({ key }) => key));
        const known = [...get().closedByKey].filter(([key]) =>
          current.has(key)
        );
        set({ closedByKey: new Map([...known, ...read]) });
      }),
  };
};
