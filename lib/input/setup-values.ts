import { MAX_BALANCE } from "@/constants/bounds";
import { addDays, nextDayInMonth } from "@/lib/engine/basics/dates";
import { businessDayFrom } from "@/lib/engine/basics/holidays";
import { type Field, requireAmount } from "@/lib/engine/basics/refusal";
import type { BillInput } from "@/lib/engine/bills/bills";
import {
  type Answers,
  DEFAULT_SHARES,
  type Shares,
  TYPICAL_ANSWERS,
} from "@/lib/engine/categories/shares";
import { suggestFirstIncomeDate } from "@/lib/engine/periods/payday";
import type { FirstPlan } from "@/lib/engine/periods/plan";
import { goalParts } from "@/lib/engine/periods/savings";
import {
  cardDebtBills,
  COMMON_CARD_DATES,
} from "@/lib/engine/summaries/statements";
import type { Budget, BudgetWithHistory, Day, Rhythm } from "@/types";

import { type GoalValues, goalValues, readGoal } from "./plan-values";
import {
  readAmount,
  readAmountOrZero,
  readOptionalAmount,
  readSignedAmount,
} from "./read-amount";

const STEPS = [
  "balance",
  "date",
  "income",
  "goal",
  "bills",
  "questions",
  "shares",
] as const;
export type Step = (typeof STEPS)[number];

/** No income is expected where pay varies, so none is asked for. */
export const stepsFor = (rhythm: Rhythm, isReplay: boolean): Step[] =>
  STEPS.filter((step) =>
    step === "income" ? rhythm !== "varies" : step !== "bills" || !isReplay
  );

export interface SetupValues extends GoalValues {
  startBalance: string;
  rhythm: Rhythm;
  /** Missing while it follows the rhythm. */
  nextIncomeDate?: Day;
  expectedIncome: string;
  answers: Answers;
  shares: Shares;
  hasAnswered: boolean;
  /** The answers as they stood when the user last edited a share. */
  sharesEditedFor?: Answers;
  bills: BillInput[];
  cardAmount: string;
  cardSince: string;
  cardDate?: Day;
}

export function openingValues(current?: BudgetWithHistory): SetupValues {
  const period = current?.open.period;
  return {
    startBalance: String(period?.startBalance ?? ""),
    rhythm: period?.schedule.rhythm ?? "monthly",
    nextIncomeDate: period?.nextIncomeDate,
    expectedIncome: String(period?.expectedIncome ?? ""),
    ...(current
      ? goalValues(goalParts(current.open.period))
      : { savedSoFar: "", toSave: "" }),
    answers: current?.coachAnswers ?? TYPICAL_ANSWERS,
    shares: period?.shares ?? DEFAULT_SHARES,
    hasAnswered: false,
    bills: [],
    cardAmount: "",
    cardSince: "",
  };
}

/** The shares that follow the questions: edited ones stay, unless an answer changed. */
export function sharesAfter(
  values: SetupValues,
  otherwise: Shares
): Partial<SetupValues> {
  const { answers, sharesEditedFor } = values;
  const isKept = JSON.stringify(answers) === JSON.stringify(sharesEditedFor);
  return isKept ? {} : { shares: otherwise, sharesEditedFor: undefined };
}

export const cardDateOf = ({ cardDate }: SetupValues, today: Day): Day =>
  cardDate ??
  businessDayFrom(
    nextDayInMonth(addDays(today, 1), COMMON_CARD_DATES.paymentDay),
    1
  );

/** Pay that comes more often than the bills must be known, or none can be saved for. */
export function readPay(field: Field, text: string): number {
  const pay = readAmount(field, text);
  requireAmount(field, pay, 1, MAX_BALANCE);
  return pay;
}

/** The plan as far as the steps up to `reached` tell it. */
export function readPlan(
  values: SetupValues,
  reached: Step,
  today: Day,
  current?: Budget
): FirstPlan {
  const hasReached = (step: Step) =>
    STEPS.indexOf(reached) >= STEPS.indexOf(step);
  const readBalance = current ? readSignedAmount : readAmount;
  const { rhythm, answers, shares, bills } = values;
  const usesAnswers =
    reached === "questions" || (hasReached("shares") && values.hasAnswered);
  return {
    startBalance: readBalance("startBalance", values.startBalance),
    nextIncomeDate:
      (hasReached("date")
        ? values.nextIncomeDate
        : current?.open.period.nextIncomeDate) ??
      suggestFirstIncomeDate(today, rhythm),
    ...(!current && { schedule: { rhythm } }),
    ...(hasReached("income") &&
      rhythm !== "varies" && {
        expectedIncome: (current || rhythm === "monthly"
          ? readOptionalAmount
          : readPay)("expectedIncome", values.expectedIncome),
      }),
    ...(hasReached("goal") ? readGoal(values) : { savedSoFar: 0, toSave: 0 }),
    ...(usesAnswers && { answers }),
    ...(hasReached("bills") && {
      bills: [
        ...bills,
        ...cardDebtBills(
          "setup",
          {
            amount: readAmountOrZero("cardAmount", values.cardAmount),
            since: readAmountOrZero("cardSince", values.cardSince),
            date: cardDateOf(values, today),
          },
          today
        ),
      ],
    }),
    ...(hasReached("shares") && { shares }),
  };
}
