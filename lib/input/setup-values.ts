import type { BillInput } from "@/lib/engine/bills/bills";
import { TYPICAL_ANSWERS, type Answers } from "@/lib/engine/categories/coach";
import {
  DEFAULT_SHARES,
  sharesOf,
  type Shares,
} from "@/lib/engine/categories/shares";
import { suggestFirstIncomeDate } from "@/lib/engine/periods/payday";
import type { FirstPlan } from "@/lib/engine/periods/plan";
import { goalParts } from "@/lib/engine/periods/savings";
import type { Budget, BudgetWithHistory, Day, Rhythm } from "@/types";

import { goalValues, readGoal, type GoalValues } from "./goal-values";
import {
  readAmount,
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

export interface SetupValues extends GoalValues {
  balance: string;
  rhythm: Rhythm;
  /** Missing while it follows the rhythm. */
  date?: Day;
  income: string;
  answers: Answers;
  shares: Shares;
  hasAnswered: boolean;
  /** The answers as they stood when the user last edited a share. */
  sharesEditedFor?: Answers;
  bills: BillInput[];
}

export function openingValues(current?: BudgetWithHistory): SetupValues {
  const period = current?.open.period;
  return {
    balance: String(period?.startBalance ?? ""),
    rhythm: period?.rhythm ?? "monthly",
    date: period?.nextIncomeDate,
    income: String(period?.expectedIncome ?? ""),
    ...(current
      ? goalValues(goalParts(current))
      : { savedSoFar: "", toSave: "" }),
    answers: current?.coachAnswers ?? TYPICAL_ANSWERS,
    shares: current ? sharesOf(current.open) : DEFAULT_SHARES,
    hasAnswered: false,
    bills: [],
  };
}

export const incomeDateOf = ({ date, rhythm }: SetupValues, today: Day): Day =>
  date ?? suggestFirstIncomeDate(today, rhythm);

/** The shares that follow the questions: edited ones stay, unless an answer changed. */
export function sharesAfter(
  values: SetupValues,
  otherwise: Shares
): Partial<SetupValues> {
  const { answers, sharesEditedFor } = values;
  const isKept = JSON.stringify(answers) === JSON.stringify(sharesEditedFor);
  return isKept ? {} : { shares: otherwise, sharesEditedFor: undefined };
}

/** The plan as far as the steps up to `index` tell it. */
export function readPlan(
  values: SetupValues,
  index: number,
  today: Day,
  current?: Budget
): FirstPlan {
  const hasReached = (step: Step) => index >= STEPS.indexOf(step);
  const readBalance = current ? readSignedAmount : readAmount;
  const { rhythm, answers, shares, bills } = values;
  const usesAnswers =
    STEPS[index] === "questions" ||
    (hasReached("shares") && values.hasAnswered);
  return {
    startBalance: readBalance("startBalance", values.balance),
    nextIncomeDate: hasReached("date")
      ? incomeDateOf(values, today)
      : (current?.open.period.nextIncomeDate ??
        suggestFirstIncomeDate(today, rhythm)),
    ...(!current && { schedule: { rhythm } }),
    ...(hasReached("income") && {
      expectedIncome: readOptionalAmount("expectedIncome", values.income),
    }),
    ...(hasReached("goal") ? readGoal(values) : { savedSoFar: 0, toSave: 0 }),
    ...(usesAnswers && { answers }),
    ...(hasReached("shares") && { shares, bills }),
  };
}
