import { useState } from "react";

import { navigationRef, returnToToday } from "@/app/navigation/navigation-ref";
import { attempt } from "@/lib/engine/basics/refusal";
import { previewClose } from "@/lib/engine/periods/close-preview";
import {
  closeOutlook,
  suggestArrival,
  suggestIncome,
  type CloseInput,
} from "@/lib/engine/periods/closing";
import { isIncomeDue } from "@/lib/engine/periods/period";
import { goalValues, readGoal } from "@/lib/input/goal-values";
import { readAmount } from "@/lib/input/read-amount";
import { newId } from "@/lib/new-id";
import { actions, useAppStore } from "@/lib/store";

import { previewMoment, useBudget } from "./use-budget";
import { useCopy } from "./use-copy";
import { useDraft } from "./use-draft";
import { useForm } from "./use-form";
import { useLeaveGuard } from "./use-leave-guard";

export function usePaydayForm() {
  const copy = useCopy();
  const { budget, today } = useBudget();
  const { period } = budget.open;
  const isDue = isIncomeDue(period, today);
  const [newPeriodId] = useState(newId);
  const undone = useAppStore(({ undoneClose }) =>
    undoneClose?.id === period.id && undoneClose.nextIncomeDate <= today
      ? undoneClose
      : undefined
  );

  const income = useDraft({
    amount: String(undone?.actualIncome ?? suggestIncome(budget) ?? ""),
    arrivedOn: undone?.nextIncomeDate ?? suggestArrival(period, today),
  });
  const { arrivedOn } = income.values;
  const outlook =
    attempt(() => closeOutlook(budget, arrivedOn, today)).value ??
    closeOutlook(budget, suggestArrival(period, today), today);

  // These follow the arrival day until the user sets them.
  const suggested = {
    ...outlook.suggestedGoal,
    nextIncomeDate: outlook.suggestedNextDate,
  };
  const opening = { ...suggested, ...undone?.closeChoices };
  const plan = useDraft({
    ...goalValues(opening),
    nextIncomeDate: opening.nextIncomeDate,
    makesUsual: opening.makesUsual ?? false,
  });
  const isOwnDate = plan.values.nextIncomeDate !== suggested.nextIncomeDate;

  const readInput = (): CloseInput => {
    const actualIncome = readAmount("amount", income.values.amount);
    const given = {
      ...readGoal(plan.values),
      nextIncomeDate: plan.values.nextIncomeDate,
    };
    const own = Object.entries(given).filter(
      ([name, value]) => value !== suggested[name as keyof typeof given]
    );
    const choices = {
      ...Object.fromEntries(own),
      makesUsual: (isOwnDate && plan.values.makesUsual) || undefined,
    };
    return {
      periodId: period.id,
      newPeriodId,
      actualIncome,
      arrivedOn,
      choices,
    };
  };
  const previewed = attempt(() =>
    previewClose(budget, readInput(), previewMoment(today))
  );
  const form = useForm(previewed.refusal);
  const leave = useLeaveGuard(!isDue && (income.isEdited || plan.isEdited));

  const close = () =>
    form.submit(async () => {
      await actions.closePeriod(readInput());
      leave(returnToToday);
      navigationRef.navigate("Report", { periodId: period.id, isFresh: true });
    });

  const postpone = () =>
    form.run(async () => {
      await actions.postponeIncome();
      leave(returnToToday);
      actions.showToast({ message: copy.period.postponed });
    });

  const recordAsExtra = () => {
    leave(returnToToday);
    navigationRef.navigate("Entry", {
      type: "received",
      // The usual pay was only a suggestion, and this money is not it.
      amount: income.isEdited ? income.values.amount : "",
    });
  };

  return {
    isDue,
    income,
    plan,
    isOwnDate,
    form,
    outlook,
    opening: previewed.value,
    close,
    postpone,
    recordAsExtra,
  };
}

export type PaydayForm = ReturnType<typeof usePaydayForm>;
