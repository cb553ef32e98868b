import {
  MAX_EXPENSES_PER_PERIOD,
  MAX_RECEIPTS_PER_PERIOD,
} from "@/constants/bounds";
import { Refusal } from "@/lib/engine/basics/refusal";
import type {
  BudgetWithHistory,
  ClosedLedger,
  Ledger,
  PeriodDigest,
  Revision,
} from "@/types";

import { inPeriod } from "./closing";

/** The period whose close opened the present one, if it is still there. */
export function undoableClose<Digest extends PeriodDigest>(budget: {
  open: Ledger;
  history: Digest[];
}): Digest | undefined {
  const latest = budget.history.at(-1);
  return latest?.period.nextIncomeDate === budget.open.period.startDate
    ? latest
    : undefined;
}

/** Brings the latest closed period back, with the newer one's records in it. */
export function undoClose(
  budget: BudgetWithHistory,
  closed: ClosedLedger
): Revision {
  const { report, ...ledger } = closed;
  const { closedAt, actualIncome, plannedIncomeDate, closeChoices, ...period } =
    ledger.period;
  if (undoableClose(budget)?.period.id !== period.id) {
    throw new Refusal("form", { kind: "nothingToUndo" });
  }
  const open: Ledger = {
    ...ledger,
    period: {
      ...period,
      status: "open",
      nextIncomeDate: plannedIncomeDate ?? period.nextIncomeDate,
    },
    expenses: [
      ...ledger.expenses,
      ...inPeriod(period.id, budget.open.expenses),
    ],
    receipts: [
      ...ledger.receipts,
      ...inPeriod(period.id, budget.open.receipts),
    ],
  };
  if (open.expenses.length > MAX_EXPENSES_PER_PERIOD)
    throw new Refusal("form", { kind: "tooManyExpenses" });
  if (open.receipts.length > MAX_RECEIPTS_PER_PERIOD)
    throw new Refusal("form", { kind: "tooManyReceipts" });
  return {
    ...budget,
    open,
    waitingBills: inPeriod(period.id, budget.waitingBills),
    justReopened: true,
  };
}
