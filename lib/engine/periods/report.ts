import { CATEGORIES } from "@/constants/categories";
import { perCategory, totalOf } from "@/lib/engine/basics/money";
import { standings, type Outcome } from "@/lib/engine/categories/standings";
import type { Ledger, PeriodOutline, PeriodReport } from "@/types";

import { remaining, spendable } from "./period";

export const isGoalMet = (savedVsPlan: number): boolean => savedVsPlan >= 0;

export function buildReport(ledger: Ledger): PeriodReport {
  const all = standings(ledger);
  const savedVsPlan = remaining(ledger);
  return {
    periodId: ledger.period.id,
    plannedSpend: spendable(ledger.period),
    actualSpend: totalOf(ledger.expenses),
    perCategory: perCategory((name) => ({
      limit: all[name].limit,
      spent: all[name].spent,
    })),
    savedVsPlan,
    goalMet: isGoalMet(savedVsPlan),
  };
}

/** How much of its savings goal a period still had at its close. */
export const savingsKept = (
  period: PeriodOutline,
  savedVsPlan: number
): number =>
  Math.max(0, Math.min(period.savingsGoal, savedVsPlan + period.savingsGoal));

export const reportOutcomes = (report: PeriodReport): Outcome[] =>
  CATEGORIES.map((category) => {
    const { limit, spent } = report.perCategory[category];
    return { category, limit, spent, left: limit - spent };
  });
