import * as z from "zod";

import { CATEGORIES } from "@/constants/categories";
import {
  categoryBudgetSchema,
  coachAnswersSchema,
  dayLimitSchema,
  expenseSchema,
  optional,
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
  coachAnswers: optional(coachAnswersSchema),
  open: ledgerSchema,
  indexKey: optional(z.string()),
});

const indexSchema = z.array(
  z.object({
    key: z.string(),
    period: periodSchema,
    savedVsPlan: z.int(),
    creditTotal: z.int(),
    spentByMonth: z.record(z.string(), z.int()),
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
      return schema.parse(json);
    } catch (error) {
      const isNewer = newerSchema.safeParse(json).success;
      throw new UnreadableData(isNewer ? "newerFormat" : "damaged", error);
    }
  };
}

export const parseRoot = parser(rootSchema);
export const parseIndex = parser(indexSchema);
export const parseClosed = parser(closedSchema);
