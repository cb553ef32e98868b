import { CATEGORIES } from "@/constants/categories";
import {
  perCategory,
  portion,
  sumOfCategories,
} from "@/lib/engine/basics/money";
import { Refusal, requireCount } from "@/lib/engine/basics/refusal";
import type { CategoryBudget, Ledger, PerCategory } from "@/types";

/** Whole percents. Records hold them as fractions, as a backup does. */
export type Shares = PerCategory<number>;

export const DEFAULT_SHARES: Shares = {
  food: 35,
  living: 20,
  transport: 10,
  shopping: 15,
  culture: 10,
  other: 10,
};

const toPercent = (share: number): number => Math.round(share * 100);

export function sharesOf(ledger: Pick<Ledger, "categoryBudgets">): Shares {
  const shares = perCategory(() => 0);
  for (const { category, share } of ledger.categoryBudgets) {
    shares[category] = toPercent(share);
  }
  return shares;
}

export function requireShares(shares: Shares): void {
  for (const name of CATEGORIES) requireCount("shares", shares[name], 0, 100);
  const total = sumOfCategories(shares);
  if (total !== 100)
    throw new Refusal("shares", { kind: "sharesTotal", total });
}

/** Each category's part of what the bills leave, before transfers. */
export const allot = (amount: number, shares: Shares): PerCategory<number> =>
  perCategory((name) => portion(Math.max(0, amount), shares[name], 100));

/** Their limits are filled in when the change is settled. */
export const newCategoryBudgets = (
  periodId: string,
  shares: Shares
): CategoryBudget[] =>
  CATEGORIES.map((category) => ({
    id: `${periodId}-${category}`,
    periodId,
    category,
    share: shares[category] / 100,
    limit: 0,
  }));
