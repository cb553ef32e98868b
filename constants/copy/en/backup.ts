import {
  FIRST_YEAR,
  LAST_YEAR,
  MAX_BACKUP_MEGABYTES,
  MAX_BILL_SERIES,
  MAX_MEMO_LENGTH,
  MAX_WEIGHT,
} from "@/constants/bounds";
import type { BackupFault } from "@/lib/backup/invalid-backup";
import { groupDigits } from "@/lib/format/digits";
import type { Requirement } from "@/types/fields";

import { counted } from "./formats";

function requirement(must: Requirement): string {
  switch (must.kind) {
    case "whole":
      return `be a whole number from ${groupDigits(must.min)} to ${groupDigits(must.max)}`;
    case "type":
      return `be of type ${must.expected}`;
    case "oneOf":
      return `be one of ${must.values.join(", ")}`;
    case "date":
      return `be a real date from ${FIRST_YEAR} to ${LAST_YEAR}`;
    case "instant":
      return `be a real date and time from ${FIRST_YEAR} to ${LAST_YEAR}`;
    case "time":
      return "be a time such as 21:00";
    case "weight":
      return `be from 0 to ${MAX_WEIGHT}, in steps of 0.1`;
    case "someWeight":
      return "have a weight above 0";
    case "share":
      return "be a whole percent from 0 to 1, such as 0.35";
    case "memo":
      return `be text of at most ${MAX_MEMO_LENGTH} characters`;
    case "twoCategories":
      return "name two different categories";
    case "receiptSign":
      return "have an amount above 0, or below it for a correction";
  }
}

function cause(fault: BackupFault): string {
  switch (fault.kind) {
    case "tooLarge":
      return `The file is larger than ${MAX_BACKUP_MEGABYTES} MB.`;
    case "notJson":
      return "The file is not JSON, or it is cut off.";
    case "notUtf8":
      return "The file is not UTF-8 text.";
    case "notOurs":
      return "The file has no backup version, so it is not from this app.";
    case "nothingReadable":
      return "The file was saved from Recovery, and none of it can be read.";
    case "version":
      return `It is version ${fault.found}, and this app reads version 1.`;
    case "missing":
      return `“${fault.place}” is missing.`;
    case "badValue":
      return `“${fault.place}” must ${requirement(fault.must)}${fault.found ? `, but is ${fault.found}` : ""}.`;
    case "repeated":
      return `“${fault.id}” appears twice in ${fault.list}.`;
    case "unknownPeriod":
      return `A record is in unknown period “${fault.id}”.`;
    case "openCount":
      return `It has ${counted(fault.count, "open period")}, and must have one.`;
    case "openNotLast":
      return "The open period is not the latest one.";
    case "reportOnOpen":
      return "The open period has a close report.";
    case "endsBeforeStart":
      return `Period “${fault.id}” ends before it starts.`;
    case "overlap":
      return `Periods “${fault.id}” and “${fault.other}” overlap.`;
    case "shares":
      return `Period “${fault.id}” needs six category shares that add up to 100%.`;
    case "tooMany":
      return `Period “${fault.id}” has more than ${groupDigits(fault.most)} ${fault.list}.`;
    case "tooManySeries":
      return `It has more than ${MAX_BILL_SERIES} repeating bills.`;
    case "outsidePeriod":
      return `Record “${fault.id}” is dated ${fault.date}, outside its period.`;
    case "reportDisagrees":
      return `The report of period “${fault.id}” does not agree with that period's records, so some are missing or changed.`;
    case "badRefund":
      return `Money back “${fault.id}” has no expense, or is earlier or more than its expense.`;
    case "badSeries":
      return `Repeating bill “${fault.id}” does not agree with its payments.`;
  }
}

export const backupCopy = {
  title: "Backup",
  about:
    "Your data is on this phone only. Export a file now and then, and keep it somewhere safe.",
  overdue:
    "This phone holds the only copy of your data, and there has been no export for a month.",

  export: "Export a backup",
  where: "Where should the file go?",
  toFolder: "Save to a folder",
  share: "Share",
  exportFailed: "Couldn't export. Nothing was changed.",
  leftOut: (periods: string) =>
    `The file has everything except ${periods}, which could not be read.`,
  exportAnywayTitle: "This backup has a problem",
  exportAnyway: "Export",
  wouldBeRefused: (why: string) =>
    `As it stands, an import would refuse it. ${why} The file will hold a mended copy that imports. The app's own data stays as it is.`,
  tooLargeToImport: `The file will be over ${MAX_BACKUP_MEGABYTES} MB, so an import would refuse it.`,

  makeRoom: "Remove old periods to make room",
  makeRoomTitle: "Remove the oldest periods?",
  makeRoomBody: (count: number, range: string) =>
    `This erases ${counted(count, "closed period")} (${range}) from this phone. Check that you have kept the file you exported: it will be their only copy. Today's figures do not change.`,
  makeRoomYes: "Remove",
  roomMade: "Old periods removed",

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

export const csvCopy = {
  export: "Export a spreadsheet (CSV)",
  columns: [
    "Date",
    "Type",
    "Amount",
    "Cost after money back",
    "Category",
    "Payment method",
    "Memo",
  ],
  types: {
    spent: "Spent",
    bill: "Fixed bill",
    income: "Income",
    refund: "Money back",
    correction: "Correction",
  },
};
