export const settingsCopy = {
  title: "Settings",

  plan: "Plan",
  weekdayWeight: "Weekday weight",
  weekendWeight: "Weekend weight",
  weights: "Weights",
  weightsHint:
    "A day of weight 1.5 gets half as much again as a day of weight 1. A weight of 0 skips those days.",
  thisPeriod: "This period",
  changePlan: "Change the plan",
  replayCoach: "Replay coach",
  replayHint: "The coach also corrects the starting balance and the shares.",
  planSaved: "Plan saved",
  preview: "Limits with this plan",
  samples: {
    today: "Today",
    weekday: "Next weekday",
    weekend: "Next weekend day",
  },
  becomes: (now: string, then: string) => `${now} → ${then}`,
  pastStays: "Past days keep the limits you were shown.",

  reminder: "Reminder",
  remindMe: "Remind me to record spending",
  reminderHint: "Skipped on days when you have already recorded something.",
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
