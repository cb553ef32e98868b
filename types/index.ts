import type * as z from "zod";

import type {
  CATEGORIES,
  LANGUAGES,
  METHODS,
  RHYTHMS,
} from "@/constants/categories";

import type * as budget from "./budget";
import type * as records from "./records";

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
export type Rhythm = (typeof RHYTHMS)[number];
export type Language = (typeof LANGUAGES)[number];
export type PerCategory<Value> = Record<Category, Value>;

export type Settings = z.infer<typeof records.settingsSchema>;
export type PaySchedule = z.infer<typeof records.scheduleSchema>;
export type Period = z.infer<typeof records.openPeriodSchema>;
export type ClosedPeriod = z.infer<typeof records.closedPeriodSchema>;
export type CloseChoices = z.infer<typeof records.closeChoicesSchema>;

export type Expense = z.infer<typeof records.expenseSchema>;
export type BillSeries = z.infer<typeof records.billSeriesSchema>;
export type Receipt = z.infer<typeof records.receiptSchema>;
export type Refund = Extract<Receipt, { kind: "refund" }>;
export type Match = Extract<Receipt, { kind: "correction" }>;
export type Transfer = z.infer<typeof records.transferSchema>;
export type CoachAnswers = z.infer<typeof records.coachAnswersSchema>;
export type PeriodReport = z.infer<typeof records.reportSchema>;

export type Ledger = z.infer<typeof budget.ledgerSchema>;
export type ClosedLedger = z.infer<typeof budget.closedLedgerSchema>;
export type Budget = z.infer<typeof budget.budgetSchema>;

export type Weights = Pick<
  Settings,
  "weekdayWeight" | "weekendWeight" | "holidaysAsWeekend"
>;

export interface UsualEntry extends Pick<
  Expense,
  "amount" | "category" | "method" | "memo"
> {
  count: number;
}

/** What can be known of a closed period without reading it. */
export interface PeriodDigest extends Pick<PeriodReport, "goalMet"> {
  /** By how much the goal was met or missed. */
  margin: number;
  period: Pick<
    ClosedPeriod,
    "id" | "startDate" | "arrivedOn" | "savingsGoal" | "pay" | "closedAt"
  >;
  creditTotal: number;
  lastCreditOn?: Day;
  /** Kept for the last few periods only. */
  commonEntries?: UsualEntry[];
  spentByMonth: Record<Month, number>;
  extraIncomeByMonth: Record<Month, number>;
}

export interface BudgetWithHistory extends Budget {
  /** Closed periods, oldest first. */
  history: PeriodDigest[];
}

/** The result of a change. Only a close and its undo touch the history. */
export interface Revision extends Budget {
  justClosed?: ClosedLedger;
  justReopened?: boolean;
  justExported?: boolean;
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

export type Change = (budget: BudgetWithHistory, moment: Moment) => Revision;
