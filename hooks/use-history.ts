import { useEffect, useState } from "react";

import { earlier, later, monthOf } from "@/lib/engine/basics/dates";
import { closedWithin, type MonthSpan } from "@/lib/engine/periods/history";
import type { IndexEntry } from "@/lib/storage/stored-format";
import { actions, useAppStore } from "@/lib/store";
import type { ClosedLedger, Day, DayRange, Month } from "@/types";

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

interface BrowsedMonth {
  month: Month;
  closed: ClosedLedgers;
  select(month: Month): void;
}

/**
 * A month of the span, with the closed periods within `rangeOf` it. It follows
 * today until the user picks another, and stays on show while the next is read.
 */
export function useBrowsedMonth(
  history: IndexEntry[],
  span: MonthSpan,
  today: Day,
  rangeOf: (month: Month) => DayRange
): BrowsedMonth {
  const [picked, setPicked] = useState<Month>();
  const thisMonth = monthOf(today);
  const month = later(span.first, earlier(span.last, picked ?? thisMonth));
  const periodsOf = (of: Month) => closedWithin(history, rangeOf(of));
  return {
    month,
    closed: useClosedLedgers(periodsOf(month)),
    select: (next) =>
      void actions
        .loadClosed(periodsOf(next))
        .then(() => setPicked(next === thisMonth ? undefined : next)),
  };
}
