import { useEffect } from "react";

import type { IndexEntry } from "@/lib/storage/stored-format";
import { actions, useAppStore } from "@/lib/store";
import type { ClosedLedger } from "@/types";

export interface ClosedLedgers {
  /** Those that could be read, oldest first. */
  ledgers: ClosedLedger[];
  unreadable: IndexEntry[];
  isLoading: boolean;
}

/** Reads closed periods on demand, and no others. */
export function useClosedLedgers(wanted: readonly IndexEntry[]): ClosedLedgers {
  const known = useAppStore((state) => state.closedByKey);
  const isLoading = wanted.some(({ key }) => !known.has(key));
  useEffect(() => {
    if (isLoading) void actions.loadClosed(wanted);
  }, [isLoading, wanted]);

  return {
    ledgers: wanted.flatMap(({ key }) => known.get(key) ?? []),
    unreadable: wanted.filter(({ key }) => known.get(key) === null),
    isLoading,
  };
}

/** Whether a total worked out from them would be the true one. */
export const isComplete = ({ isLoading, unreadable }: ClosedLedgers): boolean =>
  !isLoading && unreadable.length === 0;
