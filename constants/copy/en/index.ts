import { groupDigits } from "@/lib/format";
import type { Method, PerCategory } from "@/types";

import { backup, csv } from "./backup";
import { bills, kept, match } from "./bills";
import { category } from "./categories";
import { expense, received } from "./expenses";
import { calendar, card, flow } from "./flow";
import { amounts, counted, dates } from "./formats";
import { period, savings, schedule } from "./periods";
import { problems } from "./problems";
import { recovery } from "./recovery";
import { settings } from "./settings";
import { setup } from "./setup";
import { today } from "./today";

export const en = {
  language: "en",
  appName: "Paycheck Cycle Budget",
  tabs: { Today: "Today", Calendar: "Calendar", Flow: "Flow" },
  categories: {
    food: "Food",
    living: "Living",
    transport: "Transport",
    shopping: "Shopping",
    culture: "Culture",
    other: "Other",
  } satisfies PerCategory<string>,
  methods: {
    check: "Check card",
    credit: "Credit card",
    cash: "Cash",
  } satisfies Record<Method, string>,

  receiptKinds: {
    income: "Income",
    refund: "Money back",
    correction: "Correction",
  },
  cardBill: "Card bill",
  keys: {
    thousand: "Thousand",
    man: "Ten thousand",
    plus: "Plus",
    split: "Divided by",
    minus: "Minus",
  },
  extras: {
    income: "Extra income",
    earlierRefunds: "Money back for earlier purchases",
    corrections: "Corrections",
  },

  ok: "OK",
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  save: "Save",
  retry: "Try again",
  loading: "Loading",

  noAmount: "—",
  limit: "Limit",
  spent: "Spent",
  left: "left",
  savingsGoal: "Savings",
  nextIncomeDate: "Next payday",
  daysWithinLimit: "Days within the limit",
  noSpendDays: "No-spend days",

  days: (count: number) => counted(count, "day"),
  daysAway: (date: string, count: number) =>
    `${date}, ${counted(count, "day")} from today`,
  outOf: (part: number, whole: number) => `${part} of ${whole}`,
  percent: (percent: number) => `${percent}%`,
  showMore: (count: number) => `Show more (${groupDigits(count)})`,
  less: (label: string) => `Less: ${label}`,
  more: (label: string) => `More: ${label}`,
  typeToConfirm: (word: string) => `Type ${word} to confirm`,

  previousMonth: "Previous month",
  nextMonth: "Next month",
  previousYear: "Previous year",
  nextYear: "Next year",
  chooseMonth: (month: string) => `${month}. Choose another month`,

  discard: {
    title: "Discard what you entered?",
    body: "It has not been saved.",
    yes: "Discard",
    isDestructive: true,
  },
  amounts,
  backup,
  bills,
  calendar,
  card,
  category,
  csv,
  dates,
  expense,
  flow,
  kept,
  match,
  period,
  problems,
  received,
  recovery,
  savings,
  schedule,
  settings,
  setup,
  today,
};
