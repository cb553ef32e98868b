import type { ReactElement } from "react";

import { ChoiceChips } from "@/components/form/choice-chips";
import { IncomeDateField } from "@/components/form/income-date-field";
import { MakeUsualSwitch } from "@/components/form/make-usual-switch";
import { PickerField } from "@/components/form/picker-field";
import { RhythmChips } from "@/components/form/rhythm-chips";
import { Stepper } from "@/components/form/stepper";
import { SwitchRow } from "@/components/form/switch-row";
import { TitledCard } from "@/components/ui/card";
import { LAST_DAY_OF_MONTH } from "@/constants/bounds";
import { useCopy } from "@/hooks/use-copy";
import type { PlanForm } from "@/hooks/use-plan-form";
import { listDays, weekOf } from "@/lib/engine/basics/days";
import { incomeDateRange, usualOn } from "@/lib/engine/periods/payday";
import type { Day, Rhythm } from "@/types";
import { isDay } from "@/types/values";

interface ScheduleCardProps {
  plan: PlanForm;
}

export function ScheduleCard({ plan }: ScheduleCardProps): ReactElement {
  const text = useCopy().schedule;
  const { today, draft, form } = plan;
  const { rhythm, nextIncomeDate, fridayBefore } = draft.values;
  // A new rhythm starts from the next income date, as at setup.
  const setRhythm = (chosen: Rhythm) =>
    chosen !== rhythm &&
    draft.set({
      rhythm: chosen,
      ...(isDay(nextIncomeDate) && usualOn(nextIncomeDate)),
    });

  return (
    <TitledCard icon="calendar-clock" title={text.title}>
      <IncomeDateField
        today={today}
        rhythm={rhythm}
        value={nextIncomeDate}
        range={incomeDateRange(today, today, rhythm)}
        onChange={(date) => draft.set({ nextIncomeDate: date })}
        error={form.errorFor("nextIncomeDate")}
        testID="plan-income-date"
      />
      {plan.canMakeUsual && (
        <MakeUsualSwitch
          value={plan.makesUsual}
          onChange={(makesUsual) => draft.set({ makesUsual })}
          testID="plan-make-usual"
        />
      )}
      <RhythmChips value={rhythm} onChange={setRhythm} />
      {!plan.makesUsual && <UsualPayday plan={plan} />}
      {rhythm !== "varies" && (
        <SwitchRow
          label={text.fridayBefore}
          hint={text.fromNextPeriod}
          value={fridayBefore}
          onChange={(on) => draft.set({ fridayBefore: on })}
          testID="plan-friday"
        />
      )}
    </TitledCard>
  );
}

function UsualPayday({
  plan: { today, draft, form },
}: ScheduleCardProps): ReactElement | null {
  const { dates, schedule: text } = useCopy();
  const { rhythm, payday, usualPayDate } = draft.values;
  const setDate = (date: Day) => draft.set({ usualPayDate: date });
  const error = form.errorFor("payday");
  switch (rhythm) {
    case "monthly":
      return (
        <Stepper
          label={text.usualDayOfMonth}
          value={payday}
          min={1}
          max={LAST_DAY_OF_MONTH}
          onChange={(day) => draft.set({ payday: day })}
          error={error}
          testID="plan-payday"
        />
      );
    case "weekly":
      return (
        <ChoiceChips
          label={text.usualWeekday}
          columns={4}
          value={usualPayDate}
          onChange={setDate}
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
          value={usualPayDate}
          onChange={setDate}
          error={error}
          testID="plan-usual-date"
        />
      );
    case "varies":
      return null;
  }
}
