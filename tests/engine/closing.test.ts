import { describe, expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { addDays } from "@/lib/engine/basics/dates";
import { sumBy } from "@/lib/engine/basics/money";
import { deleteExpense, editExpense } from "@/lib/engine/entries/expenses";
import { planDays } from "@/lib/engine/limits/daily-limits";
import { closeOutlook, closePeriod } from "@/lib/engine/periods/closing";
import { postponeIncome } from "@/lib/engine/periods/payday";
import { remaining } from "@/lib/engine/periods/period";
import { describeClose } from "@/lib/engine/periods/report";
import { goalParts, lateBills } from "@/lib/engine/periods/savings";
import { applyChange } from "@/lib/engine/periods/settle";
import { calendarDays, countClosedDays } from "@/lib/engine/summaries/calendar";
import {
  billed,
  changed,
  closed,
  closeInput,
  MONDAY,
  on,
  replanned,
  spend,
  started,
} from "@/tests/support/budgets";
import { anyLifetime, live, spentInLife } from "@/tests/support/lifetimes";
import { problemOf } from "@/tests/support/problems";

const PAYDAY = "2027-01-14";
const suggested = (budget, day) =>
  closeOutlook(budget, day, day).suggestedNextDate;
const previewOf = (budget, today, given) =>
  describeClose(
    applyChange(
      budget,
      (b, at) => closePeriod(b, closeInput(b, today, given), at),
      on(today)
    ),
    today
  );
const dayOn = (budget, date, today) =>
  calendarDays(budget, budget.closed, { first: date, last: date }, today)[0];

test("through a year of early, late, zero and postponed pays, every won is accounted for", () => {
  const check = (life) => {
    const { budget } = life;
    const ledgers = [...budget.closed, budget.open];
    expect(
      life.firstBalance + life.income + life.other - spentInLife(life)
    ).toBe(remaining(budget.open) + budget.open.period.savingsGoal);
    const held = [
      ...ledgers.flatMap(({ expenses }) => expenses),
      ...budget.waitingBills,
    ];
    expect(
      held
        .map((e) => `${e.id}=${e.amount}`)
        .sort()
        .join()
    ).toBe(
      [...life.amounts]
        .map((e) => e.join("="))
        .sort()
        .join()
    );
    expect(ledgers.filter(({ period }) => !period.arrivedOn)).toHaveLength(1);
  };
  fc.assert(
    fc.property(anyLifetime, (events) => {
      fc.pre(sumBy(events, ({ daysLater }) => daysLater) >= 365);
      live(events, check);
    }),
    { numRuns: 40 }
  );
});

describe("the next income date", () => {
  test("one early or late pay shifts no later payday", () => {
    const budget = started({ nextIncomeDate: "2027-01-25" });
    const early = closed(budget, "2027-01-22");
    expect(early.open.period.nextIncomeDate).toBe("2027-02-25");
    expect(suggested(early, "2027-03-02")).toBe("2027-03-25");
  });

  test("Fault, a one-off date: Friday 23 April leaves May's payday on the 25th, unless it is made usual", () => {
    const budget = started({
      today: "2027-03-10",
      nextIncomeDate: "2027-03-25",
    });
    const nextAfter = (makesUsual) =>
      suggested(
        closed(budget, "2027-03-25", {
          nextIncomeDate: "2027-04-23",
          makesUsual,
        }),
        "2027-04-23"
      );
    expect([nextAfter(false), nextAfter(true)]).toEqual([
      "2027-05-25",
      "2027-05-23",
    ]);
  });

  test.each([
    ["weekly", "2027-01-14", "2027-01-21"],
    ["weekly", "2027-01-11", "2027-01-21"],
    ["weekly", "2027-01-10", "2027-01-14"],
    ["fortnightly", "2027-01-08", "2027-01-28"],
    ["fortnightly", "2027-01-21", "2027-01-28"],
    ["weekly", "2027-01-18", "2027-01-21"],
    ["varies", "2027-01-14", "2027-03-15"],
  ])("for %s pay that arrives on %s is %s", (rhythm, arrival, next) => {
    expect(suggested(started({ schedule: { rhythm } }), arrival)).toBe(next);
  });

  test("a later date names the paydays that it skips, but not one that it only delays", () => {
    const budget = started({ nextIncomeDate: "2027-01-25" });
    const skipped = (today, nextIncomeDate) =>
      previewOf(budget, today, { arrivedOn: "2027-01-25", nextIncomeDate })
        .skippedPaydays;
    expect(skipped("2027-02-27", "2027-04-25")).toEqual([
      "2027-02-25",
      "2027-03-25",
    ]);
    expect(skipped("2027-01-25", "2027-02-26")).toEqual([]);
    expect(skipped("2027-02-27", undefined)).toEqual([]);
  });

  test("is after the arrival, and at most 62 days ahead, or 180 where pay varies", () => {
    const rangeFor = (rhythm) =>
      problemOf(() =>
        closed(started({ schedule: { rhythm } }), PAYDAY, {
          nextIncomeDate: PAYDAY,
        })
      );
    expect(rangeFor("monthly")).toEqual({
      kind: "dateOutOfRange",
      first: "2027-01-15",
      last: "2027-03-17",
    });
    expect(rangeFor("varies").last).toBe("2027-07-13");
  });
});

describe("Not yet", () => {
  test("moves the date to tomorrow however overdue it was, seven times at most", () => {
    let [budget, today] = [started(), "2027-02-01"];
    for (let count = 1; count <= 7; count++) {
      budget = postponeIncome(budget, on(today));
      today = addDays(today, 1);
      expect(budget.open.period).toMatchObject({
        nextIncomeDate: today,
        postponements: count,
      });
    }
    expect(problemOf(() => postponeIncome(budget, on(today))).kind).toBe(
      "noPostponementsLeft"
    );
    expect(
      closed(budget, today, { actualIncome: 0 }).open.period.postponements
    ).toBe(0);
  });

  test("twice on one day counts once", () => {
    const once = postponeIncome(started(), on(PAYDAY));
    expect(postponeIncome(once, on(PAYDAY))).toBe(once);
  });
});

describe("an early close", () => {
  let before = spend(started(), "2027-01-05", 13_000);
  before = spend(before, "2027-01-06", 2_000);
  before = spend(before, "2027-01-12", 30_000, { today: "2027-01-07" });
  const budget = closed(before, "2027-01-07", { arrivedOn: "2027-01-06" });
  const [old] = budget.closed;

  test("moves the expenses of the arrival day and later", () => {
    expect(old.expenses.map((e) => e.amount)).toEqual([13_000]);
    expect(budget.open.expenses.map((e) => e.amount)).toEqual([2_000, 30_000]);
    expect(budget.open.period).toMatchObject({
      startDate: "2027-01-06",
      startBalance: 187_000,
    });
  });

  test("the arrival day has the new period's limit alone", () => {
    expect(dayOn(budget, "2027-01-06", "2027-01-07")).toMatchObject({
      spent: 2_000,
      limit: planDays(budget, "2027-01-07")[0].limit,
      verdict: "within",
    });
  });

  test("its report counts its own days", () => {
    expect(countClosedDays(old)).toEqual({
      withinLimit: 1,
      withLimit: 2,
      noSpend: 1,
    });
  });

  test("its expenses can no longer be changed", () => {
    const [expense] = old.expenses;
    expect(
      problemOf(() => editExpense(budget, expense, on("2027-01-07"))).kind
    ).toBe("notInOpenPeriod");
    expect(problemOf(() => deleteExpense(budget, expense.id)).kind).toBe(
      "notInOpenPeriod"
    );
  });
});

test("days past the planned end take expenses, and have no limit before or after the close", () => {
  const late = spend(started(), "2027-01-15", 4_000, { today: "2027-01-17" });
  for (const budget of [late, closed(late, "2027-01-17")]) {
    expect(dayOn(budget, "2027-01-15", "2027-01-17")).toMatchObject({
      spent: 4_000,
      verdict: "none",
    });
  }
});

test("savings add up from period to period, and are not made spendable again", () => {
  let budget = started({ startBalance: 1_000_000, toSave: 100_000 });
  const goals = [PAYDAY, "2027-02-14", "2027-03-14"].map((day) => {
    budget = closed(budget, day);
    return budget.open.period.savingsGoal;
  });
  expect(goals).toEqual([200_000, 300_000, 400_000]);
  expect(goalParts(budget.open.period)).toEqual({
    savedSoFar: 300_000,
    toSave: 100_000,
  });

  const more = replanned(budget, { toSave: 150_000 }, "2027-03-14");
  expect(goalParts(closed(more, "2027-04-14").open.period)).toEqual({
    savedSoFar: 450_000,
    toSave: 150_000,
  });
});

test("rent that fell due while the pay was late is not savings spent", () => {
  let budget = billed(started({ toSave: 40_000 }), PAYDAY, 30_000);
  budget = changed(spend(budget, MONDAY, 60_000), PAYDAY, postponeIncome);
  budget = closed(budget, "2027-01-15");
  expect([
    lateBills(budget.closed[0]),
    goalParts(budget.open.period).savedSoFar,
  ]).toEqual([30_000, 40_000]);
});

test("a close with nothing to spend succeeds with limits of 0, and offers a lower goal", () => {
  const spent = spend(started({ toSave: 40_000 }), MONDAY, 60_000);
  const budget = closed(spent, PAYDAY, { actualIncome: 10_000 });
  expect(planDays(budget, PAYDAY).every(({ limit }) => limit === 0)).toBe(true);
  const { lowerGoal } = previewOf(spent, PAYDAY, { actualIncome: 10_000 });
  expect(lowerGoal).toEqual({ savedSoFar: 40_000, toSave: 0 });
});

test("a repeated close is refused, and does not close the new period", () => {
  const budget = started();
  const input = closeInput(budget, PAYDAY);
  const next = closePeriod(budget, input, on(PAYDAY));
  expect(problemOf(() => closePeriod(next, input, on(PAYDAY))).kind).toBe(
    "changedElsewhere"
  );
});
