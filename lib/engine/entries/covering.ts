import { addDays, compareInstants } from "@/lib/engine/basics/dates";
import { withOpen } from "@/lib/engine/periods/period";
import type { Budget, BudgetWithHistory, Day, Ledger, Match } from "@/types";

import { liveExpenses } from "./expenses";
import { oldestFirst } from "./lists";

// A match with the bank stays true: when a record that it covers changes, it moves by the opposite amount.

/** Money that came in or, negative, went out. */
export interface Movement {
  date: Day;
  createdAt: string;
  amount: number;
  heldBy?: string;
}

export const matchesIn = ({ receipts }: Ledger): Match[] =>
  oldestFirst(receipts.filter((each) => each.kind === "correction"));

const covers = (match: Match, { date, createdAt, heldBy }: Movement): boolean =>
  date < match.date ||
  (date === match.date &&
    (heldBy === match.id || compareInstants(createdAt, match.createdAt) < 0));

/** The earliest of them that covers it. */
export const matchCovering = (
  matches: Match[],
  movement: Movement
): Match | undefined => matches.find((match) => covers(match, movement));

export const reviseMatches = <Changed extends Budget>(
  budget: Changed,
  revise: (match: Match) => Partial<Match> | false
): Changed =>
  withOpen(budget, {
    receipts: budget.open.receipts.map((each) => {
      const changes = each.kind === "correction" && revise(each);
      return changes ? ({ ...each, ...changes } as Match) : each;
    }),
  });

/** The starting balance comes before every record of its period. */
const startingMoney = (amount: number): Movement => ({
  date: "",
  createdAt: "",
  amount,
});

/** What each of these matches is the first to cover, in all. */
function coveredTotals(
  budget: Budget,
  ids: Set<string>
): Map<string | undefined, number> {
  const { open } = budget;
  const matches = matchesIn(open).filter(({ id }) => ids.has(id));
  const totals = new Map<string | undefined, number>();
  const add = (movement: Movement, sign = 1) => {
    const id = matchCovering(matches, movement)?.id;
    totals.set(id, (totals.get(id) ?? 0) + sign * movement.amount);
  };
  add(startingMoney(open.period.startBalance));
  for (const expense of liveExpenses(budget)) add(expense, -1);
  for (const receipt of open.receipts) if (!ids.has(receipt.id)) add(receipt);
  return totals;
}

/** For a change within one period. A close and an undo move the pay's match themselves. */
export function keepMatchesTrue<Changed extends Budget>(
  before: Budget,
  after: Changed
): Changed {
  const ids = new Set(matchesIn(after.open).map(({ id }) => id));
  const known = matchesIn(before.open).filter(({ id }) => ids.has(id));
  // A change that adds or moves a match has set the money itself.
  if (
    ids.size === 0 ||
    known.length < ids.size ||
    movedMatch(before, after) ||
    before.open.period.id !== after.open.period.id
  )
    return after;
  const [was, now] = [coveredTotals(before, ids), coveredTotals(after, ids)];
  const gainIn = (id: string) => (now.get(id) ?? 0) - (was.get(id) ?? 0);
  if (![...ids].some(gainIn)) return after;
  return reviseMatches(
    after,
    ({ id, amount }) => gainIn(id) !== 0 && { amount: amount - gainIn(id) }
  );
}

/** The match that a change moved, if it moved one. */
export const movedMatch = (before: Budget, after: Budget): Match | undefined =>
  matchesIn(after.open).find(({ id, amount }) =>
    before.open.receipts.some(
      (each) => each.id === id && each.amount !== amount
    )
  );

/** A stamp later than any of today's, so that the order of entry holds where the clock stands still or slips back. */
export function nextStamp(budget: BudgetWithHistory, now: string): string {
  const tooLate = Date.parse(addDays(now.slice(0, 10), 2));
  let next = Date.parse(now);
  const follow = (stamp = "") => {
    const time = Date.parse(stamp);
    if (time >= next && time < tooLate) next = time + 1;
  };
  const { open, waitingBills, history } = budget;
  follow(history.at(-1)?.period.closedAt);
  for (const records of [open.receipts, open.expenses, waitingBills])
    for (const { createdAt } of records) follow(createdAt);
  return new Date(next).toISOString();
}
