import { useState } from "react";

import { attempt } from "@/lib/engine/basics/refusal";
import { recommendShares } from "@/lib/engine/categories/coach";
import { changePlan, startBudget } from "@/lib/engine/periods/plan";
import { settle } from "@/lib/engine/periods/settle";
import {
  openingValues,
  readPlan,
  sharesAfter,
  STEPS,
  type SetupValues,
} from "@/lib/input/setup-values";
import { actions } from "@/lib/store";
import type { BudgetWithHistory, Day } from "@/types";

import { preview, previewMoment } from "./use-budget";
import { useCopy } from "./use-copy";
import { useDraft } from "./use-draft";
import { useForm } from "./use-form";
import { useLeaveGuard } from "./use-leave-guard";

/** The steps of first setup or, given the current budget, of a replay. */
export function useSetupForm(today: Day, current?: BudgetWithHistory) {
  const copy = useCopy();
  const [opening] = useState(() => openingValues(current));
  const draft = useDraft(opening);
  const [index, setIndex] = useState(0);
  const { values } = draft;
  const step = STEPS[index] ?? "shares";

  const previewOf = (given: SetupValues) =>
    attempt(() => {
      const plan = readPlan(given, index, today, current);
      const moment = previewMoment(today);
      return current
        ? preview(current, (b, at) => changePlan(b, plan, at), today)
        : settle(startBudget("preview", plan, moment), moment);
    });
  const previewed = previewOf(values);
  const form = useForm(previewed.refusal);
  const leave = useLeaveGuard(current !== undefined && draft.isEdited);

  const save = async () => {
    const plan = readPlan(values, index, today, current);
    if (!current) return actions.startBudget(plan);
    await actions.changePlan(plan);
    leave();
    actions.showToast({ message: copy.settings.planSaved });
  };
  const goTo = (next: number, changes: Partial<SetupValues> = {}) => {
    form.reset();
    draft.set(changes);
    setIndex(next);
  };
  const answered = () => ({
    ...sharesAfter(values, recommendShares(values.answers)),
    hasAnswered: true,
  });

  return {
    step,
    index,
    draft,
    form,
    /** The amounts hold even while the shares do not add up. */
    planned:
      previewed.value ?? previewOf({ ...values, shares: opening.shares }).value,
    next: () =>
      form.submit(() =>
        step === "shares"
          ? save()
          : goTo(index + 1, step === "questions" ? answered() : {})
      ),
    skip: () =>
      goTo(index + 1, {
        ...sharesAfter(values, opening.shares),
        hasAnswered: false,
      }),
    back: index > 0 ? () => goTo(index - 1) : undefined,
  };
}

export type SetupForm = ReturnType<typeof useSetupForm>;
