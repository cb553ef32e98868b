import { z } from "zod";

import { field } from "./fields";
import { lastingLists, mapValues, periodLists, schemasOf } from "./lists";
import {
  closedPeriodSchema,
  coachAnswersSchema,
  openPeriodSchema,
  reportSchema,
  settingsSchema,
} from "./records";

/** One period with every record that belongs to it. */
export const ledgerSchema = z.strictObject({
  period: openPeriodSchema,
  ...schemasOf(periodLists),
});

export const closedLedgerSchema = z.strictObject({
  period: closedPeriodSchema,
  report: reportSchema,
  ...schemasOf(periodLists),
});

/** Everything that can still be changed. */
export const budgetSchema = z.strictObject({
  settings: settingsSchema,
  coachAnswers: coachAnswersSchema.optional(),
  /** When this phone last wrote a backup. It is not in the backup. */
  exportedOn: field.day.optional(),
  ...schemasOf(lastingLists),
  open: ledgerSchema,
});

type BudgetParts = z.infer<typeof budgetSchema>;

/** A budget alone, without the history or anything else that travels with it. */
export const budgetPartsOf = (budget: BudgetParts): BudgetParts =>
  mapValues(budgetSchema.shape, (_schema, name) => budget[name]) as BudgetParts;
