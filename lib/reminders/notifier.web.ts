// A browser cannot schedule a notification for when its page is closed.
export const canRemind: boolean = false;

const nothing = async (): Promise<void> => undefined;
const refused = async (): Promise<boolean> => false;

export {
  nothing as addReminder,
  refused as askPermission,
  nothing as cancelAllReminders,
  nothing as cancelReminder,
  refused as hasPermission,
  nothing as nameChannel,
};

export const onReminderTap = (): (() => void) => () => undefined;
