import { describe, expect, test } from "@jest/globals";

import { sumBy } from "@/lib/engine/basics/money";
import {
  editThisAndLater,
  repeatBill,
  stopSeries,
} from "@/lib/engine/bills/bills";
import { standings } from "@/lib/engine/categories/standings";
import { editExpense, liveExpenses } from "@/lib/engine/entries/expenses";
import { oldestFirst } from "@/lib/engine/entries/lists";
import { datedAfter, remaining } from "@/lib/engine/periods/period";
import { settle } from "@/lib/engine/periods/settle";
import {
  cardStatements,
  setCardDates,
} from "@/lib/engine/summaries/statements";
import {
  billed,
  changed,
  closed,
  MONDAY,
  on,
  received,
  started,
} from "@/tests/support/budgets";
import { problemOf } from "@/tests/support/problems";

const charges = (budget) =>
  oldestFirst(
    [...budget.closed, budget.open].flatMap(({ expenses }) => expenses)
  ).map(({ date, amount }) => `${date} ${amount}`);
const paidOn25th = () =>
  started({ startBalance: 1_000_000, nextIncomeDate: "2027-01-25" });
const throughPaydays = (budget, ...months) =>
  months.reduce((before, month) => closed(before, `2027-${month}-25`), budget);
const lastBill = (budget) => oldestFirst(budget.open.expenses).at(-1);
const stop = (budget, today, input) =>
  changed(budget, today, (b, at) =>
    stopSeries(
      b,
      {
        fromId: datedAfter(today, oldestFirst(liveExpenses(b)))[0].id,
        ...input,
      },
      at
    )
  );

test("Fault, a bill on the 31st: it falls on each month's last day", () => {
  const budget = throughPaydays(
    billed(paidOn25th(), "2027-01-31", 5),
    "01",
    "02",
    "03",
    "04"
  );
  expect(charges(budget)).toEqual([
    "2027-01-31 5",
    "2027-02-28 5",
    "2027-03-31 5",
    "2027-04-30 5",
  ]);
});

test("Fault, a series rewrites the past: a raise in March and a stop leave January and February", () => {
  let budget = throughPaydays(
    billed(paidOn25th(), "2027-01-10", 500),
    "01",
    "02"
  );
  budget = changed(budget, "2027-03-01", (b, at) =>
    editThisAndLater(b, { ...lastBill(b), amount: 550 }, at)
  );
  budget = throughPaydays(budget, "03");
  expect(charges(budget).at(-1)).toBe("2027-04-10 550");
  budget = throughPaydays(stop(budget, "2027-03-26"), "04", "05");
  expect(charges(budget)).toEqual([
    "2027-01-10 500",
    "2027-02-10 500",
    "2027-03-10 550",
  ]);
});

test("moving this and later ones to another day moves each later one once", () => {
  let budget = billed(paidOn25th(), "2027-01-10", 5);
  budget = changed(budget, MONDAY, (b, at) =>
    editThisAndLater(b, { ...lastBill(b), date: "2027-01-20" }, at)
  );
  expect(charges(throughPaydays(budget, "01", "02"))).toEqual([
    "2027-01-20 5",
    "2027-02-20 5",
    "2027-03-20 5",
  ]);
});

test("deleting a later occurrence and those after it keeps an earlier one that is still to come", () => {
  const budget = billed(paidOn25th(), "2027-01-10", 5);
  const stopped = stop(budget, MONDAY, { fromId: budget.waitingBills[0].id });
  expect(charges(throughPaydays(stopped, "01", "02"))).toEqual([
    "2027-01-10 5",
  ]);
});

describe("instalments", () => {
  const budget = billed(paidOn25th(), MONDAY, 100_000, { repeat: 12 });

  test("that are paid off become one bill today, and cancelled ones none", () => {
    expect(charges(stop(budget, "2027-01-06", { payOffId: "rest" }))).toEqual([
      "2027-01-04 8337",
      "2027-01-06 91663",
    ]);
    expect(charges(throughPaydays(stop(budget, "2027-01-06"), "01"))).toEqual([
      "2027-01-04 8337",
    ]);
  });

  test("do not change their amount as a series", () => {
    const raise = () =>
      editThisAndLater(budget, { ...lastBill(budget), amount: 9 }, on(MONDAY));
    expect(problemOf(raise).kind).toBe("instalmentsAreFixed");
  });

  test.each([
    [1, 100, "countOutOfRange"],
    [37, 100, "countOutOfRange"],
    [NaN, 100, "countOutOfRange"],
    [36, 35, "amountTooSmall"],
  ])("over %d months of %d are refused", (repeat, amount, kind) => {
    expect(
      problemOf(() => billed(paidOn25th(), MONDAY, amount, { repeat })).kind
    ).toBe(kind);
  });
});

