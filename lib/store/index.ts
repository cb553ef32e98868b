import { create } from "zustand";

import { backupSlice } from "./backup-slice";
import { budgetSlice } from "./budget-slice";
import { historySlice } from "./history-slice";
import { overlaySlice } from "./overlay-slice";
import { reminderSlice } from "./reminder-slice";
import { sessionSlice } from "./session-slice";
import type { PaycheckState } from "./types";

export const usePaycheck = create<PaycheckState>()((...args) => ({
  ...sessionSlice(...args),
  ...budgetSlice(...args),
  ...historySlice(...args),
  ...backupSlice(...args),
  ...reminderSlice(...args),
  ...overlaySlice(...args),
}));

type Actions = {
  [
    Name in keyof PaycheckState as PaycheckState[Name] extends (
      ...args: never[]
    ) => unknown
      ? Name
      : never
  ]: PaycheckState[Name];
};

/** Actions never change, so calling one needs no subscription. */
export const actions: Actions = usePaycheck.getState();
