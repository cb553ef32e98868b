import type { ReactElement } from "react";

import { useCopy } from "@/hooks/use-copy";
import { daysBetween } from "@/lib/engine/basics/days";
import type { Day, DayRange, Rhythm } from "@/types";
import { isDay } from "@/types/values";

import { PickerField } from "./picker-field";

interface IncomeDateFieldProps {
  today: Day;
  rhythm: Rhythm;
  value: Day;
  range: DayRange;
  onChange(value: Day): void;
  error?: string;
  testID: string;
}

export function IncomeDateField({
  today,
  rhythm,
  ...field
}: IncomeDateFieldProps): ReactElement {
  const copy = useCopy();
  const { value } = field;
  const hint =
    isDay(value) && value > today
      ? copy.daysAway(copy.dates.withWeekday(value), daysBetween(today, value))
      : undefined;
  const label =
    rhythm === "varies" ? copy.schedule.lastUntil : copy.nextIncomeDate;
  return <PickerField {...field} mode="date" label={label} hint={hint} />;
}
