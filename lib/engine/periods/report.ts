import { CATEGORIES } from "@/constants/categories";
import { perCategory, sumBy, totalOf } from "@/lib/engine/basics/money";
import { type Outcome, standings } from "@/lib/engine/categories/standings";
import { costsOf } from "@/lib/engine/entries/costs";
import { oldestFirst } from "@/lib/engine/entries/lists";
import type {
  Budget,
  ClosedLedger,
  Day,
  Expense,
  Ledger,
  PeriodReport,
} from "@/types";

import { skippedPaydays, usualPay } from "./payday";
import { keptBy, leftToSpend, spendable } from "./period";
import { type GoalParts, lateBills } from "./savings";

export function buildReport(ledger: Ledger): PeriodReport {
  const all = standings(ledger);
  const plannedSpend = spendable(ledger);
  const actualSpend = totalOf(costsOf(ledger));
  const savedVsPlan = plannedSpend - actualSpend;
  return {
    plannedSpend,
    actualSpend,
    perCategory: perCategory((name) => ({
      limit: all[name].limit,
      spent: all[name].spent,
    })),
    savedVsPlan,
    goalMet: savedVsPlan + lateBills(ledger) >= 0,
  };
}

/** Category limits and the verdict are left out: a report keeps those that it was written with. */
export function isReportTrue(ledger: ClosedLedger): boolean {
  const totals = (report: PeriodReport) =>
    [
      report.plannedSpend,
      report.actualSpend,
      report.savedVsPlan,

      ...CATEGORIES.map((name) => report.perCategory[name].spent),
    ].join();
  return totals(ledger.report) === totals(buildReport(ledger));
}

/** How much of what a closed period left was kept for later bills. */
export const keptAtClose = (ledger: ClosedLedger): number =>
  Math.max(0, Math.min(keptBy(ledger), ledger.report.savedVsPlan));

export function reportOutcomes(ledger: ClosedLedger): Outcome[] {
  const all = standings(ledger);
  return CATEGORIES.map((category) => {
    const { limit, spent } = ledger.report.perCategory[category];
    // The first release's limits did not allow for bills, so there they may have to stay in.
    const bills = all[category].bills <= limit ? all[category].bills : 0;
    return {
      category,
      limit,
      spent,
      left: limit - spent,
      bills,
      dayToDay: { limit: limit - bills, spent: spent - bills },
    };
  });
}

export const reportBills = (ledger: ClosedLedger): number =>
  sumBy(reportOutcomes(ledger), ({ bills }) => bills);

/** The period that a close would open. */
export interface ClosePreview {
  closed: ClosedLedger;
  startBalance: number;
  bills: Expense[];
  billTotal: number;
  isEmpty: boolean;
  /** A goal that leaves an empty period something to spend, if there is one. */
  lowerGoal?: GoalParts;
  skippedPaydays: Day[];
  /** What those that the arrival has passed would usually bring. */
  passedPay?: number;
}

export function describeClose(
  next: Budget & { justClosed: ClosedLedger },
  today: Day
): ClosePreview {
  const { period } = next.justClosed;
  const { startBalance, nextIncomeDate, savingsGoal, savedSoFar } =
    next.open.period;
  const bills = oldestFirst(costsOf(next.open).filter(({ fixed }) => fixed));
  const left = leftToSpend(next.open);
  const lowered = [savedSoFar, 0].find(
    (goal) => left <= 0 && left + savingsGoal - goal > 0
  );
  const skipped = skippedPaydays(
    period,
    period.arrivedOn,
    nextIncomeDate,
    today
  );
  const passed = skipped.filter((day) => day <= period.arrivedOn).length;
  return {
    closed: next.justClosed,
    startBalance,
    bills,
    billTotal: totalOf(bills),
    isEmpty: left <= 0,
    lowerGoal:
      lowered === undefined ? undefined : { savedSoFar: lowered, toSave: 0 },
    skippedPaydays: skipped,
    passedPay: passed > 0 ? passed * (usualPay(period) ?? 0) : undefined,
  };
}

/** By how much a goal was met or missed. Bills that fell due while the pay was late do not count against it. */
export function goalMargin(ledger: ClosedLedger): number {
  const { savedVsPlan, goalMet } = ledger.report;
  const margin = savedVsPlan + (savedVsPlan < 0 ? lateBills(ledger) : 0);
  // A report from an earlier release did count them.
  return Math.abs(margin >= 0 === goalMet ? margin : savedVsPlan);
}
