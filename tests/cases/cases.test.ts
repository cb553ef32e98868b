import { expect, test } from "@jest/globals";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { perCategory } from "@/lib/engine/basics/money";
import { recommendShares } from "@/lib/engine/categories/coach";
import {
  DEFAULT_SHARES,
  newCategoryBudgets,
} from "@/lib/engine/categories/shares";
import { standings } from "@/lib/engine/categories/standings";
import { planDays } from "@/lib/engine/limits/daily-limits";
import { closePeriod } from "@/lib/engine/periods/closing";
import { digestOf } from "@/lib/engine/periods/history";
import { remaining } from "@/lib/engine/periods/period";
import { summariseMonth } from "@/lib/engine/summaries/month-summary";
import { closeInput, EVEN, on } from "@/tests/support/budgets";

const casesIn = (name) =>
  JSON.parse(readFileSync(join(__dirname, `${name}.json`), "utf8"));

const ledgerOf = ({
  period,
  expenses = [],
  transfers = [],
  dayLimits = [],
  shares,
}) => ({
  period: { id: "p", startBalance: 0, savingsGoal: 0, ...period },
  receipts: [],
  expenses: expenses.map((each, index) => ({
    id: `e${index}`,
    category: "food",
    method: "cash",
    ...each,
  })),
  transfers,
  dayLimits,
  categoryBudgets: shares
    ? Object.entries(shares).map(([category, share]) => ({ category, share }))
    : newCategoryBudgets("p", DEFAULT_SHARES),
});

test.each(casesIn("daily-limits"))("daily limits: $name", (given) => {
  const { weekdayWeight, weekendWeight, today, expected } = given;
  const budget = {
    settings: { weekdayWeight, weekendWeight },
    open: ledgerOf(given),
  };
  expect({
    remaining: remaining(budget.open),
    limits: planDays(budget, today).map(({ limit }) => limit),
  }).toEqual(expected);
});

test.each(casesIn("coach"))("coach: $name", ({ answers, expected }) => {
  const records = newCategoryBudgets("p", recommendShares(answers));
  expect(Object.fromEntries(records.map((r) => [r.category, r.share]))).toEqual(
    expected
  );
});

test.each(casesIn("categories"))("categories: $name", (given) => {
  const all = standings(ledgerOf(given));
  expect(
    perCategory((name) => ({ limit: all[name].limit, spent: all[name].spent }))
  ).toEqual(given.expected);
});

test.each(casesIn("closing"))("closing: $name", (given) => {
  const { arrivedOn, actualIncome, keptBefore, expected } = given;
  const today = given.today ?? arrivedOn;
  const budget = {
    settings: EVEN,
    open: ledgerOf(given),
    billSeries: [],
    waitingBills: [],
    history: [{ period: { savingsGoal: keptBefore }, savedVsPlan: 0 }],
  };
  const input = closeInput(budget, today, { arrivedOn, actualIncome });
  const { justClosed, open } = closePeriod(budget, input, on(today));
  const { plannedSpend, actualSpend, savedVsPlan, goalMet } = justClosed.report;
  expect({
    plannedSpend,
    actualSpend,
    savedVsPlan,
    goalMet,
    movedExpenses: open.expenses.length,
    newStartBalance: open.period.startBalance,
    suggestedGoal: open.period.savingsGoal,
  }).toEqual(expected);
});

test.each(casesIn("months"))(
  "months: $name",
  ({ month, periods, expenses, expected }) => {
    const closed = periods.map((period, index) =>
      ledgerOf({
        period,
        expenses: expenses.filter((each) => each.period === index),
      })
    );
    const open = closed.pop();
    const budget = { settings: EVEN, open, history: closed.map(digestOf) };
    const summary = summariseMonth(
      budget,
      closed,
      month,
      open.period.startDate
    );
    expect(summary).toMatchObject(expected);
  }
);
