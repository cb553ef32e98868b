import type { ReactElement } from "react";

import { AmountField } from "@/components/form/amount-field";
import { ChoiceChips, SwitchRow } from "@/components/form/choices";
import { FooterFigures, FormScreen } from "@/components/form/form-screen";
import { PickerField } from "@/components/form/picker-field";
import {
  GoalFields,
  IncomeDateField,
  MakeUsualSwitch,
  RhythmChips,
} from "@/components/form/plan-fields";
import { Stepper } from "@/components/form/stepper";
import { TextField } from "@/components/form/text-field";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { LAST_DAY_OF_MONTH } from "@/constants/bounds";
import { useBudget, useToday } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { type Form, useScreenForm } from "@/hooks/use-form";
import { listDays, weekOf } from "@/lib/engine/basics/dates";
import { incomeDateRange, usualPay } from "@/lib/engine/periods/payday";
import {
  changePlan,
  sampleLimits,
  type SampleLimits,
} from "@/lib/engine/periods/plan";
import {
  canMakeUsual,
  type PlanValues,
  planValues,
  readPlanChange,
} from "@/lib/input/plan-values";
import { actions } from "@/lib/store";
import { isDay } from "@/types/fields";

export function PlanScreen(): ReactElement {
  const copy = useCopy();
  const text = copy.settings;
  const { budget, today } = useBudget();
  const form = useScreenForm({
    defaults: (edits: Partial<PlanValues>) => planValues(budget, edits),
    change: (values, before, at) =>
      changePlan(before, readPlanChange(values, before.open.period), at),
    onSaved: () => actions.showToast({ message: text.planSaved }),
  });
  return (
    <FormScreen
      form={form}
      testID="plan-save"
      note={
        <PlanPreview
          now={sampleLimits(budget, today)}
          after={form.after && sampleLimits(form.after, today)}
        />
      }
    >
      <ScheduleCard form={form} />
      <TitledCard icon="piggy-bank" title={copy.savingsGoal}>
        <GoalFields form={form} name="plan" />
      </TitledCard>
      <TitledCard icon="scale-balance" title={text.weights}>
        {(["weekdayWeight", "weekendWeight"] as const).map((name) => (
          <TextField
            key={name}
            label={text[name]}
            keyboardType="decimal-pad"
            {...form.field(name)}
            testID={`plan-${name}`}
          />
        ))}
        <AppText kind="caption">{text.weightsHint}</AppText>
        <SwitchRow
          label={text.holidaysAsWeekend}
          {...form.field("holidaysAsWeekend")}
          testID="plan-holidays"
        />
      </TitledCard>
    </FormScreen>
  );
}

const SAMPLES = ["today", "weekday", "weekend"] as const;

interface PlanPreviewProps {
  now: SampleLimits;
  /** Missing while the form cannot be saved. */
  after?: SampleLimits;
}

function PlanPreview({ now, after }: PlanPreviewProps): ReactElement {
  const copy = useCopy();
  const text = copy.settings;
  const money = useMoney();
  const figures = SAMPLES.map((name) => {
    const limit = after?.[name];
    return {
      label: text.samples[name],
      value: limit === undefined ? copy.noAmount : money.won(limit),
      color:
        limit !== undefined && limit !== now[name]
          ? ("primary" as const)
          : undefined,
      testID: `plan-preview-${name}`,
    };
  });
  return (
    <>
      <FooterFigures figures={figures} />
      {after?.isEmpty && (
        <Notice tone="warning" text={text.limitsOfZero} testID="plan-warning" />
      )}
      {!after?.isEmpty &&
        now.today !== undefined &&
        after?.today !== now.today && (
          <AppText kind="caption" testID="plan-preview-now">
            {text.limitNow(money.won(now.today))}
          </AppText>
        )}
    </>
  );
}

interface ScheduleCardProps {
  form: Form<PlanValues>;
}

function ScheduleCard({ form }: ScheduleCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.schedule;
  const money = useMoney();
  const usual =
    form.after?.open.period.keptFor && usualPay(form.after.open.period);
  const { budget, today } = useBudget();
  const { rhythm, makesUsual } = form.values;
  const offersUsual = canMakeUsual(form.values, budget.open.period);

  return (
    <TitledCard icon="calendar-clock" title={text.title}>
      <IncomeDateField
        form={form}
        rhythm={rhythm}
        range={incomeDateRange(today, today, rhythm)}
        testID="plan-income-date"
      />
      {offersUsual && (
        <MakeUsualSwitch
          {...form.field("makesUsual")}
          testID="plan-make-usual"
        />
      )}
      <RhythmChips {...form.field("rhythm")} />
      {!(offersUsual && makesUsual) && <UsualPayday form={form} />}
      {rhythm !== "varies" && (
        <AmountField
          label={copy.setup.income}
          hint={usual ? text.countsOn(money.won(usual)) : undefined}
          {...form.field("expectedIncome")}
          testID="plan-expected-income"
        />
      )}
      {rhythm !== "varies" && (
        <SwitchRow
          label={text.businessDayBefore}
          {...form.field("businessDayBefore")}
          testID="plan-business-day"
        />
      )}
    </TitledCard>
  );
}

function UsualPayday({ form }: ScheduleCardProps): ReactElement | null {
  const { dates, schedule: text } = useCopy();
  const today = useToday();
  const { rhythm, usualPayDate } = form.values;
  switch (rhythm) {
    case "monthly":
      return (
        <Stepper
          label={text.usualDayOfMonth}
          {...form.field("payday")}
          min={1}
          max={LAST_DAY_OF_MONTH}
          testID="plan-payday"
        />
      );
    case "weekly":
      return (
        <ChoiceChips
          label={text.usualWeekday}
          columns={4}
          {...form.field("usualPayDate")}
          choices={listDays(
            weekOf(isDay(usualPayDate) ? usualPayDate : today)
          ).map((value, weekday) => ({
            value,
            title: dates.weekday(value),
            testID: `plan-weekday-${weekday}`,
          }))}
        />
      );
    case "fortnightly":
      return (
        <PickerField
          mode="date"
          label={text.usualDate}
          {...form.field("usualPayDate")}
          error={form.errorFor("payday")}
          testID="plan-usual-date"
        />
      );
    case "varies":
      return null;
  }
}
