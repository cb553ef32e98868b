import { mendArchive } from "@/lib/recovery/mend";
import { BudgetStore } from "@/lib/storage/budget-store";
import type { IndexEntry } from "@/lib/storage/stored-format";
import type { Archive } from "@/types";

import { assembleArchive } from "./assemble-archive";
import { MAX_BACKUP_BYTES, toBackup, writeBackup } from "./backup-format";
import { InvalidBackup, type BackupFault } from "./invalid-backup";

export interface PreparedExport {
  text: string;
  /** The periods that the file lacks, because they cannot be read. */
  unreadable: IndexEntry[];
  /** Why an import would refuse the data as it stands. The text is then a mended copy. */
  mendedFor?: BackupFault;
  isTooLarge: boolean;
}

function faultIn(archive: Archive): BackupFault | undefined {
  try {
    assembleArchive(toBackup(archive));
    return undefined;
  } catch (error) {
    if (error instanceof InvalidBackup) return error.fault;
    throw error;
  }
}

/** The backup, and all that the user must be told before it is written. */
export async function prepareExport(
  store: BudgetStore
): Promise<PreparedExport> {
  const { archive, unreadable } = await store.exportAll();
  const mendedFor = faultIn(archive);
  const text = writeBackup(mendedFor ? mendArchive(archive) : archive);
  return {
    text,
    unreadable,
    mendedFor,
    isTooLarge: new TextEncoder().encode(text).length > MAX_BACKUP_BYTES,
  };
}
