import type { Copy } from "@/constants/copy";
import { writeBackup } from "@/lib/backup/backup-format";
import { writeCsv } from "@/lib/backup/csv";
import type { OutgoingFile } from "@/lib/backup/outgoing-file";
import {
  type Incoming,
  type PickedFile,
  readBackup,
} from "@/lib/backup/read-backup";
import { withSettings } from "@/lib/engine/periods/period";
import { settle } from "@/lib/engine/periods/settle";
import type { Loss } from "@/lib/recovery/remains";
import type { StoredBudget } from "@/lib/storage/stored-format";
import type { Slice } from "@/lib/store";

import { areAmountsHidden } from "./budget-slice";

/** A file that is ready to hand over, and what it lacks. */
interface Export extends OutgoingFile {
  losses: Loss[];
}

/** The actions that reach all of the data. */
export interface DataSlice {
  /** Counts replacements of all data; each starts the screens afresh. */
  generation: number;
  /** These two change nothing: `replaceAll` takes their result. */
  readBackup(file: PickedFile): Promise<Incoming>;
  salvage(): Promise<Incoming>;
  replaceAll(incoming: Incoming): Promise<void>;
  deleteAll(): Promise<void>;
  exportBackup(): Promise<Export>;
  exportCsv(copy: Copy): Promise<Export>;
  /** The stored keys and values, however damaged. */
  exportRaw(): Promise<Export>;
  /** Never rejects: a full store must not spoil an export. */
  noteExport(): Promise<unknown>;
}

export const dataSlice: Slice<DataSlice> = (set, get) => {
  const today = () => get().readClock().today;
  const startAfresh = (budget: StoredBudget | null) => {
    get().setBudget(budget);
    set({
      generation: get().generation + 1,
      closedByKey: new Map(),
      sheet: undefined,
    });
  };
  const file = (
    name: string,
    type: Export["type"],
    text: string,
    losses: Loss[] = []
  ): Export => ({
    name: `paycheck-cycle-${name}-${today()}.${type}`,
    type,
    text,
    losses,
  });
  return {
    generation: 0,
    readBackup: (picked) => readBackup(picked, today()),
    salvage: () => get().store.salvage(today()),
    async replaceAll({ archive, keys }) {
      const incoming = areAmountsHidden(get())
        ? withSettings(archive, { amountsHidden: true })
        : archive;
      startAfresh(
        await get().store.importAll(settle(incoming, get().readClock()), keys)
      );
    },
    async deleteAll() {
      await get().store.deleteAll();
      startAfresh(null);
    },
    async exportBackup() {
      const { archive, losses } = await get().store.exportAll(today());
      return file("budget", "json", writeBackup(archive), losses);
    },
    async exportCsv(copy) {
      const { archive, losses } = await get().store.exportAll(today());
      return file("records", "csv", writeCsv(archive, copy, today()), losses);
    },
    exportRaw: async () =>
      file(
        "unreadable",
        "json",
        JSON.stringify(await get().store.dump(), null, 2)
      ),
    noteExport: () =>
      get()
        .commit((budget, at) => ({
          ...budget,
          exportedOn: at.today,
          justExported: true,
        }))
        .catch(() => undefined),
  };
};
