import { addBill } from "@/lib/engine/bills/bills";
import { addExpense } from "@/lib/engine/entries/expenses";
import { addReceipt } from "@/lib/engine/entries/receipts";
import { closePeriod, undoClose } from "@/lib/engine/periods/closing";
import { digestOf } from "@/lib/engine/periods/history";
import { changePlan, startBudget } from "@/lib/engine/periods/plan";
import { applyChange, settle } from "@/lib/engine/periods/settle";

// Builds test data through the engine, as the app would.

export const MONDAY = "2027-01-04";
export const EVEN = { weekdayWeight: 1, weekendWeight: 1 };
export const WEEKEND_HEAVY = { weekdayWeight: 1, weekendWeight: 1.5 };

export const on = (today) => ({ today, now: `${today}T03:00:00.000Z` });

let lastId = 0;
/** As with real ids, one garbled character cannot turn one into another. */
export const nextId = () => `id${++lastId}-${lastId}`;

/** Unless told otherwise: 100,000 over ten even days, so 10,000 a day. */
export function started({ today = MONDAY, ...plan } = {}) {
  const first = {
    startBalance: 100_000,
    nextIncomeDate: "2027-01-14",
    weights: EVEN,
    ...plan,
  };
  const budget = startBudget(nextId(), first, on(today));
  return { ...settle(budget, on(today)), history: [], closed: [] };
}

/** Makes a change on a day, and keeps the closed periods as a store would. */
export function changed(budget, today, change) {
  const { justClosed, justReopened, ...next } = applyChange(
    budget,
    change,
    on(today)
  );
  if (!justClosed && !justReopened) return next;
  const closed = justClosed
    ? [...budget.closed, justClosed]
    : budget.closed.slice(0, -1);
  const history = justClosed
    ? [...budget.history, digestOf(justClosed)]
    : budget.history.slice(0, -1);
  return { ...next, closed, history };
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
  return changed(budget, today, (b, at) => addExpense(b, input, at));
}

/** From "once", "monthly", "quarterly", "yearly" or a number of instalments. */
export const repeatOf = (name) =>
  typeof name === "number"
    ? { everyMonths: 1, instalments: name }
    : {
        monthly: { everyMonths: 1 },
        quarterly: { everyMonths: 3 },
        yearly: { everyMonths: 12 },
      }[name];

export function billed(
  budget,
  date,
  amount,
  { today = MONDAY, repeat = "monthly", ...rest } = {}
) {
  const input = expenseInput(date, amount, {
    category: "living",
    repeat: repeatOf(repeat),
    ...rest,
  });
  return changed(budget, today, (b, at) => addBill(b, input, at));
}

export function received(budget, date, amount, { today = date, ...rest } = {}) {
  const input = {
    id: nextId(),
    kind: rest.expenseId ? "refund" : "income",
    date,
    amount,
    ...rest,
  };
  return changed(budget, today, (b, at) => addReceipt(b, input, at));
}

export const replanned = (budget, plan, today = MONDAY) =>
  changed(budget, today, (b, at) => changePlan(b, plan, at));

/** The payday form's input. Whatever else is given is a choice of the user's. */
export const closeInput = (
  budget,
  today,
  { arrivedOn = today, actualIncome = 100_000, ...choices } = {}
) => ({
  periodId: budget.open.period.id,
  newPeriodId: nextId(),
  actualIncome,
  arrivedOn,
  choices,
});

export const closed = (budget, today, given = {}) =>
  changed(budget, today, (b, at) =>
    closePeriod(b, closeInput(b, today, given), at)
  );

export const reopened = (budget, today) =>
  changed(budget, today, (b, at) => undoClose(b, budget.closed.at(-1), at));
