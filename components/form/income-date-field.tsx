import type { ReactElement } from "react";

import { useCopy } from "@/hooks/use-copy";
import { daysBetween, isDay } from "@/lib/engine/basics/days";
import { incomeDateRange } from "@/lib/engine/periods/payday";
import type { Day, DayRange } from "@/types";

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
  const copy = useCopy();
  const { value } = field;
  const hint =
    isDay(value) && value > today
      ? copy.daysAway(copy.dates.withWeekday(value), daysBetween(today, value))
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
