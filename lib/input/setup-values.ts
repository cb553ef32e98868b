import { TYPICAL_ANSWERS, type Answers } from "@/lib/engine/categories/coach";
import {
  DEFAULT_SHARES,
  sharesOf,
  type Shares,
} from "@/lib/engine/categories/shares";
import { suggestFirstIncomeDate } from "@/lib/engine/periods/payday";
import type { PlanChange } from "@/lib/engine/periods/plan";
import type { Budget, Day } from "@/types";

import {
  readAmount,
  readGoal,
  readOptionalAmount,
  readSignedAmount,
} from "./read-amount";

export const STEPS = [
  "balance",
  "date",
  "income",
  "goal",
  "questions",
  "shares",
] as const;
type Step = (typeof STEPS)[number];

/** The shares are the result of the steps, and not counted as one. */
export const STEP_COUNT = STEPS.length - 1;

export interface SetupValues {
  balance: string;
  date: Day;
  income: string;
  goal: string;
  answers: Answers;
  shares: Shares;
  hasAnswered: boolean;
}

export function openingValues(today: Day, current?: Budget): SetupValues {
  const period = current?.open.period;
  return {
    balance: String(period?.startBalance ?? ""),
    date: period?.nextIncomeDate ?? suggestFirstIncomeDate(today),
    income: String(period?.expectedIncome ?? ""),
    goal: String(period?.savingsGoal ?? ""),
    answers: current?.coachAnswers ?? TYPICAL_ANSWERS,
    shares: current ? sharesOf(current.open) : DEFAULT_SHARES,
    hasAnswered: false,
  };
}

/** The plan as far as the steps up to `index` tell it. */
export function readPlan(
  values: SetupValues,
  index: number,
  current?: Budget
): PlanChange {
  const hasReached = (step: Step) => index >= STEPS.indexOf(step);
  const readBalance = current ? readSignedAmount : readAmount;
  const startBalance = readBalance("startBalance", values.balance);
  return {
    // Whether anything is left to spend is judged with the goal, not before.
    startBalance: Math.max(1, startBalance),
    savingsGoal: 0,
    ...(hasReached("date") && { nextIncomeDate: values.date }),
    ...(hasReached("income") && {
      expectedIncome: readOptionalAmount("expectedIncome", values.income),
    }),
    ...(hasReached("goal") && {
      startBalance,
      savingsGoal: readGoal(values.goal),
    }),
    ...(hasReached("shares") && { shares: values.shares }),
    ...(values.hasAnswered && { answers: values.answers }),
  };
}
