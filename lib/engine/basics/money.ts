import { CATEGORIES } from "@/constants/categories";
import type { Category, PerCategory } from "@/types";

export function sumBy<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number
): number {
  let sum = 0;
  for (const item of items) sum += valueOf(item);
  return sum;
}

export const totalOf = (items: readonly { amount: number }[]): number =>
  sumBy(items, (item) => item.amount);

/** floor(amount × part / whole) on integers; nothing where whole is 0. */
export const portion = (amount: number, part: number, whole: number): number =>
  whole === 0 ? 0 : Math.floor((amount * part) / whole);

export function perCategory<Value>(
  valueOf: (category: Category) => Value
): PerCategory<Value> {
  return Object.fromEntries(
    CATEGORIES.map((category) => [category, valueOf(category)])
  ) as PerCategory<Value>;
}

export const sumOfCategories = (values: PerCategory<number>): number =>
  sumBy(CATEGORIES, (category) => values[category]);

export function totalsByCategory(
  items: readonly { category: Category; amount: number }[]
): PerCategory<number> {
  const totals = perCategory(() => 0);
  for (const { category, amount } of items) totals[category] += amount;
  return totals;
}

/** Whole percents that add up to 100, by largest remainder. */
export function toPercents(parts: PerCategory<number>): PerCategory<number> {
  const whole = sumOfCategories(parts);
  const percents = perCategory((name) => portion(parts[name], 100, whole));
  if (whole === 0) return percents;
  const remainder = (name: Category) => (parts[name] * 100) % whole;
  const roundedUp = [...CATEGORIES]
    .sort((a, b) => remainder(b) - remainder(a))
    .slice(0, 100 - sumOfCategories(percents));
  for (const name of roundedUp) percents[name] += 1;
  return percents;
}
