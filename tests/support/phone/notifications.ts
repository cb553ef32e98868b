// Stands in for the native side of expo-notifications.

export const phoneNotifications = {
  reset() {
    Object.assign(this, {
      status: "undetermined",
      answer: "granted",
      channel: null,
      scheduled: [],
      calls: [],
      lastResponse: null,
      listeners: new Set(),
    });
  },
  tap() {
    this.lastResponse = {};
    this.listeners.forEach((listener) => listener(this.lastResponse));
  },
};
const phone = phoneNotifications;

// As on Android, `granted` stays true when notifications are switched off, and
// neither it nor `status` says anything of the channel.
const permission = () => ({ status: phone.status, granted: true });

export const notificationsModule = {
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler() {},
  async setNotificationChannelAsync(_id, { name, importance }) {
    phone.calls.push("channel");
    // Once a channel exists, only the user can change its importance.
    phone.channel = { importance, ...phone.channel, name };
  },
  getNotificationChannelAsync: async () => phone.channel,
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    phone.calls.push("ask");
    phone.status = phone.answer;
    return permission();
  },
  cancelAllScheduledNotificationsAsync: async () => void (phone.scheduled = []),
  async cancelScheduledNotificationAsync(id) {
    phone.calls.push("cancel");
    phone.scheduled = phone.scheduled.filter(
      ({ identifier }) => identifier !== id
    );
  },
  async scheduleNotificationAsync(request) {
    phone.calls.push("schedule");
    phone.scheduled = [...phone.scheduled, request].sort(
      (a, b) => a.trigger.date - b.trigger.date
    );
  },
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    phone.listeners.add(listener);
    return { remove: () => phone.listeners.delete(listener) };
  },
};
