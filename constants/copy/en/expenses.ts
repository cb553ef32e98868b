export const expenseCopy = {
  add: "Add expense",
  newEntry: "New entry",
  edit: "Edit entry",
  type: "Type",
  types: { spent: "Spent", bill: "Fixed bill", received: "Received" },
  billHint: "A fixed bill comes off the whole period, not off one day's limit.",
  billAhead: "Anything dated after today is saved as a fixed bill.",
  amount: "Amount",
  category: "Category",
  method: "Payment method",
  details: "Details",
  sorting: "Category and payment",
  date: "Date",
  memo: "Memo (optional)",
  spread: "Spread it over the period",

  effect: {
    isBill: "This is a fixed bill.",
    waits: (date: string) =>
      `It is due on ${date}, so it waits for its period and changes nothing yet.`,
    leftToday: (left: string) => `Leaves ${left} for today.`,
    overToday: (by: string) => `Over today's limit by ${by}.`,
    weekDrop: (drop: string) => `The rest of the week drops by ${drop}.`,
    laterDrop: (drop: string) => `Later weeks drop by ${drop}.`,
    newLimit: (from: string, to: string) =>
      `Today's limit goes from ${from} to ${to}.`,
    periodLeft: (left: string) => `Leaves ${left} for this period.`,
    overdrawn: (by: string) => `Leaves this period over by ${by}.`,
  },

  recorded: {
    spent: (amount: string) => `Recorded ${amount} spent.`,
    bill: (amount: string) => `Recorded a fixed bill of ${amount}.`,
    received: (amount: string) => `Recorded ${amount} received.`,
  },
  categoryOver: (category: string, by: string) =>
    `${category} is over by ${by}.`,
  delete: "Delete",
  deleted: "Deleted",
  deleteTitle: "Delete this entry?",
  deleteBody: (amount: string, date: string) =>
    `${amount} on ${date} will be removed.`,

  listTitle: "Expenses",
  search: "Search by memo or amount",
  clearSearch: "Clear the search",
  notFound: "Nothing found, in any period",
  allCategories: "All",
  allMethods: "Any method",
  total: (filters: string, isSearch: boolean) =>
    `${isSearch ? "Spent in these results" : "Total spent"}${filters && `: ${filters}`}`,
  empty: "No expenses yet",
  noMatch: "No expenses match these filters",
  clearFilters: "Clear filters",
  closed: "Closed period",
};

export const receivedCopy = {
  kind: "What kind of money?",
  hints: {
    income:
      "A gift, a side job or a second payment. It does not end the period.",
    refund: "A return, or friends paying their share. It is not income.",
  },
  forWhat: "What was it for?",
  earlier: "Something earlier",
  toCard: "It went back to the credit card",
  toCardHint: "Only then does it lower the card bill.",
  toCardShort: "To the card",
  forExpense: (name: string) => `For ${name}`,
  origins: {
    income: "Besides your pay",
    refund: "For something earlier",
    correction: "From matching your bank",
  },
  price: (amount: string) => `Full price ${amount}`,
  paidBackSoFar: (amount: string) =>
    `${amount} of this has been paid back. Deleting it deletes that too.`,
};
