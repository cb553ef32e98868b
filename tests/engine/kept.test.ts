import { describe, expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { addDays, listDays } from "@/lib/engine/basics/dates";
import { planToday } from "@/lib/engine/limits/daily-limits";
import { provisions, unmetBill } from "@/lib/engine/limits/kept";
import { todayFigures } from "@/lib/engine/limits/today";
import { postponeIncome } from "@/lib/engine/periods/payday";
import { isIncomeDue, keptBy, remaining } from "@/lib/engine/periods/period";
import { overdraft } from "@/lib/engine/periods/savings";
import { settle } from "@/lib/engine/periods/settle";
import { makeLast, receivePayment } from "@/lib/engine/periods/varying-pay";
import { anyWeights } from "@/tests/support/arbitraries";
import {
  billed,
  changed,
  closed,
  MONDAY,
  nextId,
  on,
  replanned,
  spend,
  started,
} from "@/tests/support/budgets";

const weekly = (plan) =>
  started({
    today: "2027-01-08",
    nextIncomeDate: "2027-01-15",
    schedule: { rhythm: "weekly" },
    startBalance: 300_000,
    expectedIncome: 300_000,
    ...plan,
  });
const withRent = (budget, amount = 400_000) =>
  billed(budget, "2027-02-01", amount, { today: "2027-01-08", memo: "Rent" });

const anyEarner = fc.record({
  rhythm: fc.constantFrom("weekly", "fortnightly", "monthly"),
  weeksPay: fc.integer({ min: 100_000, max: 1_000_000 }),
  start: fc.nat(400).map((days) => addDays(MONDAY, days)),
  firstPay: fc.nat(30),
  weights: anyWeights,
  bills: fc.array(
    fc.record({
      months: fc.constantFrom(1, 1, 3, 12),
      percent: fc.integer({ min: 1, max: 300 }),
      day: fc.nat(364),
    }),
    { minLength: 1, maxLength: 6 }
  ),
});

/** Six weeks of pay in hand, and bills of at most three weeks' pay that take under two thirds of it. */
function setUp({ rhythm, weeksPay, start, firstPay, weights, bills }) {
  const [days, weeks] = {
    weekly: [7, 1],
    fortnightly: [14, 2],
    monthly: [28, 52 / 12],
  }[rhythm];
  let budget = started({
    today: start,
    nextIncomeDate: addDays(start, 1 + (firstPay % days)),
    schedule: { rhythm },
    startBalance: 6 * weeksPay,
    expectedIncome: Math.floor(weeksPay * weeks),
    weights,
  });
  let yearly = 0;
  for (const { months, percent, day } of bills) {
    const amount = Math.floor((weeksPay * percent) / 100);
    if (3 * (yearly += (amount * 12) / months) >= 2 * 52 * weeksPay) break;
    budget = billed(budget, addDays(start, day % (28 * months)), amount, {
      today: start,
      repeat: { 1: "monthly", 3: "quarterly", 12: "yearly" }[months],
    });
  }
  return budget;
}

test("K does not change with today's ordinary spending", () =>
  fc.assert(
    fc.property(
      anyEarner,
      fc.integer({ min: 1, max: 9_000_000 }),
      (earner, amount) => {
        const budget = setUp(earner);
        expect(keptBy(spend(budget, earner.start, amount).open)).toBe(
          keptBy(budget.open)
        );
      }
    )
  ));

test("someone who spends exactly each limit for a year never opens a period that cannot pay its bills", () =>
  fc.assert(
    fc.property(anyEarner, (earner) => {
      let budget = setUp(earner);
      for (const today of listDays({
        first: earner.start,
        last: addDays(earner.start, 365),
      })) {
        const { period } = budget.open;
        budget = isIncomeDue(period, today)
          ? closed(budget, today, { actualIncome: period.expectedIncome })
          : settle(budget, on(today));
        expect(remaining(budget.open)).toBeGreaterThanOrEqual(0);
        const { limit } = planToday(budget, today);
        if (limit > 0) budget = spend(budget, today, limit);
      }
    }),
    { numRuns: 25 }
  ));

test("K goes to the earliest bills first, and is named by the first", () => {
  const budget = billed(
    withRent(weekly({ startBalance: 600_000 })),
    "2027-01-20",
    50_000,
    { today: "2027-01-08", memo: "Phone" }
  );
  expect(
    provisions(budget, "2027-01-08").map(({ bill, kept }) => [bill.memo, kept])
  ).toEqual([
    ["Phone", 50_000],
    ["Rent", 287_500],
  ]);
  expect(budget.open.period.keptFor).toMatchObject({
    memo: "Phone",
    others: 1,
  });
});

test("a bill that cannot be met is named with its shortfall, and one that can is not", () => {
  const unmet = (rent) => unmetBill(withRent(weekly(), rent), "2027-01-08");
  expect([unmet(1_200_000), unmet(1_250_000)]).toMatchObject([
    undefined,
    { bill: { memo: "Rent" }, by: 50_000, isPayLate: false },
  ]);
});

test("a debt that keeps the limit low has an end: Monday, or the bill's day", () => {
  const overspent = spend(started(), MONDAY, 50_000);
  expect([
    todayFigures(started(), MONDAY).lowUntil,
    todayFigures(overspent, MONDAY).lowUntil,
  ]).toEqual([undefined, "2027-01-11"]);
  expect(
    todayFigures(withRent(weekly(), 1_100_000), "2027-01-08").lowUntil
  ).toBe("2027-02-01");
});

describe.each([
  [
    "through Not yet",
    (budget) =>
      changed(
        changed(budget, "2027-01-14", postponeIncome),
        "2027-01-15",
        postponeIncome
      ),
  ],
  [
    "entered ahead",
    (budget) =>
      replanned(budget, { nextIncomeDate: "2027-01-16" }, "2027-01-13"),
  ],
])("Fault, rent on payday and pay two days late, %s", (_name, delay) => {
  const late = delay(
    billed(
      started({ startBalance: 300_000, toSave: 100_000 }),
      "2027-01-14",
      600_000,
      { memo: "Rent" }
    )
  );
  test("the rent is named as uncovered, and no savings are said to be spent", () => {
    expect([unmetBill(late, "2027-01-15"), overdraft(late.open)]).toMatchObject(
      [{ by: 400_000, isPayLate: true }, undefined]
    );
  });
  test("the goal is met, the savings are kept and no payday is skipped", () => {
    const { open, history } = closed(late, "2027-01-16", {
      actualIncome: 2_000_000,
    });
    expect([history[0], open.period]).toMatchObject([
      { goalMet: true, margin: 200_000 },
      { savedSoFar: 100_000, nextIncomeDate: "2027-02-14" },
    ]);
  });
});

test("where pay varies, a payment moves the date, and closes a period of 28 days", () => {
  const pay = (budget, today, amount = 900_000) =>
    changed(budget, today, (b, at) =>
      makeLast(undefined, b.open.period.nextIncomeDate, at, (until) =>
        receivePayment(b, { id: nextId(), date: today, amount }, until, at)
      )
    );
  const budget = started({
    schedule: { rhythm: "varies" },
    nextIncomeDate: "2027-03-05",
  });
  const outcome = ({ history, open }) => [
    history.length,
    open.period.nextIncomeDate,
  ];
  expect([
    outcome(pay(budget, "2027-01-31")),
    outcome(pay(budget, "2027-02-01")),
  ]).toEqual([
    [0, "2027-04-01"],
    [1, "2027-04-02"],
  ]);
  const owing = billed(
    started({ schedule: { rhythm: "varies" } }),
    "2027-02-25",
    1_000_000
  );
  expect(outcome(pay(owing, MONDAY))).toEqual([0, "2027-02-03"]);
});
