import { compareDates, isWithin } from "@/lib/engine/basics/days";
import { totalOf } from "@/lib/engine/basics/money";
import type { Category, Day, DayRange, Expense, Ledger, Method } from "@/types";

export interface ExpenseFilter {
  category?: Category;
  method?: Method;
  range?: DayRange;
}

export interface DayGroup {
  date: Day;
  total: number;
  expenses: Expense[];
}

export function findExpenses(
  ledgers: readonly Ledger[],
  { category, method, range }: ExpenseFilter
): Expense[] {
  return ledgers.flatMap(({ expenses }) =>
    expenses.filter(
      (expense) =>
        (!category || expense.category === category) &&
        (!method || expense.method === method) &&
        (!range || isWithin(expense.date, range))
    )
  );
}

/** Reversed first, so that the later of two made at one instant leads. */
export const newestFirst = (expenses: readonly Expense[]): Expense[] =>
  [...expenses]
    .reverse()
    .sort(
      (a, b) =>
        compareDates(b.date, a.date) || compareDates(b.createdAt, a.createdAt)
    );

export const expensesOn = (ledgers: readonly Ledger[], day: Day): Expense[] =>
  newestFirst(findExpenses(ledgers, { range: { first: day, last: day } }));

export function groupByDay(expenses: readonly Expense[]): DayGroup[] {
  const days = new Map<Day, Expense[]>();
  for (const expense of newestFirst(expenses)) {
    const group = days.get(expense.date);
    if (group) group.push(expense);
    else days.set(expense.date, [expense]);
  }
  return [...days].map(([date, group]) => ({
    date,
    total: totalOf(group),
    expenses: group,
  }));
}
