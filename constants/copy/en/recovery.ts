import { inWords } from "@/constants/copy/messages";
import type { Loss } from "@/lib/recovery/remains";
import type { Fault } from "@/lib/storage/device";
import type { ListName } from "@/types/lists";

import { counted, dates } from "./formats";

const RECORDS: Record<ListName, string> = {
  expenses: "expense",
  transfers: "transfer",
  dayLimits: "past daily limit",
  receipts: "receipt",
  finishedSeries: "finished instalment plan",
  billSeries: "repeating bill",
  waitingBills: "coming bill",
  gaps: "missing-records note",
};

const loss = inWords<Loss>({
  period: (lost) => `Lost: the whole period of ${dates.range(lost.range)}.`,
  records: (lost) => {
    const where = lost.range ? ` of ${dates.range(lost.range)}` : "";
    const names =
      lost.names.length > 0 ? ` (${lost.names.slice(0, 5).join(", ")})` : "";
    return `Lost: ${counted(lost.count, RECORDS[lost.list])}${where}${names}.`;
  },
  changed: (lost) =>
    `The data of ${dates.range(lost.range)} is damaged, and the app cannot tell whether a figure in it has changed.`,
  history: "Some closed periods may be lost.",
  plan: "Part of the plan is lost, and has been estimated. Check it in Settings, then use Match my bank.",
  settings: "Some settings are lost, and go back to their defaults.",
  lastChange: "Your last change may be lost.",
  unproved:
    "An earlier release stored this, so the app cannot tell whether anything else is lost.",
});

export const recovery = {
  title: "Recovery",
  heading: "Your data could not be opened",
  faults: {
    readFailed: "The phone could not read it. Trying again often helps.",
    damaged: "Part of it is damaged or missing.",
    newerFormat: "A newer version of the app saved it. Update the app.",
    vanished:
      "Your records are not on this phone. A new or restored phone needs a backup file.",
  } satisfies Record<Fault, string>,
  untouched: "Nothing is changed until you choose.",
  stillUnreadable: "It still cannot be opened.",
  salvage: "Save what is there to a file",
  reset: "Delete everything and start again",

  keep: "Keep what can be read",
  keepTitle: "Keep what can be read?",
  keepYes: "Keep it",
  keeps: (periods: number, expenses: number, since: string) =>
    `You keep ${counted(periods, "period")} and ${counted(expenses, "expense")}, from ${since}.`,
  loss,
  nothingLost: "No record is lost.",
  noRoom: "Storage is too full to keep it in place.",
  readFails:
    "The phone failed to read a part that may be whole. Restart the app and try again.",
  wayOut:
    "Or save what is there to a file, delete everything, and import that file.",
  gap: (ranges: string) =>
    `Records are missing for ${ranges}, so these figures are incomplete.`,
  nothingReadable: "None of it can be read. Import a backup, or start again.",

  stillWorks: "The app still works",
  allReadable: "Every period can be read.",
  historyUnreadable: (periods: string) =>
    `An earlier period could not be read: ${periods}.`,
  open: "See recovery options",

  crashHeading: "This screen could not be shown",
  crashBody: "Your data has not been changed.",
};
