import { attempt } from "@/lib/engine/basics/refusal";
import {
  changePlan,
  sampleLimits,
  type PlanChange,
} from "@/lib/engine/periods/plan";
import { readGoal } from "@/lib/input/read-amount";
import { readWeight } from "@/lib/input/read-weight";
import { actions } from "@/lib/store";

import { previewMoment, useBudget } from "./use-budget";
import { useCopy } from "./use-copy";
import { useDraft } from "./use-draft";
import { useForm } from "./use-form";
import { useLeaveGuard } from "./use-leave-guard";

export function usePlanForm() {
  const copy = useCopy();
  const { budget, today } = useBudget();
  const { settings, open } = budget;
  const draft = useDraft({
    weekdayWeight: String(settings.weekdayWeight),
    weekendWeight: String(settings.weekendWeight),
    savingsGoal: String(open.period.savingsGoal),
    nextIncomeDate: open.period.nextIncomeDate,
  });
  const { values } = draft;

  const readChange = (): PlanChange => ({
    weights: {
      weekdayWeight: readWeight("weekdayWeight", values.weekdayWeight),
      weekendWeight: readWeight("weekendWeight", values.weekendWeight),
    },
    savingsGoal: readGoal(values.savingsGoal),
    nextIncomeDate: values.nextIncomeDate,
  });
  const preview = attempt(() =>
    sampleLimits(changePlan(budget, readChange(), previewMoment(today)), today)
  );
  const form = useForm(preview.refusal);
  const leave = useLeaveGuard(draft.isEdited);

  const save = () =>
    form.submit(async () => {
      await actions.changePlan(readChange());
      leave();
      actions.showToast({ message: copy.settings.planSaved });
    });

  return {
    today,
    draft,
    form,
    limitsNow: sampleLimits(budget, today),
    limitsAfter: preview.value,
    save,
  };
}
