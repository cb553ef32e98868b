import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { addDays } from "@/lib/engine/basics/dates";
import { totalOf } from "@/lib/engine/basics/money";
import { matchesIn, movedMatch } from "@/lib/engine/entries/covering";
import { deleteExpense } from "@/lib/engine/entries/expenses";
import { matchBank } from "@/lib/engine/entries/matching";
import { refundable } from "@/lib/engine/entries/receipts";
import { balanceNow, isIncomeDue } from "@/lib/engine/periods/period";
import { settle } from "@/lib/engine/periods/settle";
import {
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

// The model is a bank and a card. It knows what really happened, and nothing of periods or corrections.

const anyStep = fc.record({
  kind: fc.constantFrom(
    "buy",
    "buy",
    "forget",
    "forget",
    "remember",
    "remember",
    "refund",
    "match",
    "match",
    "payCard",
    "pay",
    "enterPay",
    "undo",
    "wrongEntry"
  ),
  daysLater: fc.nat(4),
  amount: fc.integer({ min: 2, max: 200_000 }),
  isCredit: fc.boolean(),
  pick: fc.nat(100),
});

function liveThrough(steps) {
  let budget = started({
    startBalance: 1_000_000,
    toSave: 100_000,
    nextIncomeDate: "2027-01-25",
  });
  let [today, bank, card] = [MONDAY, 1_000_000, 0];
  /** What has really happened and is not entered. `isHeld` once a match has taken it in. */
  let missing = [];
  const happen = (event) => {
    if (event.method === "credit") card -= event.amount;
    else bank += event.amount;
    return event;
  };
  const latestMatch = () => matchesIn(budget.open).at(-1);

  for (const { kind, daysLater, amount, isCredit, pick } of steps) {
    today = addDays(today, daysLater);
    budget = settle(budget, on(today));
    const { period, expenses } = budget.open;
    const method = isCredit ? "credit" : "check";
    const unenteredPay = missing.find(({ isPay }) => isPay);
    const enter = (event, save) => {
      budget = save();
      missing = missing.filter((each) => each !== event);
    };
    ({
      buy() {
        happen({ amount: -amount, method });
        budget = spend(budget, today, amount, { method });
      },
      forget: () =>
        missing.push(happen({ date: today, amount: -amount, method })),
      remember() {
        const event = missing.find(
          ({ isPay, date }) => !isPay && date >= period.startDate
        );
        // On a match's own day, the user says whether it holds the record.
        const heldBy = matchesIn(budget.open).find(
          ({ id }) => id === event?.matchId
        )?.id;
        if (event)
          enter(event, () =>
            spend(budget, event.date, -event.amount, {
              today,
              method: event.method,
              heldBy,
            })
          );
      },
      refund() {
        const expense = refundable(budget.open, today, "")[pick % 3];
        if (!expense) return;
        const back = happen({
          amount: Math.min(amount, expense.amount),
          method: expense.method,
        });
        budget = received(budget, today, back.amount, {
          expenseId: expense.id,
          toCard: expense.method === "credit",
        });
      },
      match() {
        // The form asks about a pay that came today, and would lead to its own form.
        if (isIncomeDue(period, today) || unenteredPay?.date === today) return;
        const answers = {
          have: bank - Math.min(0, card),
          elsewhere: 0,
          unpaid: Math.max(0, card),
        };
        budget = changed(budget, today, (b, at) =>
          matchBank(b, { id: nextId(), ...answers }, at)
        );
        for (const event of missing) event.matchId ??= latestMatch().id;
      },
      payCard() {
        bank -= card;
        card = 0;
      },
      pay: () =>
        !unenteredPay &&
        today > period.startDate &&
        missing.push(happen({ date: today, amount: 10 * amount, isPay: true })),
      enterPay: () =>
        unenteredPay &&
        enter(unenteredPay, () =>
          closed(budget, today, {
            arrivedOn: unenteredPay.date,
            actualIncome: unenteredPay.amount,
          })
        ),
      undo() {
        const { arrivedOn, pay } = budget.closed.at(-1)?.period ?? {};
        if (!arrivedOn || unenteredPay) return;
        const before = budget;
        budget = reopened(budget, today);
        missing.push({
          date: arrivedOn,
          amount: pay,
          isPay: true,
          matchId: movedMatch(before, budget)?.id,
        });
      },
      wrongEntry() {
        const id = nextId();
        budget = spend(
          budget,
          expenses[pick % expenses.length]?.date ?? today,
          amount,
          { id, today }
        );
        budget = changed(budget, today, (b) => deleteExpense(b, id));
      },
    })[kind]();

    const unseen = totalOf(missing.filter(({ matchId }) => !matchId));
    expect(balanceNow(budget.open, today)).toBe(bank - card - unseen);
  }
}

test("after any match the app's money equals the bank's less the card's, and goes on doing so", () =>
  fc.assert(
    fc.property(
      fc.array(anyStep, { minLength: 30, maxLength: 60 }),
      liveThrough
    ),
    { numRuns: 200 }
  ));
