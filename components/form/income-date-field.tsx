import type { ReactElement } from "react";

import { copy } from "@/constants/copy";
import { daysBetween, isDay, type DayRange } from "@/lib/engine/basics/days";
import { incomeDateRange } from "@/lib/engine/periods/payday";
import { weekdayAndDate } from "@/lib/format/dates";
import type { Day } from "@/types";

import { PickerField } from "./picker-field";

interface IncomeDateFieldProps {
  today: Day;
  value: Day;
  onChange(value: Day): void;
  range?: DayRange;
  error?: string;
  testID: string;
}

export function IncomeDateField({
  today,
  range = incomeDateRange(today),
  ...field
}: IncomeDateFieldProps): ReactElement {
  const { value } = field;
  const hint =
    isDay(value) && value > today
      ? copy.daysAway(weekdayAndDate(value), daysBetween(today, value))
      : undefined;
  return (
    <PickerField
      {...field}
      mode="date"
      label={copy.nextIncomeDate}
      range={range}
      hint={hint}
    />
  );
}
