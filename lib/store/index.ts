import { create } from "zustand";

import { backupSlice } from "./backup-slice";
import { budgetSlice } from "./budget-slice";
import { historySlice } from "./history-slice";
import { overlaySlice } from "./overlay-slice";
import { reminderSlice } from "./reminder-slice";
import { sessionSlice } from "./session-slice";
import type { AppStore } from "./types";

export const useAppStore = create<AppStore>()((...args) => ({
  ...sessionSlice(...args),
  ...budgetSlice(...args),
  ...historySlice(...args),
  ...backupSlice(...args),
  ...reminderSlice(...args),
  ...overlaySlice(...args),
}));

type Actions = {
  [
    Name in keyof AppStore as AppStore[Name] extends (
      ...args: never[]
    ) => unknown
      ? Name
      : never
  ]: AppStore[Name];
};

/** Actions never change, so calling one needs no subscription. */
export const actions: Actions = useAppStore.getState();
