import { expect, test } from "@jest/globals";

import { addDays, daysBetween } from "@/lib/engine/basics/dates";
import { addExpense, editExpense } from "@/lib/engine/entries/expenses";
import { entryEffect } from "@/lib/engine/limits/entry-effect";
import { calendarDays } from "@/lib/engine/summaries/calendar";
import {
  expenseInput,
  MONDAY,
  on,
  spend,
  started,
} from "@/tests/support/budgets";
import { problemOf } from "@/tests/support/problems";
import { isDay } from "@/types/fields";

test.each([
  [4_000, {}, { kind: "leftToday", left: 6_000 }],
  [10_000, {}, { kind: "leftToday", left: 0 }],
  [
    16_000,
    {},
    {
      kind: "overToday",
      by: 6_000,
      wasOver: false,
      weekDrop: 6_000,
      laterDrop: 0,
    },
  ],
  [
    79_000,
    {},
    {
      kind: "overToday",
      by: 69_000,
      wasOver: false,
      weekDrop: 60_000,
      laterDrop: 9_000,
    },
  ],
  [
    30_000,
    { fixed: true },
    { kind: "newLimit", from: 10_000, to: 7_000, overBy: 0 },
  ],
  [100_001, {}, { kind: "overdrawn", by: 1 }],
])("the effect of %d %j", (amount, rest, effect) => {
  const budget = started();
  expect(
    entryEffect(budget, spend(budget, MONDAY, amount, rest), MONDAY, "")
  ).toEqual(effect);
});

test.each([
  [{ amount: 0 }, "amountTooSmall"],
  [{ amount: 100_000_001 }, "amountTooLarge"],
  [{ date: "2027-01-03" }, "dateOutOfRange"],
  [{ date: "2028-01-05" }, "dateOutOfRange"],
  [{ date: "2028-01-04" }, undefined],
  [{ memo: "값".repeat(50).normalize("NFD") }, undefined],
  [{ memo: "👩‍👩‍👧".repeat(50) }, undefined],
  [{ memo: "가".repeat(51) }, "memoTooLong"],
  [{ memo: "🍜".repeat(50), amount: 100_000_000 }, undefined],
])("an expense with %j: %s", (rest, kind) => {
  const input = expenseInput(MONDAY, 1, rest);
  expect(problemOf(() => addExpense(started(), input, on(MONDAY)))?.kind).toBe(
    kind
  );
});

test("an expense dated ahead is a bill, and can be made ordinary only once its day comes", () => {
  const budget = spend(started(), "2027-01-06", 5_000, { today: MONDAY });
  const unfixed = { ...budget.open.expenses[0], fixed: false };
  const isFixedOn = (day) =>
    editExpense(budget, unfixed, on(day)).open.expenses[0].fixed;
  expect([isFixedOn("2027-01-05"), isFixedOn("2027-01-06")]).toEqual([
    true,
    undefined,
  ]);
});

test("a day with only a bill is within its limit, and is not a no-spend day", () => {
  const budget = spend(started(), MONDAY, 50_000, { fixed: true });
  const [day] = calendarDays(
    budget,
    [],
    { first: MONDAY, last: MONDAY },
    "2027-01-05"
  );
  expect(day).toMatchObject({
    spent: 0,
    bills: 50_000,
    verdict: "within",
    isNoSpend: false,
  });
});

test("a period holds 3,000 expenses, and a repeated save counts once", () => {
  const budget = spend(started(), MONDAY, 1);
  const [first] = budget.open.expenses;
  expect(addExpense(budget, first, on(MONDAY)).open.expenses).toHaveLength(1);
  budget.open.expenses = Array.from({ length: 3_000 }, (_, id) => ({
    ...first,
    id: `e${id}`,
  }));
  expect(problemOf(() => spend(budget, MONDAY, 1)).kind).toBe(
    "tooManyExpenses"
  );
});

test("days are real dates, and count the same across leap days and clock changes", () => {
  const texts = [
    "2028-02-29",
    "2027-02-29",
    "2027-04-31",
    "1969-12-31",
    "2200-01-01",
    "2027-1-4",
  ];
  expect(texts.filter(isDay)).toEqual(["2028-02-29"]);
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
  expect(daysBetween("2027-09-04", "2027-09-06")).toBe(2);
});
