import { CATEGORIES } from "@/constants/categories";
import { perCategory, totalOf } from "@/lib/engine/basics/money";
import { standings, type Outcome } from "@/lib/engine/categories/standings";
import { costsOf } from "@/lib/engine/entries/costs";
import type { ClosedLedger, Ledger, PeriodReport } from "@/types";

import { spendable } from "./period";

export const isGoalMet = (savedVsPlan: number): boolean => savedVsPlan >= 0;

export function buildReport(ledger: Ledger): PeriodReport {
  const all = standings(ledger);
  const plannedSpend = spendable(ledger);
  const actualSpend = totalOf(costsOf(ledger));
  const savedVsPlan = plannedSpend - actualSpend;
  return {
    periodId: ledger.period.id,
    plannedSpend,
    actualSpend,
    perCategory: perCategory((name) => ({
      limit: all[name].limit,
      spent: all[name].spent,
    })),
    savedVsPlan,
    goalMet: isGoalMet(savedVsPlan),
  };
}

/** Category limits are left out: a report keeps those that it was written with. */
export function isReportTrue(ledger: ClosedLedger): boolean {
  const totals = (report: PeriodReport) =>
    [
      report.plannedSpend,
      report.actualSpend,
      report.savedVsPlan,
      report.goalMet,
      ...CATEGORIES.map((name) => report.perCategory[name].spent),
    ].join();
  return totals(ledger.report) === totals(buildReport(ledger));
}

export const reportOutcomes = (report: PeriodReport): Outcome[] =>
  CATEGORIES.map((category) => {
    const { limit, spent } = report.perCategory[category];
    return { category, limit, spent, left: limit - spent };
  });
