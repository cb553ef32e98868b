import { earlier, later } from "@/lib/engine/basics/days";
import { sumBy, totalOf } from "@/lib/engine/basics/money";
import { addMonths, listMonths } from "@/lib/engine/basics/months";
import { digestOf, monthsWithData } from "@/lib/engine/periods/history";
import type { BudgetWithHistory, Day, Month } from "@/types";

import { paysIn } from "./month-summary";

export interface TrendMonth {
  month: Month;
  income: number;
  spent: number;
}

/**
 * Up to `length` months around the selected one, from the digests alone.
 * Windows are counted back from the last month, so that selecting a month
 * that is on show does not move the others.
 */
export function monthTrend(
  budget: BudgetWithHistory,
  selected: Month,
  length: number,
  today: Day
): TrendMonth[] {
  const span = monthsWithData(budget, today);
  let start = addMonths(span.last, 1 - length);
  while (start > selected) start = addMonths(start, -length);
  const last = earlier(span.last, addMonths(start, length - 1));
  const first = later(span.first, start);

  const digests = [...budget.history, digestOf(budget.open)];
  return listMonths(first, length)
    .filter((month) => month <= last)
    .map((month) => ({
      month,
      income:
        totalOf(paysIn(budget.history, month)) +
        sumBy(
          digests,
          ({ extraIncomeByMonth }) => extraIncomeByMonth?.[month] ?? 0
        ),
      spent: sumBy(digests, ({ spentByMonth }) => spentByMonth[month] ?? 0),
    }));
}
