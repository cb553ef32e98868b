import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { addDays, listDays, weekOf } from "@/lib/engine/basics/dates";
import { sumBy, totalOf } from "@/lib/engine/basics/money";
import { planDays, planToday } from "@/lib/engine/limits/daily-limits";
import { limitTerms, todayFigures } from "@/lib/engine/limits/today";
import { plannedRange, remaining } from "@/lib/engine/periods/period";
import { settle } from "@/lib/engine/periods/settle";
import { balanceFlow } from "@/lib/engine/summaries/balance-flow";
import { anyMorning } from "@/tests/support/arbitraries";
import { on, spend } from "@/tests/support/budgets";

const MAX = 100_000_000;
const anyPart = fc.double({ min: 0, max: 1, noNaN: true });
const partOf = (amount, part) =>
  Math.max(1, Math.min(MAX, Math.floor(amount * part)));

const holds = (check) =>
  fc.assert(
    fc.property(anyMorning, anyPart, ({ budget, today }, part) =>
      check({ budget, today, part, day: planToday(budget, today) })
    )
  );
const after = (budget, today, last = "9999") =>
  planDays(budget, today).filter(({ date }) => date > today && date <= last);
const total = (days) => sumBy(days, ({ limit }) => limit);

test("1. with no debt, the limit is the base formula", () =>
  holds(({ budget, today, day }) => {
    fc.pre(day.morning.debt === 0);
    const { weekdayWeight, weekendWeight } = budget.settings;
    const days = listDays({
      ...plannedRange(budget.open.period),
      first: today,
    });
    const weights = days.map((date) =>
      Math.round(
        10 * (new Date(date).getUTCDay() % 6 ? weekdayWeight : weekendWeight)
      )
    );
    const counted = weights.some(Boolean) ? weights : weights.map(() => 1);
    const money = BigInt(Math.max(0, remaining(budget.open)));
    const expected =
      (money * BigInt(counted[0])) / BigInt(sumBy(counted, Number));
    expect(day.limit).toBe(Number(expected));
  }));

test("2. today's ordinary spending never changes today's limit", () =>
  holds(({ budget, today, day, part }) => {
    const spent = spend(budget, today, partOf(day.morning.left * 2, part));
    expect(planToday(spent, today).limit).toBe(day.limit);
    expect(spent.open.dayLimits).toEqual(budget.open.dayLimits);
  }));

test("3. what is left of today and all later limits add up to R", () =>
  holds(({ budget, today, day, part }) => {
    const amount = partOf(day.limit * 3, part);
    const spent = spend(budget, today, amount);
    expect(Math.max(0, day.limit - amount) + total(after(spent, today))).toBe(
      Math.max(0, remaining(spent.open))
    );
  }));

test("4. an overspend comes off the rest of its week, and only then off later weeks", () =>
  holds(({ budget, today, day, part }) => {
    const sunday = weekOf(today).last;
    const week = total(after(budget, today, sunday));
    const excess = partOf(week * 1.5 + 50, part);
    fc.pre(day.limit + excess <= Math.min(MAX, remaining(budget.open)));
    const spent = spend(budget, today, day.limit + excess);

    const weekDrop = week - total(after(spent, today, sunday));
    expect(total(after(budget, today)) - total(after(spent, today))).toBe(
      excess
    );
    if (Math.abs(excess - week) <= 10) {
      expect(Math.abs(weekDrop - Math.min(excess, week))).toBeLessThanOrEqual(
        10
      );
    } else {
      expect(weekDrop).toBe(Math.min(excess, week));
    }
    expect(
      after(spent, today).filter((d) => d.date > sunday && d.morning.debt > 0)
    ).toEqual([]);
    if (excess < week - 10) {
      const later = (of) =>
        after(of, today).filter(({ date }) => date > sunday);
      expect(later(spent).map((d) => d.limit)).toEqual(
        later(budget).map((d) => d.limit)
      );
    }
  }));

test("5. after a day at or over its limit, the morning brings the projected limit", () =>
  holds(({ budget, today, day, part }) => {
    const amount = Math.max(1, day.limit + Math.floor(day.limit * part));
    fc.pre(amount <= MAX && after(budget, today).length > 0);
    const spent = spend(budget, today, amount);
    const tomorrow = addDays(today, 1);
    expect(planToday(settle(spent, on(tomorrow)), tomorrow).limit).toBe(
      after(spent, today)[0].limit
    );
  }));

test("6. underspending pays the week's debt first, then raises later days", () =>
  holds(({ budget, today, day, part }) => {
    const amount = partOf(day.limit, part);
    fc.pre(amount < day.limit && after(budget, today).length > 0);
    const projected = after(budget, today);
    const saved = day.limit - amount;
    const morning = planDays(
      spend(budget, today, amount),
      addDays(today, 1)
    ).slice(-projected.length);

    expect(morning[0].morning.debt).toBe(
      Math.max(0, projected[0].morning.debt - saved)
    );
    expect(total(morning)).toBe(total(projected) + saved);
    // Rounding down hands single won from one day to a later one.
    morning.forEach(({ limit }, index) =>
      expect(limit).toBeGreaterThanOrEqual(projected[index].limit - 1)
    );
  }));

test("the terms of 'Why this number' add up to the won", () =>
  holds(({ budget, today, day }) => {
    const t = limitTerms(budget, today);
    const ordinary = budget.open.expenses.filter(({ fixed }) => !fixed);
    const amountOf = (kind) =>
      totalOf(budget.open.receipts.filter((each) => each.kind === kind));
    expect(t.spentBefore).toBe(totalOf(ordinary) - amountOf("refund"));
    expect(
      t.startBalance -
        t.savingsGoal +
        amountOf("income") -
        t.bills -
        t.spentBefore
    ).toBe(t.moneyLeft);
    expect(t.extras.income).toBe(amountOf("income"));
    const tenths = (weight) => BigInt(Math.round(weight * 10));
    expect(BigInt(t.base)).toBe(
      (BigInt(Math.max(0, t.moneyLeft + t.debt)) * tenths(t.weight)) /
        tenths(t.weightToEnd)
    );
    expect(t.base - t.cut - t.shortfall).toBe(day.limit);
    expect(Math.min(t.cut, t.shortfall)).toBeGreaterThanOrEqual(0);
  }));

test("tomorrow's limit, as told today, is the one that tomorrow brings", () =>
  holds(({ budget, today, day, part }) => {
    const spent = spend(budget, today, partOf(day.limit * 2, part));
    const tomorrow = addDays(today, 1);
    expect(todayFigures(spent, today).tomorrow).toBe(
      todayFigures(settle(spent, on(tomorrow)), tomorrow).day?.limit
    );
  }));

test("the balance line ends on the savings goal, unless the period is overdrawn", () =>
  holds(({ budget, today }) => {
    const { points, goal } = balanceFlow(budget, today);
    expect(points.at(-1)).toEqual({
      date: budget.open.period.nextIncomeDate,
      balance: goal + Math.min(0, remaining(budget.open)),
    });
  }));
