import type { Loss } from "@/lib/recovery/remains";
import type { Fault } from "@/lib/storage/storage-errors";

import { counted, dateCopy } from "./formats";

function loss(lost: Loss): string {
  switch (lost.kind) {
    case "period":
      return `The period of ${dateCopy.range(lost.range)} cannot be read, and is lost.`;
    case "partOfPeriod": {
      const gone =
        lost.lost === undefined
          ? "Whatever was in its damaged part is lost"
          : `It loses ${counted(lost.lost, "damaged record")}`;
      return `The period of ${dateCopy.range(lost.range)} is damaged. ${gone}, and it keeps ${counted(lost.kept, "expense")}.`;
    }
    case "history":
      return "Some closed periods cannot be read, and are lost.";
    case "plan":
      return "The open period's balance, dates or goal are lost, and have been estimated. Check them in Settings, then use Match my bank.";
    case "settings":
      return "Some settings are lost, and go back to their defaults.";
  }
}

export const recoveryCopy = {
  title: "Recovery",
  heading: "Your data could not be opened",
  faults: {
    readFailed: "The phone could not read it. Trying again often helps.",
    damaged: "Part of it is damaged or missing.",
    newerFormat: "A newer version of the app saved it. Update the app.",
    vanished: "The app had data on this phone, and it is no longer there.",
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
  nothingReadable: "None of it can be read. Import a backup, or start again.",

  stillWorks: "The app still works",
  allReadable: "Every period can be read.",
  historyUnreadable: (periods: string) =>
    `An earlier period could not be read: ${periods}.`,
  drop: "Drop it and keep the rest",
  dropTitle: "Drop what cannot be read?",
  dropBody: (periods: string) =>
    `This erases ${periods}. Every other period stays, and today's figures do not change.`,
  open: "See recovery options",

  crashHeading: "This screen could not be shown",
  crashBody: "Your data has not been changed.",
};
