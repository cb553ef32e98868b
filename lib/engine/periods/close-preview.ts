import { totalOf } from "@/lib/engine/basics/money";
import { costsOf } from "@/lib/engine/entries/costs";
import { oldestFirst } from "@/lib/engine/entries/lists";
import { planToday } from "@/lib/engine/limits/daily-limits";
import type { BudgetWithHistory, Day, Expense, Moment } from "@/types";

import { closePeriod, type CloseInput } from "./closing";
import { scheduleOf, skippedPaydays } from "./payday";
import { remaining } from "./period";
import type { GoalParts } from "./savings";
import { applyChange } from "./settle";

/** The period that a close would open: leftOver + oldGoal + income = startBalance. */
export interface ClosePreview {
  leftOver: number;
  oldGoal: number;
  income: number;
  startBalance: number;
  bills: Expense[];
  billTotal: number;
  /** Today's; missing where the next income is due at once. */
  limit?: number;
  isEmpty: boolean;
  /** A goal that leaves an empty period something to spend, if there is one. */
  lowerGoal?: GoalParts;
  skippedPaydays: Day[];
}

export function previewClose(
  budget: BudgetWithHistory,
  input: CloseInput,
  moment: Moment
): ClosePreview {
  const { today } = moment;
  const next = applyChange(
    budget,
    (before, at) => closePeriod(before, input, at),
    moment
  );
  const { period, report } = next.justClosed;
  const {
    startBalance,
    nextIncomeDate,
    savingsGoal,
    savedSoFar = 0,
  } = next.open.period;
  const bills = oldestFirst(costsOf(next.open).filter(({ fixed }) => fixed));
  const left = remaining(next.open);
  const lowered = [savedSoFar, 0].find(
    (goal) => left <= 0 && left + savingsGoal - goal > 0
  );
  return {
    leftOver: report.savedVsPlan,
    oldGoal: period.savingsGoal,
    income: input.actualIncome,
    startBalance,
    bills,
    billTotal: totalOf(bills),
    limit: planToday(next, today)?.limit,
    isEmpty: left <= 0,
    lowerGoal:
      lowered === undefined ? undefined : { savedSoFar: lowered, toSave: 0 },
    skippedPaydays: skippedPaydays(
      scheduleOf(period),
      input.arrivedOn,
      nextIncomeDate,
      today
    ),
  };
}
