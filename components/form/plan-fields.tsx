import type { ReactElement } from "react";

import { RHYTHMS } from "@/constants/categories";
import { useToday } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import type { Bound, Form } from "@/hooks/use-form";
import { daysBetween } from "@/lib/engine/basics/dates";
import { planToday } from "@/lib/engine/limits/daily-limits";
import {
  lastingUntil,
  suggestFirstIncomeDate,
} from "@/lib/engine/periods/payday";
import type { GoalValues } from "@/lib/input/plan-values";
import type { Day, DayRange, Rhythm } from "@/types";
import { isDay } from "@/types/fields";

import { AmountField } from "./amount-field";
import { ChoiceChips, SwitchRow } from "./choices";
import { PickerField } from "./picker-field";

interface IncomeDateFieldProps {
  form: Pick<
    Form<{ nextIncomeDate?: Day }>,
    "values" | "set" | "after" | "afterWith" | "errorFor"
  >;
  rhythm: Rhythm;
  range: DayRange;
  testID: string;
}

/** The next payday or, where pay varies, how long the money must last, with each choice's daily figure. */
export function IncomeDateField({
  form,
  rhythm,
  range,
  testID,
}: IncomeDateFieldProps): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  const today = useToday();
  const varies = rhythm === "varies";
  const field = {
    label: varies ? copy.schedule.lastUntil : copy.nextIncomeDate,
    value:
      form.values.nextIncomeDate ??
      form.after?.open.period.nextIncomeDate ??
      suggestFirstIncomeDate(today, rhythm),
    onChange: (nextIncomeDate: Day) => form.set({ nextIncomeDate }),
  };
  const choices = (varies ? [1, 2, 3] : []).flatMap((months) => {
    const value = lastingUntil(today, months);
    const after = form.afterWith({ nextIncomeDate: value });
    const detail =
      after &&
      copy.schedule.perDay(money.won(planToday(after, today)?.limit ?? 0));
    return value <= range.last
      ? {
          value,
          title: copy.schedule.months(months),
          detail,
          testID: `last-${months}`,
        }
      : [];
  });
  const { value } = field;
  const hint =
    isDay(value) && value > today
      ? copy.daysAway(copy.dates.withWeekday(value), daysBetween(today, value))
      : undefined;
  return (
    <>
      {varies && (
        <ChoiceChips {...field} columns={choices.length} choices={choices} />
      )}
      <PickerField
        {...field}
        mode="date"
        hidesLabel={varies}
        hint={hint}
        range={range}
        error={form.errorFor("nextIncomeDate")}
        testID={testID}
      />
    </>
  );
}

export function MakeUsualSwitch(
  row: Bound<boolean> & { testID: string }
): ReactElement {
  const text = useCopy().schedule;
  return (
    <SwitchRow
      {...row}
      label={text.makeUsual}
      hint={row.value ? undefined : text.oneOff}
    />
  );
}

export function RhythmChips(chips: Bound<Rhythm>): ReactElement {
  const text = useCopy().schedule;
  return (
    <ChoiceChips
      {...chips}
      label={text.question}
      columns={2}
      choices={RHYTHMS.map((value) => ({
        value,
        title: text.rhythms[value],
        testID: `pay-${value}`,
      }))}
    />
  );
}

interface GoalFieldsProps {
  form: { field(name: keyof GoalValues): Bound<string> };
  /** The start of its test ids. */
  name: string;
}

/** The two parts of a savings goal, wherever it is edited. */
export function GoalFields({ form, name }: GoalFieldsProps): ReactElement {
  const text = useCopy().savings;
  return (
    <>
      <AmountField
        label={text.toSave}
        {...form.field("toSave")}
        testID={`${name}-goal`}
      />
      <AmountField
        label={text.savedSoFar}
        hint={text.savedSoFarHint}
        {...form.field("savedSoFar")}
        testID={`${name}-saved`}
      />
    </>
  );
}
