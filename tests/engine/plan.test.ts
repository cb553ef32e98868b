import { expect, test } from "@jest/globals";

import { attempt } from "@/lib/engine/basics/refusal";
import {
  DEFAULT_SHARES,
  recommendShares,
} from "@/lib/engine/categories/shares";
import { planDays, planToday } from "@/lib/engine/limits/daily-limits";
import { postponeIncome } from "@/lib/engine/periods/payday";
import { remaining } from "@/lib/engine/periods/period";
import { sampleLimits } from "@/lib/engine/periods/plan";
import { settle } from "@/lib/engine/periods/settle";
import { calendarDays } from "@/lib/engine/summaries/calendar";
import {
  billed,
  changed,
  closed,
  MONDAY,
  on,
  received,
  replanned,
  spend,
  started,
  WEEKEND_HEAVY,
} from "@/tests/support/budgets";
import { problemOf } from "@/tests/support/problems";

const TUESDAY = "2027-01-05";
const storedLimits = ({ open }) => open.dayLimits.map(({ limit }) => limit);

test.each([
  [{ startBalance: -1 }, "amountTooSmall"],
  [{ startBalance: 0 }, "noBalance"],
  [{ startBalance: 10_000_000_000 }, "amountTooLarge"],
  [{ toSave: 100_000 }, "nothingToSpend"],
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
  const changed = replanned(
    tuesday,
    { weights: WEEKEND_HEAVY, toSave: 20_000 },
    TUESDAY
  );
  expect(storedLimits(changed)).toEqual([10_000, 8_000]);
  expect(sampleLimits(changed, TUESDAY)).toEqual({
    today: 8_000,
    weekday: 8_000,
    weekend: 12_000,
    isEmpty: false,
  });
});

test("Fault, a date that goes back: what is shown is what is stored, and later limits go", () => {
  const tuesday = settle(started(), on(TUESDAY));
  const monday = spend(billed(tuesday, "2027-01-10", 50_000), MONDAY, 3_000);
  expect([storedLimits(monday), planToday(monday, MONDAY).limit]).toEqual([
    [5_000],
    5_000,
  ]);
  expect(settle(tuesday, on("2020-01-01"))).toBe(tuesday);
});

test.each([
  ["a higher goal", (b, day) => replanned(b, { toSave: 300_000 }, day)],
  ["a bill", (b, day) => billed(b, day, 200_000, { today: day })],
  ["Not yet", (b) => changed(b, "2027-01-25", postponeIncome)],
])(
  "Fault, a day never opened: %s does not move its limit or turn it red",
  (_name, act) => {
    const plan = {
      startBalance: 700_000,
      toSave: 100_000,
      nextIncomeDate: "2027-01-25",
      weights: WEEKEND_HEAVY,
    };
    const budget = act(
      spend(started(plan), "2027-01-07", 25_000, { today: "2027-01-11" }),
      "2027-01-11"
    );
    const [day] = calendarDays(
      budget,
      [],
      { first: "2027-01-07", last: "2027-01-07" },
      "2027-01-11"
    );
    expect(day).toMatchObject({ limit: 28_571, verdict: "within" });
  }
);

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

test("an earlier income date sends a bill to wait, and is never refused for it", () => {
  const budget = replanned(
    spend(started(), "2027-01-10", 5_000, { today: MONDAY }),
    { nextIncomeDate: "2027-01-10" }
  );
  expect([budget.open.expenses.length, budget.waitingBills.length]).toEqual([
    0, 1,
  ]);
});

test("a balance that leaves nothing is refused on its own field, and a negative one that does not is taken", () => {
  expect(
    attempt(() => replanned(started(), { startBalance: -50_000 })).refusal.field
  ).toBe("startBalance");
  const gifted = received(started(), MONDAY, 80_000);
  expect(remaining(replanned(gifted, { startBalance: -50_000 }).open)).toBe(
    30_000
  );
});

test("with nothing to spend, a plan may still change unless it lowers S further", () => {
  const day = "2027-01-14";
  const empty = closed(started(), day, {
    actualIncome: 0,
    toSave: 150_000,
  });
  expect(
    replanned(empty, { toSave: 120_000 }, day).open.period.savingsGoal
  ).toBe(120_000);
  expect(problemOf(() => replanned(empty, { toSave: 150_001 }, day)).kind).toBe(
    "nothingToSpend"
  );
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
