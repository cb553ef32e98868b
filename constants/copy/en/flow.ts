export const flowCopy = {
  balance: "Balance until payday",
  actual: "Actual",
  projected: "Projected",
  chartSummary: (now: string, end: string, date: string) =>
    `${now} this morning. Keep to your limits and you will have ${end} on ${date}.`,
  chartLabel: (start: string, date: string, goal: string) =>
    `Line chart of the balance, from ${start} on ${date}. The savings goal is ${goal}.`,

  methods: "Payments this period",
  cardBill: "Expected card bill",
  lastCardBill: (amount: string) => `Last period: ${amount}`,
  cardBillHint:
    "Card purchases count on the day you make them, so paying the bill is not a new expense.",

  summary: "Monthly summary",
  soFar: (month: string) => `${month} so far`,
  income: "Income",
  saved: "Saved",
  savedSoFar: "Saved so far",
  beforePay: "Difference, before your pay",
  savedShare: (percent: number) =>
    percent === 0
      ? "Under 1% of the month's income."
      : `${percent}% of the month's income.`,

  notes: {
    payToCome: (amount: string | undefined, date: string) =>
      `No income recorded yet. Your next${amount ? `, about ${amount},` : ""} is expected on ${date}. Until then you are living on money that came earlier, as planned.`,
    noIncome:
      "No income was recorded in this month. Its spending came from money you already had.",
    severalPays: (count: number, dates: string) =>
      `${count} pays arrived in this month (${dates}), so it looks better than a usual one.`,
    partial: (date: string) =>
      `Your records start on ${date}, so this is part of a month. The starting balance is not income.`,
    upcoming: "This month has not begun. It shows the bills entered ahead.",
  },

  byCategory: "Spending by category",
  total: "Total spent",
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
  bills: "Fixed bills",
  dayToDay: "Day-to-day spending",
  dailyAverage: "Daily average, without bills",

  periods: "Periods in this month",
};