test("with 550,000 of rent no category is over, and what they have left is within R", () => {
  const { open } = billed(paidOn25th(), "2027-01-10", 550_000);
  const left = Object.values(standings(open)).map((each) => each.left);
  expect(left).toEqual([157_500, 90_000, 45_000, 67_500, 45_000, 45_000]);
  expect(sumBy(left, Number)).toBe(remaining(open));
});

test("at most 100 bills repeat", () => {
  let budget = paidOn25th();
  for (let count = 0; count < 100; count++)
    budget = billed(budget, "2027-02-01", 1);
  expect(problemOf(() => billed(budget, "2027-02-01", 1)).kind).toBe(
    "tooManySeries"
  );
});

test("a clock that was years ahead leaves no pile of waiting bills", () => {
  const budget = billed(paidOn25th(), "2027-01-10", 5);
  const back = settle(settle(budget, on("2031-06-01")), on(MONDAY));
  expect([back.waitingBills, back.billSeries]).toEqual([
    budget.waitingBills,
    budget.billSeries,
  ]);
});

const datesOf = (budget) =>
  oldestFirst(liveExpenses(budget)).map(({ date }) => date.slice(5));
const paymentOn = (budget, date) =>
  liveExpenses(budget).find((each) => each.date === date);

test("Fault, away until 12 May: deleting April's bill and the later ones takes May's too", () => {
  const budget = settle(
    billed(paidOn25th(), "2027-03-10", 5),
    on("2027-05-12")
  );
  expect(
    datesOf(
      stop(budget, "2027-05-12", { fromId: paymentOn(budget, "2027-04-10").id })
    )
  ).toEqual(["03-10"]);
});

test("Fault, a stopped series made monthly again: each month is charged once", () => {
  let budget = billed(paidOn25th(), "2027-01-10", 5);
  budget = stop(budget, MONDAY, { fromId: paymentOn(budget, "2027-03-10").id });
  budget = changed(budget, MONDAY, (b, at) =>
    repeatBill(b, paymentOn(b, "2027-01-10").id, { everyMonths: 1 }, at)
  );
  expect(datesOf(budget)).toEqual(["01-10", "02-10", "03-10", "04-10"]);
});

test("Fault, instalments paid off after money came back for one: the money back stays", () => {
  let budget = billed(paidOn25th(), MONDAY, 90_000, { id: "tv", repeat: 3 });
  budget = stop(received(budget, MONDAY, 1_000, { expenseId: "tv" }), MONDAY, {
    fromId: "tv",
    payOffId: "rest",
  });
  expect([budget.open.receipts.length, remaining(budget.open)]).toEqual([
    1, 911_000,
  ]);
});

test("Fault, Only this one by mistake: saving again gives the later ones its amount", () => {
  const edit = (change) => (b, at) =>
    change(b, { ...paymentOn(b, "2027-01-10"), amount: 9 }, at);
  const budget = changed(
    changed(billed(paidOn25th(), "2027-01-10", 5), MONDAY, edit(editExpense)),
    MONDAY,
    edit(editThisAndLater)
  );
  expect(liveExpenses(budget).map(({ amount }) => amount)).toEqual([
    9, 9, 9, 9,
  ]);
});

test("Fault, a card that closes on the 30th: instalments from 31 January are one to a statement", () => {
  const budget = billed(
    setCardDates(paidOn25th(), { closingDay: 30, paymentDay: 12 }),
    "2027-01-31",
    90_000,
    { repeat: 3, method: "credit" }
  );
  const amountsOn = (today) =>
    cardStatements(settle(budget, on(today)), [], today).map(
      ({ due, amount }) => `${due} ${amount}`
    );
  expect([amountsOn("2027-03-05"), amountsOn("2027-04-05")]).toEqual([
    ["2027-03-12 30000", "2027-04-12 30000"],
    ["2027-04-12 30000", "2027-05-12 30000"],
  ]);
});
