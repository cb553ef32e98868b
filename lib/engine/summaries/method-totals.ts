import type { Expense, Method } from "@/types";

export function totalsByMethod(
  expenses: readonly Expense[]
): Record<Method, number> {
  const totals = { check: 0, credit: 0, cash: 0 };
  for (const { method, amount } of expenses) totals[method] += amount;
  return totals;
}
