import type { ReactElement } from "react";

import { ChoiceChips } from "@/components/form/choice-chips";
import {
  categoryChoices,
  methodChoices,
} from "@/components/form/common-choices";
import { Stepper } from "@/components/form/stepper";
import { TitledCard } from "@/components/ui/card";
import { MAX_INSTALMENTS, MIN_INSTALMENTS } from "@/constants/bounds";
import { useCopy } from "@/hooks/use-copy";
import type { DayRange } from "@/types";

import {
  AmountCard,
  DetailsCard,
  type EntryFieldsProps,
} from "./shared-fields";

const REPEATS = ["once", "monthly", "instalments"] as const;

interface ExpenseFieldsProps extends EntryFieldsProps {
  isBill: boolean;
  /** False for an occurrence, whose series is set already. */
  canRepeat: boolean;
  range: DayRange;
  onSubmit(): void;
}

export function ExpenseFields({
  isBill,
  canRepeat,
  range,
  onSubmit,
  ...fields
}: ExpenseFieldsProps): ReactElement {
  const copy = useCopy();
  const text = copy.expense;
  const { draft, form } = fields;
  const { values } = draft;
  const asksRepeat = isBill && canRepeat;
  const repeat = asksRepeat ? values.repeat : "once";
  // A bill's day and name matter more than these, so there they come last.
  const choicesComeLast = values.type === "bill";
  const choices = (
    <>
      <ChoiceChips
        label={text.category}
        columns={3}
        choices={categoryChoices("expense-category", copy)}
        value={values.category}
        onChange={(category) => draft.set({ category })}
      />
      <ChoiceChips
        label={text.method}
        columns={3}
        choices={methodChoices("expense-method", copy)}
        value={values.method}
        onChange={(method) => draft.set({ method })}
      />
    </>
  );
  return (
    <>
      <AmountCard
        {...fields}
        title={repeat === "instalments" ? copy.bills.total : text.amount}
        onSubmit={onSubmit}
      >
        {asksRepeat && (
          <ChoiceChips
            label={copy.bills.howOften}
            columns={3}
            choices={REPEATS.map((value) => ({
              value,
              title: copy.bills.repeats[value],
              testID: `repeat-${value}`,
            }))}
            value={repeat}
            onChange={(chosen) => draft.set({ repeat: chosen })}
          />
        )}
        {repeat === "instalments" && (
          <Stepper
            label={copy.bills.months}
            value={values.months}
            min={MIN_INSTALMENTS}
            max={MAX_INSTALMENTS}
            onChange={(months) => draft.set({ months })}
            error={form.errorFor("instalments")}
            testID="repeat-months"
          />
        )}
        {!choicesComeLast && choices}
      </AmountCard>
      <DetailsCard
        {...fields}
        dateLabel={repeat === "once" ? text.date : copy.bills.firstDate}
        range={range}
      />
      {choicesComeLast && (
        <TitledCard icon="shape" title={text.sorting}>
          {choices}
        </TitledCard>
      )}
    </>
  );
}
