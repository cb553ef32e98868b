export const matchCopy = {
  title: "Match my bank",
  byBalance: "From my balances",
  byTotal: "One total",
  balanceTitle: "What do you have now?",
  totalTitle: "What did you not record?",
  labels: {
    have: "In accounts and cash",
    elsewhere: "Savings kept elsewhere",
    unpaid: "Not yet paid",
    unrecorded: "Unrecorded spending",
  },
  haveHint: "As your bank shows it now, plus the cash you hold.",
  elsewhereHint:
    "Only the part of this app's savings goal that is not counted above.",
  unpaidHint:
    "Card purchases, and bills whose day has come, that have not left the account.",
  unrecordedHint:
    "A rough total is enough. It comes off the period, not off one day.",
  estimate: (amount: string) =>
    `By your records, about ${amount} is unpaid on the card. Check it in your card's app.`,
  leaveOut: "Leave these out",
  leaveOutHint:
    "They are dated after today, so the app already allows for them. So are all later instalments.",
  oneByOne:
    "To add what you spent day by day instead, pick the day in Calendar.",

  less: (amount: string) => `You have ${amount} less than the app thought.`,
  more: (amount: string) => `You have ${amount} more than the app thought.`,
  agrees: "The app and your bank agree.",
  corrected: "Correction recorded. Your limit now matches your money.",
  mayBeCovered: "Your later match with the bank may already cover it.",
  again: "Match again",

  quietTitle: "Anything to add?",
  quietSince: (date: string) =>
    `No spending is recorded from ${date} to yesterday. If there was some, today's limit is too high.`,
  catchUp: "Catch up",
  spentNothing: "I spent nothing",
};
