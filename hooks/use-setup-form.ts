import { useState } from "react";

import { earlier } from "@/lib/engine/basics/dates";
import { recommendShares, type Shares } from "@/lib/engine/categories/shares";
import { changePlan, startBudget } from "@/lib/engine/periods/plan";
import { makeLast } from "@/lib/engine/periods/varying-pay";
import {
  openingValues,
  readPlan,
  type SetupValues,
  sharesAfter,
  type Step,
  stepsFor,
} from "@/lib/input/setup-values";
import { newId } from "@/lib/new-id";
import { actions } from "@/lib/store";
import type { Budget, BudgetWithHistory, Day, Moment } from "@/types";

import { useToday } from "./use-budget";
import { useCopy } from "./use-copy";
import { useScreenForm } from "./use-form";

/** The steps of first setup or, given the current budget, of a replay. */
export function useSetupForm(current?: BudgetWithHistory) {
  const copy = useCopy();
  const clockDay = useToday();
  // The day on which the balance was given, so that midnight refuses no date that was entered.
  const [begunOn, setBegunOn] = useState<Day>();
  const today = earlier(clockDay, begunOn ?? clockDay);
  const [id] = useState(newId);
  const [defaults] = useState(() => openingValues(current));
  const [step, setStep] = useState<Step>("balance");
  function change(values: SetupValues, before: Budget, moment: Moment) {
    const at = current
      ? moment
      : { ...moment, today: earlier(today, moment.today) };
    const plan = readPlan(values, step, at.today, current);
    if (current) return changePlan(before, plan, at);
    const picked =
      values.rhythm === "varies" ? values.nextIncomeDate : plan.nextIncomeDate;
    return makeLast(
      step === "balance" ? plan.nextIncomeDate : picked,
      at.today,
      at,
      (nextIncomeDate) => startBudget(id, { ...plan, nextIncomeDate }, at)
    );
  }
  const form = useScreenForm({
    defaults,
    change,
    commit: current ? actions.commit : actions.start,
    guards: () => current !== undefined,
    onSaved: () =>
      current && actions.showToast({ message: copy.settings.planSaved }),
  });
  const { values } = form;
  const steps = stepsFor(values.rhythm, current !== undefined);
  const index = steps.indexOf(step);
  const setIndex = (next: number) => setStep(steps[next] ?? step);

  function leaveQuestions(shares: Shares, hasAnswered: boolean) {
    form.set({ ...sharesAfter(values, shares), hasAnswered });
    setIndex(index + 1);
  }
  function next() {
    if (step === "shares") return form.save();
    if (!form.check()) return;
    if (!current) setBegunOn(today);
    if (step === "questions")
      leaveQuestions(recommendShares(values.answers), true);
    else setIndex(index + 1);
  }
  return {
    step,
    index,
    stepCount: steps.length,
    today,
    /** The open period's first day, in a replay. */
    startedOn: current?.open.period.startDate,
    form,
    /** The amounts hold even while the shares do not add up. */
    planned: form.after ?? form.afterWith({ shares: defaults.shares }),
    next,
    skip: () => leaveQuestions(defaults.shares, false),
    back: index > 0 ? () => setIndex(index - 1) : undefined,
  };
}

export interface StepProps {
  setup: ReturnType<typeof useSetupForm>;
}
