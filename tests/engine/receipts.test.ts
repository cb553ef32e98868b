import { expect, test } from "@jest/globals";

import { totalsByMethod } from "@/lib/engine/entries/costs";
import { deleteExpense, editExpense } from "@/lib/engine/entries/expenses";
import {
  nothingRecordedSince,
  usualCategory,
} from "@/lib/engine/entries/habits";
import { oldestFirst } from "@/lib/engine/entries/lists";
import { matchBank } from "@/lib/engine/entries/matching";
import { remaining, withOpen } from "@/lib/engine/periods/period";
import { balanceFlow } from "@/lib/engine/summaries/balance-flow";
import {
  cardStatements,
  setCardDates,
} from "@/lib/engine/summaries/statements";
import {
  billed,
  changed,
  closed,
  MONDAY,
  nextId,
  on,
  received,
  reopened,
  spend,
  started,
} from "@/tests/support/budgets";
import { problemOf } from "@/tests/support/problems";

const TUESDAY = "2027-01-05";
const dinner = spend(started(), MONDAY, 30_000, {
  id: "dinner",
  method: "credit",
});
const shared = received(dinner, TUESDAY, 20_000, { expenseId: "dinner" });
const match = (budget, today, answers) =>
  changed(budget, today, (b, at) =>
    matchBank(b, { id: nextId(), elsewhere: 0, unpaid: 0, ...answers }, at)
  );

test.each([
  [
    "more than is left of its expense",
    () => received(shared, TUESDAY, 10_001, { expenseId: "dinner" }),
    "moreThanWasPaid",
  ],
  [
    "dated ahead",
    () => received(dinner, TUESDAY, 1, { today: MONDAY }),
    "dateOutOfRange",
  ],
  [
    "before its expense",
    () =>
      received(spend(started(), TUESDAY, 5, { id: "a" }), MONDAY, 1, {
        today: TUESDAY,
        expenseId: "a",
      }),
    "dateOutOfRange",
  ],
  [
    "an expense edited to less than came back",
    () =>
      editExpense(
        shared,
        { ...shared.open.expenses[0], amount: 19_999 },
        on(TUESDAY)
      ),
    "lessThanPaidBack",
  ],
  [
    "an expense moved past its money back",
    () =>
      editExpense(
        shared,
        { ...shared.open.expenses[0], date: "2027-01-06" },
        on("2027-01-07")
      ),
    "afterItsRefund",
  ],
  [
    "a match while the income is due",
    () => match(started(), "2027-01-14", { have: 1 }),
    "incomeIsDue",
  ],
])("refused: %s", (_name, change, kind) => {
  expect(problemOf(change).kind).toBe(kind);
});

test("money back goes with its expense, at a close and at a deletion", () => {
  expect(closed(shared, TUESDAY).closed[0].report.actualSpend).toBe(10_000);
  expect(deleteExpense(shared, "dinner").open.receipts).toEqual([]);
});

test("only money back to the card lowers the credit total", () => {
  const toCard = received(shared, TUESDAY, 4_000, {
    expenseId: "dinner",
    toCard: true,
  });
  expect(
    [shared, toCard].map(({ open }) => totalsByMethod(open).credit)
  ).toEqual([30_000, 26_000]);
});

test("money received is a step up in the balance line, on its own day", () => {
  const { points } = balanceFlow(
    received(shared, TUESDAY, 5_000),
    "2027-01-07"
  );
  expect(points.slice(0, 3).map(({ balance }) => balance)).toEqual([
    100_000, 70_000, 95_000,
  ]);
});

test("three payments in a month leave a freelancer with one period and one goal", () => {
  let budget = started({
    schedule: { rhythm: "varies" },
    toSave: 20_000,
    nextIncomeDate: "2027-02-10",
  });
  for (const day of ["2027-01-06", "2027-01-15", "2027-01-28"])
    budget = received(budget, day, 500_000);
  expect([
    budget.closed,
    budget.open.period.savingsGoal,
    remaining(budget.open),
  ]).toEqual([[], 20_000, 1_580_000]);
});

test("a period holds 500 records of money received, and an undo may not pass that", () => {
  const full = (budget, day) => {
    const [first] = received(budget, day, 1).open.receipts;
    return withOpen(budget, {
      receipts: Array.from({ length: 500 }, () => ({ ...first, id: nextId() })),
    });
  };
  const budget = full(started(), MONDAY);
  expect(problemOf(() => received(budget, MONDAY, 1)).kind).toBe(
    "tooManyReceipts"
  );
  const next = received(closed(budget, TUESDAY), TUESDAY, 1);
  expect(problemOf(() => reopened(next, TUESDAY)).kind).toBe("tooManyReceipts");
});

test("catching up is offered after three quiet days, which a bill does not break and a match clears", () => {
  const budget = billed(dinner, "2027-01-06", 5);
  expect(
    ["2027-01-07", "2027-01-08"].map((today) =>
      nothingRecordedSince(budget, today)
    )
  ).toEqual([undefined, TUESDAY]);
  const matched = match(budget, "2027-01-08", { have: 1 });
  expect(
    ["2027-01-10", "2027-01-11"].map((today) =>
      nothingRecordedSince(matched, today)
    )
  ).toEqual([undefined, "2027-01-08"]);
});

test.each([
  "2027-01-04T02:00:00.000Z",
  "2027-01-04T11:00:00+09:00",
  "2027-01-04T03:00Z",
])(
  "records that follow one stamped %s keep their order of entry",
  (createdAt) => {
    const imported = withOpen(dinner, {
      expenses: [{ ...dinner.open.expenses[0], createdAt }],
    });
    const withTaxi = spend(imported, MONDAY, 8_000, { id: "taxi" });
    expect(oldestFirst(withTaxi.open.expenses).map(({ id }) => id)).toEqual([
      "dinner",
      "taxi",
    ]);

    const matched = match(withTaxi, MONDAY, { have: 50_000 });
    const withoutTaxi = changed(matched, MONDAY, (b) =>
      deleteExpense(b, "taxi")
    );
    expect(remaining(withoutTaxi.open)).toBe(50_000);
  }
);

test("a new expense starts in the category used most lately, through a close too", () => {
  let budget = started();
  for (const category of ["transport", "transport", "shopping"])
    budget = spend(budget, MONDAY, 1, { category });
  budget = billed(billed(billed(budget, MONDAY, 1), MONDAY, 1), MONDAY, 1);
  expect(usualCategory(budget)).toBe("transport");
  expect(usualCategory(spend(closed(budget, TUESDAY), TUESDAY, 1))).toBe(
    "transport"
  );
});

test("Fault, the statement's edge: closing on the 11th, the 11th and 12th are due a month apart", () => {
  let budget = setCardDates(started(), { closingDay: 11, paymentDay: 25 });
  budget = spend(budget, "2027-01-11", 1_000, { method: "credit" });
  budget = spend(budget, "2027-01-12", 200, { method: "credit" });
  expect(cardStatements(budget, [], "2027-01-12")).toEqual([
    {
      first: "2026-12-12",
      last: "2027-01-11",
      due: "2027-01-25",
      amount: 1_000,
      trackedFrom: MONDAY,
    },
    { first: "2027-01-12", last: "2027-02-11", due: "2027-02-25", amount: 200 },
  ]);
});
