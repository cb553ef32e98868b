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
import type { Field, Problem } from "@/lib/engine/basics/refusal";
import type { WriteFault } from "@/lib/storage/storage-errors";

import { counted, dateCopy, won } from "./formats";
import { periodCopy } from "./periods";

const FIELD_NAMES: Record<Exclude<Field, "form">, string> = {
  amount: "the amount",
  date: "the date",
  memo: "the memo",
  target: "the two categories",
  startBalance: "the balance",
  nextIncomeDate: "the next income date",
  expectedIncome: "the expected income",
  savedSoFar: "what is saved so far",
  toSave: "the amount to save",
  payday: "the usual payday",
  instalments: "the number of months",
  refundFor: "what the money is for",
  have: "what is in accounts and cash",
  elsewhere: "the savings kept elsewhere",
  unpaid: "what is not yet paid",
  closingDay: "the closing day",
  paymentDay: "the payment day",
  mealsOut: "the meals out",
  meetups: "the meetups",
  weekdayWeight: "the weekday weight",
  weekendWeight: "the weekend weight",
  shares: "the shares",
};

export const problemCopy = {
  notSaved: {
    full: "Couldn't save: storage is full. Nothing was changed. In Settings, export a backup, then remove old periods to make room.",
    tooLarge:
      "Couldn't save: this period is too large to store. Nothing was changed.",
    dateOutOfRange: `Couldn't save: dates must be from ${FIRST_YEAR} to ${LAST_YEAR}. Check the phone's date. Nothing was changed.`,
    unsound:
      "Couldn't save: the result could not have been opened again. Nothing was changed.",
    failed:
      "Couldn't save. Nothing was changed. Try again, or restart the app.",
  } satisfies Record<WriteFault, string>,
  pointTo: (field: Exclude<Field, "form">) => `Check ${FIELD_NAMES[field]}.`,
  explain,
};

function explain(problem: Problem, money: (amount: number) => string): string {
  switch (problem.kind) {
    case "amountMissing":
      return "Enter an amount.";
    case "amountHasDecimal":
      return "Use whole won, with no decimal point.";
    case "amountHasSign":
      return "Leave out the plus or minus sign.";
    case "amountHasLetters":
      return "Use digits, with no letters or symbols. Korean units such as 만 and 천 are fine.";
    case "amountBadlyGrouped":
      return "A comma or space must be followed by three digits, as in 12,500.";
    case "amountTooSmall":
      return `Enter at least ${won(problem.min)}.`;
    case "amountTooLarge":
      return `The most you can enter is ${won(problem.max)}.`;
    case "moreThanSourceHas":
      return problem.max === 0
        ? "That category has nothing left to move. Choose another."
        : `The most you can move is ${money(problem.max)}.`;
    case "dateOutOfRange":
      return `Choose a date from ${dateCopy.full(problem.first)} to ${dateCopy.full(problem.last)}.`;
    case "amountAmbiguous":
      return "That could mean more than one amount. Write it out in digits, as in 25,000.";
    case "countOutOfRange":
      return `Enter a whole number from ${problem.min} to ${problem.max}.`;
    case "moreThanWasPaid":
      return `At most ${money(problem.max)} can come back for that expense.`;
    case "lessThanPaidBack":
      return `${money(problem.min)} of this has been paid back, so it cannot be less.`;
    case "afterItsRefund":
      return `Money came back for this on ${dateCopy.short(problem.date)}, so it cannot be dated later.`;
    case "refundTargetMissing":
      return "Choose the expense that the money is for.";
    case "instalmentsAreFixed":
      return "The amount of instalments cannot be changed for all of them at once.";
    case "tooManyReceipts":
      return `A period holds at most ${MAX_RECEIPTS_PER_PERIOD} records of money received.`;
    case "tooManySeries":
      return `At most ${MAX_BILL_SERIES} bills can repeat at a time.`;
    case "noBalance":
      return "That balance leaves nothing to spend, so no day would have a limit. Enter a higher one.";
    case "incomeIsDue":
      return "Your income is due. Record it first, or it would count twice.";
    case "nothingToUndo":
      return "That close cannot be undone: its period cannot be read, or is no longer the latest.";
    case "sharesTotal":
      return `The shares add up to ${problem.total}%. They must total 100%.`;
    case "memoTooLong":
      return `A memo holds at most ${MAX_MEMO_LENGTH} characters.`;
    case "tooManyExpenses":
      return `A period holds at most ${counted(MAX_EXPENSES_PER_PERIOD, "expense")}.`;
    case "tooManyTransfers":
      return `A period holds at most ${counted(MAX_TRANSFERS_PER_PERIOD, "transfer")}.`;
    case "sameCategory":
      return "Choose two different categories.";
    case "nothingToSpend":
      return "That leaves nothing to spend. The savings must be less than the balance.";
    case "badWeight":
      return `Enter a weight from 0 to ${MAX_WEIGHT}, in steps of 0.1.`;
    case "bothWeightsZero":
      return "The two weights cannot both be 0.";
    case "noPostponementsLeft":
      return periodCopy.noNotYets;
    case "notInOpenPeriod":
      return "This was deleted, or its period has been closed.";
    case "changedElsewhere":
      return "Your data was changed elsewhere, so nothing was saved.";
  }
}
