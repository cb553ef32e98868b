import { counted } from "./formats";

export const categoryCopy = {
  leftAmount: (amount: string) => `${amount} left`,
  overAmount: (amount: string) => `Over by ${amount}`,
  spentOf: (spent: string, limit: string) => `spent ${spent} of ${limit}`,
  movedInAmount: (amount: string) => `${amount} moved in`,
  movedOutAmount: (amount: string) => `${amount} moved out`,
  paceAt: (amount: string) => `an even pace would be ${amount} by tonight`,
  paceKey: "An even pace, by tonight",
  periodIsOver:
    "The period is overspent, so what a category shows as left cannot be spent.",

  remaining: "Left in this category",
  overLimit: "This category",
  spentWithBills: "Spent, with fixed bills",
  perDay: (amount: string, days: number) =>
    `You can spend ${amount} a day here for the ${counted(days, "day")} until payday.`,
  tooFast: (amount: string) =>
    `You have spent ${amount} more than an even pace.`,
  onPace: "You are within an even pace.",

  howTitle: "How the limit came about",
  share: (percent: number, of: string) =>
    `${percent}% of the ${of} left after fixed bills`,
  ownBills: "This category's fixed bills",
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
