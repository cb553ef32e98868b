import { MAX_BALANCE } from "@/constants/bounds";
import { daysBetween } from "@/lib/engine/basics/dates";
import { Refusal, requireAmount } from "@/lib/engine/basics/refusal";
import { placeBills } from "@/lib/engine/bills/series";
import { payVaries, usualPay } from "@/lib/engine/periods/payday";
import {
  balanceNow,
  isIncomeDue,
  withSettings,
} from "@/lib/engine/periods/period";
import type { Budget, Day, Moment, Period, Receipt } from "@/types";

import { reviseExpenses } from "./expenses";
import { addReceipt } from "./receipts";

interface BankAnswers {
  /** In accounts and cash. */
  have: number;
  /** The part of the app's savings that is kept somewhere else. */
  elsewhere: number;
  /** Card purchases, and bills whose day has come, that have not left the account. */
  unpaid: number;
  /** Bills dated ahead that have left the account already. */
  paidEarly?: string[];
}

export type MatchInput = { id: string } & (
  BankAnswers | { unrecorded: number }
);

/** What the bank has beyond what the app expects; negative where it has less. */
function correctionFor(
  { open }: Budget,
  input: MatchInput,
  today: Day
): number {
  // The pay would count twice: in the bank now, and again at the close.
  if (isIncomeDue(open.period, today))
    throw new Refusal("form", { kind: "incomeIsDue" });
  if ("unrecorded" in input) {
    requireAmount("amount", input.unrecorded, 1, MAX_BALANCE);
    return -input.unrecorded;
  }
  requireAmount("have", input.have, -MAX_BALANCE, MAX_BALANCE);
  requireAmount("elsewhere", input.elsewhere, 0, MAX_BALANCE);
  requireAmount("unpaid", input.unpaid, 0, MAX_BALANCE);
  return input.have + input.elsewhere - input.unpaid - balanceNow(open, today);
}

export function matchBank(
  budget: Budget,
  input: MatchInput,
  moment: Moment
): Budget {
  const { today } = moment;
  const early = new Set("have" in input ? input.paidEarly : []);
  const dated = placeBills(
    reviseExpenses(budget, (each) =>
      early.has(each.id)
        ? { ...each, date: today, updatedAt: moment.now }
        : each
    ),
    today
  );
  const amount = correctionFor(dated, input, today);
  const answered = withSettings(dated, {
    caughtUpOn: today,
    ...("elsewhere" in input && { savedElsewhere: input.elsewhere }),
  });

  return addReceipt(
    answered,
    { id: input.id, kind: "correction", date: today, amount },
    moment
  );
}

/** With no usual pay known, money of this size may be one. */
const LIKELY_PAY = 100_000;
const DAYS_PAY_MAY_BE_EARLY = 7;

/** Whether money that a match has found may be the pay. */
export const mayBePay = (period: Period, amount: number): boolean =>
  2 * amount >= (usualPay(period) ?? 2 * LIKELY_PAY);

/** The same, of income that is entered shortly before a regular pay. */
export function mayBeEarlyPay(
  period: Period,
  { date, amount }: Pick<Receipt, "date" | "amount">
): boolean {
  const daysEarly = daysBetween(date, period.nextIncomeDate);
  return (
    !payVaries(period) &&
    daysEarly > 0 &&
    daysEarly <= DAYS_PAY_MAY_BE_EARLY &&
    mayBePay(period, amount)
  );
}
