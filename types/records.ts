import { z } from "zod";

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
  CULTURE_ANSWERS,
  LANGUAGES,
  RHYTHMS,
  SHOPPING_ANSWERS,
  THEMES,
  TRANSPORT_ANSWERS,
} from "@/constants/categories";

import { field, requires, whole } from "./fields";

// docs/formats.md has the recipe for adding a field. Objects are strict, so a
// garbled name is damage and not a lost value.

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
/** A match of the record's own day which, the user says, holds it already. */
const heldBy = id.optional();
const everyMonths = z.literal([1, 3, 12]);
const MOST_OCCURRENCES = 12 * (LAST_YEAR - FIRST_YEAR + 1);

export const settingsSchema = z
  .strictObject({
    weekdayWeight: field.weight,
    weekendWeight: field.weight,
    holidaysAsWeekend: flag,
    reminderEnabled: z.boolean(),
    reminderTime: field.time,
    lastMethod: method,
    coachDone: z.boolean(),
    /** The usual category when the last period closed. */
    lastCategory: category.optional(),
    amountsHidden: flag,
    language: z.enum(LANGUAGES).optional(),
    theme: z.enum(THEMES).optional(),
    cardClosingDay: dayOfMonth.optional(),
    cardPaymentDay: dayOfMonth.optional(),
    savedElsewhere: won.optional(),
    billsAsked: flag,
    /** Set when data from before money was kept for later first keeps some. */
    explainsKept: flag,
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
  /** The pay of paydays that the arrival has passed. */
  skippedPay: won.optional(),
});

export const scheduleSchema = z.strictObject({
  rhythm: z.enum(RHYTHMS),
  payday: dayOfMonth,
  /** Any one usual payday, which fixes the weekday and the fortnight. */
  usualPayDate: day,
  businessDayBefore: z.boolean(),
});

const eachCategory = <Value extends z.ZodType>(value: Value) =>
  z.record(category, value);

export const openPeriodSchema = z.strictObject({
  id,
  startDate: day,
  /** When the pay is now expected. */
  nextIncomeDate: day,
  /** The income date that it opened with, unless the schedule has changed since. */
  dueOn: day,
  postponements: whole(0, MAX_POSTPONEMENTS),
  startBalance: signedWon,
  expectedIncome: won.optional(),
  /** The last three of the expected income and the pays since, of which the lowest is the usual pay. */
  recentPays: z.array(won),
  /** The day as of which `kept` is worked out. */
  plannedOn: day.optional(),
  /** K: what it keeps for later bills. */
  kept: won.optional(),
  /** The earliest of those bills, and how many others there are. */
  keptFor: z
    .strictObject({ date: day, category, memo, isCardBill: flag, others: won })
    .optional(),
  /** The payday form of a close that was undone, and the day of the undo. */
  undone: z
    .strictObject({
      on: day,
      arrivedOn: day,
      pay: won,
      choices: closeChoicesSchema,
    })
    .optional(),
  savingsGoal: won,
  /** The part of the goal that was saved before this period. */
  savedSoFar: won,
  schedule: scheduleSchema,
  /** Whole percents. */
  shares: eachCategory(whole(0, 100)),
});

/** A period as it stood just before its close, and the pay that closed it. */
export const closedPeriodSchema = openPeriodSchema.extend({
  arrivedOn: day,
  pay: won,
  closedAt: instant.optional(),
  /** The match that the pay moved. */
  payHeldBy: heldBy,
  choices: closeChoicesSchema,
});

export const expenseSchema = z.strictObject({
  id,
  date: day,
  amount: price,
  category,
  method,
  memo,
  fixed: flag,
  /** It was entered as spending, and is a bill only because it was dated ahead. */
  byDate: flag,
  /** It pays for card purchases made before setup. */
  isCardBill: flag,
  heldBy,
  /** For a repeating bill: its series, and its place in it, from 1. */
  seriesId: id.optional(),
  occurrence: whole(1, MOST_OCCURRENCES).optional(),
  everyMonths: everyMonths.optional(),
  instalments,
  createdAt: instant,
  updatedAt: instant,
});

export const billSeriesSchema = z.strictObject({
  id,
  firstMonth: field.month,
  dayOfMonth,
  everyMonths: everyMonths.default(1),
  /** Where it ends. Without them, it goes on until it is stopped. */
  instalments,
  /** Each payment's, or the total of the instalments. */
  amount: price,
  category,
  method,
  memo,
  /** How many occurrences it has made. A deleted one still counts. */
  made: whole(0, MOST_OCCURRENCES),
  createdAt: instant,
});

const received = z.strictObject({
  id,
  date: day,
  amount: whole(1, MAX_STORED_AMOUNT),
  memo,
  heldBy,
  createdAt: instant,
  updatedAt: instant,
});

export const receiptSchema = z.discriminatedUnion("kind", [
  received.extend({ kind: z.literal("income") }),
  received.extend({
    kind: z.literal("refund"),
    /** Missing where it is for something earlier. */
    expenseId: id.optional(),
    toCard: flag,
  }),
  received.extend({
    kind: z.literal("correction"),
    amount: signedWon,
    /** An undo has moved it, so it holds the next pay that arrives on its own day. */
    awaitsPay: flag,
  }),
]);

export const transferSchema = z
  .strictObject({
    id,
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
  plannedSpend: signedWon,
  actualSpend: won,
  perCategory: eachCategory(outcome),
  savedVsPlan: signedWon,
  goalMet: z.boolean(),
});
