import { describe, expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { addDays } from "@/lib/engine/basics/days";
import { sumBy } from "@/lib/engine/basics/money";
import { deleteExpense, editExpense } from "@/lib/engine/entries/expenses";
import { planDays } from "@/lib/engine/limits/daily-limits";
import {
  closeOutlook,
  closePeriod,
  goalParts,
  lowerGoal,
} from "@/lib/engine/periods/closing";
import { postponeIncome } from "@/lib/engine/periods/payday";
import { remaining } from "@/lib/engine/periods/period";
import { calendarDays, countClosedDays } from "@/lib/engine/summaries/calendar";
import {
  closed,
  closeInput,
  MONDAY,
  on,
  spend,
  started,
} from "@/tests/support/budgets";
import { anyLifetime, live } from "@/tests/support/lifetimes";
import { problemOf } from "@/tests/support/problems";

const PAYDAY = "2027-01-14";
const suggested = (budget, day) =>
  closeOutlook(budget, day, day).suggestedNextDate;
const dayOn = (budget, date, today) =>
  calendarDays(budget, budget.closed, { first: date, last: date }, today)[0];

test("through a year of early, late, zero and postponed pays, every won is accounted for", () => {
  const check = ({ budget, record }) => {
    const ledgers = [...budget.closed, budget.open];
    const spent = sumBy([...record.amounts.values()], Number);
    expect(record.firstBalance + record.income - spent).toBe(
      remaining(budget.open) + budget.open.period.savingsGoal
    );
    const held = ledgers.flatMap(({ expenses }) =>
      expenses.map((e) => `${e.id}=${e.amount}`)
    );
    expect(held.sort().join()).toBe(
      [...record.amounts]
        .map((e) => e.join("="))
        .sort()
        .join()
    );
    expect(
      ledgers.filter(({ period }) => period.status === "open")
    ).toHaveLength(1);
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

  test("picking another date makes that the payday", () => {
    const budget = closed(started(), PAYDAY, { nextIncomeDate: "2027-02-10" });
    expect(suggested(budget, "2027-02-10")).toBe("2027-03-10");
  });

  test("is after every expense that moves", () => {
    const budget = spend(
      started({ nextIncomeDate: "2027-03-01" }),
      "2027-02-20",
      5,
      { today: MONDAY }
    );
    expect(suggested(budget, "2027-01-05")).toBe("2027-03-01");
    expect(
      problemOf(() =>
        closed(budget, "2027-01-05", { nextIncomeDate: "2027-02-20" })
      )
    ).toEqual({
      kind: "dateOutOfRange",
      first: "2027-02-21",
      last: "2027-03-08",
    });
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
    ).toBeUndefined();
  });

  test("twice on one day counts once", () => {
    const once = postponeIncome(started(), on(PAYDAY));
    expect(postponeIncome(once, on(PAYDAY))).toBe(once);
  });
});

describe("an early close", () => {
  let before = spend(started(), "2027-01-06", 13_000);
  before = spend(before, "2027-01-07", 2_000);
  before = spend(before, "2027-01-12", 30_000, { today: "2027-01-07" });
  const budget = closed(before, "2027-01-07", { arrivedOn: "2027-01-06" });
  const [old] = budget.closed;

  test("moves later expenses, and keeps those of the arrival day", () => {
    expect(old.expenses.map((e) => e.amount)).toEqual([13_000]);
    expect(budget.open.expenses.map((e) => [e.amount, e.periodId])).toEqual([
      [2_000, budget.open.period.id],
      [30_000, budget.open.period.id],
    ]);
    expect(budget.open.period).toMatchObject({
      startDate: "2027-01-06",
      startBalance: 187_000,
    });
  });

  test("keeps a limit for each day through the arrival, and none after", () => {
    const limits = planDays(before, "2027-01-07").slice(0, 3);
    expect(
      Object.fromEntries(old.dayLimits.map((d) => [d.date, d.limit]))
    ).toEqual(Object.fromEntries(limits.map((d) => [d.date, d.limit])));
  });

  test("the arrival day is red if either period's part is over", () => {
    const both = spend(budget, "2027-01-06", 100, { today: "2027-01-07" });
    const day = dayOn(both, "2027-01-06", "2027-01-07");
    expect(day).toMatchObject({ spent: 13_100, verdict: "over" });
    expect(day.parts.map(({ left }) => left < 0)).toEqual([true, false]);
  });

  test("its report counts its own days", () => {
    expect(countClosedDays(old)).toEqual({
      withinLimit: 2,
      withLimit: 3,
      noSpend: 2,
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
  let budget = started({ startBalance: 1_000_000, savingsGoal: 100_000 });
  const goals = [PAYDAY, "2027-02-14", "2027-03-14"].map((day) => {
    budget = closed(budget, day);
    return budget.open.period.savingsGoal;
  });
  expect(goals).toEqual([200_000, 300_000, 400_000]);
  expect(goalParts(400_000, 300_000)).toEqual({
    soFar: 300_000,
    thisPeriod: 100_000,
  });
});

test("a close with nothing to spend succeeds with limits of 0, and offers a lower goal", () => {
  const spent = spend(started({ savingsGoal: 40_000 }), MONDAY, 60_000);
  const budget = closed(spent, PAYDAY, { actualIncome: 10_000 });
  expect(planDays(budget, PAYDAY).every(({ limit }) => limit === 0)).toBe(true);
  expect(lowerGoal(budget.open, 40_000)).toBe(40_000);
});

test("a repeated close is refused, and does not close the new period", () => {
  const budget = started();
  const input = closeInput(budget, PAYDAY);
  const next = closePeriod(budget, input, on(PAYDAY));
  expect(problemOf(() => closePeriod(next, input, on(PAYDAY))).kind).toBe(
    "changedElsewhere"
  );
});
