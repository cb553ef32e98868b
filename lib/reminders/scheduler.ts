import {
  addReminder,
  cancelAllReminders,
  cancelReminder,
  nameChannel,
  type ReminderText,
} from "./notifier";

/**
 * Keeps the phone's reminders equal to a list, touching only those that differ.
 * It starts from none, because Android drops an app's alarms when it is force-stopped.
 */
export function createScheduler(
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
