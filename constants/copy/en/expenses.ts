export const expenseCopy = {
  add: "Add expense",
  edit: "Edit expense",
  amount: "Amount",
  category: "Category",
  method: "Payment method",
  details: "Details",
  date: "Date",
  memo: "Memo (optional)",
  fixed: "Fixed bill",
  fixedHint:
    "For rent and the like. It comes off the period's money at once, not off one day's limit.",
  fixedAhead: "An expense dated after today is saved as a fixed bill.",

  effect: {
    leftToday: (left: string) => `Leaves ${left} for today.`,
    overToday: (by: string) => `Over today's limit by ${by}.`,
    weekDrop: (drop: string) => `The rest of the week drops by ${drop}.`,
    laterDrop: (drop: string) => `Later weeks drop by ${drop}.`,
    newLimit: (from: string, to: string) =>
      `Today's limit goes from ${from} to ${to}.`,
    periodLeft: (left: string) => `Leaves ${left} for this period.`,
    overdrawn: (by: string) => `Puts this period over by ${by}.`,
  },

  saved: (amount: string) => `Saved ${amount}`,
  savedAndOver: (category: string, by: string) =>
    `Saved. ${category} is over by ${by}.`,
  deleted: "Expense deleted",
  delete: "Delete expense",
  deleteTitle: "Delete this expense?",
  deleteBody: (amount: string, date: string) =>
    `${amount} on ${date} will be removed.`,
  deleteYes: "Delete",

  listTitle: "Expenses",
  allCategories: "All",
  allMethods: "Any method",
  total: (category?: string) => (category ? `${category} in total` : "Total"),
  empty: "No expenses yet",
  noMatch: "No expenses match these filters",
  clearFilters: "Clear filters",
  closed: "Closed period",
};
