import * as z from "zod";

import {
  FIRST_YEAR,
  LAST_YEAR,
  MAX_INSTALMENTS,
  MAX_MEALS_OUT,
  MAX_MEETUPS,
  MAX_POSTPONEMENTS,
  MAX_STORED_AMOUNT,
  MIN_INSTALMENTS,
} from "@/constants/bounds";
import {
  CATEGORIES,
  CULTURE_ANSWERS,
  LANGUAGES,
  RHYTHMS,
  SHOPPING_ANSWERS,
  TRANSPORT_ANSWERS,
} from "@/constants/categories";

import { field, requires, whole } from "./fields";

// A field added here is typed, stored, backed up and salvaged with no other
// edit. Objects are strict, so a garbled name is damage and not a lost value.

const {
  id,
  flag,
  day,
  dayOfMonth,
  instant,
  won,
  signedWon,
  price,
  category,
  method,
  memo,
} = field;
const instalments = whole(MIN_INSTALMENTS, MAX_INSTALMENTS).optional();
const MOST_OCCURRENCES = 12 * (LAST_YEAR - FIRST_YEAR + 1);

export const settingsSchema = z
  .strictObject({
    weekdayWeight: field.weight,
    weekendWeight: field.weight,
    reminderEnabled: z.boolean(),
    reminderTime: field.time,
    lastMethod: method,
    coachDone: z.boolean(),
    /** The usual category when the last period closed. */
    lastCategory: category.optional(),
    amountsHidden: flag,
    language: z.enum(LANGUAGES).optional(),
    cardClosingDay: dayOfMonth.optional(),
    cardPaymentDay: dayOfMonth.optional(),
    savedElsewhere: won.optional(),
    billsAsked: flag,
    /** The user has answered for the days before this one. */
    caughtUpOn: day.optional(),
  })
  .refine(
    (s) => s.weekdayWeight > 0 || s.weekendWeight > 0,
    requires({ kind: "someWeight" })
  );

/** What the user set on the payday form in place of its suggestions. */
export const closeChoicesSchema = z.strictObject({
  nextIncomeDate: day.optional(),
  makesUsual: flag,
  savedSoFar: won.optional(),
  toSave: won.optional(),
});

export const periodSchema = z.strictObject({
  id,
  startDate: day,
  nextIncomeDate: day,
  startBalance: signedWon,
  expectedIncome: won.optional(),
  savingsGoal: won,
  /** The part of the goal that was saved before this period. */
  savedSoFar: won.optional(),
  status: z.enum(["open", "closed"]),
  closedAt: instant.optional(),
  actualIncome: won.optional(),
  rhythm: z.enum(RHYTHMS).optional(),
  payday: dayOfMonth.optional(),
  /** Any one usual payday, which fixes the weekday and the fortnight. */
  usualPayDate: day.optional(),
  fridayBefore: flag,
  postponements: whole(0, MAX_POSTPONEMENTS).optional(),
  /** The income date before the first "Not yet". */
  firstDueDate: day.optional(),
  /** The income date just before the close replaced it with the arrival. */
  plannedIncomeDate: day.optional(),
  closeChoices: closeChoicesSchema.optional(),
});

export const categoryBudgetSchema = z.strictObject({
  id,
  periodId: id,
  category,
  share: field.share,
  limit: signedWon,
});

export const expenseSchema = z.strictObject({
  id,
  periodId: id,
  date: day,
  amount: price,
  category,
  method,
  memo,
  fixed: flag,
  /** For a repeating bill: its series, and its place in it, from 1. */
  seriesId: id.optional(),
  occurrence: whole(1, MOST_OCCURRENCES).optional(),
  instalments,
  createdAt: instant,
  updatedAt: instant,
});

export const billSeriesSchema = z.strictObject({
  id,
  firstMonth: field.month,
  dayOfMonth,
  /** Each month's, or the total of the instalments. */
  amount: price,
  instalments,
  category,
  method,
  memo,
  /** How many occurrences it has made. A deleted one still counts. */
  made: whole(0, MOST_OCCURRENCES),
  createdAt: instant,
});

export const receiptSchema = z
  .strictObject({
    id,
    periodId: id,
    kind: z.enum(["income", "refund", "correction"]),
    date: day,
    amount: signedWon,
    /** A refund without it is for something earlier. */
    expenseId: id.optional(),
    toCard: flag,
    memo,
    createdAt: instant,
    updatedAt: instant,
  })
  .refine(
    ({ kind, amount }) => (kind === "correction" ? amount !== 0 : amount > 0),
    requires({ kind: "receiptSign" })
  );

export const transferSchema = z
  .strictObject({
    id,
    periodId: id,
    fromCategory: category,
    toCategory: category,
    amount: whole(1, MAX_STORED_AMOUNT),
    createdAt: instant,
  })
  .refine(
    (t) => t.fromCategory !== t.toCategory,
    requires({ kind: "twoCategories" })
  );

export const dayLimitSchema = z.strictObject({
  periodId: id,
  date: day,
  limit: won,
  base: won.optional(),
  computedAt: instant,
});

export const coachAnswersSchema = z.strictObject({
  mealsOut: whole(0, MAX_MEALS_OUT),
  transport: z.enum(TRANSPORT_ANSWERS),
  meetups: whole(0, MAX_MEETUPS),
  shopping: z.enum(SHOPPING_ANSWERS),
  culture: z.enum(CULTURE_ANSWERS),
  answeredAt: instant,
});

const outcome = z.strictObject({ limit: signedWon, spent: won });

export const reportSchema = z.strictObject({
  periodId: id,
  plannedSpend: signedWon,
  actualSpend: won,
  perCategory: z.strictObject(
    Object.fromEntries(CATEGORIES.map((name) => [name, outcome])) as Record<
      (typeof CATEGORIES)[number],
      typeof outcome
    >
  ),
  savedVsPlan: signedWon,
  goalMet: z.boolean(),
});
