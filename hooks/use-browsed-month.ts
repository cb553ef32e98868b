import { useState } from "react";

import { earlier, later } from "@/lib/engine/basics/days";
import { monthOf } from "@/lib/engine/basics/months";
import { closedWithin, type MonthSpan } from "@/lib/engine/periods/history";
import type { Day, DayRange, Month, PeriodDigest } from "@/types";

import { useClosedLedgers, type ClosedLedgers } from "./use-closed-ledgers";

interface BrowsedMonth extends ClosedLedgers {
  month: Month;
  select(month: Month): void;
}

/**
 * A month of the span, with the closed periods within `rangeOf` it. It follows
 * today until the user picks another, and stays on show while the next is read.
 */
export function useBrowsedMonth(
  history: PeriodDigest[],
  span: MonthSpan,
  today: Day,
  rangeOf: (month: Month) => DayRange
): BrowsedMonth {
  const [picked, setPicked] = useState<Month>();
  const thisMonth = monthOf(today);
  const wanted = later(span.first, earlier(span.last, picked ?? thisMonth));
  const select = (month: Month) =>
    setPicked(month === thisMonth ? undefined : month);

  const [shown, setShown] = useState(wanted);
  const next = useClosedLedgers(closedWithin(history, rangeOf(wanted)));
  const isSettled = next.ledgers !== undefined || next.failure !== undefined;
  const isWaiting = !isSettled && shown !== wanted;
  const last = useClosedLedgers(
    isWaiting ? closedWithin(history, rangeOf(shown)) : []
  );
  if (isSettled && shown !== wanted) setShown(wanted);

  return isWaiting
    ? { month: shown, select, ...last }
    : { month: wanted, select, ...next };
}
