import { AppState } from "react-native";
import { create } from "zustand";

import type { Copy } from "@/constants/copy";
import { localDayOf, localInstant } from "@/lib/clock";
import { addDays, listDays } from "@/lib/engine/basics/dates";
import { closedWithin } from "@/lib/engine/periods/history";
import { createQueue } from "@/lib/queue";
import type { StoredBudget } from "@/lib/storage/stored-format";
import { actions, useAppStore } from "@/lib/store";
import type { Expense } from "@/types";

import {
  addReminder,
  askPermission,
  cancelAllReminders,
  cancelReminder,
  hasPermission,
  nameChannel,
  type ReminderText,
} from "./notifier";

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
    void enqueue(match).catch(() =>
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

const enqueue = createQueue();

/** A daily trigger cannot skip a day, so these are one-shots. iOS keeps 64. */
const DAYS_SCHEDULED = 60;

function reminderInstants(
  time: string,
  expenses: readonly Expense[],
  now: Date
): Date[] {
  const today = localDayOf(now);
  const hasRecordedToday = expenses.some(
    ({ date, createdAt }) => date === today && localDayOf(createdAt) === today
  );
  return listDays({
    first: hasRecordedToday ? addDays(today, 1) : today,
    last: addDays(today, DAYS_SCHEDULED - 1),
  })
    .map((day) => localInstant(day, time))
    .filter((instant) => instant > now);
}

/**
 * Keeps the phone's reminders equal to a list, touching only those that differ.
 * It starts from none, because Android drops an app's alarms when it is force-stopped.
 */
function createScheduler(
  text: ReminderText
): (instants: Date[]) => Promise<void> {
  let known: Set<string> | undefined;
  return async (instants) => {
    if (!known) await cancelAllReminders();
    const scheduled = (known ??= new Set());
    const wanted = new Map(
      instants.map((instant) => [instant.toISOString(), instant])
    );
    if (scheduled.size === 0 && wanted.size > 0) await nameChannel(text);

    for (const id of [...scheduled].filter((each) => !wanted.has(each))) {
      await cancelReminder(id);
      scheduled.delete(id);
    }
    for (const [id, instant] of [...wanted].filter(
      ([each]) => !scheduled.has(each)
    )) {
      await addReminder(id, instant, text);
      scheduled.add(id);
    }
  };
}
