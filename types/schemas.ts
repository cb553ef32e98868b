import * as z from "zod";

import {
  FIRST_YEAR,
  LAST_YEAR,
  MAX_EXPENSE,
  MAX_MEALS_OUT,
  MAX_MEETUPS,
  MAX_MEMO_LENGTH,
  MAX_POSTPONEMENTS,
  MAX_STORED_AMOUNT,
} from "@/constants/bounds";
import {
  CATEGORIES,
  CULTURE_ANSWERS,
  METHODS,
  SHOPPING_ANSWERS,
  TRANSPORT_ANSWERS,
} from "@/constants/categories";
import { backupCopy } from "@/constants/copy/backup";
import { isDay, isTimeOfDay } from "@/lib/engine/days";
import { fitsMemo } from "@/lib/engine/expenses";
import { isWholePercent } from "@/lib/engine/shares";
import { isWeight } from "@/lib/engine/weights";

const { must } = backupCopy;

/** Reads null like a missing key. */
export function optional<Schema extends z.ZodType>(schema: Schema) {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

const whole = (min: number, max: number) =>
  z.int(must.whole(min, max)).min(min).max(max);

const id = z.string().min(1);
const realDate = must.date(FIRST_YEAR, LAST_YEAR);
const day = z.string().refine(isDay, realDate);
const instant = z.iso
  .datetime({ offset: true, local: true, error: must.instant })
  .refine((text) => isDay(text.slice(0, 10)), realDate);
const signedWon = whole(-MAX_STORED_AMOUNT, MAX_STORED_AMOUNT);
const won = whole(0, MAX_STORED_AMOUNT);
const weight = z.number().refine(isWeight, must.weight);
const category = z.enum(CATEGORIES);
const method = z.enum(METHODS);

export const settingsSchema = z
  .object({
    weekdayWeight: weight,
    weekendWeight: weight,
    reminderEnabled: z.boolean(),
    reminderTime: z.string().refine(isTimeOfDay, must.time),
    lastMethod: method,
    coachDone: z.boolean(),
    lastCategory: optional(category),
    amountsHidden: optional(z.boolean()),
  })
  .refine((s) => s.weekdayWeight > 0 || s.weekendWeight > 0, must.someWeight);

export const periodSchema = z.object({
  id,
  startDate: day,
  nextIncomeDate: day,
  startBalance: signedWon,
  expectedIncome: optional(won),
  savingsGoal: won,
  status: z.enum(["open", "closed"]),
  closedAt: optional(instant),
  actualIncome: optional(won),
  payday: optional(whole(1, 31)),
  postponements: optional(whole(0, MAX_POSTPONEMENTS)),
});

export const categoryBudgetSchema = z.object({
  id,
  periodId: id,
  category,
  share: z.number().refine(isWholePercent, must.share),
  limit: signedWon,
});

export const expenseSchema = z.object({
  id,
  periodId: id,
  date: day,
  amount: whole(1, MAX_EXPENSE),
  category,
  method,
  memo: optional(z.string().refine(fitsMemo, must.memo(MAX_MEMO_LENGTH))),
  fixed: optional(z.boolean()),
  createdAt: instant,
  updatedAt: instant,
});

export const transferSchema = z
  .object({
    id,
    periodId: id,
    fromCategory: category,
    toCategory: category,
    amount: whole(1, MAX_STORED_AMOUNT),
    createdAt: instant,
  })
  .refine((t) => t.fromCategory !== t.toCategory, must.twoCategories);

export const dayLimitSchema = z.object({
  periodId: id,
  date: day,
  limit: won,
  base: optional(won),
  computedAt: instant,
});

export const coachAnswersSchema = z.object({
  mealsOut: whole(0, MAX_MEALS_OUT),
  transport: z.enum(TRANSPORT_ANSWERS),
  meetups: whole(0, MAX_MEETUPS),
  shopping: z.enum(SHOPPING_ANSWERS),
  culture: z.enum(CULTURE_ANSWERS),
  answeredAt: instant,
});

const outcome = z.object({ limit: signedWon, spent: won });

export const reportSchema = z.object({
  periodId: id,
  plannedSpend: signedWon,
  actualSpend: won,
  perCategory: z.object({
    food: outcome,
    living: outcome,
    transport: outcome,
    shopping: outcome,
    culture: outcome,
    other: outcome,
  }),
  savedVsPlan: signedWon,
  goalMet: z.boolean(),
});
