import { readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "@jest/globals";

import { CATEGORIES } from "@/constants/categories";
import { unflattenPeriod } from "@/lib/backup/flat-period";
import { listDays } from "@/lib/engine/basics/dates";
import { holidayOn } from "@/lib/engine/basics/holidays";
import { perCategory } from "@/lib/engine/basics/money";
import {
  DEFAULT_SHARES,
  recommendShares,
} from "@/lib/engine/categories/shares";
import { standings } from "@/lib/engine/categories/standings";
import { planDays } from "@/lib/engine/limits/daily-limits";
import { closePeriod } from "@/lib/engine/periods/closing";
import { digestOf } from "@/lib/engine/periods/history";
import { remaining } from "@/lib/engine/periods/period";
import { buildReport } from "@/lib/engine/periods/report";
import { summariseMonth } from "@/lib/engine/summaries/month-summary";
import { closeInput, EVEN, on } from "@/tests/support/budgets";
import {
  emptyLists,
  lastingLists,
  mapValues,
  periodLists,
} from "@/types/lists";

const casesIn = (name) =>
  JSON.parse(readFileSync(join(__dirname, `${name}.json`), "utf8"));

const ledgerOf = (
  { period, expenses = [], transfers = [], dayLimits = [], shares },
  before
) => ({
  ...emptyLists(periodLists),
  period: unflattenPeriod(
    { id: "p", status: "open", startBalance: 0, savingsGoal: 0, ...period },
    CATEGORIES.map((category) => ({
      category,
      share: shares?.[category] ?? DEFAULT_SHARES[category] / 100,
    })),
    before
  ),
  expenses: expenses.map((each, index) => ({
    id: `e${index}`,
    category: "food",
    method: "cash",
    ...each,
  })),
  transfers,
  dayLimits,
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
  expect(
    mapValues(recommendShares(answers), (percent) => percent / 100)
  ).toEqual(expected);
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
    open: ledgerOf(given, [
      { period: { savingsGoal: keptBefore }, report: { savedVsPlan: 0 } },
    ]),
    ...emptyLists(lastingLists),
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
  ({ today, month, periods, expenses, expected }) => {
    const closed = periods.map((period, index) =>
      ledgerOf({
        period,
        expenses: expenses.filter((each) => each.period === index),
      })
    );
    const open = closed.pop();
    const budget = {
      settings: EVEN,
      open,
      ...emptyLists(lastingLists),
      history: closed.map((each) =>
        digestOf({ ...each, report: buildReport(each) })
      ),
    };
    const summary = summariseMonth(budget, closed, month, today);
    expect(summary).toMatchObject(expected);
  }
);

test.each(Object.entries(casesIn("holidays")))(
  "holidays: %s",
  (year, expected) => {
    const days = listDays({ first: `${year}-01-01`, last: `${year}-12-31` });
    expect(days.filter(holidayOn).map((day) => day.slice(5))).toEqual(expected);
  }
);
