import { readClock } from "@/lib/clock";
import { todayIn } from "@/lib/engine/periods/period";
import { settle } from "@/lib/engine/periods/settle";
import { BudgetStore } from "@/lib/storage/budget-store";
import { UnreadableData, type Fault } from "@/lib/storage/storage-errors";
import { thisDevice } from "@/lib/storage/this-device";
import type { BudgetWithHistory, Day, Moment, Revision } from "@/types";

import type { SliceOf } from "./types";

export interface SessionSlice {
  store: BudgetStore;
  /** Undefined until launch has read it; null before setup. */
  budget: BudgetWithHistory | null | undefined;
  fault?: Fault;
  clockDay: Day;
  launch(): Promise<void>;
  /** Reads the clock and the store again, and stores the day's limit. */
  refresh(): Promise<void>;
  /** Shows data that the store has confirmed. */
  setBudget(budget: BudgetWithHistory | null): void;
  /** Runs one change; the state follows only once it is saved. */
  commit(
    change: (budget: BudgetWithHistory, moment: Moment) => Revision
  ): Promise<BudgetWithHistory>;
  enterRecovery(error: unknown): void;
}

const ignore = () => undefined;

export const sessionSlice: SliceOf<SessionSlice> = (set, get) => ({
  store: new BudgetStore(thisDevice),
  budget: undefined,
  clockDay: readClock().today,

  async launch() {
    await get().refresh();
    if (get().fault) return;
    get().clearFiles();
    await get().store.tidy().catch(ignore);
  },

  async refresh() {
    try {
      get().setBudget(await get().store.load());
    } catch (error) {
      return get().enterRecovery(error);
    }
    // On a full disk the limit still shows, and the next change stores it.
    if (get().budget)
      await get()
        .commit((same) => same)
        .catch(ignore);
    void get().syncReminders();
  },

  setBudget(budget) {
    const isSameHistory = budget?.history === get().budget?.history;
    set({
      budget,
      fault: undefined,
      clockDay: readClock().today,
      ...(!isSameHistory && { closedLedgers: new Map() }),
    });
  },

  async commit(change) {
    const saved = await get().store.update((budget) => {
      const clock = readClock();
      const today = todayIn(budget.open.period, clock.today);
      // Settled first too: a close keeps today's limit as it stood.
      const changed = change(settle(budget, clock), { ...clock, today });
      return settle(changed, clock);
    });
    get().setBudget(saved);
    return saved;
  },

  enterRecovery(error) {
    set({
      fault: error instanceof UnreadableData ? error.fault : "readFailed",
    });
  },
});
