import { writeBackup } from "@/lib/backup/backup-format";
import { clearCachedFiles, shareFile } from "@/lib/backup/files";
import { readClock } from "@/lib/clock";
import { settle } from "@/lib/engine/periods/settle";
import type { Archive, BudgetWithHistory } from "@/types";

import type { SliceOf } from "./types";

export interface BackupSlice {
  /** Counts replacements of all data; each starts the screens afresh. */
  generation: number;
  exportBackup(): Promise<void>;
  exportSalvage(): Promise<void>;
  importBackup(archive: Archive): Promise<void>;
  deleteAll(): Promise<void>;
  clearFiles(): void;
}

const fileName = (kind: string): string =>
  `paycheck-cycle-${kind}-${readClock().today}.json`;

export const backupSlice: SliceOf<BackupSlice> = (set, get) => {
  const startAfresh = (budget: BudgetWithHistory | null) => {
    get().setBudget(budget);
    set({ generation: get().generation + 1, sheet: undefined });
    get().clearFiles();
    void get().syncReminders();
  };
  return {
    generation: 0,

    async exportBackup() {
      const archive = await get().store.exportAll();
      await shareFile(fileName("budget"), writeBackup(archive));
    },

    async exportSalvage() {
      const found = await get().store.salvage();
      await shareFile(fileName("unreadable"), JSON.stringify(found, null, 2));
    },

    async importBackup(archive) {
      startAfresh(await get().store.importAll(settle(archive, readClock())));
    },

    async deleteAll() {
      await get().store.deleteAll();
      startAfresh(null);
    },

    clearFiles() {
      try {
        clearCachedFiles();
      } catch {
        // A file still in use by the share sheet goes at the next launch.
      }
    },
  };
};
