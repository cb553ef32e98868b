import { MAX_POSTPONEMENTS } from "@/constants/bounds";
import { groupDigits } from "@/lib/format";
import type { Rhythm } from "@/types";

import { counted } from "./formats";

export const period = {
  dueTitle: "Has your pay arrived?",
  regularPay: "Your regular pay",
  wasDue: (date: string) => `This is the pay that was due on ${date}.`,
  longOverdue: (due: string, today: string) =>
    `This pay was due on ${due}, and the phone says that today is ${today}. If that is wrong, correct the phone's date first.`,
  amount: "Amount received",
  arrivedOn: "Arrived on",
  notRegularPay: "This is not my regular pay",
  isRegularTitle: "Is this your regular pay?",
  isPayQuestion: {
    title: "Has your pay arrived?",
    body: "Enter it as pay, or it will count twice.",
    yes: "Yes, it is my pay",
    other: "No, other money",
  },
  isRegularBody: (date: string) =>
    `It is not expected until ${date}. Regular pay closes this period. Any other money is added to it.`,
  isRegularYes: "Yes, my regular pay",
  isRegularNo: "No, other money",

  beforeClosing: "Before you close",
  moving: (count: number) =>
    `${count === 1 ? "1 entry is" : `${groupDigits(count)} entries are`} dated from the arrival day on, and will move to the new period:`,
  skips: (dates: string, more: number) =>
    `That skips the pay of ${dates}${more > 0 ? ` and ${more} more` : ""}. You will not be asked for it.`,
  skipsCount: (count: number) => `That skips ${counted(count, "payday")}.`,
  nextIsDue: "The next payday has come too. You will be asked for it next.",
  newBills: "Bills before the next payday",
  newPeriod: "The new period",
  leftOver: "Left from this period",
  overspent: "Overspent in this period",
  oldGoal: "Savings",
  income: "Pay",
  newBalance: "New starting balance",

  nothingToSpend:
    "The new period has nothing to spend, so its limits will be ₩0.",
  lowerGoal: "Save less",
  lastLonger: "Make it last longer",
  noPay: "Close with no pay",
  enterSkipped: "Enter that pay too",
  skippedPay: "That pay",
  mistypedPay: "Mistyped your pay, or forgot an expense before it?",
  inClosedPeriod:
    "That day is before your last pay. Undo the close, save this, and close again.",
  addMissing: "Add missing expenses first",
  confirm: "Close period",
  notYet: "Not yet",
  noNotYets: `You have answered “Not yet” ${MAX_POSTPONEMENTS} times. Close the period, with ₩0 if need be.`,
  postponed: "You will be asked again tomorrow.",

  undo: "Undo the last close",
  redate: "The date was wrong at setup",
  redateQuestion: {
    title: "Move the budget to today?",
    body: "Your records, bills and payday move with it, and keep their amounts.",
    yes: "Move it",
  },
  undoTitle: "Undo the last close?",
  undoBody: (range: string) =>
    `${range} opens again with its own savings, payday and shares, and its pay is taken out. Your records, bills, weights and card dates stay. Budget moves made since are dropped.`,
  report: "Period report",
  verdict: (isMet: boolean, hasGoal: boolean): string =>
    hasGoal
      ? `Savings goal ${isMet ? "met" : "missed"}`
      : isMet
        ? "You made it to payday"
        : "The money ran out",
  planned: "Planned",
  actual: "Actual",
  byCategory: "Planned against actual",
  inShort: "In short",
  paidBack: "Paid back for this period's expenses",
  lateBills: (amount: string) =>
    `${amount} of bills came out of your late pay, not your savings.`,
  nextPay: "Go to the next payday",
  incomeOn: (date: string) => `Pay on ${date}`,
  continue: "Go to the new period",

  history: "History",
  noHistory: "No closed periods yet",
  noHistoryBody: "A report appears here each time your income arrives.",
  backToToday: "Back to Today",
  spare: (amount: string) => `${amount} to spare`,
  short: (amount: string) => `${amount} short`,
  stillOpen: "Open now",
};

const ORDINAL_ENDINGS = ["th", "st", "nd", "rd"];
const ordinal = (day: number) =>
  `${day}${(Math.floor(day / 10) !== 1 && ORDINAL_ENDINGS[day % 10]) || "th"}`;

export const schedule = {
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
  months: (count: number) => counted(count, "month"),
  perDay: (limit: string) => `${limit} a day`,
  countsOn: (pay: string) =>
    `Bills are planned on ${pay}, your lowest recent pay.`,
  usualDayOfMonth: "Usual day of the month",
  usualWeekday: "Usual day of the week",
  usualDate: "Any one usual payday",
  makeUsual: "Make this my usual payday",
  oneOff: "While this is off, the date is for this time only.",
  businessDayBefore: "Paid early before a weekend or holiday",
};

export const savings = {
  toSave: "To save this period",
  savedSoFar: "Saved so far",
  savedSoFarHint: "Already in your balance. Lower it to use some.",
};
