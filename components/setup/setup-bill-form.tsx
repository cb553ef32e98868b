import { useState, type ReactElement } from "react";

import { ExpenseFields } from "@/components/entry/expense-fields";
import { EffectLine } from "@/components/expenses/effect-line";
import { FormFooter } from "@/components/form/form-footer";
import { Button } from "@/components/ui/button";
import { CardStack } from "@/components/ui/card-stack";
import { Screen } from "@/components/ui/screen";
import { preview } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useDraft } from "@/hooks/use-draft";
import { useForm } from "@/hooks/use-form";
import { useStepBack } from "@/hooks/use-step-back";
import { attempt } from "@/lib/engine/basics/refusal";
import { addBill, type BillInput } from "@/lib/engine/bills/bills";
import { expenseDateRange } from "@/lib/engine/entries/expenses";
import { entryEffect } from "@/lib/engine/limits/entry-effect";
import { openingEntry, readBill } from "@/lib/input/entry-values";
import { newId } from "@/lib/new-id";
import { actions } from "@/lib/store";
import type { Budget, Day } from "@/types";

interface SetupBillFormProps {
  /** The budget that setup would start, with the bills added so far. */
  planned: Budget;
  today: Day;
  /** Without a bill if the user goes back. */
  onDone(bill?: BillInput): void;
}

/** The bill form, before there is a budget to save it to. */
export function SetupBillForm({
  planned,
  today,
  onDone,
}: SetupBillFormProps): ReactElement {
  const copy = useCopy();
  const [id] = useState(newId);
  const draft = useDraft(
    openingEntry({ type: "bill", repeat: "monthly" }, today, {
      category: "living",
      method: "check",
    })
  );
  const effect = attempt(() => {
    const bill = readBill(id, draft.values);
    const after = preview(
      { ...planned, history: [] },
      (b, at) => addBill(b, bill, at),
      today
    );
    return entryEffect(planned, after, today, id);
  });
  const form = useForm(effect.refusal);
  const save = () => form.submit(() => onDone(readBill(id, draft.values)));
  useStepBack(async () => {
    if (!draft.isEdited || (await actions.confirm(copy.discard))) onDone();
  });

  return (
    <Screen
      footer={
        <FormFooter
          error={form.error}
          note={effect.value && <EffectLine effect={effect.value} isBill />}
        >
          <Button
            grows
            title={copy.bills.add}
            onPress={save}
            testID="expense-save"
          />
        </FormFooter>
      }
    >
      <CardStack>
        <ExpenseFields
          draft={draft}
          form={form}
          onSubmit={save}
          isBill
          canRepeat
          range={expenseDateRange(planned.open.period, today)}
        />
      </CardStack>
    </Screen>
  );
}
