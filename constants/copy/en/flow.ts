export const flowCopy = {
  balance: "Balance until payday",
  actual: "Actual",
  projected: "Projected",
  chartSummary: (now: string, end: string, date: string) =>
    `You have ${now} now, savings included. Keep to your limits and you will have ${end} on ${date}.`,
  chartLabel: (start: string, date: string, goal: string) =>
    `Line chart of the balance, from ${start} on ${date}. The savings goal is ${goal}.`,

  summary: "Monthly summary",
  soFar: (month: string) => `${month} so far`,
  income: "Income",
  saved: "Saved",
  pay: "Pay",
  savedSoFar: "Saved so far this month",
  beforePay: "Change so far, before any income",
  savedShare: (percent: number) =>
    percent === 0
      ? "Under 1% of the month's income."
      : `${percent}% of the month's income.`,

  notes: {
    payToCome: (amount: string | undefined, date: string) =>
      `No pay has been recorded in this month yet. Your next${amount ? `, about ${amount},` : ""} is expected on ${date}.`,
    noIncome:
      "No income was recorded in this month. Its spending came from money you already had.",
    severalPays: (count: number, dates: string) =>
      `${count} pays arrived in this month (${dates}), so it looks better than a usual one.`,
    partial: (date: string) =>
      `Your records start on ${date}, so this is part of a month. The starting balance is not income.`,
    upcoming: "This month has not begun. It shows the bills entered ahead.",
  },

  byCategory: "Spending by category",
  showMore: "Show more",
  showLess: "Show less",
  empty: "Nothing was spent in this month.",
  emptySoFar: "Nothing spent yet this month.",
  donutLabel: "Donut chart of spending by category, as listed beside it",

  change: "Change from the month before",
  compared: (current: string, previous: string) =>
    `Spending on ${current} against ${previous}.`,
  comparedPartly: (date: string) =>
    `Records start on ${date}, so the earlier month is incomplete.`,
  changeTotal: "In total",
  unchanged: "No change",

  trend: "Trend",
  trendRange: "Months shown",
  trendLength: (months: number) => `${months}M`,
  trendLengthLabel: (months: number) => `${months} months`,
  trendMonth: (month: string, income: string, spent: string) =>
    `${month}: income ${income}, spent ${spent}`,

  habits: "Day by day",

  dayToDay: "Day-to-day spending",
  dailyAverage: "Daily average, without bills",

  periods: "Periods in this month",
};

export const cardCopy = {
  expected: "Expected card bill",
  periodTotal: "Credit card purchases in this period",
  last: (amount: string) => `Last period: ${amount}`,
  notNewExpense:
    "Card purchases count on the day you make them, so paying the bill is not a new expense.",
  methods: "Paid this period by",

  due: (date: string) => `Due ${date}`,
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
