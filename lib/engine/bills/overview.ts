import { addDays } from "@/lib/engine/basics/days";
import { sumBy, totalOf } from "@/lib/engine/basics/money";
import { oldestFirst } from "@/lib/engine/entries/lists";
import { scheduleOf } from "@/lib/engine/periods/payday";
import { datedAfter, isBill } from "@/lib/engine/periods/period";
import type { Budget, Day, Expense } from "@/types";

import { DAYS_OF_NOTICE } from "./place-bills";
import { amountOfOccurrence } from "./series";

export interface BillsOverview {
  /** Each oldest first. */
  paid: Expense[];
  toCome: Expense[];
  waiting: Expense[];
  next?: Expense;
  /** What the bills that still repeat take in a month. */
  monthlyTotal: number;
  /** Bills after this period and within a month, where pay is not monthly. */
  waitingSoon: number;
}

export function billsOverview(budget: Budget, today: Day): BillsOverview {
  const bills = oldestFirst(
    budget.open.expenses.filter((each) => isBill(each, today))
  );
  const toCome = datedAfter(today, bills);
  const waiting = oldestFirst(budget.waitingBills);
  const ahead = new Set(
    [...toCome, ...waiting].map(({ seriesId }) => seriesId)
  );
  const isMonthlyPay = scheduleOf(budget.open.period).rhythm === "monthly";
  const soon = addDays(today, DAYS_OF_NOTICE);
  return {
    paid: bills.filter(({ date }) => date <= today),
    toCome,
    waiting,
    next: toCome[0] ?? waiting[0],
    monthlyTotal: sumBy(
      budget.billSeries.filter(({ id }) => ahead.has(id)),
      (series) => amountOfOccurrence(series, 2)
    ),
    waitingSoon: isMonthlyPay
      ? 0
      : totalOf(waiting.filter(({ date }) => date <= soon)),
  };
}

/** The open period's bills that could be made monthly. */
export const oneOffBills = ({ open }: Budget): Expense[] =>
  oldestFirst(
    open.expenses.filter(({ fixed, seriesId }) => fixed && !seriesId)
  );
