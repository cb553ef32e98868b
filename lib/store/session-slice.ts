import type { StateCreator } from "zustand";

import { applyChange, settle } from "@/lib/engine/periods/settle";
import { BudgetStore } from "@/lib/storage/budget-store";
import { type Fault, faultOf } from "@/lib/storage/device";
import type { StoredBudget } from "@/lib/storage/stored-format";
import type { Change, Day, Moment, Settings } from "@/types";

export interface SessionSlice {
  store: BudgetStore;
  readClock(): Moment;
  /** Undefined until launch has read it; null before setup. */
  budget: StoredBudget | null | undefined;
  /** Set while the data cannot be opened. */
  fault?: Fault;
  /** What could be read of them, so that Recovery keeps the language and the theme. */
  salvagedSettings?: Settings;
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
        get().setBudget(stored);
        // The day's figures show first. On a full disk, the next change stores them.
        if (stored)
          await get()
            .store.update((budget) => settle(budget, readClock()))
            .catch(() => undefined);
      } catch (error) {
        const saved = await get()
          .store.salvage(readClock().today)
          .catch(() => undefined);
        set({
          fault: faultOf(error),
          salvagedSettings: saved?.archive.settings,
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
