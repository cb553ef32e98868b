// Stands in for the native side of expo-notifications.

export const phoneNotifications = {
  reset() {
    Object.assign(this, {
      status: "undetermined",
      answer: "granted",
      scheduled: [],
      calls: [],
    });
  },
};

// As on Android, `granted` stays true when notifications are switched off.
const permission = () => ({ status: phoneNotifications.status, granted: true });

export const notificationsModule = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () =>
    void phoneNotifications.calls.push("channel"),
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    phoneNotifications.calls.push("ask");
    phoneNotifications.status = phoneNotifications.answer;
    return permission();
  },
  cancelAllScheduledNotificationsAsync: async () =>
    void (phoneNotifications.scheduled = []),
  scheduleNotificationAsync: async (request) =>
    void phoneNotifications.scheduled.push(request),
};
