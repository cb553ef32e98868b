import type { ReactElement } from "react";

import { DayCountRows } from "@/components/periods/day-count-rows";
import { TitledCard } from "@/components/ui/card";
import { ValueRow } from "@/components/ui/value-row";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import type { MonthSummary } from "@/lib/engine/summaries/month-summary";

interface DayByDayCardProps {
  summary: MonthSummary;
}

export function DayByDayCard({ summary }: DayByDayCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.flow;
  const money = useMoney();
  return (
    <TitledCard icon="calendar-check" title={text.habits}>
      <ValueRow
        label={copy.bills.title}
        value={money.won(summary.bills)}
        testID="month-bills"
      />
      <ValueRow
        label={text.dayToDay}
        value={money.won(summary.dayToDay)}
        testID="month-day-to-day"
      />
      <ValueRow
        label={text.dailyAverage}
        value={money.won(summary.dailyAverage)}
        testID="month-average"
      />
      <DayCountRows counts={summary.days} name="month" />
    </TitledCard>
  );
}
