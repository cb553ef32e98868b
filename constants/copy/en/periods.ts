import { MAX_POSTPONEMENTS } from "@/constants/bounds";
import { groupDigits } from "@/lib/format/digits";
import type { Rhythm } from "@/types";

import { counted } from "./formats";

export const periodCopy = {
  dueTitle: "Has your income arrived?",
  regularPay: "Your regular pay",
  wasDue: (date: string) => `This is the pay that was due on ${date}.`,
  longOverdue: (due: string, today: string) =>
    `This pay was due on ${due}, and the phone says that today is ${today}. If that is wrong, correct the phone's date first.`,
  amount: "Amount received",
  arrivedOn: "Arrived on",
  notRegularPay: "This is not my regular pay",
  isRegularTitle: "Is this your regular pay?",
  isRegularBody: (date: string) =>
    `It is not expected until ${date}. Regular pay closes this period. Any other money is added to it.`,
  isRegularYes: "Yes, my regular pay",
  isRegularNo: "No, other money",

  beforeClosing: "Before you close",
  moving: (count: number) =>
    `${count === 1 ? "1 entry is" : `${groupDigits(count)} entries are`} dated from the arrival day on, and will move to the new period:`,
  skips: (dates: string, more: number) =>
    `That skips the pay of ${dates}${more > 0 ? ` and ${more} more` : ""}. You will not be asked for it.`,
  skipsCount: (count: number) =>
    `The next income date skips ${counted(count, "payday")}.`,
  nextIsDue: "The next payday has come too. You will be asked for it next.",
  newBills: "Fixed bills in the new period",
  newPeriod: "The new period",
  leftOver: "Left from this period",
  overspent: "Overspent in this period",
  oldGoal: "Set aside as savings",
  income: "Income",
  newBalance: "New starting balance",

  nothingToSpend:
    "The new period has nothing to spend, so its limits will be ₩0.",
  lowerGoal: "Lower the goal",
  lastLonger: "Make it last longer",
  addMissing: "Add missing expenses first",
  confirm: "Close period",
  notYet: (left: number) => `Not yet (${left} left)`,
  noNotYets: `You have answered “Not yet” ${MAX_POSTPONEMENTS} times. Close the period, with ₩0 if need be.`,
  postponed: "You will be asked again tomorrow.",

  undo: "Undo the last close",
  undoTitle: "Undo the last close?",
  undoBody: (range: string) =>
    `The period of ${range} opens again, and its pay is taken out. Everything you have recorded since moves into it. Budget moves and changes of plan made since are dropped.`,

  report: "Period report",
  goalMet: "Savings goal met",
  goalMissed: "Savings goal missed",
  underPlanBy: (goal: string) => `to spare, on top of your ${goal} goal`,
  overPlanBy: (goal: string) => `over plan, against your ${goal} goal`,
  planned: "Planned",
  actual: "Actual",
  byCategory: "Planned against actual",
  inShort: "In short",
  kept: "Savings kept",
  paidBack: "Paid back for this period's expenses",
  lateBills: (amount: string) =>
    `${amount} of bills fell due while your pay was late. That does not count as savings spent.`,
  nextPay: "Go to the next payday",
  incomeOn: (date: string) => `Income on ${date}`,
  continue: "Go to the new period",

  history: "History",
  noHistory: "No closed periods yet",
  noHistoryBody: "A report appears here each time your income arrives.",
  backToToday: "Back to Today",
  metBy: (amount: string) => `Goal met, ${amount} to spare`,
  missedBy: (amount: string) => `Goal missed by ${amount}`,
  stillOpen: "Open now",
};

const ORDINAL_ENDINGS = ["th", "st", "nd", "rd"];
const ordinal = (day: number) =>
  `${day}${(Math.floor(day / 10) !== 1 && ORDINAL_ENDINGS[day % 10]) || "th"}`;

export const scheduleCopy = {
  title: "Payday",
  next: "Next payday",
  question: "How does your pay come?",
  rhythms: {
    monthly: "Monthly",
    weekly: "Weekly",
    fortnightly: "Every two weeks",
    varies: "It varies",
  },
  usual: {
    monthly: (day) => `Monthly, on the ${ordinal(day)}`,
    weekly: (_day, weekday) => `Weekly, on ${weekday}`,
    fortnightly: (_day, weekday) => `Every two weeks, on ${weekday}`,
    varies: () => "It varies",
  } as Record<Rhythm, (dayOfMonth: number, weekday: string) => string>,
  lastUntil: "Make it last until",
  usualDayOfMonth: "Usual day of the month",
  usualWeekday: "Usual day of the week",
  usualDate: "Any one usual payday",
  makeUsual: "Make this my usual payday",
  oneOff: "While this is off, the date is for this time only.",
  fridayBefore: "Paid on the Friday before a weekend",
  fromNextPeriod:
    "The schedule suggests later paydays. It does not move the date above.",
};

export const savingsCopy = {
  toSave: "To save this period",
  savedSoFar: "Saved so far",
  savedSoFarHint: "Savings that are already part of your balance.",
  notAnExpense:
    "Moving savings to another account is not an expense, so don't record it.",
};
