import * as z from "zod";

import { CATEGORIES } from "@/constants/categories";
import {
  categoryBudgetSchema,
  coachAnswersSchema,
  dayLimitSchema,
  daySchema,
  expenseSchema,
  periodSchema,
  reportSchema,
  settingsSchema,
  transferSchema,
} from "@/types/schemas";

import { UnreadableData } from "./storage-errors";

/** Raise it only with a migration from every earlier one: docs/formats.md. */
export const STORED_FORMAT = 1;

const ledgerSchema = z.object({
  period: periodSchema,
  categoryBudgets: z.array(categoryBudgetSchema).length(CATEGORIES.length),
  expenses: z.array(expenseSchema),
  transfers: z.array(transferSchema),
  dayLimits: z.array(dayLimitSchema),
});

const rootSchema = z.object({
  format: z.literal(STORED_FORMAT),
  settings: settingsSchema,
  coachAnswers: coachAnswersSchema.optional(),
  open: ledgerSchema,
  indexKey: z.string().optional(),
});

// Read at every launch, so it holds no more than lists and trends need.
const indexSchema = z.array(
  z.object({
    key: z.string(),
    period: z.object({
      id: z.string(),
      startDate: daySchema,
      nextIncomeDate: daySchema,
      savingsGoal: z.number(),
      actualIncome: z.number().optional(),
    }),
    savedVsPlan: z.number(),
    creditTotal: z.number(),
    spentByMonth: z.record(z.string(), z.number()),
  })
);

const closedSchema = ledgerSchema.extend({ report: reportSchema });
const newerSchema = z.object({ format: z.number().gt(STORED_FORMAT) });

export type RootDocument = z.infer<typeof rootSchema>;
export type IndexEntry = z.infer<typeof indexSchema>[number];

function parser<Content>(schema: z.ZodType<Content>) {
  return (text: string): Content => {
    let json: unknown;
    try {
      json = JSON.parse(text);
      // Compiling a schema costs more than it saves on one small document.
      return schema.parse(json, { jitless: true });
    } catch (error) {
      const isNewer = newerSchema.safeParse(json).success;
      throw new UnreadableData(isNewer ? "newerFormat" : "damaged", error);
    }
  };
}

export const parseRoot = parser(rootSchema);
export const parseIndex = parser(indexSchema);
export const parseClosed = parser(closedSchema);
