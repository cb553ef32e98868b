import * as fc from "fast-check";

import { addDays, daysBetween } from "@/lib/engine/basics/days";
import { attempt } from "@/lib/engine/basics/refusal";
import {
  deleteExpense,
  editExpense,
  expenseDateRange,
} from "@/lib/engine/entries/expenses";
import { postponeIncome, postponementsLeft } from "@/lib/engine/periods/payday";
import { isIncomeDue } from "@/lib/engine/periods/period";
import { changePlan } from "@/lib/engine/periods/plan";
import { settle } from "@/lib/engine/periods/settle";

import { anyCategory, anyWeights } from "./arbitraries";
import { closed, MONDAY, on, spend, started } from "./budgets";

const FIRST_BALANCE = 2_000_000;
const KINDS = [
  "spend",
  "spend",
  "spend",
  "bill",
  "edit",
  "delete",
  "plan",
  "pay",
  "pay",
];

const anyEvent = fc.record({
  kind: fc.constantFrom(...KINDS),
  daysLater: fc.oneof(
    { weight: 12, arbitrary: fc.nat(6) },
    { weight: 1, arbitrary: fc.nat(70) }
  ),
  amount: fc.integer({ min: 1, max: 400_000 }),
  income: fc.oneof(fc.constant(0), fc.nat(3_000_000)),
  category: anyCategory,
  weights: anyWeights,
  pick: fc.nat(1_000),
});

/** More than a year of events, as a rule. */
export const anyLifetime = fc.array(anyEvent, {
  minLength: 100,
  maxLength: 130,
});

const pickDay = ({ first, last }, pick) =>
  addDays(first, pick % (daysBetween(first, last) + 1));

/**
 * Lives through the events, keeping its own plain record of what came in and
 * went out, and gives both to `check` after each one.
 */
export function live(events, check = () => {}) {
  let today = MONDAY;
  let budget = started({
    startBalance: FIRST_BALANCE,
    savingsGoal: 200_000,
    nextIncomeDate: "2027-01-25",
  });
  const record = { firstBalance: FIRST_BALANCE, income: 0, amounts: new Map() };

  for (const {
    kind,
    daysLater,
    amount,
    income,
    category,
    weights,
    pick,
  } of events) {
    today = addDays(today, daysLater);
    budget = settle(budget, on(today));
    const { period, expenses } = budget.open;
    const date = pickDay(expenseDateRange(period, today), pick);
    const existing = expenses[pick % expenses.length];
    const isDue = isIncomeDue(period, today);

    if (kind === "spend" || kind === "bill") {
      budget = spend(budget, date, amount, {
        today,
        category,
        fixed: kind === "bill",
      });
      record.amounts.set(budget.open.expenses.at(-1).id, amount);
    } else if (kind === "edit" && existing) {
      budget = editExpense(budget, { ...existing, amount, date }, on(today));
      record.amounts.set(existing.id, amount);
    } else if (kind === "delete" && existing) {
      budget = deleteExpense(budget, existing.id);
      record.amounts.delete(existing.id);
    } else if (kind === "plan") {
      const change = {
        weights,
        savingsGoal: amount,
        nextIncomeDate: addDays(today, pick % 62),
      };
      budget =
        attempt(() => changePlan(budget, change, on(today))).value ?? budget;
    } else if (
      kind === "pay" &&
      isDue &&
      pick % 2 &&
      postponementsLeft(period) > 0
    ) {
      budget = postponeIncome(budget, on(today));
    } else if (kind === "pay") {
      const arrivedOn = pickDay({ first: period.startDate, last: today }, pick);
      budget = closed(budget, today, { arrivedOn, actualIncome: income });
      record.income += income;
    }
    budget = settle(budget, on(today));
    check({ budget, today, record });
  }
  return { budget, today, record };
}
