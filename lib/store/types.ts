import type { StateCreator } from "zustand";

import type { BackupSlice } from "./backup-slice";
import type { BudgetSlice } from "./budget-slice";
import type { HistorySlice } from "./history-slice";
import type { OverlaySlice } from "./overlay-slice";
import type { ReminderSlice } from "./reminder-slice";
import type { SessionSlice } from "./session-slice";

export type AppStore = SessionSlice &
  BudgetSlice &
  HistorySlice &
  BackupSlice &
  ReminderSlice &
  OverlaySlice;

export type SliceOf<Slice> = StateCreator<AppStore, [], [], Slice>;
