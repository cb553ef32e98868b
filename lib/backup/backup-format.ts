import * as z from "zod";

import type { Archive } from "@/types";
import {
  categoryBudgetSchema,
  coachAnswersSchema,
  dayLimitSchema,
  expenseSchema,
  periodSchema,
  reportSchema,
  settingsSchema,
  transferSchema,
} from "@/types/schemas";

export const BACKUP_VERSION = 1;

export const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  settings: settingsSchema,
  periods: z.array(periodSchema),
  expenses: z.array(expenseSchema),
  transfers: z.array(transferSchema),
  categoryBudgets: z.array(categoryBudgetSchema),
  dayLimits: z.array(dayLimitSchema),
  reports: z.array(reportSchema),
  coachAnswers: coachAnswersSchema.optional(),
});

export type Backup = z.infer<typeof backupSchema>;

/** Passes through the schema, so equal data always gives an equal file. */
export function writeBackup(archive: Archive): string {
  const ledgers = [...archive.closed, archive.open];
  const backup: Backup = {
    version: BACKUP_VERSION,
    settings: archive.settings,
    periods: ledgers.map(({ period }) => period),
    expenses: ledgers.flatMap(({ expenses }) => expenses),
    transfers: ledgers.flatMap(({ transfers }) => transfers),
    categoryBudgets: ledgers.flatMap(({ categoryBudgets }) => categoryBudgets),
    dayLimits: ledgers.flatMap(({ dayLimits }) => dayLimits),
    reports: archive.closed.map(({ report }) => report),
    coachAnswers: archive.coachAnswers,
  };
  return JSON.stringify(backupSchema.parse(backup));
}
