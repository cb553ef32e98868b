import type { ReactElement } from "react";

import { ClosedPeriodRow } from "@/components/periods/closed-period-row";
import { TitledCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { copy } from "@/constants/copy";
import { palette } from "@/constants/theme";
import type { MonthSummary } from "@/lib/engine/summaries/month-summary";
import { periodDates } from "@/lib/format/dates";

interface MonthPeriodsCardProps {
  summary: MonthSummary;
}

export function MonthPeriodsCard({
  summary: { closedPeriods, openPeriod },
}: MonthPeriodsCardProps): ReactElement | null {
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
          title={periodDates(openPeriod)}
          detail={copy.period.stillOpen}
        />
      )}
    </TitledCard>
  );
}
