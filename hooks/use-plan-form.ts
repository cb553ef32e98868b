import { attempt } from "@/lib/engine/basics/refusal";
import { scheduleOf } from "@/lib/engine/periods/payday";
import {
  changePlan,
  sampleLimits,
  type PlanChange,
} from "@/lib/engine/periods/plan";
import { goalParts } from "@/lib/engine/periods/savings";
import { goalValues, readGoal } from "@/lib/input/goal-values";
import { readWeight } from "@/lib/input/read-weight";
import { actions } from "@/lib/store";

import { preview, useBudget } from "./use-budget";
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
    ...goalValues(goalParts(budget)),
    ...scheduleOf(open.period),
    nextIncomeDate: open.period.nextIncomeDate,
    makesUsual: false,
  });
  const { values } = draft;
  const { rhythm, payday, usualPayDate, fridayBefore, nextIncomeDate } = values;
  const canMakeUsual =
    nextIncomeDate !== open.period.nextIncomeDate && rhythm !== "varies";
  const makesUsual = canMakeUsual && values.makesUsual;

  const readChange = (): PlanChange => ({
    weights: {
      weekdayWeight: readWeight("weekdayWeight", values.weekdayWeight),
      weekendWeight: readWeight("weekendWeight", values.weekendWeight),
    },
    ...readGoal(values),
    schedule: { rhythm, payday, usualPayDate, fridayBefore },
    nextIncomeDate,
    makesUsual,
  });
  const after = attempt(() =>
    preview(budget, (b, at) => changePlan(b, readChange(), at), today)
  );
  const form = useForm(after.refusal);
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
    canMakeUsual,
    makesUsual,
    limitsNow: sampleLimits(budget, today),
    limitsAfter: after.value && sampleLimits(after.value, today),
    save,
  };
}

export type PlanForm = ReturnType<typeof usePlanForm>;
