import * as z from "zod";

import { field } from "./fields";
import {
  billSeriesSchema,
  categoryBudgetSchema,
  coachAnswersSchema,
  dayLimitSchema,
  expenseSchema,
  periodSchema,
  receiptSchema,
  reportSchema,
  settingsSchema,
  transferSchema,
} from "./records";

/** The lists of a period. Storage, backups and salvage all follow this one. */
export const periodLists = {
  expenses: z.array(expenseSchema),
  transfers: z.array(transferSchema),
  categoryBudgets: z.array(categoryBudgetSchema),
  dayLimits: z.array(dayLimitSchema),
  receipts: z.array(receiptSchema),
};

export type ListName = keyof typeof periodLists;
export const LIST_NAMES = Object.keys(periodLists) as ListName[];

export const emptyLists = () =>
  Object.fromEntries(LIST_NAMES.map((name) => [name, []])) as Record<
    ListName,
    never[]
  >;

/** One period with every record that belongs to it. */
export const ledgerSchema = z.strictObject({
  period: periodSchema,
  ...periodLists,
});

export const closedLedgerSchema = ledgerSchema.extend({ report: reportSchema });

/** What lasts from period to period, and goes into a backup. */
export const lastingParts = {
  settings: settingsSchema,
  coachAnswers: coachAnswersSchema.optional(),
  billSeries: z.array(billSeriesSchema),
  /** Bills dated after the open period, which count in no figure yet. */
  waitingBills: z.array(expenseSchema),
};

/** Everything that can still be changed. */
export const budgetSchema = z.strictObject({
  ...lastingParts,
  open: ledgerSchema,
  /** When this phone last wrote a backup. It is not in the backup. */
  exportedOn: field.day.optional(),
});

const byMonth = z.record(z.string(), z.number());

/** What can be known of a closed period without reading it. Read at every launch. */
export const digestSchema = z.strictObject({
  period: z.strictObject({
    id: field.id,
    startDate: field.day,
    nextIncomeDate: field.day,
    savingsGoal: z.number(),
    actualIncome: z.number().optional(),
  }),
  savedVsPlan: z.number(),
  creditTotal: z.number(),
  spentByMonth: byMonth,
  extraIncomeByMonth: byMonth.optional(),
});

type BudgetParts = z.infer<typeof budgetSchema>;

/** A budget alone, without the history or anything else that travels with it. */
export const budgetPartsOf = (budget: BudgetParts): BudgetParts =>
  Object.fromEntries(
    Object.entries(budget).filter(([name]) => name in budgetSchema.shape)
  ) as BudgetParts;
