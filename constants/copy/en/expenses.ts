import { groupDigits } from "@/lib/format";

const on = (date?: string) => (date ? ` on ${date}` : "");

export const expense = {
  add: "Add expense",
  newEntry: "New entry",
  edit: "Edit entry",
  type: "Type",
  types: { spent: "Spent", bill: "Bill", received: "Received" },
  billAhead: "Anything dated after today is a bill.",
  amount: "Amount",
  category: "Category",
  method: "Payment method",
  details: "Details",
  date: "Date",
  memo: "Memo (optional)",
  spread: "Spread it over all days",
  effect: {
    waits: (date: string) => `It is due on ${date}, and changes nothing yet.`,
    matched: (date: string) =>
      `Your bank match of ${date} already holds this, so the money left stays the same.`,
    leftToday: (left: string) => `Leaves ${left} for today.`,
    overToday: (by: string) => `Over today's limit by ${by}.`,
    furtherOver: (by: string) => `Another ${by} over today's limit.`,
    weekDrop: (drop: string) => `The rest of the week drops by ${drop}.`,
    laterDrop: (drop: string) => `Later weeks drop by ${drop}.`,
    newLimit: (from: string, to: string) =>
      `Today's limit goes from ${from} to ${to}.`,
    periodLeft: (left: string) => `Leaves ${left} for this period.`,
    overdrawn: (by: string) => `That is ${by} more than you have left.`,
  },

  recorded: {
    spent: (amount: string, date?: string) =>
      `Recorded ${amount} spent${on(date)}.`,
    bill: (amount: string, date?: string) =>
      `Recorded a bill of ${amount}${on(date)}.`,
    received: (amount: string, date?: string) =>
      `Recorded ${amount} received${on(date)}.`,
  },
  changed: (amount: string, date?: string) =>
    `Changed the entry of ${amount}${on(date)}.`,
  categoryOver: (category: string, by: string) =>
    `${category} is over by ${by}.`,
  delete: "Delete",
  deleted: "Deleted",
  deleteTitle: "Delete this entry?",
  deleteBody: (amount: string, date: string) =>
    `${amount} on ${date} will be removed.`,

  listTitle: "Expenses",
  search: "Search",
  clearSearch: "Clear the search",
  notFound: "Nothing found, in any period",
  allCategories: "All",
  allMethods: "Any method",
  total: (filters: string, isSearch: boolean) =>
    `${isSearch ? "Spent in these results" : "Total spent"}${filters && `: ${filters}`}`,
  empty: "No expenses yet",
  noMatch: "No expenses match these filters",
  hidden: (count: number) => `The filters hide ${groupDigits(count)} more.`,
  clearFilters: "Clear filters",
  closed: "Closed period",
};

export const received = {
  kind: "What kind of money?",
  hints: {
    income: "A gift or a side job.",
    refund: "A return, or friends paying their share.",
  },
  forWhat: "What was it for?",
  earlier: "Something earlier",
  toCard: "It went back to the credit card",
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
