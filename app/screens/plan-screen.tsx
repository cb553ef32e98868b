import type { ReactElement } from "react";

import { FormFooter } from "@/components/form/form-footer";
import { GoalFields } from "@/components/form/goal-fields";
import { TextField } from "@/components/form/text-field";
import { PlanPreview } from "@/components/settings/plan-preview";
import { ScheduleCard } from "@/components/settings/schedule-card";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { CardStack } from "@/components/ui/card-stack";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useCopy } from "@/hooks/use-copy";
import { usePlanForm } from "@/hooks/use-plan-form";

export function PlanScreen(): ReactElement {
  const copy = useCopy();
  const text = copy.settings;
  const plan = usePlanForm();
  const { draft, form } = plan;
  return (
    <Screen
      footer={
        <FormFooter
          error={form.error}
          note={<PlanPreview now={plan.limitsNow} after={plan.limitsAfter} />}
        >
          <Button
            grows
            title={copy.save}
            isBusy={form.isBusy}
            onPress={plan.save}
            testID="plan-save"
          />
        </FormFooter>
      }
    >
      <CardStack>
        <ScheduleCard plan={plan} />
        <TitledCard icon="piggy-bank" title={copy.savingsGoal}>
          <GoalFields draft={draft} form={form} name="plan" />
        </TitledCard>
        <TitledCard icon="scale-balance" title={text.weights}>
          {(["weekdayWeight", "weekendWeight"] as const).map((name) => (
            <TextField
              key={name}
              label={text[name]}
              keyboardType="decimal-pad"
              value={draft.values[name]}
              onChangeText={(weight) => draft.set({ [name]: weight })}
              error={form.errorFor(name)}
              testID={`plan-${name}`}
            />
          ))}
          <AppText kind="caption">{text.weightsHint}</AppText>
        </TitledCard>
        <Notice text={text.pastStays} />
      </CardStack>
    </Screen>
  );
}
