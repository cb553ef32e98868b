export const billCopy = {
  title: "Fixed bills",
  add: "Add a bill",
  addMonthly: "Add monthly bills",
  setupHint:
    "Rent, phone, insurance, subscriptions: add each once, and every limit allows for it.",
  remove: (name: string) => `Remove ${name}`,

  howOften: "How often",
  repeats: { once: "Once", monthly: "Every month", instalments: "Instalments" },
  total: "Total of all instalments",
  months: "Months",
  firstDate: "First payment",
  monthly: "Monthly bill",
  instalment: (number: number, count: number) =>
    `Instalment ${number} of ${count}`,

  none: "No fixed bills yet",
  monthlyTotal: "Repeating each month",
  sections: {
    toCome: "Still to pay this period",
    paid: "Paid this period",
    waiting: "Waiting for a later period",
  },
  next: (name: string, amount: string, date: string) =>
    `Next: ${name}, ${amount} on ${date}`,
  allPaid: "All paid for this period",
  addHint: "Add rent and other regular payments",
  waitingSoon: (amount: string, days: number) =>
    `${amount} falls due after payday, within ${days} days`,

  editWhich: "Which should change?",
  deleteWhich: "Which should be deleted?",
  onlyThis: "Only this one",
  thisAndLater: "This and later ones",
  stop: "Stop repeating",
  stopTitle: "Stop this bill?",
  stopBody: "Payments dated after today are removed. Earlier ones stay.",
  stopInstalments: "What happened to the rest?",
  stopInstalmentsBody:
    "If you paid the rest off, it becomes one bill, dated today.",
  paidOff: "I paid it off",
  cancelled: "It was cancelled",
  stopped: "The bill has stopped.",

  question: "Do any bills come every month?",
  questionBody:
    "Bills can now repeat, so that each new period allows for them from its first day.",
  makeMonthly: (name: string, date: string) =>
    `Make “${name}” (${date}) monthly`,
  nowMonthly: (name: string) => `“${name}” now repeats every month.`,
  questionDone: "That's all",
};
