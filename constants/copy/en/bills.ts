export const bills = {
  title: "Bills",
  oneOff: "One-off bill",
  add: "Add a bill",
  setupHint:
    "Rent, phone, insurance, subscriptions: add each once, and every limit allows for it.",
  remove: (name: string) => `Remove ${name}`,

  howOften: "How often",
  repeats: {
    once: "Once",
    monthly: "Monthly",
    quarterly: "Quarterly",
    yearly: "Yearly",
    instalments: "Instalments",
  },
  total: "Total of all instalments",
  months: "Months",
  firstDate: "First payment",
  boughtOn: "Day of the purchase",
  hasStopped: "No longer repeats",
  whichPayment: "Payment",
  partOf: (number: number, count: number, total: string) =>
    `Instalment ${number} of ${count}, of ${total} in all`,
  nextDates: (alone: string, all: string) =>
    `Only this one: ${alone}\nThis and later ones: ${all}`,
  every: { 1: "Every month", 3: "Every 3 months", 12: "Every year" },
  instalment: (number: number, count: number) =>
    `Instalment ${number} of ${count}`,

  none: "No bills yet",
  monthlyTotal: "Repeating each month",
  sections: {
    toCome: "Before payday",
    paid: "Paid",
    waiting: "From payday on",
  },
  next: (name: string, amount: string, date: string) =>
    `Next: ${name}, ${amount} on ${date}`,
  allPaid: "All paid for this period",
  addHint: "Add rent and other regular payments",
  editWhich: "Which should change?",
  deleteWhich: "Which should be deleted?",
  onlyThis: "Only this one",
  thisAndLater: "This and later ones",
  stop: "Stop repeating",
  stopTitle: "Stop this bill?",
  stopBody: (from: string) =>
    `Payments from ${from} on are removed. Earlier ones stay.`,
  stopInstalments: "What happened to the rest?",
  stopInstalmentsBody:
    "If you paid the rest off, it becomes one bill, dated today.",
  paidOff: "I paid it off",
  cancelled: "It was cancelled",
  stopped: "The bill has stopped.",
};

export const match = {
  title: "Match my bank",
  byBalance: "My balance",
  byTotal: "What I missed",
  balanceTitle: "What do you have now?",
  totalTitle: "What did you not record?",
  labels: {
    have: "In accounts and cash",
    elsewhere: "Savings kept elsewhere",
    unpaid: "Not yet paid",
    amount: "Unrecorded spending",
  },
  haveHint: "As your bank shows it now, plus the cash you hold.",
  elsewhereHint: "Savings of this app that are not in the figure above.",
  unpaidHint:
    "All that your card's app shows as unpaid, and any bill whose day has come but is not yet paid.",
  unrecordedHint: "A rough total is enough.",
  leaveOut: "Leave these out",
  leaveOutHint:
    "The app allows for these, and for later instalments. Switch on any that has already left your account.",
  less: (amount: string) => `You have ${amount} less than the app thought.`,
  more: (amount: string) => `You have ${amount} more than the app thought.`,
  agrees: "The app and your bank agree.",
  corrected: "Your limit now matches your money.",
  holdsIt: "It was in my balance when I matched",
};

const andOthers = (count: number) => (count > 0 ? ` and ${count} more` : "");

export const kept = {
  forBill: (name: string, date: string, others: number) =>
    `kept for ${name}, ${date}${andOthers(others)}`,
  term: (name: string, date: string, others: number) =>
    `Kept for ${name}, ${date}${andOthers(others)}`,
  soFar: (amount: string) => `${amount} kept so far`,
  unmet: (name: string, date: string, by: string) =>
    `${name} on ${date} is ${by} short.`,
  unmetWhileLate: (name: string, date: string, by: string) =>
    `Until your pay comes, ${name} on ${date} is ${by} short.`,
  lowUntil: (date: string) => `The limit stays low until ${date}.`,
  askPay: (name: string) => `Your usual pay, to save up for ${name}`,
  noteTitle: "Why your limit is lower",
  note: (hasSavings: boolean) =>
    `Money for bills after payday is now kept back.${hasSavings ? " If your savings were for those bills, lower them." : ""}`,
  lowerSavings: "Lower my savings",
  gotIt: "Got it",
};
