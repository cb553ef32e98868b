import { expect, test } from "@jest/globals";

import { recommendShares } from "@/lib/engine/categories/coach";
import { DEFAULT_SHARES } from "@/lib/engine/categories/shares";
import { planDays } from "@/lib/engine/limits/daily-limits";
import { changePlan, sampleLimits } from "@/lib/engine/periods/plan";
import { settle } from "@/lib/engine/periods/settle";
import {
  closed,
  MONDAY,
  on,
  spend,
  started,
  WEEKEND_HEAVY,
} from "@/tests/support/budgets";
import { problemOf } from "@/tests/support/problems";

const TUESDAY = "2027-01-05";
const change = (budget, plan, day = MONDAY) =>
  settle(changePlan(budget, plan, on(day)), on(day));
const storedLimits = ({ open }) => open.dayLimits.map(({ limit }) => limit);

test.each([
  [{ startBalance: -1 }, "amountTooSmall"],
  [{ startBalance: 0 }, "nothingToSpend"],
  [{ startBalance: 10_000_000_000 }, "amountTooLarge"],
  [{ savingsGoal: 100_000 }, "nothingToSpend"],
  [{ nextIncomeDate: MONDAY }, "dateOutOfRange"],
  [{ nextIncomeDate: "2027-03-08" }, "dateOutOfRange"],
  [{ nextIncomeDate: "2027-02-30" }, "dateOutOfRange"],
  [{ nextIncomeDate: "" }, "dateOutOfRange"],
  [{ shares: { ...DEFAULT_SHARES, food: 34 } }, "sharesTotal"],
  [{ weights: { weekdayWeight: 0, weekendWeight: 0 } }, "bothWeightsZero"],
  [{ weights: { weekdayWeight: 1.25, weekendWeight: 1 } }, "badWeight"],
  [{ weights: { weekdayWeight: 1, weekendWeight: 10.1 } }, "badWeight"],
  [{ nextIncomeDate: "2027-03-07", startBalance: 9_999_999_999 }, undefined],
])("setup with %j: %s", (plan, kind) => {
  expect(problemOf(() => started(plan))?.kind).toBe(kind);
});

test("a period that ends tomorrow has its payday too", () => {
  expect(
    closed(started({ nextIncomeDate: TUESDAY }), TUESDAY).open.period
      .nextIncomeDate
  ).toBe("2027-02-05");
});

test("a change of plan reworks today's stored limit and no earlier one", () => {
  const tuesday = settle(started(), on(TUESDAY));
  expect(storedLimits(tuesday)).toEqual([10_000, 11_111]);
  const changed = change(
    tuesday,
    { weights: WEEKEND_HEAVY, savingsGoal: 20_000 },
    TUESDAY
  );
  expect(storedLimits(changed)).toEqual([10_000, 8_000]);
  expect(sampleLimits(changed, TUESDAY)).toEqual({
    today: 8_000,
    weekday: 8_000,
    weekend: 12_000,
  });
});

test("a clock that is put back rewrites no past limit", () => {
  const later = spend(started(), TUESDAY, 50_000);
  expect(settle(later, on(MONDAY))).toBe(later);
  expect(settle(later, on("2020-01-01"))).toBe(later);
});

test("the order of catching up on days never opened changes nothing", () => {
  const today = "2027-01-08";
  const entries = [
    [TUESDAY, 25_000],
    ["2027-01-06", 3_000],
    ["2027-01-07", 14_000],
  ];
  const limits = (list) =>
    planDays(
      list.reduce(
        (b, [date, won]) => spend(b, date, won, { today }),
        started()
      ),
      today
    );
  expect(limits([...entries].reverse())).toEqual(limits(entries));
});

test("an income date that would strand an expense names it", () => {
  const budget = spend(started(), "2027-01-10", 5_000, {
    today: MONDAY,
    memo: "Rent",
  });
  expect(
    problemOf(() => change(budget, { nextIncomeDate: "2027-01-10" }))
  ).toMatchObject({
    kind: "strandsExpense",
    expense: { memo: "Rent" },
  });
});

test("with nothing to spend, a plan may still change unless it lowers S further", () => {
  const day = "2027-01-14";
  const empty = closed(started(), day, {
    actualIncome: 0,
    savingsGoal: 150_000,
  });
  expect(
    change(empty, { savingsGoal: 120_000 }, day).open.period.savingsGoal
  ).toBe(120_000);
  expect(
    problemOf(() => change(empty, { savingsGoal: 150_001 }, day)).kind
  ).toBe("nothingToSpend");
});

test("the highest coach answers give 36/16/12/16/12/8", () => {
  const answers = {
    mealsOut: 14,
    transport: "car",
    meetups: 7,
    shopping: "often",
    culture: "weekly",
  };
  expect(Object.values(recommendShares(answers))).toEqual([
    36, 16, 12, 16, 12, 8,
  ]);
});
