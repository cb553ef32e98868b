export const setupCopy = {
  replayTitle: "Coach",
  step: (number: number, count: number) => `Step ${number} of ${count}`,
  next: "Next",
  skip: "Skip",
  keepShares: "Keep my shares",
  start: "Start",

  welcome: "Know what you can spend today",
  welcomeBody:
    "One number a day that gets you to payday with your savings intact. No account and no ads; nothing leaves this phone.",

  balanceTitle: "What do you have now?",
  balance: "Current balance",
  balanceHint:
    "All the money that has to last until payday, savings included. If a card bill for earlier purchases is still due, enter it afterwards as a fixed bill paid by check card.",
  replayBalanceTitle: "What did this period start with?",
  balanceOn: (date: string) => `Balance on ${date}`,
  replayBalanceHint:
    "Not today's balance: the expenses you have recorded are taken off this one. It can be lowered only as far as leaves something to spend.",

  dateTitle: "When is your next income?",
  dateHint: "Your budget runs from today to the day before it.",

  incomeTitle: "How much do you expect?",
  income: "Expected income (optional)",
  incomeHint:
    "This only fills in the form on payday. It is never counted before it arrives.",

  goalTitle: "How much do you want to keep?",
  goalHint:
    "Savings are set aside first, and no daily limit touches them. Both can stay empty.",
  toSpend: "To spend until payday",

  questionsTitle: "How do you live?",
  questionsHint: "Five answers suggest how to share your budget out.",
  mealsOut: "Meals out a week",
  transport: "Main transport",
  meetups: "Meetups a week",
  shopping: "Shopping",
  culture: "Hobbies and culture",
  answers: {
    walk: "Walk",
    public: "Public",
    car: "Car",
    rare: "Rarely",
    sometimes: "Sometimes",
    often: "Often",
    monthly: "Monthly",
    weekly: "Weekly",
  },

  sharesTitle: "Category shares, in percent",
  shareOf: (category: string) => `${category} share in percent`,
  sharesTotal: "Total",
};
