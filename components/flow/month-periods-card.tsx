import type { ReactElement } from "react";

import { ClosedPeriodRow } from "@/components/periods/closed-period-row";
import { TitledCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { periodSpan } from "@/lib/engine/periods/period";
import type { MonthSummary } from "@/lib/engine/summaries/month-summary";

interface MonthPeriodsCardProps {
  summary: MonthSummary;
}

export function MonthPeriodsCard({
  summary: { closedPeriods, openPeriod },
}: MonthPeriodsCardProps): ReactElement | null {
  const copy = useCopy();
  if (closedPeriods.length === 0 && !openPeriod) return null;
  return (
    <TitledCard icon="history" title={copy.flow.periods}>
      {closedPeriods.map((digest) => (
        <ClosedPeriodRow key={digest.period.id} digest={digest} isBare />
      ))}
      {openPeriod && (
        <ListRow
          isBare
          icon="progress-clock"
          color={palette.blue}
          title={copy.dates.range(periodSpan(openPeriod))}
          detail={copy.period.stillOpen}
        />
      )}
    </TitledCard>
  );
}
