import * as fc from "fast-check";

import { CATEGORIES } from "@/constants/categories";
import { addDays } from "@/lib/engine/basics/dates";
import { settle } from "@/lib/engine/periods/settle";

import { MONDAY, nextId, on, received, spend, started } from "./budgets";

export const anyCategory = fc.constantFrom(...CATEGORIES);

export const anyWeights = fc
  .oneof(
    fc.tuple(
      fc.integer({ min: 1, max: 100 }),
      fc.integer({ min: 0, max: 100 })
    ),
    fc.constantFrom([10, 15], [10, 0], [0, 10])
  )
  .map(([weekday, weekend]) => ({
    weekdayWeight: weekday / 10,
    weekendWeight: weekend / 10,
  }));

const anyDay = fc.record({
  isOpened: fc.boolean(),
  expenses: fc.array(
    fc.record({
      // In percent of an even day's money, so that days go both under and over.
      size: fc.integer({ min: 1, max: 250 }),
      category: anyCategory,
      kind: fc.constantFrom(
        "today",
        "today",
        "today",
        "late",
        "bill",
        "income",
        "paidBack"
      ),
    }),
    { maxLength: 2 }
  ),
});

/** An open period lived up to this morning, with absences, bills, late entries and money received. */
export const anyMorning = fc
  .record({
    start: fc
      .integer({ min: 0, max: 800 })
      .map((days) => addDays(MONDAY, days)),
    length: fc.integer({ min: 1, max: 62 }),
    startBalance: fc.oneof(
      fc.integer({ min: 1, max: 5_000_000 }),
      fc.integer({ min: 1, max: 9_999_999_999 })
    ),
    weights: anyWeights,
    days: fc.array(anyDay, { maxLength: 40 }),
  })
  .map(({ start, length, startBalance, weights, days }) => {
    const nextIncomeDate = addDays(start, length);
    let budget = started({
      today: start,
      nextIncomeDate,
      startBalance,
      weights,
    });
    let today = start;
    for (const { isOpened, expenses } of days.slice(0, length - 1)) {
      if (isOpened) budget = settle(budget, on(today));
      for (const { size, category, kind } of isOpened ? expenses : []) {
        const amount = Math.min(
          100_000_000,
          Math.ceil((startBalance * size) / 100 / length)
        );
        const dates = {
          today,
          late: today === start ? today : addDays(today, -1),
          bill: addDays(nextIncomeDate, -1),
        };
        if (kind === "income") {
          budget = received(budget, today, amount);
          continue;
        }
        const id = nextId();
        budget = spend(budget, dates[kind] ?? dates.late, amount, {
          id,
          today,
          category,
        });
        if (kind === "paidBack")
          budget = received(budget, today, Math.ceil(amount / 2), {
            expenseId: id,
          });
      }
      today = addDays(today, 1);
    }
    return { budget: settle(budget, on(today)), today };
  });
