import { addExpense } from "@/lib/engine/entries/expenses";
import { closeOutlook, closePeriod } from "@/lib/engine/periods/closing";
import { digestOf } from "@/lib/engine/periods/history";
import { startBudget } from "@/lib/engine/periods/plan";
import { settle } from "@/lib/engine/periods/settle";

// Builds test data through the engine, as the app would.

export const MONDAY = "2027-01-04";
export const EVEN = { weekdayWeight: 1, weekendWeight: 1 };
export const WEEKEND_HEAVY = { weekdayWeight: 1, weekendWeight: 1.5 };

export const on = (today) => ({ today, now: `${today}T03:00:00.000Z` });

let lastId = 0;
export const nextId = () => `id${++lastId}`;

/** Unless told otherwise: 100,000 over ten even days, so 10,000 a day. */
export function started({ today = MONDAY, ...plan } = {}) {
  const budget = startBudget(
    nextId(),
    {
      startBalance: 100_000,
      nextIncomeDate: "2027-01-14",
      weights: EVEN,
      ...plan,
    },
    on(today)
  );
  return { ...settle(budget, on(today)), history: [], closed: [] };
}

export const expenseInput = (date, amount, rest = {}) => ({
  id: nextId(),
  date,
  amount,
  category: "food",
  method: "check",
  ...rest,
});

/** Records an expense; `today` is the day it is entered on. */
export function spend(budget, date, amount, { today = date, ...rest } = {}) {
  const input = expenseInput(date, amount, rest);
  return settle(addExpense(budget, input, on(today)), on(today));
}

/** The Income sheet's input, with its suggestions where none is given. */
export function closeInput(budget, today, { arrivedOn = today, ...rest } = {}) {
  const outlook = closeOutlook(budget, arrivedOn, today);
  return {
    periodId: budget.open.period.id,
    newPeriodId: nextId(),
    actualIncome: 100_000,
    arrivedOn,
    nextIncomeDate: outlook.suggestedNextDate,
    savingsGoal: outlook.suggestedGoal,
    ...rest,
  };
}

export function closed(budget, today, choices = {}) {
  const input = closeInput(budget, today, choices);
  const { justClosed, ...next } = closePeriod(budget, input, on(today));
  return {
    ...settle(next, on(today)),
    history: [...budget.history, digestOf(justClosed)],
    closed: [...budget.closed, justClosed],
  };
}
