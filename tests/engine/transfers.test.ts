import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { perCategory, sumOfCategories } from "@/lib/engine/basics/money";
import { attempt } from "@/lib/engine/basics/refusal";
import { pacedStandings, standings } from "@/lib/engine/categories/standings";
import {
  moveBudget,
  moveShortcuts,
  suggestRoute,
  undoOverrun,
  undoTransfer,
} from "@/lib/engine/categories/transfers";
import { planDays } from "@/lib/engine/limits/daily-limits";
import { changePlan } from "@/lib/engine/periods/plan";
import { settle } from "@/lib/engine/periods/settle";
import { anyCategory, anyMorning } from "@/tests/support/arbitraries";
import {
  changed,
  closed,
  MONDAY,
  nextId,
  on,
  spend,
  started,
} from "@/tests/support/budgets";
import { problemOf } from "@/tests/support/problems";

const move = (budget, fromCategory, toCategory, amount, id = nextId()) =>
  moveBudget(budget, { id, fromCategory, toCategory, amount }, on(MONDAY));
const limits = (budget) =>
  perCategory((name) => standings(budget.open)[name].limit);

test("any mix of transfers and undos keeps the total and every daily limit, and undoes whole", () => {
  const anyStep = fc.record({
    isUndo: fc.boolean(),
    from: anyCategory,
    to: anyCategory,
    number: fc.nat(120),
  });
  const anyOrder = fc.infiniteStream(fc.nat());
  fc.assert(
    fc.property(
      anyMorning,
      fc.array(anyStep, { maxLength: 20 }),
      anyOrder,
      (morning, steps, order) => {
        const { budget: original, today } = morning;
        let budget = original;
        const undo = (number) => {
          const { transfers } = budget.open;
          return undoTransfer(budget, transfers[number % transfers.length].id);
        };
        for (const { isUndo, from, to, number } of steps) {
          const { left } = standings(budget.open)[from];
          const amount = Math.floor((left * number) / 100);
          if (isUndo && budget.open.transfers.length > 0) {
            budget = undo(number);
          } else {
            const { value } = attempt(() => move(budget, from, to, amount));
            expect(value !== undefined).toBe(
              from !== to && amount >= 1 && amount <= left
            );
            budget = value ?? budget;
          }
          budget = settle(budget, on(today));
          expect(sumOfCategories(limits(budget))).toBe(
            sumOfCategories(limits(original))
          );
          expect(planDays(budget, today)).toEqual(planDays(original, today));
        }
        while (budget.open.transfers.length > 0)
          budget = undo(order.next().value);
        expect(settle(budget, on(today))).toEqual(original);
      }
    ),
    { numRuns: 150 }
  );
});

test("a refusal gives the most that can be moved", () => {
  const budget = spend(started(), MONDAY, 5_000, { category: "shopping" });
  expect(problemOf(() => move(budget, "shopping", "food", 10_001))).toEqual({
    kind: "moreThanSourceHas",
    max: 10_000,
  });
});

test("an overspent category is covered from the roomiest, as far as that allows", () => {
  const { open } = spend(started(), MONDAY, 50_000, { category: "culture" });
  const route = suggestRoute(open, "culture");
  expect(route).toEqual({ fromCategory: "food", toCategory: "culture" });
  expect(moveShortcuts(open, route)).toEqual({
    allThatIsLeft: 35_000,
    cover: 35_000,
  });
});

test("an undo says how far over it would put the target, and exactly full is not over", () => {
  const moved = move(started(), "food", "culture", 5_000);
  const overrun = (amount) => {
    const { open } = spend(moved, MONDAY, amount, { category: "culture" });
    return undoOverrun(open, open.transfers[0]);
  };
  expect([overrun(10_000), overrun(12_000)]).toEqual([0, 2_000]);
});

test("limits follow a change of S, and transfers end with their period", () => {
  const moved = move(started(), "food", "culture", 30_000);
  const halved = changePlan(moved, { toSave: 50_000 }, on(MONDAY));
  expect(limits(halved)).toMatchObject({ food: -12_500, culture: 35_000 });
  expect(limits(closed(moved, "2027-01-14", { actualIncome: 0 }))).toEqual(
    limits(started())
  );
});

test("the pace leaves fixed bills out, so rent is not haste", () => {
  const budget = spend(started(), MONDAY, 15_000, {
    category: "living",
    fixed: true,
  });
  expect(pacedStandings(budget, "2027-01-05").living).toMatchObject({
    dayToDay: { limit: 17_000, spent: 0 },
    pace: 3_400,
    overPace: 0,
  });
});

test("a period holds 500 transfers, and a repeated one counts once", () => {
  let budget = move(
    move(started(), "food", "other", 1, "same"),
    "food",
    "other",
    1,
    "same"
  );
  expect(budget.open.transfers).toHaveLength(1);
  for (let count = 1; count < 500; count++)
    budget = move(budget, "food", "other", 1);
  expect(
    problemOf(() => changed(budget, MONDAY, (b) => move(b, "food", "other", 1)))
      .kind
  ).toBe("tooManyTransfers");
});
