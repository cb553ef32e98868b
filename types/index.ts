import type * as z from "zod";

import type { CATEGORIES, METHODS } from "@/constants/categories";

import type * as schemas from "./schemas";

/** `YYYY-MM-DD` in the phone's local calendar. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;

export interface DayRange {
  first: Day;
  last: Day;
}

export type Category = (typeof CATEGORIES)[number];
export type Method = (typeof METHODS)[number];
export type PerCategory<Value> = Record<Category, Value>;

export type Settings = z.infer<typeof schemas.settingsSchema>;
export type Period = z.infer<typeof schemas.periodSchema>;
export type CategoryBudget = z.infer<typeof schemas.categoryBudgetSchema>;
export type Expense = z.infer<typeof schemas.expenseSchema>;
export type Transfer = z.infer<typeof schemas.transferSchema>;
export type DayLimit = z.infer<typeof schemas.dayLimitSchema>;
export type CoachAnswers = z.infer<typeof schemas.coachAnswersSchema>;
export type PeriodReport = z.infer<typeof schemas.reportSchema>;

export type Weights = Pick<Settings, "weekdayWeight" | "weekendWeight">;

/** One period with every record that belongs to it. */
export interface Ledger {
  period: Period;
  categoryBudgets: CategoryBudget[];
  expenses: Expense[];
  transfers: Transfer[];
  dayLimits: DayLimit[];
}

export interface ClosedLedger extends Ledger {
  report: PeriodReport;
}

export type PeriodOutline = Pick<
  Period,
  "id" | "startDate" | "nextIncomeDate" | "savingsGoal" | "actualIncome"
>;

/** What can be known of a period without reading its expenses. */
export interface PeriodDigest {
  period: PeriodOutline;
  savedVsPlan: number;
  creditTotal: number;
  spentByMonth: Record<Month, number>;
}

/** Everything that can still be changed. */
export interface Budget {
  settings: Settings;
  coachAnswers?: CoachAnswers;
  open: Ledger;
}

export interface BudgetWithHistory extends Budget {
  /** Closed periods, oldest first. */
  history: PeriodDigest[];
}

/** The result of a change. Only a close sets `justClosed`. */
export interface Revision extends Budget {
  justClosed?: ClosedLedger;
}

/** All of the user's data, as a backup holds it. */
export interface Archive extends Budget {
  closed: ClosedLedger[];
}

/** The engine is told the time; it never reads the clock. */
export interface Moment {
  today: Day;
  /** An ISO instant, for record stamps only. */
  now: string;
}
