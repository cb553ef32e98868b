import { MAX_BALANCE } from "@/constants/bounds";
import { earlier } from "@/lib/engine/basics/days";
import {
  Refusal,
  requireAmount,
  requireDay,
} from "@/lib/engine/basics/refusal";
import { withoutFinishedSeries } from "@/lib/engine/bills/series";
import { newCategoryBudgets, sharesOf } from "@/lib/engine/categories/shares";
import { storeCategoryLimits } from "@/lib/engine/categories/standings";
import type { Records } from "@/lib/engine/entries/costs";
import { usualCategory } from "@/lib/engine/entries/habits";
import type {
  BudgetWithHistory,
  CloseChoices,
  ClosedLedger,
  Day,
  DayRange,
  Ledger,
  Moment,
  Period,
  Receipt,
  Revision,
} from "@/types";
import { emptyLists } from "@/types/budget";

import {
  incomeDateRange,
  scheduleOf,
  suggestNextIncomeDate,
  usualOn,
} from "./payday";
import { remaining, withSettings } from "./period";
import { buildReport } from "./report";
import { goalFields, goalParts, savingsKept, type GoalParts } from "./savings";

export interface CloseInput {
  /** The period the user was looking at, so that no other is closed. */
  periodId: string;
  newPeriodId: string;
  actualIncome: number;
  arrivedOn: Day;
  /** Whatever is missing here is as suggested. */
  choices: CloseChoices;
}

/** What follows from the arrival day alone. */
export interface CloseOutlook {
  /** The old period without the records that move. */
  closing: Ledger;
  moving: Records;
  suggestedGoal: GoalParts;
  suggestedNextDate: Day;
  nextDateRange: DayRange;
}

export const arrivalRange = (period: Period, today: Day): DayRange => ({
  first: period.startDate,
  last: today,
});

export const suggestArrival = (period: Period, today: Day): Day =>
  earlier(period.nextIncomeDate, today);

/** The expected income, or else the last pay. */
export const suggestIncome = ({
  open,
  history,
}: BudgetWithHistory): number | undefined =>
  open.period.expectedIncome ??
  (history.at(-1)?.period.actualIncome || undefined);

export function closeOutlook(
  budget: BudgetWithHistory,
  arrivedOn: Day,
  today: Day
): CloseOutlook {
  const { period, expenses, receipts } = budget.open;
  requireDay("date", arrivedOn, arrivalRange(period, today));
  // A period closed on its first day keeps that day, or its report would be empty.
  const stays = ({ date }: { date: Day }) =>
    date < arrivedOn || date === period.startDate;
  const staying = expenses.filter(stays);
  const stayingIds = new Set(staying.map(({ id }) => id));
  const receiptStays = (receipt: Receipt) =>
    receipt.expenseId ? stayingIds.has(receipt.expenseId) : stays(receipt);

  const schedule = scheduleOf(period);
  const closing: Ledger = {
    ...budget.open,
    period: {
      ...period,
      ...schedule,
      nextIncomeDate: arrivedOn,
      plannedIncomeDate: period.nextIncomeDate,
    },
    expenses: staying,
    receipts: receipts.filter(receiptStays),
  };
  return {
    closing,
    moving: {
      expenses: expenses.filter((each) => !stays(each)),
      receipts: receipts.filter((each) => !receiptStays(each)),
    },
    suggestedGoal: {
      savedSoFar: savingsKept(closing),
      toSave: goalParts(budget).toSave,
    },
    suggestedNextDate: suggestNextIncomeDate(schedule, arrivedOn, today),
    nextDateRange: incomeDateRange(arrivedOn, today, schedule.rhythm),
  };
}

export const inPeriod = <Owned extends { periodId: string }>(
  periodId: string,
  records: readonly Owned[]
): Owned[] => records.map((record) => ({ ...record, periodId }));

export function closePeriod(
  budget: BudgetWithHistory,
  input: CloseInput,
  { today, now }: Moment
): Revision & { justClosed: ClosedLedger } {
  const { period } = budget.open;
  const { newPeriodId: id, actualIncome, arrivedOn, choices } = input;
  if (input.periodId !== period.id)
    throw new Refusal("form", { kind: "changedElsewhere" });
  requireAmount("amount", actualIncome, 0, MAX_BALANCE);
  const { closing, moving, ...outlook } = closeOutlook(
    budget,
    arrivedOn,
    today
  );
  const nextIncomeDate = choices.nextIncomeDate ?? outlook.suggestedNextDate;
  requireDay("nextIncomeDate", nextIncomeDate, outlook.nextDateRange);

  const { open: closed } = storeCategoryLimits<{ open: Ledger }>({
    open: {
      ...closing,
      period: {
        ...closing.period,
        status: "closed",
        closedAt: now,
        actualIncome,
        closeChoices: choices,
      },
    },
  });
  const open: Ledger = {
    ...emptyLists(),
    period: {
      id,
      status: "open",
      startDate: arrivedOn,
      nextIncomeDate,
      startBalance: remaining(closed) + period.savingsGoal + actualIncome,
      expectedIncome: period.expectedIncome,
      ...goalFields(outlook.suggestedGoal, choices),
      ...scheduleOf(period),
      ...(choices.makesUsual && usualOn(nextIncomeDate)),
    },
    categoryBudgets: newCategoryBudgets(id, sharesOf(closed)),
    expenses: inPeriod(id, moving.expenses),
    receipts: inPeriod(id, moving.receipts),
  };
  return withoutFinishedSeries({
    ...withSettings(budget, { lastCategory: usualCategory(budget) }),
    open,
    waitingBills: inPeriod(id, budget.waitingBills),
    justClosed: { ...closed, report: buildReport(closed) },
  });
}
