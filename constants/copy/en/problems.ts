import {
  FIRST_YEAR,
  LAST_YEAR,
  MAX_BILL_SERIES,
  MAX_EXPENSES_PER_PERIOD,
  MAX_MEMO_LENGTH,
  MAX_RECEIPTS_PER_PERIOD,
  MAX_TRANSFERS_PER_PERIOD,
  MAX_WEIGHT,
} from "@/constants/bounds";
import { inWords } from "@/constants/copy/messages";
import type { Problem } from "@/lib/engine/basics/refusal";
import type { WriteFault } from "@/lib/storage/device";

import { counted, dates, won } from "./formats";
import { period } from "./periods";

const explain = inWords<Problem>({
  amountMissing: "Enter an amount.",
  amountHasDecimal: "Use whole won, with no decimal point.",
  amountHasSign: "An amount does not start with a plus or minus sign.",
  amountIsSum:
    "Enter the result as one amount. Only an entry's amount takes a sum, with + and ÷.",
  amountSplitByZero: "Divide by 1 or more.",
  amountHasLetters:
    "Use digits, with no letters or symbols. Korean units such as 만 and 천 are fine.",
  amountBadlyGrouped:
    "A comma or space must be followed by three digits, as in 12,500.",
  amountTooSmall: (problem) => `Enter at least ${won(problem.min)}.`,
  amountTooLarge: (problem) => `The most you can enter is ${won(problem.max)}.`,
  moreThanSourceHas: (problem, money) =>
    problem.max === 0
      ? "That category has nothing left to move. Choose another."
      : `The most you can move is ${money(problem.max)}.`,
  dateOutOfRange: (problem) =>
    `Choose a date from ${dates.full(problem.first)} to ${dates.full(problem.last)}.`,
  amountAmbiguous:
    "That could mean more than one amount. Write it out in digits, as in 25,000.",
  countOutOfRange: (problem) =>
    `Enter a whole number from ${problem.min} to ${problem.max}.`,
  moreThanWasPaid: (problem, money) =>
    `At most ${money(problem.max)} can come back for that expense.`,
  lessThanPaidBack: (problem, money) =>
    `${money(problem.min)} of this has been paid back, so it cannot be less.`,
  afterItsRefund: (problem) =>
    `Money came back for this on ${dates.short(problem.date)}, so it cannot be dated later.`,
  unpaidMissing: "Enter what is unpaid on your card, or 0.",
  refundTargetMissing: "Choose the expense that the money is for.",
  instalmentsAreFixed:
    "The amount of instalments cannot be changed for all of them at once.",
  tooManyReceipts: `A period holds at most ${MAX_RECEIPTS_PER_PERIOD} records of money received.`,
  tooManySeries: `At most ${MAX_BILL_SERIES} bills can repeat at a time.`,
  noBalance:
    "That balance leaves nothing to spend, so no day would have a limit. Enter a higher one.",
  incomeIsDue: "Your income is due. Record it first, or it would count twice.",
  nothingToUndo:
    "That close cannot be undone: its period cannot be read, or is no longer the latest.",
  sharesTotal: (problem) =>
    `The shares add up to ${problem.total}%. They must total 100%.`,
  memoTooLong: `A memo holds at most ${MAX_MEMO_LENGTH} characters.`,
  tooManyExpenses: `A period holds at most ${counted(MAX_EXPENSES_PER_PERIOD, "expense")}.`,
  tooManyTransfers: `A period holds at most ${counted(MAX_TRANSFERS_PER_PERIOD, "transfer")}.`,
  sameCategory: "Choose two different categories.",
  nothingToSpend:
    "That leaves nothing to spend. The savings must be less than the balance.",
  badWeight: `Enter a weight from 0 to ${MAX_WEIGHT}, in steps of 0.1.`,
  bothWeightsZero: "The two weights cannot both be 0.",
  noPostponementsLeft: period.noNotYets,
  notInOpenPeriod: "This was deleted, or its period has been closed.",
  changedElsewhere: "Your data was changed elsewhere, so nothing was saved.",
});

export const problems = {
  notSaved: {
    full: "Couldn't save: storage is full. Nothing was changed. Free some space on this device, then try again.",
    tooLarge:
      "Couldn't save: this period is too large to store. Nothing was changed.",
    dateOutOfRange: `Couldn't save: dates must be from ${FIRST_YEAR} to ${LAST_YEAR}. Check the phone's date. Nothing was changed.`,
    unsound:
      "Couldn't save: the result could not have been opened again. Nothing was changed.",
    failed:
      "Couldn't save. Nothing was changed. Try again, or restart the app.",
  } satisfies Record<WriteFault, string>,
  checkField: "Check the field that is marked.",
  explain,
};
