import {
  MAX_EXPENSE,
  MAX_EXPENSES_PER_PERIOD,
  MAX_MEMO_LENGTH,
} from "@/constants/bounds";
import { later } from "@/lib/engine/basics/days";
import {
  Refusal,
  requireAmount,
  requireDay,
} from "@/lib/engine/basics/refusal";
import { isBill, plannedRange } from "@/lib/engine/periods/period";
import type { Budget, Day, DayRange, Expense, Moment, Period } from "@/types";

export type ExpenseInput = Omit<
  Expense,
  "periodId" | "createdAt" | "updatedAt"
>;

/** Counts code points, so that an emoji is not two characters. */
export const fitsMemo = (memo: string): boolean =>
  memo.length <= MAX_MEMO_LENGTH || [...memo].length <= MAX_MEMO_LENGTH;

/** Runs through today while the income is overdue. */
export function expenseDateRange(period: Period, today: Day): DayRange {
  const { first, last } = plannedRange(period);
  return { first, last: later(last, today) };
}

function toRecord(
  period: Period,
  input: ExpenseInput,
  { today, now }: Moment,
  existing?: Expense
): Expense {
  const { id, date, amount, category, method } = input;
  const memo = input.memo?.trim() ?? "";
  requireAmount("amount", amount, 1, MAX_EXPENSE);
  if (date !== existing?.date) {
    requireDay("date", date, expenseDateRange(period, today));
  }
  if (!fitsMemo(memo)) throw new Refusal("memo", { kind: "memoTooLong" });
  return {
    id,
    periodId: period.id,
    date,
    amount,
    category,
    method,
    ...(memo !== "" && { memo }),
    ...(isBill(input, today) && { fixed: true }),
    createdAt: existing?.createdAt ?? now,
    updatedAt: now,
  };
}

const withExpenses = (budget: Budget, expenses: Expense[]): Budget => ({
  ...budget,
  open: { ...budget.open, expenses },
});

function requireOpenExpense({ open }: Budget, id: string): Expense {
  const expense = open.expenses.find((candidate) => candidate.id === id);
  if (!expense) throw new Refusal("form", { kind: "notInOpenPeriod" });
  return expense;
}

/** Adding the same id again replaces it, so a repeated save is one record. */
export function addExpense(
  budget: Budget,
  input: ExpenseInput,
  moment: Moment
): Budget {
  const others = budget.open.expenses.filter(({ id }) => id !== input.id);
  if (others.length >= MAX_EXPENSES_PER_PERIOD) {
    throw new Refusal("form", { kind: "tooManyExpenses" });
  }
  const expense = toRecord(budget.open.period, input, moment);
  return {
    ...withExpenses(budget, [...others, expense]),
    settings: {
      ...budget.settings,
      lastCategory: expense.category,
      lastMethod: expense.method,
    },
  };
}

export function editExpense(
  budget: Budget,
  input: ExpenseInput,
  moment: Moment
): Budget {
  const existing = requireOpenExpense(budget, input.id);
  const edited = toRecord(budget.open.period, input, moment, existing);
  return withExpenses(
    budget,
    budget.open.expenses.map((each) => (each === existing ? edited : each))
  );
}

export function deleteExpense(budget: Budget, id: string): Budget {
  const existing = requireOpenExpense(budget, id);
  return withExpenses(
    budget,
    budget.open.expenses.filter((each) => each !== existing)
  );
}
