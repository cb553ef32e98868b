import { CATEGORIES } from "@/constants/categories";
import { Refusal, requireAmount } from "@/lib/engine/basics/refusal";
import { withOpen } from "@/lib/engine/periods/period";
import type { Budget, Category, Ledger, Moment, Transfer } from "@/types";

import { newOverrun, standings } from "./standings";

export type TransferInput = Omit<Transfer, "createdAt">;
export type Route = Pick<Transfer, "fromCategory" | "toCategory">;

export interface MoveShortcuts {
  allThatIsLeft: number;
  /** The target's shortfall, as far as the source allows. */
  cover: number;
}

export function moveShortcuts(ledger: Ledger, route: Route): MoveShortcuts {
  const all = standings(ledger);
  const allThatIsLeft = Math.max(0, all[route.fromCategory].left);
  const shortfall = Math.max(0, -all[route.toCategory].left);
  return { allThatIsLeft, cover: Math.min(shortfall, allThatIsLeft) };
}

/** Into the category from the one with most room, or out of it if that is it. */
export function suggestRoute(ledger: Ledger, category: Category): Route {
  const all = standings(ledger);
  const others = CATEGORIES.filter((other) => other !== category);
  const pick = (isBetter: (left: number, best: number) => boolean) =>
    others.reduce((best, other) =>
      isBetter(all[other].left, all[best].left) ? other : best
    );
  const roomiest = pick((left, best) => left > best);
  return all[category].left > Math.max(0, all[roomiest].left)
    ? { fromCategory: category, toCategory: pick((left, best) => left < best) }
    : { fromCategory: roomiest, toCategory: category };
}

const withoutTransfer = (ledger: Ledger, id: string): Ledger => ({
  ...ledger,
  transfers: ledger.transfers.filter((transfer) => transfer.id !== id),
});

/** Moving with the same id again replaces it, so a repeated save is one. */
export function moveBudget(
  budget: Budget,
  input: TransferInput,
  { now }: Moment
): Budget {
  const { id, fromCategory, toCategory, amount } = input;
  const ledger = withoutTransfer(budget.open, id);

  if (fromCategory === toCategory) {
    throw new Refusal("toCategory", { kind: "sameCategory" });
  }
  const max = moveShortcuts(ledger, input).allThatIsLeft;
  if (amount > max) {
    throw new Refusal("amount", { kind: "moreThanSourceHas", max });
  }
  requireAmount("amount", amount, 1, max);
  const transfer = { ...input, createdAt: now };
  return withOpen(budget, { transfers: [...ledger.transfers, transfer] });
}

export function undoTransfer(budget: Budget, id: string): Budget {
  if (!budget.open.transfers.some((transfer) => transfer.id === id)) {
    throw new Refusal("form", { kind: "notInOpenPeriod" });
  }
  return { ...budget, open: withoutTransfer(budget.open, id) };
}

/** How far over its limit an undo would leave the transfer's target. */
export const undoOverrun = (ledger: Ledger, transfer: Transfer): number =>
  newOverrun(ledger, withoutTransfer(ledger, transfer.id), transfer.toCategory);

/** Newest first. */
export const transfersOf = (ledger: Ledger, category: Category): Transfer[] =>
  ledger.transfers
    .filter((t) => t.fromCategory === category || t.toCategory === category)
    .reverse();
