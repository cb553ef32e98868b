import { useEffect, useState } from "react";

import type { DayRange } from "@/lib/engine/days";
import { closedWithin } from "@/lib/engine/history";
import { actions, usePaycheck } from "@/lib/store";
import type { ClosedLedger, Month, PeriodDigest } from "@/types";

export interface ClosedLedgers {
  /** Missing until all have been read. */
  ledgers?: ClosedLedger[];
  failure?: unknown;
}

/** Reads closed periods on demand, and no others. */
export function useClosedLedgers(wanted: PeriodDigest[]): ClosedLedgers {
  const known = usePaycheck((state) => state.closedLedgers);
  const [failed, setFailed] = useState<{ request: string; error: unknown }>();
  const ids = wanted.map(({ period }) => period.id);
  const ledgers = ids.flatMap((id) => known.get(id) ?? []);
  const isComplete = ledgers.length === ids.length;
  const request = JSON.stringify(ids);

  useEffect(() => {
    if (isComplete) return;
    actions
      .loadClosed(JSON.parse(request) as string[])
      .catch((error: unknown) => setFailed({ request, error }));
  }, [request, isComplete, known]);

  if (isComplete) return { ledgers };
  return { failure: failed?.request === request ? failed.error : undefined };
}

/** Keeps the last month on show while the next is read, so nothing flickers. */
export function useMonthLedgers(
  history: PeriodDigest[],
  wanted: Month,
  rangeOf: (month: Month) => DayRange
): ClosedLedgers & { month: Month } {
  const [shown, setShown] = useState(wanted);
  const next = useClosedLedgers(closedWithin(history, rangeOf(wanted)));
  const last = useClosedLedgers(closedWithin(history, rangeOf(shown)));
  const isSettled = next.ledgers !== undefined || next.failure !== undefined;
  if (isSettled && shown !== wanted) setShown(wanted);
  return isSettled ? { month: wanted, ...next } : { month: shown, ...last };
}
