export const settings = {
  title: "Settings",

  plan: "Plan",
  weekdayWeight: "Weekday weight",
  weekendWeight: "Weekend weight",
  weights: "Weekdays and weekends",
  weightsHint: "With 1 and 1.5, a weekend day gets half as much again.",
  holidaysAsWeekend: "Count public holidays as weekends",
  changePlan: "Change the plan",
  replayCoach: "Replay coach",
  planSaved: "Plan saved",
  samples: {
    today: "Today's limit",
    weekday: "Next weekday",
    weekend: "Next weekend",
  },
  limitNow: (limit: string) => `Without this change, today's is ${limit}.`,
  limitsOfZero:
    "This leaves nothing to spend: every limit until payday will be ₩0.",
  language: "Language",
  languages: { phone: "As the phone", ko: "한국어", en: "English" },
  look: "Display",
  theme: "Theme",
  themes: { dark: "Dark", light: "Light", phone: "As the phone" },
  reminder: "Reminder",
  remindMe: "Remind me to record spending",
  reminderHint: "Skipped on a day when you have recorded spending.",
  reminderTime: "Time",
  reminderTrouble: {
    noPermission:
      "Notifications are off for this app. Turn them on in system settings to get reminders.",
    notScheduled:
      "The phone did not accept the reminders. Switch them off and on again.",
  },
  openSystemSettings: "Open system settings",
  needsPhone: "Reminders need the phone app. A browser cannot send them.",
  notification: {
    channel: "Daily reminder",
    title: "Spent anything today?",
    body: "Record it, and tomorrow's limit will be right.",
  },

  privacy: "Your data",
  privacyBody:
    "No account, no ads and no network. Nothing leaves this phone unless you export it.",
  dataSafe: "The browser will keep your data through its clean-ups.",
  dataAtRisk:
    "The browser may clear your data to free space, or after a week away. Install the app, and export backups.",
  deleteAll: "Delete all data",
  deleteQuestion: {
    title: "Delete all data?",
    body: "Every period, expense and setting is erased from this phone. This cannot be undone.",
    yes: "Delete everything",
    isDestructive: true,
    typed: "DELETE",
  },
};
