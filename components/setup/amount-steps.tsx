import type { ReactElement } from "react";

import { AmountField } from "@/components/form/amount-field";
import { GoalFields } from "@/components/form/goal-fields";
import { IncomeDateField } from "@/components/form/income-date-field";
import { RhythmChips } from "@/components/form/rhythm-chips";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { ValueRow } from "@/components/ui/value-row";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { SetupForm } from "@/hooks/use-setup-form";
import { incomeDateRange } from "@/lib/engine/periods/payday";
import { spendable } from "@/lib/engine/periods/period";
import { incomeDateOf } from "@/lib/input/setup-values";
import type { Day } from "@/types";

export interface StepProps {
  setup: SetupForm;
  today: Day;
  /** The open period's first day, in a replay. */
  startedOn?: Day;
}

export function BalanceStep({ setup, startedOn }: StepProps): ReactElement {
  const copy = useCopy();
  const text = copy.setup;
  const { draft, form } = setup;
  return (
    <TitledCard
      icon="wallet"
      title={startedOn ? text.replayBalanceTitle : text.balanceTitle}
    >
      <AmountField
        label={
          startedOn ? text.balanceOn(copy.dates.full(startedOn)) : text.balance
        }
        hint={startedOn ? text.replayBalanceHint : text.balanceHint}
        allowsMinus={startedOn !== undefined}
        value={draft.values.balance}
        onChangeText={(balance) => draft.set({ balance })}
        onSubmitEditing={setup.next}
        error={form.errorFor("startBalance")}
        testID="setup-balance"
      />
    </TitledCard>
  );
}

export function DateStep({ setup, today, startedOn }: StepProps): ReactElement {
  const text = useCopy().setup;
  const { draft, form } = setup;
  const { rhythm } = draft.values;
  return (
    <TitledCard icon="calendar-clock" title={text.dateTitle}>
      {!startedOn && (
        <RhythmChips
          value={rhythm}
          onChange={(chosen) => draft.set({ rhythm: chosen })}
        />
      )}
      <IncomeDateField
        today={today}
        rhythm={rhythm}
        value={incomeDateOf(draft.values, today)}
        range={incomeDateRange(today, today, startedOn ? rhythm : undefined)}
        onChange={(date) => draft.set({ date })}
        error={form.errorFor("nextIncomeDate")}
        testID="setup-income-date"
      />
      <AppText kind="caption">{text.dateHint}</AppText>
    </TitledCard>
  );
}

export function IncomeStep({ setup }: StepProps): ReactElement {
  const text = useCopy().setup;
  const { draft, form } = setup;
  return (
    <TitledCard icon="cash-plus" title={text.incomeTitle}>
      <AmountField
        autoFocus
        label={text.income}
        hint={text.incomeHint}
        value={draft.values.income}
        onChangeText={(income) => draft.set({ income })}
        onSubmitEditing={setup.next}
        error={form.errorFor("expectedIncome")}
        testID="setup-expected-income"
      />
    </TitledCard>
  );
}

export function GoalStep({ setup }: StepProps): ReactElement {
  const text = useCopy().setup;
  const money = useMoney();
  const { draft, form, planned } = setup;
  return (
    <TitledCard icon="piggy-bank" title={text.goalTitle}>
      <AppText kind="caption">{text.goalHint}</AppText>
      <GoalFields draft={draft} form={form} name="setup" />
      {planned && (
        <ValueRow
          isTotal
          label={text.toSpend}
          value={money.won(spendable(planned.open))}
        />
      )}
    </TitledCard>
  );
}
