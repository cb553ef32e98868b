import { useEffect, type ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { EffectLine } from "@/components/expenses/effect-line";
import { AmountField } from "@/components/form/amount-field";
import { ChoiceChips } from "@/components/form/choice-chips";
import {
  categoryChoices,
  methodChoices,
} from "@/components/form/common-choices";
import { FormFooter } from "@/components/form/form-footer";
import { PickerField } from "@/components/form/picker-field";
import { SwitchRow } from "@/components/form/switch-row";
import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { CardStack } from "@/components/ui/card-stack";
import { Screen } from "@/components/ui/screen";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useExpenseForm } from "@/hooks/use-expense-form";
import { actions } from "@/lib/store";

export function EntryScreen({ route }: ScreenProps<"Entry">): ReactElement {
  const copy = useCopy();
  const text = copy.expense;
  const { expense, category } = route.params;
  const { draft, form, error, effect, dateRange, isForcedBill, save, remove } =
    useExpenseForm(expense, category);
  const { values } = draft;
  useEffect(() => actions.showToast(undefined), []);

  return (
    <Screen
      footer={
        <FormFooter
          error={error}
          note={effect && <EffectLine effect={effect} />}
        >
          {expense && (
            <Button
              look="outlined"
              accent={palette.red}
              title={text.deleteYes}
              label={text.delete}
              onPress={() => void remove(expense)}
              testID="expense-delete"
            />
          )}
          <Button
            grows
            title={copy.save}
            isBusy={form.isBusy}
            onPress={save}
            testID="expense-save"
          />
        </FormFooter>
      }
    >
      <CardStack>
        <TitledCard icon="cash" title={text.amount}>
          <AmountField
            autoFocus
            hidesLabel
            label={text.amount}
            value={values.amount}
            onChangeText={(amount) => draft.set({ amount })}
            onSubmitEditing={save}
            error={form.errorFor("amount")}
            testID="expense-amount"
          />
          <ChoiceChips
            label={text.category}
            columns={3}
            choices={categoryChoices("expense-category", copy)}
            value={values.category}
            onChange={(chosen) => draft.set({ category: chosen })}
          />
          <ChoiceChips
            label={text.method}
            columns={3}
            choices={methodChoices("expense-method", copy)}
            value={values.method}
            onChange={(method) => draft.set({ method })}
          />
        </TitledCard>
        <TitledCard icon="information" title={text.details}>
          <PickerField
            mode="date"
            label={text.date}
            value={values.date}
            range={dateRange}
            onChange={(date) => draft.set({ date })}
            error={form.errorFor("date")}
            testID="expense-date"
          />
          <TextField
            label={text.memo}
            value={values.memo}
            onChangeText={(memo) => draft.set({ memo })}
            error={form.errorFor("memo")}
            testID="expense-memo"
          />
          <SwitchRow
            label={text.fixed}
            hint={isForcedBill ? text.fixedAhead : text.fixedHint}
            value={values.fixed || isForcedBill}
            disabled={isForcedBill}
            onChange={(fixed) => draft.set({ fixed })}
            testID="expense-fixed"
          />
        </TitledCard>
      </CardStack>
    </Screen>
  );
}
