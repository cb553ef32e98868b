import { counted } from "./formats";

export const todayCopy = {
  leftToday: "Left to spend today",
  limit: "Today's limit",
  spent: "Spent today",
  hide: "Hide amounts",
  show: "Show amounts",
  why: "Why this number",
  overToday: "Today's spending",
  tomorrow: (limit: string) => `Tomorrow's limit is ${limit}.`,
  tomorrowRises: (limit: string) =>
    `If you stop here, tomorrow's limit rises to ${limit}.`,
  lastDay: "This is the last day before your income.",
  overdrawn: (amount: string) =>
    `Over by ${amount} for this period, so nothing is left to spend.`,
  savingsLeft: (left: string, goal: string) =>
    `${left} of your ${goal} savings is left.`,
  clockTitle: "Check the phone's date",
  clockBody: (clock: string, start: string) =>
    `The phone says that it is ${clock}, but this period starts on ${start}. Until then, that day is shown as today.`,
  barLabel: (spent: string, limit: string) => `Spent ${spent} of ${limit}`,

  untilIncome: "Until income",
  thisPeriod: "This period",
  periodLeft: "Left this period",
  afterGoal: (goal: string) => `Besides ${goal} saved`,
  savingsDownTo: (left: string) => `Savings down to ${left}`,
  noGoal: "No savings goal",
  incomeArrived: "Income arrived",

  week: "Daily limits this week",
  projectedKey: "If each day's limit is spent in full",
  cutKey: "Cut",
  weekCut: (amount: string) =>
    `Overspending took ${amount} off this week's remaining limits.`,
  weekDayOutside: (day: string) => `${day}: outside this period`,
  weekDayAhead: (day: string, limit: string) =>
    `${day}: projected limit ${limit}`,
  weekDaySoFar: (day: string, spent: string, limit: string, over: boolean) =>
    `${day}: spent ${spent} of ${limit}${over ? ", over the limit" : ""}`,

  categories: "Categories",
  expenses: "Today's expenses",
  noExpenses: "Nothing recorded today.",
  moreExpenses: (count: number) => `and ${count} more`,
  all: "All",
  allExpenses: "All expenses",

  terms: {
    startBalance: "Starting balance",
    bills: "Fixed bills set aside",
    spentBefore: "Spent before today",
    moneyLeft: "Money left this morning",
    debt: "This week's overspend, taken off below",
    toShare: "To divide between the days",
    evenShare: (days: number, amount: string) =>
      days === 1
        ? `Today is the last day, so it gets all of the ${amount}.`
        : `${amount} is divided evenly between the ${days} days left.`,
    share: (days: number, weight: number, total: number, amount: string) =>
      `${amount} has to last ${counted(days, "day")}. Weekdays and weekends get different shares, which makes ${total} shares in all, and today gets ${weight}.`,
    weekLeft: "Left for this week",
    nothingToShare: "There is no money left to share out.",
    base: "Today's share",
    cut: "Cut for this week's overspend",
    shortfall: "Not left in the period",
    steady: "What you spend today does not change today's limit.",
  },
};
