import { CATEGORIES, METHODS } from "@/constants/categories";
import { addDays, addMonths, listDays } from "@/lib/engine/basics/dates";
import { standings } from "@/lib/engine/categories/standings";
import { moveBudget } from "@/lib/engine/categories/transfers";
import { addExpense } from "@/lib/engine/entries/expenses";
import { remaining } from "@/lib/engine/periods/period";
import { settle } from "@/lib/engine/periods/settle";

import {
  closed,
  expenseInput,
  nextId,
  on,
  received,
  repeatOf,
  started,
  WEEKEND_HEAVY,
} from "./budgets";

/** The day on which a generated history is meant to be opened. */
export const HISTORY_TODAY = "2027-01-06";
const PAY = 2_500_000;
const RENT = 600_000;
const PHONE_BILL = 55_000;
const MEMOS = ["점심", "Coffee", "편의점", "Groceries", "", "", ""];
const KINDS = [
  "food",
  "food",
  "food",
  ...CATEGORIES.filter((c) => c !== "living"),
];

function seededRandom(seed) {
  return () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Monthly pay on the 25th, rent and a phone bill, seeded spending, and some money received. */
export function generateHistory({ periods, perPeriod = 150, seed = 7 }) {
  const random = seededRandom(seed);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const firstMonth = addMonths("2026-12", 1 - periods);
  let budget = started({
    today: `${firstMonth}-25`,
    nextIncomeDate: `${addMonths(firstMonth, 1)}-25`,
    startBalance: 2_600_000,
    expectedIncome: PAY,
    toSave: 200_000,
    bills: [
      expenseInput(`${addMonths(firstMonth, 1)}-01`, RENT, {
        category: "living",
        memo: "월세",
        repeat: repeatOf("monthly"),
      }),
      expenseInput(`${addMonths(firstMonth, 1)}-15`, PHONE_BILL, {
        category: "other",
        method: "credit",
        memo: "통신비",
        repeat: repeatOf("monthly"),
      }),
    ],
    weights: WEEKEND_HEAVY,
    shares: {
      food: 33,
      living: 27,
      transport: 10,
      shopping: 12,
      culture: 9,
      other: 9,
    },
  });

  for (let number = 1; number <= periods; number++) {
    const { startDate, nextIncomeDate } = budget.open.period;
    const isOpen = number === periods;
    const planned = listDays({
      first: startDate,
      last: addDays(nextIncomeDate, -1),
    });
    const days = planned.filter((day) => !isOpen || day <= HISTORY_TODAY);
    const spendingDays = days.filter((_, index) => index % 9 !== 4);
    const dayToDay = remaining(budget.open);
    const typical = (dayToDay * days.length) / planned.length / perPeriod;

    const dates = Array.from({ length: perPeriod - 2 }, () =>
      pick(spendingDays)
    );
    for (const day of days) {
      budget = settle(budget, on(day));
      for (const date of dates.filter((each) => each === day)) {
        const amount =
          100 * Math.ceil((typical * (0.3 + 1.3 * random())) / 100);
        const input = expenseInput(date, amount, {
          category: pick(KINDS),
          method: pick(METHODS),
          memo: pick(MEMOS),
        });
        budget = addExpense(budget, input, on(day));
      }
    }
    const shared = budget.open.expenses.at(-1);
    budget = received(budget, days.at(-1), shared.amount / 2, {
      expenseId: shared.id,
    });
    if (number % 3 === 0)
      budget = received(budget, days[3], 50_000, {
        today: days.at(-1),
        memo: "용돈",
      });
    const move = {
      id: nextId(),
      fromCategory: "living",
      toCategory: "culture",
      amount: 10_000,
    };
    const spare = standings(budget.open).living.limit - RENT;
    if (spare >= move.amount)
      budget = moveBudget(budget, move, on(days.at(-1)));
    budget = isOpen
      ? settle(budget, on(HISTORY_TODAY))
      : closed(budget, nextIncomeDate, { actualIncome: PAY });
  }
  return budget;
}
