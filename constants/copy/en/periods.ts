import { MAX_POSTPONEMENTS } from "@/constants/bounds";

import { counted } from "./formats";

export const periodCopy = {
  dueTitle: "Has your income arrived?",
  amount: "Amount received",
  arrivedOn: "Arrived on",
  newGoal: "New savings goal",
  goalParts: (soFar: string, thisPeriod: string) =>
    `${soFar} saved so far + ${thisPeriod} this period`,
  moving: (count: number) =>
    `${counted(count, "expense")} dated after that day will move to the new period:`,
  movingExpense: (date: string, name: string) => `${date} · ${name}`,
  newPeriod: "The new period",
  leftOver: "Left from this period",
  overspent: "Overspent in this period",
  oldGoal: "Set aside as savings",
  income: "Income",
  newBalance: "New starting balance",
  firstLimit: "First day's limit",
  nothingToSpend:
    "The new period has nothing to spend, so its limits will be ₩0.",
  lowerGoal: (goal: string) => `Lower the goal to ${goal}`,
  addMissing: "Add missing expenses first",
  confirm: "Close period",
  notYet: (left: number) => `Not yet (${left} left)`,
  noNotYets: `You have answered “Not yet” ${MAX_POSTPONEMENTS} times. Close the period, with ₩0 if need be.`,
  postponed: "Income moved to tomorrow",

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
