export const category = {
  leftAmount: (amount: string) => `${amount} left`,
  overAmount: (amount: string) => `Over by ${amount}`,
  spentOf: (spent: string, limit: string) => `spent ${spent} of ${limit}`,
  movedInAmount: (amount: string) => `${amount} moved in`,
  movedOutAmount: (amount: string) => `${amount} moved out`,
  paceAt: (amount: string) => `an even pace would be ${amount} by tonight`,
  remaining: "Left",
  tooFast: (amount: string) => `${amount} ahead of an even pace`,
  share: (percent: number, of: string) => `${percent}% of ${of}`,
  billsApart: "Bills, counted apart",
  movedIn: "Moved in",
  movedOut: "Moved out",

  move: "Move budget",
  cover: "Cover",
  coverLabel: (name: string) => `Cover ${name}`,
  shortfall: "The shortfall",
  change: "Change",
  allThatIsLeft: "All that is left",
  from: "From",
  to: "To",
  amount: "Amount to move",
  moveNow: "Move",
  moved: (amount: string, to: string) => `Moved ${amount} to ${to}`,

  transfers: "Transfers",
  route: (from: string, to: string, date: string) =>
    `${from} → ${to} · ${date}`,
  undo: "Undo",
  undoLabel: (amount: string, from: string, to: string) =>
    `Undo ${amount} from ${from} to ${to}`,
  undoTitle: "Undo this transfer?",
  undoBody: (category: string, by: string) =>
    `${category} would be over its limit by ${by}.`,
  undone: "Transfer undone",
};
