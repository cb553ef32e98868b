export const settingsCopy = {
  title: "Settings",

  plan: "Plan",
  weekdayWeight: "Weekday weight",
  weekendWeight: "Weekend weight",
  weights: "Weekdays and weekends",
  weightsHint:
    "With 1 and 1.5, a weekend day gets one and a half times a weekday's money. With 0, those days get none.",
  changePlan: "Change the plan",
  replayCoach: "Replay coach",
  replayHint: "The coach also corrects the starting balance and the shares.",
  planSaved: "Plan saved",
  samples: {
    today: "Today's limit",
    weekday: "Next weekday",
    weekend: "Next weekend",
  },
  limitNow: (limit: string) => `Without this change, today's is ${limit}.`,
  limitsOfZero:
    "This leaves nothing to spend: every limit until payday will be ₩0.",
  pastStays: "Past days keep their limits.",

  language: "Language",
  languages: { phone: "Automatic", ko: "한국어", en: "English" },

  reminder: "Reminder",
  remindMe: "Remind me to record spending",
  reminderHint:
    "Skipped on a day when you have entered an expense for that same day. Money received and repeating bills don't count.",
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
  deleteAll: "Delete all data",
  deleteQuestion: {
    title: "Delete all data?",
    body: "Every period, expense and setting is erased from this phone. This cannot be undone.",
    yes: "Delete everything",
    isDestructive: true,
    typed: "DELETE",
  },
};
