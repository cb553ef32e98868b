import { MAX_BALANCE } from "@/constants/bounds";
import { Refusal, requireAmount } from "@/lib/engine/basics/refusal";
import {
  balanceNow,
  isIncomeDue,
  withSettings,
} from "@/lib/engine/periods/period";
import type { Budget, Day, Ledger, Moment } from "@/types";

import { addReceipt } from "./receipts";

interface BankAnswers {
  /** In accounts and cash. */
  have: number;
  /** The part of the app's savings that is kept somewhere else. */
  elsewhere: number;
  /** Card purchases, and bills whose day has come, that have not left the account. */
  unpaid: number;
}

export type MatchInput = { id: string } & (
  BankAnswers | { unrecorded: number }
);

/** What the bank has beyond what the app expects; negative where it has less. */
export function correctionFor(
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
  const amount = correctionFor(budget, input, today);
  const answered = withSettings(budget, {
    caughtUpOn: today,
    ...("elsewhere" in input && { savedElsewhere: input.elsewhere }),
  });
  if (amount === 0) return answered;
  return addReceipt(
    answered,
    { id: input.id, kind: "correction", date: today, amount },
    moment
  );
}

/** Whether a later match with the bank may already account for a record of this day. */
export const mayBeCovered = ({ receipts }: Ledger, day: Day): boolean =>
  receipts.some(({ kind, date }) => kind === "correction" && date > day);
