import * as z from "zod";

import { MAX_BACKUP_MEGABYTES } from "@/constants/bounds";
import type { Archive, Ledger } from "@/types";
import {
  budgetPartsOf,
  lastingParts,
  LIST_NAMES,
  periodLists,
  type ListName,
} from "@/types/budget";
import { periodSchema, reportSchema } from "@/types/records";

const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export const backupSchema = z.strictObject({
  version: z.literal(BACKUP_VERSION),
  ...lastingParts,
  periods: z.array(periodSchema),
  ...periodLists,
  reports: z.array(reportSchema),
});

export type Backup = z.infer<typeof backupSchema>;

const REQUIRED_LISTS = [
  "periods",
  "expenses",
  "transfers",
  "categoryBudgets",
  "dayLimits",
  "reports",
];

/** Every list added since version 1 began. A file has one only if it is not empty. */
export const OPTIONAL_LISTS = Object.entries(backupSchema.shape)
  .filter(
    ([name, schema]) =>
      schema instanceof z.ZodArray && !REQUIRED_LISTS.includes(name)
  )
  .map(([name]) => name);

export function toBackup({ closed, ...budget }: Archive): Backup {
  const { open, exportedOn, ...lasting } = budgetPartsOf(budget);
  const ledgers: Ledger[] = [...closed, open];
  const lists = LIST_NAMES.map((name) => [
    name,
    ledgers.flatMap<unknown>((ledger) => ledger[name]),
  ]);
  return {
    version: BACKUP_VERSION,
    ...lasting,
    periods: ledgers.map(({ period }) => period),
    ...(Object.fromEntries(lists) as Pick<Backup, ListName>),
    reports: closed.map(({ report }) => report),
  };
}

/** Passes through the schema, so equal data always gives an equal file. */
export function writeBackup(archive: Archive): string {
  const parts = Object.entries(
    z.compile(backupSchema).parse(toBackup(archive))
  ).filter(
    ([name, part]) =>
      !OPTIONAL_LISTS.includes(name) || (part as unknown[]).length > 0
  );
  return JSON.stringify(Object.fromEntries(parts));
}
