import {
  MAX_EXPENSES_PER_PERIOD,
  MAX_MEMO_LENGTH,
  MAX_TRANSFERS_PER_PERIOD,
  MAX_WEIGHT,
} from "@/constants/bounds";
import type { Field, Problem } from "@/lib/engine/basics/refusal";

import { commonCopy } from "./common";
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
  savingsGoal: "the savings goal",
  weekdayWeight: "the weekday weight",
  weekendWeight: "the weekend weight",
  shares: "the shares",
};

export const problemCopy = {
  saveFailed:
    "Couldn't save. Nothing was changed. Check that the phone has free space, then try again.",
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
      return "Use digits only, with no letters or symbols.";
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
    case "strandsExpense": {
      const { memo, category, amount, date } = problem.expense;
      const name = memo ?? commonCopy.categories[category];
      return `“${name}” (${money(amount)} on ${dateCopy.short(date)}) would fall outside the period. Choose a later date, or change that expense first.`;
    }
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
