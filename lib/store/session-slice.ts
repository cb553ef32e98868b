import type { StateCreator } from "zustand";

import { applyChange, settle } from "@/lib/engine/periods/settle";
import { BudgetStore } from "@/lib/storage/budget-store";
import { UnreadableData, type Fault } from "@/lib/storage/storage-errors";
import type { StoredBudget } from "@/lib/storage/stored-format";
import type { Change, Day, Moment } from "@/types";

export interface SessionSlice {
  store: BudgetStore;
  readClock(): Moment;
  /** Undefined until launch has read it; null before setup. */
  budget: StoredBudget | null | undefined;
  /** Set while the data cannot be opened. */
  fault?: Fault;
  clockDay: Day;
  /** Reads the clock and the store again, and stores the day's limits. */
  refresh(): Promise<void>;
  /** Shows data that the store has confirmed, as of the clock's day. */
  setBudget(budget: StoredBudget | null): void;
  /** Runs one change; the state follows only once it is saved. */
  commit(change: Change): Promise<StoredBudget>;
}

export const sessionSlice =
  (store: BudgetStore, readClock: () => Moment): StateCreator<SessionSlice> =>
  (set, get) => ({
    store,
    readClock,
    budget: undefined,
    clockDay: readClock().today,

    async refresh() {
      try {
        const stored = await get().store.load();
        // On a full disk the day's figures still show, and the next change stores them.
        const settled =
          stored &&
          (await get()
            .store.update((budget) => settle(budget, readClock()))
            .catch(() => stored));
        get().setBudget(settled);
      } catch (error) {
        set({
          fault: error instanceof UnreadableData ? error.fault : "readFailed",
        });
      }
    },

    setBudget(budget) {
      const clock = readClock();
      set({
        budget: budget && settle(budget, clock),
        fault: undefined,
        clockDay: clock.today,
      });
    },

    async commit(change) {
      let clockDay = get().clockDay;
      const budget = await get().store.update((stored) => {
        const clock = readClock();
        clockDay = clock.today;
        return applyChange(stored, change, clock);
      });
      set({ budget, clockDay });
      return budget;
    },
  });
