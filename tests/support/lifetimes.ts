import * as fc from "fast-check";

import { addDays, daysBetween, listDays } from "@/lib/engine/basics/dates";
import { sumBy } from "@/lib/engine/basics/money";
import { attempt } from "@/lib/engine/basics/refusal";
import { extrasOf } from "@/lib/engine/entries/costs";
import { deleteExpense, editExpense } from "@/lib/engine/entries/expenses";
import { matchBank } from "@/lib/engine/entries/matching";
import { refundable } from "@/lib/engine/entries/receipts";
import { arrivalRange } from "@/lib/engine/periods/closing";
import { postponeIncome } from "@/lib/engine/periods/payday";
import { heldRange } from "@/lib/engine/periods/period";
import { settle } from "@/lib/engine/periods/settle";

import { anyCategory, anyWeights } from "./arbitraries";
import {
  changed,
  closed,
  MONDAY,
  nextId,
  on,
  received,
  reopened,
  replanned,
  spend,
  started,
} from "./budgets";

const FIRST_BALANCE = 2_000_000;

const pickDay = ({ first, last }, pick) =>
  addDays(first, pick % (daysBetween(first, last) + 1));
const pickFrom = (list, pick) => list[pick % list.length];

function record(life, { amount, category, pick }, fixed) {
  const { budget, today } = life;
  const date = pickDay(heldRange(budget.open.period, today), pick);
  const id = nextId();
  life.budget = spend(budget, date, amount, { id, today, category, fixed });
  life.amounts.set(id, amount);
}

/** Each makes one change, and keeps a plain record of the money that came and went. */
const EVENTS = {
  spend: (life, event) => record(life, event, false),
  bill: (life, event) => record(life, event, true),
  edit(life, { amount, pick }) {
    const { period, expenses } = life.budget.open;
    const existing = pickFrom(expenses, pick);
    if (!existing) return;
    const date = pickDay(heldRange(period, life.today), pick);
    life.budget = changed(life.budget, life.today, (b, at) =>
      editExpense(b, { ...existing, amount, date }, at)
    );
    life.amounts.set(existing.id, amount);
  },
  delete(life, { pick }) {
    const existing = pickFrom(life.budget.open.expenses, pick);
    if (!existing) return;
    life.budget = changed(life.budget, life.today, (b) =>
      deleteExpense(b, existing.id)
    );
    life.amounts.delete(existing.id);
    life.paidBack.delete(existing.id);
  },
  receive(life, { amount, pick }) {
    const { budget, today } = life;
    const kind = pick % 2 ? "income" : "refund";
    life.budget = received(
      budget,
      pickDay(arrivalRange(budget.open.period, today), pick),
      amount,
      { today, kind }
    );
    life[kind === "income" ? "income" : "other"] += amount;
  },
  payBack(life, { amount, pick }) {
    const expense = pickFrom(
      refundable(life.budget.open, life.today, ""),
      pick
    );
    if (!expense) return;
    const part = Math.min(amount, expense.amount);
    life.budget = received(life.budget, life.today, part, {
      expenseId: expense.id,
    });
    life.paidBack.set(expense.id, (life.paidBack.get(expense.id) ?? 0) + part);
  },
  match(life, { amount }) {
    life.budget = changed(life.budget, life.today, (b, at) =>
      matchBank(b, { id: nextId(), unrecorded: amount }, at)
    );
    life.other -= amount;
  },
  plan(life, { amount, weights, pick }) {
    const change = {
      weights,
      toSave: amount,
      nextIncomeDate: addDays(life.today, pick % 62),
    };
    life.budget = replanned(life.budget, change, life.today);
  },
  notYet(life) {
    life.budget = changed(life.budget, life.today, postponeIncome);
  },
  pay(life, { income, pick }) {
    const arrivedOn = pickDay(
      arrivalRange(life.budget.open.period, life.today),
      pick
    );
    life.budget = closed(life.budget, life.today, {
      arrivedOn,
      actualIncome: income,
    });
    life.income += income;
  },
  undo(life) {
    const latest = life.budget.closed.at(-1);
    if (!latest) return;
    life.budget = reopened(life.budget, life.today);
    life.income -= latest.period.pay;
  },
};

const anyEvent = fc.record({
  kind: fc.constantFrom(
    ...Object.keys(EVENTS),
    "spend",
    "spend",
    "spend",
    "pay",
    "pay"
  ),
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

/** What the expenses that count have cost, by the life's own record. */
export function spentInLife({ budget, amounts, paidBack }) {
  const waiting = new Set(budget.waitingBills.map(({ id }) => id));
  return sumBy([...amounts], ([id, amount]) =>
    waiting.has(id) ? 0 : amount - (paidBack.get(id) ?? 0)
  );
}

const corrections = ({ closed, open }) =>
  sumBy([...closed, open], ({ receipts }) => extrasOf(receipts).corrections);

/** Lives through the events, of which some are refused, and calls `check` after each. */
export function live(events, check = () => {}, { opensDaily = false } = {}) {
  const life = {
    today: MONDAY,
    budget: started({
      startBalance: FIRST_BALANCE,
      toSave: 200_000,
      nextIncomeDate: "2027-01-25",
    }),
    firstBalance: FIRST_BALANCE,
    income: 0,
    other: 0,
    amounts: new Map(),
    paidBack: new Map(),
  };
  for (const event of events) {
    const until = addDays(life.today, event.daysLater);
    for (life.today of opensDaily
      ? listDays({ first: life.today, last: until })
      : [until]) {
      life.budget = settle(life.budget, on(life.today));
    }
    const before = corrections(life.budget);
    attempt(() => EVENTS[event.kind](life, event));
    // A match moves with the records that it covers; matches.property.test.ts checks by how much.
    if (event.kind !== "match") life.other += corrections(life.budget) - before;
    check(life, event);
  }
  return life;
}
