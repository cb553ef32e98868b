import { create, type StateCreator } from "zustand";

import { readClock } from "@/lib/clock";
import { BudgetStore } from "@/lib/storage/budget-store";
import { thisDevice } from "@/lib/storage/this-device";

import { type BudgetSlice, budgetSlice } from "./budget-slice";
import { type DataSlice, dataSlice } from "./data-slice";
import { type HistorySlice, historySlice } from "./history-slice";
import { type OverlaySlice, overlaySlice } from "./overlay-slice";
import { type SessionSlice, sessionSlice } from "./session-slice";

export type AppStore = SessionSlice &
  HistorySlice &
  BudgetSlice &
  DataSlice &
  OverlaySlice;

export type Slice<Part> = StateCreator<AppStore, [], [], Part>;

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
