import { MAX_BALANCE } from "@/constants/bounds";
import { addDays, dayOfMonth, earlier, later } from "@/lib/engine/basics/days";
import {
  Refusal,
  requireAmount,
  requireDay,
} from "@/lib/engine/basics/refusal";
import { newCategoryBudgets, sharesOf } from "@/lib/engine/categories/shares";
import { finalLimits } from "@/lib/engine/limits/stored-limits";
import type {
  BudgetWithHistory,
  ClosedLedger,
  Day,
  DayRange,
  Expense,
  Ledger,
  Moment,
  Period,
  Revision,
} from "@/types";

import { incomeDateRange, paydayOf, suggestNextIncomeDate } from "./payday";
import { lastExpenseDay, remaining } from "./period";
import { buildReport, savingsKept } from "./report";

export interface CloseInput {
  /** The period the user was looking at, so that no other is closed. */
  periodId: string;
  newPeriodId: string;
  actualIncome: number;
  arrivedOn: Day;
  nextIncomeDate: Day;
  savingsGoal: number;
}

/** What follows from the arrival day alone. */
export interface CloseOutlook {
  staying: Expense[];
  moving: Expense[];
  /** R of the old period, without the expenses that move. */
  leftOver: number;
  savedSoFar: number;
  suggestedGoal: number;
  nextDateRange: DayRange;
  suggestedNextDate: Day;
}

export const arrivalRange = (period: Period, today: Day): DayRange => ({
  first: period.startDate,
  last: today,
});

export const suggestArrival = (period: Period, today: Day): Day =>
  earlier(period.nextIncomeDate, today);

export function closeOutlook(
  { open, history }: BudgetWithHistory,
  arrivedOn: Day,
  today: Day
): CloseOutlook {
  const { period, expenses } = open;
  requireDay("date", arrivedOn, arrivalRange(period, today));
  const staying = expenses.filter(({ date }) => date <= arrivedOn);
  const moving = expenses.filter(({ date }) => date > arrivedOn);
  const leftOver = remaining({ ...open, expenses: staying });

  const before = history.at(-1);
  const keptBefore = before
    ? savingsKept(before.period, before.savedVsPlan)
    : 0;
  const savedSoFar = savingsKept(period, leftOver);
  const usualSaving = Math.max(0, period.savingsGoal - keptBefore);

  const first = addDays(lastExpenseDay(moving, today), 1);
  const last = later(first, incomeDateRange(today).last);
  return {
    staying,
    moving,
    leftOver,
    savedSoFar,
    suggestedGoal: Math.min(MAX_BALANCE, savedSoFar + usualSaving),
    nextDateRange: { first, last },
    suggestedNextDate: suggestNextIncomeDate(period, arrivedOn, {
      first,
      last,
    }),
  };
}

export function closePeriod(
  budget: BudgetWithHistory,
  input: CloseInput,
  moment: Moment
): Revision & { justClosed: ClosedLedger } {
  const { open } = budget;
  const { period } = open;
  const { newPeriodId, actualIncome, arrivedOn, nextIncomeDate } = input;
  if (input.periodId !== period.id) {
    throw new Refusal("form", { kind: "changedElsewhere" });
  }
  requireAmount("amount", actualIncome, 0, MAX_BALANCE);
  const outlook = closeOutlook(budget, arrivedOn, moment.today);
  requireDay("nextIncomeDate", nextIncomeDate, outlook.nextDateRange);
  requireAmount("savingsGoal", input.savingsGoal, 0, MAX_BALANCE);

  const closed: Ledger = {
    ...open,
    period: {
      ...period,
      nextIncomeDate: arrivedOn,
      status: "closed",
      closedAt: moment.now,
      actualIncome,
    },
    expenses: outlook.staying,
    dayLimits: finalLimits(budget, arrivedOn, moment),
  };
  const pickedADate = nextIncomeDate !== outlook.suggestedNextDate;
  const next: Ledger = {
    period: {
      id: newPeriodId,
      startDate: arrivedOn,
      nextIncomeDate,
      startBalance: outlook.leftOver + period.savingsGoal + actualIncome,
      expectedIncome: period.expectedIncome,
      savingsGoal: input.savingsGoal,
      status: "open",
      payday: pickedADate ? dayOfMonth(nextIncomeDate) : paydayOf(period),
    },
    categoryBudgets: newCategoryBudgets(newPeriodId, sharesOf(open)),
    expenses: outlook.moving.map((each) => ({
      ...each,
      periodId: newPeriodId,
    })),
    transfers: [],
    dayLimits: [],
  };
  return {
    ...budget,
    open: next,
    justClosed: { ...closed, report: buildReport(closed) },
  };
}

/** A goal as "saved so far + this period". */
export function goalParts(
  goal: number,
  savedSoFar: number
): { soFar: number; thisPeriod: number } {
  const soFar = Math.min(goal, savedSoFar);
  return { soFar, thisPeriod: goal - soFar };
}

/** The goal to offer a new period that has nothing to spend, if one helps. */
export function lowerGoal(
  next: Ledger,
  savedSoFar: number
): number | undefined {
  const money = remaining(next) + next.period.savingsGoal;
  return [savedSoFar, 0].find(
    (goal) => goal < money && goal < next.period.savingsGoal
  );
}
