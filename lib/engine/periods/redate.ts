import {
  addMonths,
  ANY_DAY,
  dayInMonth,
  dayOfMonth,
  daysBetween,
  earlier,
  later,
  monthOf,
} from "@/lib/engine/basics/dates";
import { Refusal } from "@/lib/engine/basics/refusal";
import { paidForId } from "@/lib/engine/entries/costs";
import type { Budget, BudgetWithHistory, Day, Expense } from "@/types";

import { withOpen } from "./period";

const DAYS_IN_MONTH = 30.44;

/**
 * For a first period that was set up under a wrong date: moves it to `clockDay`
 * by whole months, so that its bills and its payday keep their days.
 */
export function redateBudget(budget: BudgetWithHistory, clockDay: Day): Budget {
  const { period, expenses, receipts } = budget.open;
  if (budget.history.length > 0)
    throw new Refusal("form", { kind: "changedElsewhere" });
  const months = Math.round(
    daysBetween(period.startDate, clockDay) / DAYS_IN_MONTH
  );
  const moved = (day: Day) =>
    dayInMonth(addMonths(monthOf(day), months), dayOfMonth(day));
  const movedBill = (bill: Expense) => ({
    ...bill,
    date: bill.fixed ? moved(bill.date) : earlier(moved(bill.date), clockDay),
  });
  const nextIncomeDate = moved(period.nextIncomeDate);
  const schedule = {
    ...period.schedule,
    usualPayDate: moved(period.schedule.usualPayDate),
  };
  const bills = [...expenses, ...budget.waitingBills].map(movedBill);
  const dateOf = (id?: string) =>
    bills.find((each) => each.id === id)?.date ?? ANY_DAY.first;
  return {
    ...withOpen(budget, {
      period: {
        ...period,
        startDate: earlier(moved(period.startDate), clockDay),
        nextIncomeDate,
        dueOn: nextIncomeDate,
        schedule,
      },
      expenses: bills,
      receipts: receipts.map((each) => ({
        ...each,
        date: later(
          dateOf(paidForId(each)),
          earlier(moved(each.date), clockDay)
        ),
      })),
      dayLimits: [],
    }),
    waitingBills: [],
    billSeries: budget.billSeries.map((series) => ({
      ...series,
      firstMonth: addMonths(series.firstMonth, months),
    })),
  };
}
