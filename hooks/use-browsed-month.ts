import { useState } from "react";

import { earlier, later } from "@/lib/engine/basics/days";
import { monthOf } from "@/lib/engine/basics/months";
import { closedWithin, type MonthSpan } from "@/lib/engine/periods/history";
import type { IndexEntry } from "@/lib/storage/stored-format";
import { actions } from "@/lib/store";
import type { Day, DayRange, Month } from "@/types";

import { useClosedLedgers, type ClosedLedgers } from "./use-closed-ledgers";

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
