import type { ReactElement } from "react";

import { ChoiceChips, type Choice } from "@/components/form/choice-chips";
import { useToday } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import type { EntryForm } from "@/hooks/use-entry-form";
import { mustBeBill } from "@/lib/engine/periods/period";
import type { EntryValues } from "@/lib/input/entry-values";

interface TypeChipsProps {
  entry: EntryForm;
  /** An expense that is being edited cannot become money received. */
  canReceive: boolean;
}

export function TypeChips({
  entry: { type, draft },
  canReceive,
}: TypeChipsProps): ReactElement {
  const text = useCopy().expense;
  const isAhead = mustBeBill(draft.values.date, useToday());
  const choices: Choice<EntryValues["type"]>[] = [
    {
      value: "spent",
      title: text.types.spent,
      icon: "arrow-up",
      disabled: isAhead,
      testID: "entry-spent",
    },
    {
      value: "bill",
      title: text.types.bill,
      icon: "pin",
      testID: "entry-bill",
    },
    {
      value: "received",
      title: text.types.received,
      icon: "arrow-down",
      testID: "entry-received",
    },
  ];
  const billHint = isAhead ? text.billAhead : text.billHint;
  return (
    <ChoiceChips
      label={text.type}
      hidesLabel
      hint={type === "bill" ? billHint : undefined}
      columns={3}
      choices={canReceive ? choices : choices.slice(0, -1)}
      value={type}
      onChange={(chosen) => draft.set({ type: chosen })}
    />
  );
}
