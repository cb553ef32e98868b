import { create } from "zustand";

import { readClock } from "@/lib/clock";
import { BudgetStore } from "@/lib/storage/budget-store";
import { thisDevice } from "@/lib/storage/this-device";

import { budgetSlice, type BudgetSlice } from "./budget-slice";
import { dataSlice, type DataSlice } from "./data-slice";
import { historySlice, type HistorySlice } from "./history-slice";
import { overlaySlice, type OverlaySlice } from "./overlay-slice";
import { sessionSlice, type SessionSlice } from "./session-slice";

export type AppStore = SessionSlice &
  HistorySlice &
  BudgetSlice &
  DataSlice &
  OverlaySlice;

export const useAppStore = create<AppStore>()((...args) => ({
  ...sessionSlice(new BudgetStore(thisDevice), readClock)(...args),
  ...historySlice(...args),
  ...budgetSlice(...args),
  ...dataSlice(...args),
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
