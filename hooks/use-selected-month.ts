import { useState } from "react";

import { earlier, later } from "@/lib/engine/days";
import type { MonthSpan } from "@/lib/engine/history";
import { monthOf } from "@/lib/engine/months";
import type { Day, Month } from "@/types";

/** Follows today until the user picks a month, and stays within the span. */
export function useSelectedMonth(
  span: MonthSpan,
  today: Day
): [Month, (month: Month) => void] {
  const [picked, setPicked] = useState<Month>();
  const month = later(span.first, earlier(span.last, picked ?? monthOf(today)));
  return [
    month,
    (next) => setPicked(next === monthOf(today) ? undefined : next),
  ];
}
