import { useEffect, useState } from "react";

import { actions, useAppStore } from "@/lib/store";
import type { ClosedLedger, PeriodDigest } from "@/types";

export interface ClosedLedgers {
  /** Missing until all have been read. */
  ledgers?: ClosedLedger[];
  failure?: unknown;
}

/** Reads closed periods on demand, and no others. */
export function useClosedLedgers(wanted: PeriodDigest[]): ClosedLedgers {
  const known = useAppStore((state) => state.closedLedgers);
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
