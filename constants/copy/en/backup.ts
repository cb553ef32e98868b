import { groupDigits } from "@/lib/format/digits";

import { counted } from "./formats";

export const backupCopy = {
  title: "Backup",
  about:
    "Your data is on this phone only. Export a file now and then, and keep it somewhere safe.",
  export: "Export a backup",
  import: "Import a backup",
  exportFailed: "Couldn't export. Nothing was changed.",
  unreadableFile: "Couldn't read that file. Nothing was changed.",
  importFailed:
    "Couldn't save the backup, so nothing was changed. There may not be enough free space.",
  imported: "Backup imported",
  invalid: (cause: string) => `Not a valid backup. ${cause}`,

  confirmTitle: "Import this backup?",
  confirmYes: "Import",
  holds: (periods: number, expenses: number, since: string) =>
    `The file holds ${counted(periods, "period")} and ${counted(expenses, "expense")}, from ${since}.`,
  replaces: (periods: number, since: string) =>
    `It replaces everything in the app: your settings and ${counted(periods, "period")}, from ${since}. This cannot be undone.`,
  replacesUnreadable:
    "It replaces the data that could not be read. This cannot be undone.",
  replacesNothing: "The app is empty, so nothing is replaced.",

  must: {
    whole: (min: number, max: number) =>
      `be a whole number from ${groupDigits(min)} to ${groupDigits(max)}`,
    date: (first: number, last: number) =>
      `be a real date from ${first} to ${last}`,
    instant: (first: number, last: number) =>
      `be a real date and time from ${first} to ${last}`,
    time: "be a time such as 21:00",
    weight: "be from 0 to 10, in steps of 0.1",
    someWeight: "have a weight above 0",
    share: "be a whole percent from 0 to 1, such as 0.35",
    memo: (most: number) => `have at most ${most} characters`,
    twoCategories: "name two different categories",
    type: (type: string) => `be of type ${type}`,
    oneOf: (values: unknown[]) => `be one of ${values.join(", ")}`,
  },
  cause: {
    tooLarge: (megabytes: number) => `The file is larger than ${megabytes} MB.`,
    notJson: "The file is not JSON, or it is cut off.",
    notUtf8: "The file is not UTF-8 text.",
    notOurs: "The file has no backup version, so it is not from this app.",
    version: (found: string, known: number) =>
      `It is version ${found}, and this app reads version ${known}.`,
    missing: (place: string) => `“${place}” is missing.`,
    badValue: (place: string, must: string, found?: string) =>
      `“${place}” must ${must}${found ? `, but is ${found}` : ""}.`,
    repeated: (list: string, key: string) =>
      `“${key}” appears twice in ${list}.`,
    unknownPeriod: (id: string) => `A record is in unknown period “${id}”.`,
    openCount: (count: number) =>
      `It has ${counted(count, "open period")}, and must have one.`,
    openNotLast: "The open period is not the latest one.",
    reportOnOpen: "The open period has a close report.",
    endsBeforeStart: (id: string) => `Period “${id}” ends before it starts.`,
    overlap: (a: string, b: string) => `Periods “${a}” and “${b}” overlap.`,
    shares: (id: string) =>
      `Period “${id}” needs six category shares that add up to 100%.`,
    tooMany: (id: string, most: number, list: string) =>
      `Period “${id}” has more than ${groupDigits(most)} ${list}.`,
    outsidePeriod: (id: string, date: string) =>
      `Expense “${id}” is dated ${date}, outside its period.`,
  },
};
