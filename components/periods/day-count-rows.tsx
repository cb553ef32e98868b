import type { ReactElement } from "react";

import { ValueRow } from "@/components/ui/value-row";
import { useCopy } from "@/hooks/use-copy";
import type { DayCounts } from "@/lib/engine/summaries/calendar";

interface DayCountRowsProps {
  counts: DayCounts;
  /** The start of its test ids. */
  name: string;
}

export function DayCountRows({
  counts,
  name,
}: DayCountRowsProps): ReactElement {
  const copy = useCopy();
  return (
    <>
      <ValueRow
        label={copy.daysWithinLimit}
        value={copy.outOf(counts.withinLimit, counts.withLimit)}
        testID={`${name}-days-within`}
      />
      <ValueRow
        label={copy.noSpendDays}
        value={String(counts.noSpend)}
        testID={`${name}-no-spend`}
      />
    </>
  );
}
