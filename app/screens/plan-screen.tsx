import type { ReactElement } from "react";

import { AmountField } from "@/components/form/amount-field";
import { FormFooter } from "@/components/form/form-footer";
import { IncomeDateField } from "@/components/form/income-date-field";
import { TextField } from "@/components/form/text-field";
import { PlanPreviewCard } from "@/components/settings/plan-preview-card";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { CardStack } from "@/components/ui/card-stack";
import { Screen } from "@/components/ui/screen";
import { useCopy } from "@/hooks/use-copy";
import { usePlanForm } from "@/hooks/use-plan-form";

export function PlanScreen(): ReactElement {
  const copy = useCopy();
  const text = copy.settings;
  const { today, draft, form, limitsNow, limitsAfter, save } = usePlanForm();
  const { values } = draft;
  return (
    <Screen
      footer={
        <FormFooter error={form.error}>
          <Button
            grows
            title={copy.save}
            isBusy={form.isBusy}
            onPress={save}
            testID="plan-save"
          />
        </FormFooter>
      }
    >
      <CardStack>
        <PlanPreviewCard now={limitsNow} after={limitsAfter} />
        <TitledCard icon="scale-balance" title={text.weights}>
          {(["weekdayWeight", "weekendWeight"] as const).map((name) => (
            <TextField
              key={name}
              label={text[name]}
              keyboardType="decimal-pad"
              value={values[name]}
              onChangeText={(weight) => draft.set({ [name]: weight })}
              error={form.errorFor(name)}
              testID={`plan-${name}`}
            />
          ))}
          <AppText kind="caption">{text.weightsHint}</AppText>
        </TitledCard>
        <TitledCard icon="piggy-bank" title={text.thisPeriod}>
          <AmountField
            label={copy.savingsGoal}
            value={values.savingsGoal}
            onChangeText={(savingsGoal) => draft.set({ savingsGoal })}
            error={form.errorFor("savingsGoal")}
            testID="plan-goal"
          />
          <IncomeDateField
            today={today}
            value={values.nextIncomeDate}
            onChange={(nextIncomeDate) => draft.set({ nextIncomeDate })}
            error={form.errorFor("nextIncomeDate")}
            testID="plan-income-date"
          />
        </TitledCard>
      </CardStack>
    </Screen>
  );
}
