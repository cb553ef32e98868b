import { readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "@jest/globals";

import { listMonths } from "@/lib/engine/basics/dates";
import { perCategory } from "@/lib/engine/basics/money";
import { standings } from "@/lib/engine/categories/standings";
import { liveExpenses } from "@/lib/engine/entries/expenses";
import { planDays } from "@/lib/engine/limits/daily-limits";
import { todayFigures } from "@/lib/engine/limits/today";
import { monthsWithData } from "@/lib/engine/periods/history";
import { keptBy, todayIn } from "@/lib/engine/periods/period";
import { summariseMonth } from "@/lib/engine/summaries/month-summary";
import { cardStatements } from "@/lib/engine/summaries/statements";
import { nextId, repeatOf } from "@/tests/support/budgets";
import { appOn } from "@/tests/support/stores";

const lives = JSON.parse(readFileSync(join(__dirname, "lives.json"), "utf8"));

const expenseOf = ({ id, date, amount, category, method }) => ({
  id,
  date,
  amount,
  category,
  method,
});

const paymentOn = (app, { bill, date }) =>
  liveExpenses(app.budget).find(
    (each) => (each.seriesId ?? each.id) === bill && each.date === date
  );

/** Each step, as the action that the app's screens call for it. */
const STEPS = {
  open() {},
  start: (app, { balance, goal, nextIncomeDate, rhythm, expectedIncome }) =>
    app.startBudget({
      startBalance: balance,
      toSave: goal,
      nextIncomeDate,
      schedule: { rhythm },
      expectedIncome,
    }),
  spend: (app, step) => app.addEntry({ type: "spent", ...expenseOf(step) }),
  bill: (app, step) =>
    app.addEntry({
      type: "bill",
      ...expenseOf(step),
      repeat: repeatOf(step.repeat),
    }),
  skipBill: (app, step) => app.deleteExpense(paymentOn(app, step).id),
  changeBill: (app, step) =>
    app.editEntry({
      type: "bill",
      ...expenseOf(paymentOn(app, step)),
      amount: step.amount,
      andLater: true,
    }),
  stopBill: (app, step) => app.stopSeries({ fromId: paymentOn(app, step).id }),
  receive: (app, { id, kind, date, amount, expense, toCard }) =>
    app.addEntry({
      type: "received",
      id,
      kind,
      date,
      amount,
      expenseId: expense,
      toCard,
    }),
  delete: (app, { id }) =>
    app.budget.open.receipts.some((each) => each.id === id)
      ? app.deleteReceipt(id)
      : app.deleteExpense(id),
  match: (app, { id = nextId(), have, savedElsewhere, unpaidCard }) =>
    app.matchBank({ id, have, elsewhere: savedElsewhere, unpaid: unpaidCard }),
  plan: (
    app,
    {
      saveThisPeriod,
      nextIncomeDate,
      expectedIncome,
      businessDayBefore,
      weekendWeight = app.budget.settings.weekendWeight,
      holidaysAsWeekend = app.budget.settings.holidaysAsWeekend,
    }
  ) =>
    app.changePlan({
      toSave: saveThisPeriod,
      nextIncomeDate,
      expectedIncome,
      weights: { weekdayWeight: 1, weekendWeight, holidaysAsWeekend },
      schedule:
        businessDayBefore === undefined ? undefined : { businessDayBefore },
    }),
  notYet: (app) => app.postponeIncome(),
  close: (app, { amount, arrivedOn, nextIncomeDate }) =>
    app.closePeriod({
      periodId: app.budget.open.period.id,
      newPeriodId: nextId(),
      actualIncome: amount,
      arrivedOn,
      choices: { nextIncomeDate },
    }),
  undoClose: (app) => app.undoClose(app.budget.history.at(-1)),
  card: (app, { closingDay, paymentDay }) =>
    app.setCardDates({ closingDay, paymentDay }),
};

const NOTHING = { income: 0, spent: 0, saved: 0 };

test.each(lives)("lives: $name", async ({ steps, expected }) => {
  const items = new Map();
  let app, today;
  for (const [index, step] of steps.entries()) {
    // Each step is a new launch.
    ({ app } = appOn(items, step.on));
    await app().refresh();
    await STEPS[step.do](app(), step);
    const { period } = app().budget.open;
    today = todayIn(period, step.on);
    const { day, periodLeft } = todayFigures(app().budget, today);
    const { nextIncomeDate, savingsGoal } = period;
    expect({
      index,
      limit: day?.limit ?? null,
      kept: day ? keptBy(app().budget.open) : null,
      left: day ? periodLeft : null,
      nextIncomeDate,
      savingsGoal,
    }).toEqual({
      index,
      ...step.expected,
    });
  }

  const { budget, store } = app();
  const { closed } = (await store.exportAll()).archive;
  const { first, last } = monthsWithData(budget, today);
  const tracked = listMonths(first, 240).filter((month) => month <= last);
  const totalsIn = (month) => {
    const { income, spent, saved } = summariseMonth(
      budget,
      closed,
      month,
      today
    );
    return [month, { income, spent, saved }];
  };
  expect({
    limits: planDays(budget, today).map(({ limit }) => limit),
    categoriesLeft: perCategory((name) => standings(budget.open)[name].left),
    months: Object.fromEntries(tracked.map(totalsIn)),
    statements: cardStatements(budget, closed, today).map(
      ({ due, amount }) => ({ due, amount })
    ),
  }).toEqual({
    statements: [],
    ...expected,
    months: {
      ...Object.fromEntries(tracked.map((month) => [month, NOTHING])),
      ...expected.months,
    },
  });
});
