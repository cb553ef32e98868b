import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { listMonths } from "@/lib/engine/basics/dates";
import { sumBy, totalOf } from "@/lib/engine/basics/money";
import { costsOf } from "@/lib/engine/entries/costs";
import { closedWithin, monthsWithData } from "@/lib/engine/periods/history";
import { datedAfter, remaining } from "@/lib/engine/periods/period";
import {
  monthTrend,
  slicesOf,
  summariseMonth,
  summaryRange,
} from "@/lib/engine/summaries/month-summary";
import { closed, spend, started } from "@/tests/support/budgets";
import { generateHistory, HISTORY_TODAY } from "@/tests/support/histories";
import { anyLifetime, live, spentInLife } from "@/tests/support/lifetimes";

/** Gives the summary only the periods that it asks for. */
function summary(budget, month, today) {
  const wanted = closedWithin(budget.history, summaryRange(month)).map(
    (d) => d.period.id
  );
  const ledgers = budget.closed.filter(({ period }) =>
    wanted.includes(period.id)
  );
  return summariseMonth(budget, ledgers, month, today);
}

test("the months add up to the periods' spending, to all income, and to the change in the user's money", () => {
  fc.assert(
    fc.property(anyLifetime, (events) => {
      const life = live(events);
      const { budget, today } = life;
      const ahead = totalOf(datedAfter(today, costsOf(budget.open)));
      const { first, last } = monthsWithData(budget, today);
      const months = listMonths(first, 120)
        .filter((month) => month <= last)
        .map((month) => summary(budget, month, today));

      expect(sumBy(months, (m) => m.spent)).toBe(spentInLife(life) - ahead);
      expect(sumBy(months, (m) => m.income)).toBe(life.income);
      expect(sumBy(months, (m) => m.saved)).toBe(
        remaining(budget.open) +
          budget.open.period.savingsGoal -
          life.firstBalance +
          ahead
      );
      for (const { month, income, spent, perCategory, bills } of months) {
        expect(sumBy(slicesOf(perCategory), ({ percent }) => percent)).toBe(
          spent > 0 ? 100 : 0
        );
        expect(bills).toBeGreaterThanOrEqual(0);
        expect(monthTrend(budget, month, 6, today)).toContainEqual({
          month,
          income,
          spent,
        });
      }
    }),
    { numRuns: 25 }
  );
});

function twoMonths() {
  let budget = started({
    today: "2026-12-01",
    nextIncomeDate: "2026-12-25",
    startBalance: 900_000,
    expectedIncome: 800_000,
  });
  budget = spend(budget, "2026-12-03", 10_000);
  budget = spend(budget, "2026-12-20", 52_000);
  budget = closed(budget, "2026-12-25", { actualIncome: 800_000 });
  budget = spend(budget, "2027-01-02", 12_000);
  return spend(budget, "2027-01-20", 300_000, {
    today: "2027-01-05",
    category: "living",
  });
}

test("a month in progress is compared with the same days of the month before", () => {
  expect(summary(twoMonths(), "2027-01", "2027-01-06")).toMatchObject({
    stage: "inProgress",
    spent: 12_000,
    billsToCome: 300_000,
    dailyAverage: 2_000,
    days: { noSpend: 4, withinLimit: 5, withLimit: 5 },
    nextPay: { date: "2027-01-25", amount: 800_000 },
    change: {
      previous: { first: "2026-12-01", last: "2026-12-06" },
      total: 2_000,
      perCategory: { food: 2_000, living: 0 },
    },
  });
});

test("a first month has its share saved, and nothing to be compared with", () => {
  expect(summary(twoMonths(), "2026-12", "2027-01-06")).toMatchObject({
    saved: 738_000,
    savedPercent: 92,
    change: undefined,
    nextPay: undefined,
  });
});

test("selecting a month that the trend shows does not move the others", () => {
  const budget = generateHistory({ periods: 14, perPeriod: 5 });
  const shown = (month) =>
    monthTrend(budget, month, 6, HISTORY_TODAY).map((m) => m.month);
  expect(shown("2026-08")).toEqual(shown("2027-01"));
  expect(shown("2026-07")).toEqual(listMonths("2026-02", 6));
  expect(shown("2025-11")).toEqual(["2025-11", "2025-12", "2026-01"]);
});
