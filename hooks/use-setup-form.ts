import { useState } from "react";

import { attempt } from "@/lib/engine/basics/refusal";
import { recommendShares } from "@/lib/engine/categories/coach";
import {
  changePlan,
  startBudget,
  type PlanChange,
} from "@/lib/engine/periods/plan";
import {
  openingValues,
  readPlan,
  STEPS,
  type SetupValues,
} from "@/lib/input/setup-values";
import { actions } from "@/lib/store";
import type { Budget, Day } from "@/types";

import { previewMoment } from "./use-budget";
import { useCopy } from "./use-copy";
import { useDraft } from "./use-draft";
import { useForm } from "./use-form";
import { useLeaveGuard } from "./use-leave-guard";

/** The steps of first setup or, given the current budget, of a replay. */
export function useSetupForm(today: Day, current?: Budget) {
  const copy = useCopy();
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
  const form = useForm(preview.refusal);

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
