import { localDayOf } from "@/lib/clock";
import { closedWithin } from "@/lib/engine/periods/history";
import { oneAtATime } from "@/lib/one-at-a-time";
import {
  askPermission,
  hasPermission,
  replaceReminders,
} from "@/lib/reminders/notifier";
import { reminderInstants } from "@/lib/reminders/schedule";
import type { BudgetWithHistory } from "@/types";

import type { SliceOf } from "./types";

export interface ReminderSlice {
  reminderTrouble?: "noPermission" | "notScheduled";
  switchReminder(on: boolean): Promise<void>;
  /** Makes the phone's schedule match the data. Never rejects. */
  syncReminders(): Promise<void>;
}

export const reminderSlice: SliceOf<ReminderSlice> = (set, get) => {
  const inTurn = oneAtATime();

  async function instantsFor(budget: BudgetWithHistory): Promise<Date[]> {
    const now = new Date();
    const today = localDayOf(now);
    // On payday, the morning's expenses are in the period just closed.
    const closedToday = closedWithin(budget.history, {
      first: today,
      last: today,
    }).map(({ period }) => period.id);
    const ledgers = [
      ...(await get().store.readClosed(closedToday)),
      budget.open,
    ];
    const expenses = ledgers.flatMap((ledger) => ledger.expenses);
    return reminderInstants(budget.settings.reminderTime, expenses, now);
  }

  async function rebuild(): Promise<void> {
    const { budget, reminderTrouble } = get();
    if (!budget?.settings.reminderEnabled) {
      await replaceReminders([]);
      // The hint about a refusal stays until the permission is given.
      if (reminderTrouble && (await hasPermission())) {
        set({ reminderTrouble: undefined });
      }
      return;
    }
    const isAllowed = await hasPermission();
    await replaceReminders(isAllowed ? await instantsFor(budget) : []);
    set({ reminderTrouble: isAllowed ? undefined : "noPermission" });
  }

  return {
    async switchReminder(on) {
      const isRefused = on && !(await askPermission());
      set({ reminderTrouble: isRefused ? "noPermission" : undefined });
      if (!isRefused) await get().setPreferences({ reminderEnabled: on });
    },

    syncReminders: () =>
      inTurn(rebuild).catch(() => set({ reminderTrouble: "notScheduled" })),
  };
};
