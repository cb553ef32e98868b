import { useEffect, type ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { ExpenseFields } from "@/components/entry/expense-fields";
import { ReceivedFields } from "@/components/entry/received-fields";
import { RecordActions } from "@/components/entry/record-actions";
import { TypeChips } from "@/components/entry/type-chips";
import { EffectLine } from "@/components/expenses/effect-line";
import { FormFooter } from "@/components/form/form-footer";
import { Button } from "@/components/ui/button";
import { CardStack } from "@/components/ui/card-stack";
import { Screen } from "@/components/ui/screen";
import { useDeferredBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useEntryForm } from "@/hooks/use-entry-form";
import { expenseDateRange } from "@/lib/engine/entries/expenses";
import { actions } from "@/lib/store";

export function EntryScreen({
  route: { params },
}: ScreenProps<"Entry">): ReactElement {
  const copy = useCopy();
  const { budget, today } = useDeferredBudget();
  const entry = useEntryForm(params);
  const { type, draft, form, effect, series, save } = entry;
  useEffect(() => actions.showToast(undefined), []);

  return (
    <Screen
      footer={
        <FormFooter
          error={form.error}
          note={
            effect && <EffectLine effect={effect} isBill={type === "bill"} />
          }
        >
          {entry.offersSpread && (
            <Button
              look="outlined"
              grows
              title={copy.expense.spread}
              onPress={() => draft.set({ type: "bill", repeat: "once" })}
              testID="expense-spread"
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
        {!params.receipt && (
          <TypeChips entry={entry} canReceive={!params.expense} />
        )}
        {type === "received" ? (
          <ReceivedFields entry={entry} />
        ) : (
          <ExpenseFields
            draft={draft}
            form={form}
            onSubmit={save}
            isBill={type === "bill"}
            canRepeat={!series}
            range={expenseDateRange(budget.open.period, today)}
          />
        )}
        <RecordActions entry={entry} start={params} />
      </CardStack>
    </Screen>
  );
}
