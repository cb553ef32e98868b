import { Fragment, type ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { ValueRow } from "@/components/ui/value-row";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { periodSpan } from "@/lib/engine/periods/period";
import type { CalendarDay, DayPart } from "@/lib/engine/summaries/calendar";

import { marksOf } from "./day-marks";
import { MarksKey } from "./marks-key";

interface DayCardProps {
  day: CalendarDay;
}

export function DayCard({ day }: DayCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.calendar;
  const { date, parts } = day;
  const marks = marksOf(day);
  return (
    <TitledCard
      icon="calendar-today"
      title={copy.dates.withWeekday(date)}
      testID="day-card"
    >
      {marks.length > 0 && <MarksKey marks={marks} />}
      {parts.length === 0 && (
        <AppText color={palette.muted}>{text.outside}</AppText>
      )}
      {parts.map((part) => (
        <Fragment key={part.period.id}>
          {parts.length > 1 && (
            <AppText kind="strong">
              {copy.dates.range(periodSpan(part.period))}
            </AppText>
          )}
          <PartRows part={part} isAhead={day.verdict === "projected"} />
        </Fragment>
      ))}
    </TitledCard>
  );
}

interface PartRowsProps {
  part: DayPart;
  isAhead: boolean;
}

function PartRows({ part, isAhead }: PartRowsProps): ReactElement {
  const copy = useCopy();
  const text = copy.calendar;
  const money = useMoney();
  const { limit, spent, left, bills } = part;
  return (
    <>
      <ValueRow
        label={isAhead ? text.projectedLimit : copy.limit}
        value={limit === undefined ? text.noLimit : money.won(limit)}
        testID="day-limit"
      />
      {!isAhead && (
        <ValueRow
          label={copy.spent}
          value={money.won(spent)}
          testID="day-spent"
        />
      )}
      {!isAhead && left !== undefined && (
        <ValueRow
          isTotal
          label={text.difference}
          value={
            left < 0 ? money.leftOrOver(left) : text.underBy(money.won(left))
          }
          color={left < 0 ? palette.red : palette.green}
          testID="day-difference"
        />
      )}
      {bills > 0 && <ValueRow label={text.bills} value={money.won(bills)} />}
    </>
  );
}
