import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { addDays, later } from "@/lib/engine/basics/dates";
import { standings } from "@/lib/engine/categories/standings";
import { matchesIn, movedMatch } from "@/lib/engine/entries/covering";
import { matchBank } from "@/lib/engine/entries/matching";
import { planDays } from "@/lib/engine/limits/daily-limits";
import { todayFigures } from "@/lib/engine/limits/today";
import { postponementsLeft } from "@/lib/engine/periods/payday";
import {
  balanceNow,
  isIncomeDue,
  remaining,
} from "@/lib/engine/periods/period";
import { goalParts } from "@/lib/engine/periods/savings";
import {
  changed,
  closed,
  nextId,
  received,
  reopened,
  spend,
} from "@/tests/support/budgets";
import { anyLifetime, live } from "@/tests/support/lifetimes";

const holds = (check, numRuns = 25) =>
  fc.assert(
    fc.property(anyLifetime, (events) => void check(events)),
    { numRuns }
  );

const figuresOf = (budget, today) => ({
  today: todayFigures(budget, today),
  limits: planDays(budget, today).map(({ limit }) => limit),
  categories: standings(budget.open),
  goal: goalParts(budget.open.period),
  schedule: budget.open.period.schedule,
  notYets: postponementsLeft(budget.open.period),
  reports: budget.closed.map(({ report }) => report),
});

test("while the date goes forward, nothing changes a period's limit for a past day", () =>
  holds((events) => {
    const seen = new Map();
    live(events, ({ budget, today }) => {
      const { id } = budget.open.period;
      const past = planDays(budget, today).filter(({ date }) => date < today);
      const moved = past.filter(
        ({ date, limit }) => (seen.get(id + date) ?? limit) !== limit
      );
      expect(moved).toEqual([]);
      for (const { date, limit } of past) seen.set(id + date, limit);
    });
  }));

test("opening the app daily and opening it rarely give the same figures", () =>
  holds((events) => {
    const [daily, rarely] = [true, false].map((opensDaily) =>
      live(events, undefined, { opensDaily })
    );
    expect(figuresOf(daily.budget, daily.today)).toEqual(
      figuresOf(rarely.budget, rarely.today)
    );
  }, 15));

test("a close followed by Undo restores every figure", () =>
  holds((events) =>
    live(events.slice(0, 40), ({ budget, today }, { pick, income }) => {
      const arrivedOn = later(
        budget.open.period.startDate,
        addDays(today, -(pick % 9))
      );
      const again = reopened(
        closed(budget, today, { arrivedOn, actualIncome: income }),
        today
      );
      expect(figuresOf(again, today)).toEqual(figuresOf(budget, today));
    })
  ));

test("matching again with the same answers corrects nothing", () =>
  holds((events) =>
    live(events.slice(0, 30), ({ budget, today }, { income, amount }) => {
      if (isIncomeDue(budget.open.period, today)) return;
      const match = (before) =>
        changed(before, today, (b, at) =>
          matchBank(
            b,
            { id: nextId(), have: income, elsewhere: 5, unpaid: amount },
            at
          )
        );
      const once = match(budget);
      expect(balanceNow(once.open, today)).toBe(income + 5 - amount);
      expect(matchesIn(match(once).open).at(-1).amount).toBe(0);
    })
  ));

test("money back for the whole of an expense leaves R and the categories as if it had not been made", () =>
  holds((events) =>
    live(
      events.slice(0, 30),
      ({ budget, today }, { amount, category, pick }) => {
        const id = nextId();
        const date = later(
          budget.open.period.startDate,
          addDays(today, -(pick % 5))
        );
        const bought = spend(budget, date, amount, {
          id,
          today,
          category,
          fixed: pick % 3 === 0,
        });
        const { open } = received(bought, today, amount, { expenseId: id });
        // A purchase that leaves nothing for today moves the planning day, and so K.
        if (open.period.plannedOn !== budget.open.period.plannedOn) return;
        // One that a match covers had left the bank already, so its money back is a gain.
        if (movedMatch(budget, bought)) return;
        expect([remaining(open), standings(open)]).toEqual([
          remaining(budget.open),
          standings(budget.open),
        ]);
      }
    )
  ));
