import { counted } from "./formats";

export const today = {
  leftToday: "Left to spend today",
  limit: "Today's limit",
  hide: "Hide amounts",
  show: "Show amounts",
  why: "Why this number",
  tomorrow: (limit: string) => `Tomorrow's limit is ${limit}.`,
  tomorrowRises: (limit: string) =>
    `Stop here, and tomorrow's rises to ${limit}.`,
  overdrawn: "Spending and bills are more than you have.",
  fromSavings: (left: string) =>
    `This comes out of your savings, which are down to ${left}.`,
  clockTitle: "Check the phone's date",
  clockBody: (clock: string, start: string) =>
    `The phone says that it is ${clock}, but this period starts on ${start}. Until then, that day is shown as today.`,
  periodLeft: "Money left",
  leftBesidesSavings: "Left, besides savings",
  untilPayday: (date: string) => `To payday, ${date}`,
  lastsUntil: (date: string) => `To last until ${date}`,
  questions: {
    limitFell: "Your limit is lower than before",
    why: "Why?",
    nothingLeft: "Nothing is left",
    gotMoney: "Add money",
    useSavings: "Use savings",
    endsSoon: "Your money's last day is near",
    thenBills: (name: string, date: string, others: number, total: string) =>
      `Then ${total} is due: ${name}, ${date}${others > 0 ? ` and ${others} more` : ""}`,
    lastLonger: "Make it last",
    quietSince: (date: string) => `No entry since ${date}`,
    catchUp: "Catch up",
    spentNothing: "Spent none",
    spare: (amount: string) => `${amount} to spare`,
    saveIt: "Save it",
    billsRepeat: "Do any bills repeat?",
    yes: "Yes",
    no: "No",
  },
  incomeArrived: "Pay arrived",
  week: "This week",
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
    bills: "Bills",
    spentBefore: "Spent before today",
    moneyLeft: "Money left this morning",
    debt: "Overspent this week",
    toShare: "To divide between the days",
    evenShare: (days: number, amount: string) =>
      days === 1
        ? `Today is the last day, so it gets all of the ${amount}.`
        : `${amount} is divided evenly between the ${days} days left.`,
    share: (days: number, amount: string, weekday: number, weekend: number) =>
      `${amount} is divided between ${counted(days, "day")}, a weekday counting ${weekday} and a weekend day ${weekend}.`,
    weekLeft: "Left for this week",
    nothingToShare: "There is no money left to share out.",
    base: "Today's share",
    cut: "Today's part of that overspend",
    shortfall: "More than is left",
  },
};
