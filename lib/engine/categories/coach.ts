import { MAX_MEALS_OUT, MAX_MEETUPS } from "@/constants/bounds";
import { toPercents } from "@/lib/engine/basics/money";
import { requireCount } from "@/lib/engine/basics/refusal";
import type { CoachAnswers } from "@/types";

import { DEFAULT_SHARES, type Shares } from "./shares";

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
