import type { ReactElement } from "react";

import { Notice } from "@/components/ui/notice";
import { useCopy } from "@/hooks/use-copy";
import type { Form } from "@/hooks/use-form";
import type { GoalValues } from "@/lib/input/goal-values";

import { AmountField } from "./amount-field";

interface GoalFieldsProps {
  draft: { values: GoalValues; set(changes: Partial<GoalValues>): void };
  form: Form;
  /** The start of its test ids. */
  name: string;
}

/** The two parts of a savings goal, wherever it is edited. */
export function GoalFields({
  draft,
  form,
  name,
}: GoalFieldsProps): ReactElement {
  const text = useCopy().savings;
  return (
    <>
      <AmountField
        label={text.toSave}
        value={draft.values.toSave}
        onChangeText={(toSave) => draft.set({ toSave })}
        error={form.errorFor("toSave")}
        testID={`${name}-goal`}
      />
      <AmountField
        label={text.savedSoFar}
        hint={text.savedSoFarHint}
        value={draft.values.savedSoFar}
        onChangeText={(savedSoFar) => draft.set({ savedSoFar })}
        error={form.errorFor("savedSoFar")}
        testID={`${name}-saved`}
      />
      <Notice text={text.notAnExpense} />
    </>
  );
}
