import {
  FIRST_YEAR,
  LAST_YEAR,
  MAX_BACKUP_MEGABYTES,
  MAX_BILL_SERIES,
  MAX_MEMO_LENGTH,
  MAX_WEIGHT,
} from "@/constants/bounds";
import { inWords } from "@/constants/copy/messages";
import type { BackupFault } from "@/lib/backup/invalid-backup";
import { groupDigits } from "@/lib/format";
import type { Requirement } from "@/types/fields";

import { counted } from "./formats";

const requirement = inWords<Requirement>({
  whole: (must) =>
    `be a whole number from ${groupDigits(must.min)} to ${groupDigits(must.max)}`,
  type: (must) => `be of type ${must.expected}`,
  oneOf: (must) => `be one of ${must.values.join(", ")}`,
  date: `be a real date from ${FIRST_YEAR} to ${LAST_YEAR}`,
  instant: `be a real date and time from ${FIRST_YEAR} to ${LAST_YEAR}`,
  time: "be a time such as 21:00",
  weight: `be from 0 to ${MAX_WEIGHT}, in steps of 0.1`,
  someWeight: "have a weight above 0",
  share: "be a whole percent from 0 to 1, such as 0.35",
  memo: `be text of at most ${MAX_MEMO_LENGTH} characters`,
  twoCategories: "name two different categories",
});

const cause = inWords<BackupFault>({
  tooLarge: `The file is larger than ${MAX_BACKUP_MEGABYTES} MB.`,
  notJson: "The file is not JSON, or it is cut off.",
  notUtf8: "The file is not UTF-8 text.",
  notOurs: "The file has no backup version, so it is not from this app.",
  nothingReadable:
    "The file was saved from Recovery, and none of it can be read.",
  version: (fault) =>
    `It is version ${fault.found}, and this app reads version 1.`,
  missing: (fault) => `“${fault.place}” is missing.`,
  badValue: (fault) =>
    `“${fault.place}” must ${requirement(fault.must)}${fault.found ? `, but is ${fault.found}` : ""}.`,
  repeated: (fault) => `“${fault.id}” appears twice in ${fault.list}.`,
  unknownPeriod: (fault) => `A record is in unknown period “${fault.id}”.`,
  openCount: (fault) =>
    `It has ${counted(fault.count, "open period")}, and must have one.`,
  openNotLast: "The open period is not the latest one.",
  reportOnOpen: "The open period has a close report.",
  endsBeforeStart: (fault) => `Period “${fault.id}” ends before it starts.`,
  overlap: (fault) => `Periods “${fault.id}” and “${fault.other}” overlap.`,
  shares: (fault) =>
    `Period “${fault.id}” needs six category shares that add up to 100%.`,
  tooMany: (fault) =>
    `Period “${fault.id}” has more than ${groupDigits(fault.most)} ${fault.list}.`,
  tooManySeries: `It has more than ${MAX_BILL_SERIES} repeating bills.`,
  outsidePeriod: (fault) =>
    `Record “${fault.id}” is dated ${fault.date}, outside its period.`,
  reportDisagrees: (fault) =>
    `The report of period “${fault.id}” does not agree with that period's records, so some are missing or changed.`,
  badRefund: (fault) =>
    `Money back “${fault.id}” has no expense, or is earlier or more than its expense.`,
  badSeries: (fault) =>
    `Repeating bill “${fault.id}” does not agree with its payments.`,
});

export const backup = {
  title: "Backup",
  about:
    "Your data is on this phone only. Export a file now and then, and keep it somewhere safe.",
  overdue:
    "This phone holds the only copy of your data, and there has been no export for a month.",

  export: "Export a backup",
  where: "Where should the file go?",
  whereHint:
    "Choose Documents or a folder in it. Android does not allow Download.",
  toFolder: "Save to a folder",
  share: "Share",
  exportFailed: "Couldn't export. Nothing was changed.",
  lacks: "The file holds all that can be read.",
  keptQuestion: {
    title: "Did you keep the file?",
    body: "It counts as a backup only if you saved or sent it somewhere.",
    yes: "Yes, I kept it",
  },
  tooLargeToImport: `The file will be over ${MAX_BACKUP_MEGABYTES} MB, so an import would refuse it.`,

  import: "Import a backup",
  unreadableFile: "Couldn't read that file. Nothing was changed.",
  noRoomToImport:
    "Storage has no room for the backup beside your present data, so nothing was changed. Export, delete all data, then import.",
  imported: "Backup imported",
  invalid: (why: string) => `Not a valid backup. ${why}`,
  cause,

  confirmTitle: "Import this backup?",
  confirmYes: "Import",
  holds: (periods: number, expenses: number, since: string) =>
    `The file holds ${counted(periods, "period")} and ${counted(expenses, "expense")}, from ${since}.`,
  replaces: (periods: number, since: string) =>
    `It replaces everything in the app: your settings and ${counted(periods, "period")}, from ${since}, with all that you have recorded up to now. This cannot be undone.`,
  replacesUnreadable:
    "It replaces everything stored in the app, including whatever could still be read. This cannot be undone.",
  replacesNothing: "The app is empty, so nothing is replaced.",
};

export const csv = {
  export: "Export a spreadsheet (CSV)",
  columns: [
    "Date",
    "Type",
    "Amount",
    "Full amount",
    "Category",
    "Payment method",
    "Memo",
  ],
  types: {
    spent: "Spent",
    bill: "Bill",
    income: "Income",
    refund: "Money back",
    correction: "Correction",
  },
};
