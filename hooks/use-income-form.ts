import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { attempt } from "@/lib/engine/basics/refusal";
import { planToday } from "@/lib/engine/limits/daily-limits";
import {
  arrivalRange,
  closeOutlook,
  closePeriod,
  goalParts,
  lowerGoal,
  suggestArrival,
  type CloseInput,
} from "@/lib/engine/periods/closing";
import { remaining } from "@/lib/engine/periods/period";
import { readAmount, readGoal } from "@/lib/input/read-amount";
import { newId } from "@/lib/new-id";
import { actions } from "@/lib/store";

import { previewMoment, useBudget } from "./use-budget";
import { useCopy } from "./use-copy";
import { useDraft } from "./use-draft";
import { useForm } from "./use-form";
import { useTask } from "./use-task";

export function useIncomeForm() {
  const copy = useCopy();
  const navigation = useNavigation();
  const { budget, today } = useBudget();
  const { period } = budget.open;
  const [newPeriodId] = useState(newId);

  const income = useDraft({
    amount: String(period.expectedIncome ?? ""),
    arrivedOn: suggestArrival(period, today),
  });
  const { arrivedOn } = income.values;
  const outlook =
    attempt(() => closeOutlook(budget, arrivedOn, today)).value ??
    closeOutlook(budget, suggestArrival(period, today), today);
  // These two follow the arrival day until the user sets them.
  const plan = useDraft({
    nextIncomeDate: outlook.suggestedNextDate,
    savingsGoal: String(outlook.suggestedGoal),
  });

  const readInput = (): CloseInput => ({
    periodId: period.id,
    newPeriodId,
    actualIncome: readAmount("amount", income.values.amount),
    arrivedOn,
    nextIncomeDate: plan.values.nextIncomeDate,
    savingsGoal: readGoal(plan.values.savingsGoal),
  });
  const preview = attempt(() => {
    const input = readInput();
    const next = closePeriod(budget, input, previewMoment(today));
    const isEmpty = remaining(next.open) <= 0;
    return {
      oldGoal: period.savingsGoal,
      leftOver: outlook.leftOver,
      income: input.actualIncome,
      startBalance: next.open.period.startBalance,
      limit: planToday(next, today)?.limit ?? 0,
      startsToday: arrivedOn === today,
      isEmpty,
      lowerGoal: isEmpty ? lowerGoal(next.open, outlook.savedSoFar) : undefined,
    };
  });
  const form = useForm(preview.refusal);
  const postponement = useTask();

  const close = () =>
    form.submit(async () => {
      await actions.closePeriod(readInput());
      navigation.reset({
        index: 1,
        routes: [
          { name: "Tabs" },
          { name: "Report", params: { periodId: period.id, isFresh: true } },
        ],
      });
    });

  const postpone = () =>
    postponement.run(async () => {
      await actions.postponeIncome();

      actions.showToast({ message: copy.period.postponed });
    });

  return {
    income,
    plan,
    form,
    error: postponement.error ?? form.error,
    outlook,
    arrivalRange: arrivalRange(period, today),
    goalParts: attempt(() =>
      goalParts(readGoal(plan.values.savingsGoal), outlook.savedSoFar)
    ).value,
    opening: preview.value,
    close,
    postpone,
  };
}

export type NewPeriodPreview = NonNullable<
  ReturnType<typeof useIncomeForm>["opening"]
>;
