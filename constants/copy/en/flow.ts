export const flow = {
  balance: "Balance until payday",
  chartSummary: (isOnCard: boolean, now: string, end: string, date: string) =>
    `You have ${now} now${isOnCard ? " after card spending" : ""}, savings included. Keep to your limits and you will have ${end} on ${date}.`,
  billsToCome: "Bills still to come",
  overdue: (date: string, left: string) =>
    `Your pay of ${date} has not been entered. ${left} is left from before it.`,
  ranOut: (date: string, left: string) =>
    `The money was to last until ${date}. ${left} is left.`,
  chartLabel: (start: string, date: string, goal: string) =>
    `Line chart of the balance, from ${start} on ${date}. The savings goal is ${goal}.`,

  soFar: (month: string) => `${month} so far`,
  income: "Income",
  saved: "Saved",
  pay: "Pay",
  leftSoFar: "Income less spending, so far",
  beforePay: "Spent ahead of your pay",
  savedShare: (percent: number) =>
    percent === 0
      ? "Under 1% of the month's income."
      : `${percent}% of the month's income.`,

  notes: {
    payToCome: (amount: string | undefined, date: string) =>
      `No pay has been recorded in this month yet. Your next${amount ? `, about ${amount},` : ""} is expected on ${date}.`,
    noIncome: "No income was recorded in this month.",
    payOverdue: (date: string) => `Your pay of ${date} is overdue.`,
    severalPays: (count: number, dates: string) =>
      `${count} pays arrived in this month (${dates}), so it looks better than a usual one.`,
    partial: (date: string) => `Your records start on ${date}.`,
    upcoming: "This month has not begun. It shows the bills entered ahead.",
  },

  views: { balance: "Balance", months: "Months" },
  includeBills: "Put bills in the chart",
  inAndOut: "In and out",
  headline: {
    alone: (amount: string) => `You spent ${amount} day to day.`,
    compared(sign: number, amount: string, isOver: boolean) {
      const then = isOver ? "the month before" : "by this day last month";
      return `Day to day, you spent ${sign === 0 ? "the same as" : `${amount} ${sign > 0 ? "more" : "less"} than`} ${then}.`;
    },
  },
  empty: "No day-to-day spending.",
  donutLabel: "Donut chart of spending by category, as listed beside it",

  change: "Change from the month before",
  compared: (current: string, previous: string) =>
    `Spending on ${current} against ${previous}.`,
  comparedPartly: (date: string) =>
    `Records start on ${date}, so the earlier month is incomplete.`,
  changeTotal: "In total",
  unchanged: "No change",

  trend: "Trend",
  trendLength: (months: number) => `${months}M`,
  trendMonth: (month: string, income: string, spent: string) =>
    `${month}: income ${income}, spent ${spent}`,

  habits: "Day by day",

  dayToDay: "Day-to-day spending",
  dailyAverage: "Daily average",
  periods: "Reports",
};

export const card = {
  expected: "Expected card bill",
  last: (amount: string) => `Last period: ${amount}`,
  methods: "Paid this period by",

  due: (date: string) => `Due ${date}`,
  fromBefore: (date: string) => `Due ${date}, from before you started`,
  covers: (range: string) => `Purchases of ${range}`,
  stillOpen: (range: string) => `Purchases of ${range}, so far`,
  partial: (date: string) =>
    `Your records start on ${date}, so the real bill may be higher.`,

  set: "Set my card's dates",
  change: "Change my card's dates",
  title: "Card dates",
  closingDay: "Statement closes on day",
  paymentDay: "Bill is paid on day",
  hint: "31 means the last day of any month. The commonest is last month's purchases, paid on the 14th.",
  example: (range: string, due: string) =>
    `Purchases of ${range} are paid on ${due}.`,
  forget: "Forget these dates",
};

export const calendar = {
  within: "Within the limit",
  over: "Over the limit",
  noSpend: "No-spend day",
  bill: "Bill",
  projectedLimit: "Projected limit",
  addFor: (date: string) => `Add for ${date}`,
  difference: "Difference",
  underBy: (amount: string) => `${amount} under`,
  noLimit: "No limit",
  outside: "There are no records for this day.",
  holidays: {
    newYear: "New Year's Day",
    seollal: "Seollal",
    independence: "March First Day",
    labour: "Labour Day",
    children: "Children's Day",
    buddha: "Buddha's Birthday",
    memorial: "Memorial Day",
    constitution: "Constitution Day",
    liberation: "Liberation Day",
    chuseok: "Chuseok",
    foundation: "Foundation Day",
    hangul: "Hangul Day",
    christmas: "Christmas",
    substitute: "Substitute holiday",
  },
};
