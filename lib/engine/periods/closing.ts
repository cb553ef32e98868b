import { MAX_BALANCE } from "@/constants/bounds";
import { ANY_DAY, earlier } from "@/lib/engine/basics/dates";
import { totalOf } from "@/lib/engine/basics/money";
import {
  Refusal,
  requireAmount,
  requireDay,
} from "@/lib/engine/basics/refusal";
import { finishedSeries } from "@/lib/engine/bills/series";
import { paidForId, type Records } from "@/lib/engine/entries/costs";
import {
  matchCovering,
  matchesIn,
  reviseMatches,
} from "@/lib/engine/entries/covering";
import { usualCategory } from "@/lib/engine/entries/habits";
import type {
  Budget,
  BudgetWithHistory,
  CloseChoices,
  ClosedLedger,
  Day,
  DayRange,
  Ledger,
  Moment,
  Period,
  PeriodDigest,
  Receipt,
  Revision,
} from "@/types";
import { emptyLists, periodLists } from "@/types/lists";

import {
  incomeDateRange,
  lastPays,
  payVaries,
  suggestNextIncomeDate,
  usualOn,
} from "./payday";
import {
  carryOver,
  isIncomeDue,
  leftToSpend,
  remaining,
  withSettings,
} from "./period";
import { buildReport } from "./report";
import { goalFields, type GoalParts, goalParts, savingsKept } from "./savings";

export interface CloseInput {
  /** The period the user was looking at, so that no other is closed. */
  periodId: string;
  newPeriodId: string;
  actualIncome: number;
  arrivedOn: Day;
  /** Whatever is missing here is as suggested. */
  choices: CloseChoices;
}

/** What follows from the arrival day alone. */
export interface CloseOutlook {
  /** The old period without the records that move. */
  closing: Ledger;
  moving: Records;
  suggestedGoal: GoalParts;
  suggestedNextDate: Day;
  nextDateRange: DayRange;
}

export const arrivalRange = (period: Period, today: Day): DayRange => ({
  first: period.startDate,
  last: today,
});

export const suggestArrival = (period: Period, today: Day): Day =>
  payVaries(period) ? today : earlier(period.nextIncomeDate, today);

/** The expected income, or else the last pay. */
export const suggestIncome = ({
  open,
  history,
}: BudgetWithHistory): number | undefined =>
  payVaries(open.period)
    ? undefined
    : (open.period.expectedIncome ?? (history.at(-1)?.period.pay || undefined));

export function closeOutlook(
  budget: Budget,
  arrivedOn: Day,
  today: Day
): CloseOutlook {
  const { period, expenses, receipts } = budget.open;
  requireDay("date", arrivedOn, arrivalRange(period, today));
  // A period closed on its first day keeps that day, or its report would be empty.
  const stays = ({ date }: { date: Day }) =>
    date < arrivedOn || date === period.startDate;
  const staying = expenses.filter(stays);
  const stayingIds = new Set(staying.map(({ id }) => id));
  const receiptStays = (receipt: Receipt) => {
    const id = paidForId(receipt);
    return id ? stayingIds.has(id) : stays(receipt);
  };

  const { schedule } = period;
  const closing: Ledger = {
    ...budget.open,
    expenses: staying,
    receipts: receipts.filter(receiptStays),
  };
  return {
    closing,
    moving: {
      expenses: expenses.filter((each) => !stays(each)),
      receipts: receipts.filter((each) => !receiptStays(each)),
    },
    suggestedGoal: {
      savedSoFar: savingsKept(closing),
      toSave: goalParts(period).toSave,
    },
    suggestedNextDate: suggestNextIncomeDate(period, arrivedOn, today),
    nextDateRange: incomeDateRange(arrivedOn, today, schedule.rhythm),
  };
}

/** It is income of the new period, which an undo takes out with the pay. */
const skippedPayId = (periodId: string): string => `${periodId}-pay`;

