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
import { backupCopy } from "@/constants/copy/en/backup";
import { isDay, isInstant, isTimeOfDay } from "@/lib/engine/basics/days";
import { isWholePercent } from "@/lib/engine/categories/shares";
import { fitsMemo } from "@/lib/engine/entries/expenses";
import { isWeight } from "@/lib/engine/limits/weights";

const { must } = backupCopy;

const whole = (min: number, max: number) =>
  z.int(must.whole(min, max)).min(min).max(max);

const id = z.string();
export const daySchema = z
  .string()
  .refine(isDay, must.date(FIRST_YEAR, LAST_YEAR));
const instant = z
  .string()
  .refine(isInstant, must.instant(FIRST_YEAR, LAST_YEAR));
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
    lastCategory: category.optional(),
    amountsHidden: z.boolean().optional(),
  })
  .refine((s) => s.weekdayWeight > 0 || s.weekendWeight > 0, must.someWeight);

export const periodSchema = z.object({
  id,
  startDate: daySchema,
  nextIncomeDate: daySchema,
  startBalance: signedWon,
  expectedIncome: won.optional(),
  savingsGoal: won,
  status: z.enum(["open", "closed"]),
  closedAt: instant.optional(),
  actualIncome: won.optional(),
  payday: whole(1, 31).optional(),
  postponements: whole(0, MAX_POSTPONEMENTS).optional(),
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
  date: daySchema,
  amount: whole(1, MAX_EXPENSE),
  category,
  method,
  memo: z.string().refine(fitsMemo, must.memo(MAX_MEMO_LENGTH)).optional(),
  fixed: z.boolean().optional(),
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
  date: daySchema,
  limit: won,
  base: won.optional(),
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
