import { writeBackup } from "@/lib/backup/backup-format";
import { readBackup } from "@/lib/backup/read-backup";
import { BudgetStore } from "@/lib/storage/budget-store";
import { memoryValues } from "@/lib/storage/memory-values";

export const storeOn = (items) =>
  new BudgetStore({ values: memoryValues(items) });

/** Everything that a store holds, as a backup; null if it is empty. */
export const contentsOf = async (store) =>
  (await store.load()) && writeBackup(await store.exportAll());

export function readText(content) {
  const bytes = Buffer.from(content);
  return readBackup({ size: bytes.length, bytes: async () => bytes });
}