export function closePeriod(
  before: BudgetWithHistory,
  input: CloseInput,
  { today, now }: Moment
): Revision & { justClosed: ClosedLedger } {
  const { period } = before.open;
  const { newPeriodId: id, actualIncome, arrivedOn, choices } = input;
  if (input.periodId !== period.id)
    throw new Refusal("form", { kind: "changedElsewhere" });
  requireAmount("amount", actualIncome, 0, MAX_BALANCE);
  const matches = matchesIn(before.open);
  const heldBy = matches.find(
    ({ awaitsPay, date }) => awaitsPay && date === arrivedOn
  )?.id;
  const pay = {
    date: arrivedOn,
    createdAt: now,
    amount: actualIncome + (choices.skippedPay ?? 0),
    heldBy,
  };
  const payHeldBy = matchCovering(matches, pay)?.id;
  const budget = reviseMatches(before, (match) => ({
    awaitsPay: undefined,
    amount: match.amount - (match.id === payHeldBy ? pay.amount : 0),
  }));
  const { closing, moving, ...outlook } = closeOutlook(
    budget,
    arrivedOn,
    today
  );
  const nextIncomeDate = choices.nextIncomeDate ?? outlook.suggestedNextDate;
  requireDay("nextIncomeDate", nextIncomeDate, outlook.nextDateRange);

  const open: Ledger = {
    ...emptyLists(periodLists),
    ...moving,
    period: {
      ...period,
      id,
      startDate: arrivedOn,
      nextIncomeDate,
      dueOn: nextIncomeDate,
      postponements: 0,
      plannedOn: today,
      undone: undefined,
      recentPays: lastPays([...period.recentPays, actualIncome]),
      startBalance: carryOver(closing) + actualIncome,
      ...goalFields(outlook.suggestedGoal, choices),
      schedule: {
        ...period.schedule,
        ...(choices.makesUsual && usualOn(nextIncomeDate)),
      },
    },
  };
  if (choices.skippedPay) {
    requireAmount("skippedPay", choices.skippedPay, 1, MAX_BALANCE);
    const skipped = {
      id: skippedPayId(id),
      kind: "income",
      date: arrivedOn,
      amount: choices.skippedPay,
    } as const;
    open.receipts = [
      ...open.receipts,
      { ...skipped, heldBy, createdAt: now, updatedAt: now },
    ];
  }
  const finished = finishedSeries({ ...budget, open });
  return {
    ...withSettings(budget, { lastCategory: usualCategory(budget) }),
    open,
    billSeries: budget.billSeries.filter((each) => !finished.includes(each)),
    justClosed: {
      ...closing,
      period: {
        ...period,
        undone: undefined,
        arrivedOn,
        pay: actualIncome,
        closedAt: now,
        payHeldBy,
        choices,
      },
      finishedSeries: finished,
      report: buildReport(closing),
    },
  };
}

/** The form of a close that was undone, while it still applies: an early one, only on the day of the undo. */
export function undoneForm(period: Period, today: Day): Period["undone"] {
  const { undone } = period;
  if (!undone || undone.arrivedOn > today) return undefined;
  return undone.on === today || undone.arrivedOn >= period.nextIncomeDate
    ? undone
    : undefined;
}

/** R − K; or, while the income is due, what a close on the suggested day would report. */
export const periodLeft = (budget: Budget, today: Day): number =>
  isIncomeDue(budget.open.period, today)
    ? remaining(
        closeOutlook(budget, suggestArrival(budget.open.period, today), today)
          .closing
      )
    : leftToSpend(budget.open);

/** The period whose close opened the present one, if it is still there. */
export function undoableClose<Digest extends PeriodDigest>(budget: {
  open: Ledger;
  history: Digest[];
}): Digest | undefined {
  const latest = budget.history.at(-1);
  return latest?.period.arrivedOn === budget.open.period.startDate
    ? latest
    : undefined;
}

/** Brings the latest closed period back, with the newer one's records in it. */
export function undoClose(
  budget: BudgetWithHistory,
  closed: ClosedLedger,
  { today }: Moment
): Revision {
  const { report, ...ledger } = closed;
  const {
    arrivedOn,
    pay,
    closedAt = ANY_DAY.first,
    payHeldBy,
    choices,
    ...period
  } = ledger.period;
  if (undoableClose(budget)?.period.id !== period.id)
    throw new Refusal("form", { kind: "nothingToUndo" });
  const newer = budget.open;
  const skipped = newer.receipts.filter(
    ({ id }) => id === skippedPayId(newer.period.id)
  );
  const merged = {
    ...budget,
    open: {
      ...ledger,
      period: { ...period, undone: { on: today, arrivedOn, pay, choices } },
      expenses: [...ledger.expenses, ...newer.expenses],
      receipts: [
        ...ledger.receipts,
        ...newer.receipts.filter((each) => !skipped.includes(each)),
      ],
      finishedSeries: [],
    },
    billSeries: [...budget.billSeries, ...ledger.finishedSeries],
    justReopened: true,
  };

  // The matches that covered the pay, or a correction of the newer starting balance, move back.
  const taken = {
    date: arrivedOn,
    createdAt: closedAt,
    amount: pay + totalOf(skipped),
    heldBy: payHeldBy,
  };
  const ofPay = matchCovering(matchesIn(merged.open), taken);
  const [ofBalance] = matchesIn(newer);
  const corrected = newer.period.startBalance - carryOver(closed) - pay;
  return reviseMatches(merged, (match) => ({
    amount:
      match.amount +
      (match === ofPay ? taken.amount : 0) +
      (match === ofBalance ? corrected : 0),
    awaitsPay: match === ofPay || match.awaitsPay,
  }));
}
