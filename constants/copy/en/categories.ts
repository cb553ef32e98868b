export const categoryCopy = {
  leftAmount: (amount: string) => `${amount} left`,
  spentOfLimit: (spent: string, limit: string) => `${spent} / ${limit}`,
  spentOf: (spent: string, limit: string) => `spent ${spent} of ${limit}`,
  movedInAmount: (amount: string) => `${amount} moved in`,
  movedOutAmount: (amount: string) => `${amount} moved out`,
  paceAt: (amount: string) => `on pace would be ${amount} by tonight`,
  aheadShort: "Ahead of pace",
  paceKey: "Pace for today",

  remaining: "Remaining",
  perDay: (amount: string, days: string) =>
    `That is ${amount} a day for the ${days} until payday.`,
  ahead: (amount: string) => `Spending is ${amount} ahead of pace.`,
  onPace: "Spending is within its pace.",

  howTitle: "How the limit came about",
  share: (percent: number, of: string) => `${percent}% share of ${of}`,
  movedIn: "Moved in",
  movedOut: "Moved out",

  move: "Move budget",
  cover: "Cover the shortfall",
  allThatIsLeft: "All that is left",
  from: "From",
  to: "To",
  amount: "Amount to move",
  moveNow: (from: string, to: string) => `Move from ${from} to ${to}`,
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
