import { useState } from "react";

import { copy } from "@/constants/copy";
import {
  recommendShares,
  TYPICAL_ANSWERS,
  type Answers,
} from "@/lib/engine/coach";
import { suggestFirstIncomeDate } from "@/lib/engine/payday";
import { changePlan, startBudget, type PlanChange } from "@/lib/engine/plan";
import { attempt } from "@/lib/engine/refusal";
import { DEFAULT_SHARES, sharesOf, type Shares } from "@/lib/engine/shares";
import {
  readAmount,
  readOptionalAmount,
  readSignedAmount,
} from "@/lib/input/read-amount";
import { actions } from "@/lib/store";
import type { Budget, Day } from "@/types";

import { previewMoment } from "./use-budget";
import { useDraft } from "./use-draft";
import { useLeaveGuard } from "./use-leave-guard";
import { useSubmit } from "./use-submit";

const STEPS = [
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

interface SetupValues {
  balance: string;
  date: Day;
  income: string;
  goal: string;
  answers: Answers;
  shares: Shares;
  hasAnswered: boolean;
}

function openingValues(today: Day, current?: Budget): SetupValues {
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
function readPlan(
  values: SetupValues,
  index: number,
  current?: Budget
): PlanChange {
  const hasReached = (step: Step) => index >= STEPS.indexOf(step);
  const readBalance = current ? readSignedAmount : readAmount;
  const startBalance = readBalance("startBalance", values.balance);
  return {
    // A corrected balance is judged with the goal, which may be lowered too.
    ...((!current || hasReached("goal")) && { startBalance }),
    ...(hasReached("date") && { nextIncomeDate: values.date }),
    ...(hasReached("income") && {
      expectedIncome: readOptionalAmount("expectedIncome", values.income),
    }),
    ...(hasReached("goal") && {
      savingsGoal: readOptionalAmount("savingsGoal", values.goal) ?? 0,
    }),
    ...(hasReached("shares") && { shares: values.shares }),
    ...(values.hasAnswered && { answers: values.answers }),
  };
}

/** The steps of first setup or, given the current budget, of a replay. */
export function useSetupForm(today: Day, current?: Budget) {
  const [opening] = useState(() => openingValues(today, current));
  const draft = useDraft(opening);
  const [index, setIndex] = useState(0);
  const { values } = draft;
  const step = STEPS[index] ?? "shares";

  const previewTo = (last: number) =>
    attempt(() => {
      const plan = readPlan(values, last, current);
      return current
        ? changePlan(current, plan, previewMoment(today))
        : startBudget("preview", plan, previewMoment(today));
    });
  const preview = previewTo(index);
  const form = useSubmit(preview.refusal);

  const leave = useLeaveGuard(current !== undefined && draft.isEdited);

  const save = async (plan: PlanChange) => {
    if (!current) return actions.startBudget(plan);
    await actions.changePlan(plan);
    leave();
    actions.showToast({ message: copy.settings.planSaved });
  };
  const goTo = (next: number) => {
    form.reset();
    setIndex(next);
  };
  const advance = (changes: Partial<SetupValues> = {}) =>
    form.submit(() => {
      if (step === "shares") return save(readPlan(values, index, current));
      draft.set(changes);
      return goTo(index + 1);
    });

  return {
    step,
    index,
    draft,
    form,
    /** On the last step, the amounts hold even while the shares do not. */
    planned:
      preview.value ??
      (step === "shares" ? previewTo(index - 1).value : undefined),
    next: () =>
      advance(
        step === "questions"
          ? { shares: recommendShares(values.answers), hasAnswered: true }
          : {}
      ),
    skip: () => advance({ shares: opening.shares, hasAnswered: false }),
    back: index > 0 ? () => goTo(index - 1) : undefined,
  };
}

export type SetupForm = ReturnType<typeof useSetupForm>;
