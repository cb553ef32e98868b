import { MAX_MEALS_OUT, MAX_MEETUPS } from "@/constants/bounds";
import { CATEGORIES } from "@/constants/categories";
import {
  perCategory,
  portion,
  sumOfCategories,
  toPercents,
} from "@/lib/engine/basics/money";
import { Refusal, requireCount } from "@/lib/engine/basics/refusal";
import type { CoachAnswers, PerCategory } from "@/types";

/** Whole percents.  */
export type Shares = PerCategory<number>;

export const DEFAULT_SHARES: Shares = {
  food: 35,
  living: 20,
  transport: 10,
  shopping: 15,
  culture: 10,
  other: 10,
};

export function requireShares(shares: Shares): void {
  for (const name of CATEGORIES) requireCount("shares", shares[name], 0, 100);
  const total = sumOfCategories(shares);
  if (total !== 100)
    throw new Refusal("shares", { kind: "sharesTotal", total });
}

/** Each category's part of what the bills leave, before transfers. */
export const allot = (amount: number, shares: Shares): PerCategory<number> =>
  perCategory((name) => portion(Math.max(0, amount), shares[name], 100));

export type Answers = Omit<CoachAnswers, "answeredAt">;

/** The answers that give the default shares. */
export const TYPICAL_ANSWERS: Answers = {
  mealsOut: 3,
  transport: "public",
  meetups: 1,
  shopping: "sometimes",
  culture: "monthly",
};

const TRANSPORT_POINTS = { walk: -5, public: 0, car: 5 };
const SHOPPING_POINTS = { rare: -5, sometimes: 0, often: 5 };

const twoPointsEach = (extra: number, most: number): number =>
  Math.min(most, 2 * Math.max(0, extra));

export function recommendShares(answers: Answers): Shares {
  const { food, transport, shopping, culture } = DEFAULT_SHARES;
  const extraMeals = answers.mealsOut - TYPICAL_ANSWERS.mealsOut;
  const extraMeetups = answers.meetups - TYPICAL_ANSWERS.meetups;
  return toPercents({
    ...DEFAULT_SHARES,
    food: food + twoPointsEach(extraMeals, 10),
    transport: transport + TRANSPORT_POINTS[answers.transport],
    shopping: shopping + SHOPPING_POINTS[answers.shopping],
    culture: culture + twoPointsEach(extraMeetups, 6),
  });
}

export function requireAnswers({ mealsOut, meetups }: Answers): void {
  requireCount("mealsOut", mealsOut, 0, MAX_MEALS_OUT);
  requireCount("meetups", meetups, 0, MAX_MEETUPS);
}
