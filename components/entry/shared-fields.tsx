import type { ReactElement, ReactNode } from "react";

import { AmountField } from "@/components/form/amount-field";
import { PickerField } from "@/components/form/picker-field";
import { TextField } from "@/components/form/text-field";
import { TitledCard } from "@/components/ui/card";
import { useCopy } from "@/hooks/use-copy";
import type { Draft } from "@/hooks/use-draft";
import type { Form } from "@/hooks/use-form";
import type { EntryValues } from "@/lib/input/entry-values";
import type { DayRange } from "@/types";

export interface EntryFieldsProps {
  draft: Draft<EntryValues>;
  form: Form;
}

interface AmountCardProps extends EntryFieldsProps {
  title: string;
  onSubmit(): void;
  children: ReactNode;
}

export function AmountCard({
  draft,
  form,
  title,
  onSubmit,
  children,
}: AmountCardProps): ReactElement {
  return (
    <TitledCard icon="cash" title={title}>
      <AmountField
        autoFocus
        hidesLabel
        label={title}
        value={draft.values.amount}
        onChangeText={(amount) => draft.set({ amount })}
        onSubmitEditing={onSubmit}
        error={form.errorFor("amount")}
        testID="expense-amount"
      />
      {children}
    </TitledCard>
  );
}

interface DetailsCardProps extends EntryFieldsProps {
  dateLabel: string;
  range: DayRange;
}

export function DetailsCard({
  draft,
  form,
  dateLabel,
  range,
}: DetailsCardProps): ReactElement {
  const text = useCopy().expense;
  return (
    <TitledCard icon="information" title={text.details}>
      <PickerField
        mode="date"
        label={dateLabel}
        value={draft.values.date}
        range={range}
        onChange={(date) => draft.set({ date })}
        error={form.errorFor("date")}
        testID="expense-date"
      />
      {/* No maxLength: it would cut a syllable that is being composed. */}
      <TextField
        label={text.memo}
        value={draft.values.memo}
        onChangeText={(memo) => draft.set({ memo })}
        error={form.errorFor("memo")}
        testID="expense-memo"
      />
    </TitledCard>
  );
}
