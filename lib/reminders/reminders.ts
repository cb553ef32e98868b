import { AppState } from "react-native";
import { create } from "zustand";

import type { Copy } from "@/constants/copy";
import { closedWithin } from "@/lib/engine/periods/history";
import { oneAtATime } from "@/lib/one-at-a-time";
import type { StoredBudget } from "@/lib/storage/stored-format";
import { actions, useAppStore } from "@/lib/store";

import { askPermission, hasPermission, type ReminderText } from "./notifier";
import { reminderInstants } from "./schedule";
import { createScheduler } from "./scheduler";

export const useReminderTrouble = create<{
  trouble?: "noPermission" | "notScheduled";
}>(() => ({}));

/** Without permission the switch goes back to off, and the hint shows. */
export async function switchReminder(
  on: boolean,
  { settings }: Copy
): Promise<void> {
  const isRefused = on && !(await askPermission(settings.notification));
  useReminderTrouble.setState({
    trouble: isRefused ? "noPermission" : undefined,
  });
  await actions.setPreferences({ reminderEnabled: on && !isRefused });
}

async function wantedInstants(budget: StoredBudget): Promise<Date[]> {
  const { today, now } = actions.readClock();
  // A period that closed on its first day keeps that day's expenses.
  const closedToday = closedWithin(budget.history, {
    first: today,
    last: today,
  });
  await actions.loadClosed(closedToday);
  const { closedByKey } = useAppStore.getState();
  const expenses = [
    ...closedToday.flatMap(({ key }) => closedByKey.get(key)?.expenses ?? []),
    ...budget.open.expenses,
  ];
  return reminderInstants(
    budget.settings.reminderTime,
    expenses,
    new Date(now)
  );
}

/** Makes the phone's schedule follow the data, until the returned function is called. */
export function followReminders(text: ReminderText): () => void {
  const schedule = createScheduler(text);

  async function match(): Promise<void> {
    const { budget, fault } = useAppStore.getState();
    if (fault || budget === undefined) return;
    const isOn = budget?.settings.reminderEnabled === true;
    // The hint about a refusal stays until the permission is given.
    const isRefused =
      (isOn || useReminderTrouble.getState().trouble !== undefined) &&
      !(await hasPermission());
    await schedule(
      budget && isOn && !isRefused ? await wantedInstants(budget) : []
    );
    useReminderTrouble.setState({
      trouble: isRefused ? "noPermission" : undefined,
    });
  }
  const sync = () =>
    void inTurn(match).catch(() =>
      useReminderTrouble.setState({ trouble: "notScheduled" })
    );

  sync();
  const foreground = AppState.addEventListener(
    "change",
    (state) => state === "active" && sync()
  );
  const unsubscribe = useAppStore.subscribe((now, before) => {
    if (now.budget !== before.budget || now.clockDay !== before.clockDay)
      sync();
  });
  return () => {
    foreground.remove();
    unsubscribe();
  };
}

const inTurn = oneAtATime();
