import { counted } from "./formats";

export const todayCopy = {
  leftToday: "Left to spend today",
  limit: "Today's limit",
  spent: "Spent today",
  hide: "Hide amounts",
  show: "Show amounts",
  why: "Why this number",
  tomorrow: (limit: string) =>
    `Spend nothing more, and tomorrow's limit is ${limit}.`,
  lastDay: "This is the last day before your income.",
  overdrawn: (amount: string) =>
    `Over by ${amount} for this period. Limits are ₩0 until your next income.`,
  incomeDue: "Your income is due. Record it to get today's limit.",
  barLabel: (spent: string, limit: string) => `Spent ${spent} of ${limit}`,

  untilIncome: "Until income",
  due: "Due",
  periodLeft: "Left this period",
  afterGoal: (goal: string) => `+ ${goal} savings`,
  noGoal: "No savings goal",
  incomeArrived: "Income arrived",

  week: "Daily limits this week",
  projectedKey: "If each day's limit is spent in full",
  cutKey: "Cut",
  weekCut: (amount: string) =>
    `Overspending took ${amount} off the rest of this week.`,
  weekDayOutside: (day: string) => `${day}: outside this period`,
  weekDayAhead: (day: string, limit: string) =>
    `${day}: projected limit ${limit}`,
  weekDaySoFar: (day: string, spent: string, limit: string, over: boolean) =>
    `${day}: spent ${spent} of ${limit}${over ? ", over the limit" : ""}`,

  categories: "Categories",
  expenses: "Today's expenses",
  noExpenses: "Nothing recorded today.",
  moreExpenses: (count: number) => `and ${count} more`,
  allExpenses: "All expenses",

  terms: {
    startBalance: "Starting balance",
    bills: "Fixed bills set aside",
    spentBefore: "Spent before today",
    moneyLeft: "Money left this morning",
    debt: "This week's overspend, paid back below",
    toShare: "Money to share out",
    share: (days: number, weight: number, total: number, amount: string) =>
      days === 1
        ? `Today is the last day, so it gets all of the ${amount}.`
        : `The ${counted(days, "day")} left weigh ${total} together, and today weighs ${weight}. So today gets ${weight} ÷ ${total} of ${amount}, rounded down.`,
    nothingToShare: "There is no money left to share out.",
    base: "Today's share",
    cut: "Cut for this week's overspend",
    shortfall: "More than the period has left",
    steady: "What you spend today does not change today's limit.",
  },
};
