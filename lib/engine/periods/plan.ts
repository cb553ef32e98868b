import { MAX_BALANCE } from "@/constants/bounds";
import { dayOfMonth, isWeekend, weekdayOf } from "@/lib/engine/basics/days";
import {
  Refusal,
  requireAmount,
  requireDay,
} from "@/lib/engine/basics/refusal";
import type { Answers } from "@/lib/engine/categories/coach";
import {
  DEFAULT_SHARES,
  newCategoryBudgets,
  requireShares,
  type Shares,
} from "@/lib/engine/categories/shares";
import { newestFirst } from "@/lib/engine/entries/expense-groups";
import { planDays } from "@/lib/engine/limits/daily-limits";
import { DEFAULT_WEIGHTS, requireWeights } from "@/lib/engine/limits/weights";
import type { Budget, Day, Ledger, Moment, Period, Weights } from "@/types";

import { incomeDateRange } from "./payday";
import { spendable } from "./period";

/** What setup, the coach and Settings can set. A missing key is left as is. */
export interface PlanChange {
  startBalance?: number;
  nextIncomeDate?: Day;
  /** Null removes it. */
  expectedIncome?: number | null;
  savingsGoal?: number;
  weights?: Weights;
  shares?: Shares;
  answers?: Answers;
}

/** The first period: a blank one from today, with the plan applied. */
export function startBudget(
  periodId: string,
  plan: PlanChange,
  moment: Moment
): Budget {
  if (plan.startBalance !== undefined) {
    requireAmount("startBalance", plan.startBalance, 0, MAX_BALANCE);
  }
  const blank: Budget = {
    settings: {
      ...DEFAULT_WEIGHTS,
      reminderEnabled: false,
      reminderTime: "21:00",
      lastMethod: "check",
      coachDone: true,
    },
    open: {
      period: {
        id: periodId,
        startDate: moment.today,
        nextIncomeDate: incomeDateRange(moment.today).first,
        // Any S of 0 or less is lower than this, and so is refused.
        startBalance: 1,
        savingsGoal: 0,
        status: "open",
      },
      categoryBudgets: newCategoryBudgets(periodId, DEFAULT_SHARES),
      expenses: [],
      transfers: [],
      dayLimits: [],
    },
  };
  return changePlan(blank, plan, moment);
}

export function changePlan(
  budget: Budget,
  change: PlanChange,
  { today, now }: Moment
): Budget {
  const { open } = budget;
  const { weights, shares, answers } = change;
  if (weights) requireWeights(weights);
  const period = {
    ...open.period,
    ...changedAmounts(open.period, change),
    ...changedIncomeDate(open, change.nextIncomeDate, today),
  };
  if (spendable(period) <= 0 && spendable(period) < spendable(open.period)) {
    throw new Refusal("savingsGoal", { kind: "nothingToSpend" });
  }
  if (shares) requireShares(shares);
  const categoryBudgets = open.categoryBudgets.map((record) =>
    shares ? { ...record, share: shares[record.category] / 100 } : record
  );
  return {
    ...budget,
    ...(answers && { coachAnswers: { ...answers, answeredAt: now } }),
    settings: { ...budget.settings, ...weights },
    open: { ...open, period, categoryBudgets },
  };
}

const LOWEST = {
  startBalance: -MAX_BALANCE,
  expectedIncome: 0,
  savingsGoal: 0,
};

function changedAmounts(period: Period, change: PlanChange): Partial<Period> {
  const changed: Partial<Period> = {};
  for (const field of Object.keys(LOWEST) as (keyof typeof LOWEST)[]) {
    const amount = change[field];
    // An amount that is kept is not checked: carry-over may pass the maximum.
    if (amount === undefined || amount === period[field]) continue;
    if (amount !== null) {
      requireAmount(field, amount, LOWEST[field], MAX_BALANCE);
    }
    changed[field] = amount ?? undefined;
  }
  return changed;
}

function changedIncomeDate(
  { period, expenses }: Ledger,
  date: Day | undefined,
  today: Day
): Partial<Period> {
  if (date === undefined || date === period.nextIncomeDate) return {};
  requireDay("nextIncomeDate", date, incomeDateRange(today));
  const [expense] = newestFirst(expenses.filter((each) => each.date >= date));
  if (expense) {
    throw new Refusal("nextIncomeDate", { kind: "strandsExpense", expense });
  }
  return { nextIncomeDate: date, payday: dayOfMonth(date) };
}

export interface SampleLimits {
  today?: number;
  /** The next such day after today, where the period has one. */
  weekday?: number;
  weekend?: number;
}

export function sampleLimits(budget: Budget, today: Day): SampleLimits {
  const days = planDays(budget, today);
  const next = (weekend: boolean) =>
    days.find(
      ({ date }) => date > today && isWeekend(weekdayOf(date)) === weekend
    )?.limit;
  return {
    today: days.find(({ date }) => date === today)?.limit,
    weekday: next(false),
    weekend: next(true),
  };
}
