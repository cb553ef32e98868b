import type { Fault } from "@/lib/storage/storage-errors";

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
  reset: "Delete it and start again",

  historyUnreadable: "An earlier period could not be read.",
  open: "See recovery options",

  crashHeading: "This screen could not be shown",
  crashBody: "Your data has not been changed.",
};
