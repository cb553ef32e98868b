import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { addDays, later } from "@/lib/engine/basics/dates";
import { Refusal } from "@/lib/engine/basics/refusal";
import { liveExpenses } from "@/lib/engine/entries/expenses";
import { heldRange, todayIn } from "@/lib/engine/periods/period";
import {
  closeInput,
  expenseInput,
  MONDAY,
  repeatOf,
} from "@/tests/support/budgets";
import { appOn, contentsOf, readContent } from "@/tests/support/stores";

// The model knows only the calendar: what each occurrence must be, whenever it is made.

const anyStep = fc.record({
  kind: fc.constantFrom(
    "add",
    "add",
    "edit",
    "delete",
    "close",
    "close",
    "undo",
    "notYet",
    "date",
    "restart",
    "backup",
    "wait"
  ),
  jump: fc.oneof(
    { weight: 10, arbitrary: fc.nat(25) },
    { weight: 1, arbitrary: fc.integer({ min: -1_200, max: 1_200 }) }
  ),
  pick: fc.nat(1_000),
  amount: fc.integer({ min: 100, max: 500_000 }),
  repeat: fc.oneof(
    fc.constant("monthly"),
    fc.constant("once"),
    fc.integer({ min: 2, max: 36 })
  ),
});

function expectedOf({ date, amount, repeat }, last) {
  const count = { once: 1, monthly: 600 }[repeat] ?? repeat;
  const part =
    typeof repeat === "number" ? Math.floor(amount / repeat) : amount;
  const [year, month, day] = date.split("-").map(Number);
  return Array.from({ length: count }, (_, index) => {
    const length = new Date(Date.UTC(year, month + index, 0)).getUTCDate();
    const due = new Date(
      Date.UTC(year, month - 1 + index, Math.min(day, length))
    )
      .toISOString()
      .slice(0, 10);
    return {
      date: due,
      amount:
        index === 0 && part !== amount ? amount - part * (count - 1) : part,
    };
  }).filter((each) => each.date <= last);
}

async function liveThrough(steps) {
  const items = new Map();
  let { app, clock } = appOn(items, MONDAY);
  await app().startBudget({
    startBalance: 1_000_000,
    nextIncomeDate: "2027-01-25",
  });
  const bills = new Map();
  /** By series and date: the amount that an occurrence was given, or 0 once deleted. */
  const touched = new Map();
  const nameOf = ({ seriesId, id, date }) => `${seriesId ?? id} ${date}`;

  for (const { kind, jump, pick, amount, repeat } of steps) {
    clock.day = addDays(clock.day, jump);
    await app().refresh();
    const { budget } = app();
    const today = todayIn(budget.open.period, clock.day);
    const chosen = liveExpenses(budget)[pick % liveExpenses(budget).length];
    const actions = {
      async add() {
        const bill = expenseInput(addDays(today, pick % 70), amount);
        await app().addEntry({
          type: "bill",
          ...bill,
          repeat: repeatOf(repeat),
        });
        bills.set(bill.id, { ...bill, repeat });
      },
      async edit() {
        if (!chosen) return;
        await app().editEntry({
          type: "bill",
          ...chosen,
          amount,
        });
        touched.set(nameOf(chosen), amount);
      },
      async delete() {
        if (!chosen) return;
        await app().deleteExpense(chosen.id);
        touched.set(nameOf(chosen), 0);
      },
      close: () =>
        app().closePeriod(
          closeInput(budget, today, {
            arrivedOn: later(
              budget.open.period.startDate,
              addDays(today, -(pick % 20))
            ),
          })
        ),
      undo: () =>
        budget.history.length > 0 && app().undoClose(budget.history.at(-1)),
      notYet: () => app().postponeIncome(),
      date: () =>
        app().changePlan({ nextIncomeDate: addDays(today, 1 + (pick % 62)) }),
      async restart() {
        ({ app, clock } = appOn(items, clock.day));
        await app().refresh();
      },
      backup: async () =>
        app().replaceAll(await readContent(await contentsOf(app().store))),
      wait() {},
    };
    try {
      await actions[kind]();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }

    const { closed, open } = (await app().store.exportAll()).archive;
    const { last } = heldRange(open.period, todayIn(open.period, clock.day));
    const charged = [...closed, open]
      .flatMap(({ expenses }) => expenses)
      .map((each) => `${nameOf(each)} ${each.amount}`);
    const expected = [...bills.values()].flatMap((bill) =>
      expectedOf(bill, last).flatMap(({ date, amount: usual }) => {
        const name = `${bill.id} ${date}`;
        const due = touched.get(name) ?? usual;
        return due === 0 ? [] : [`${name} ${due}`];
      })
    );
    expect(charged.sort()).toEqual(expected.sort());
  }
}

test("each occurrence is charged exactly once, an edit to one lasts, and a deleted one never returns", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 25, maxLength: 40 }),
      liveThrough
    ),
    { numRuns: 30 }
  ));
