import { countGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";

import {
  FIRST_YEAR,
  LAST_DAY_OF_MONTH,
  LAST_YEAR,
  MAX_EXPENSE,
  MAX_MEMO_LENGTH,
  MAX_STORED_AMOUNT,
  MAX_WEIGHT,
} from "@/constants/bounds";
import { CATEGORIES, METHODS } from "@/constants/categories";

/** What a value failed to be: a code, which the catalogue puts into words. */
export type Requirement =
  | { kind: "whole"; min: number; max: number }
  | { kind: "type"; expected: string }
  | { kind: "oneOf"; values: readonly unknown[] }
  | {
      kind:
        | "date"
        | "instant"
        | "time"
        | "weight"
        | "share"
        | "memo"
        | "someWeight"
        | "twoCategories";
    };

export const requires = (requirement: Requirement) => ({ params: requirement });

export function requirementOf(issue: z.core.$ZodIssue): Requirement {
  if (issue.code === "custom") return issue.params as Requirement;
  if (issue.code === "invalid_value")
    return { kind: "oneOf", values: issue.values };
  return {
    kind: "type",
    expected: issue.code === "invalid_type" ? issue.expected : "object",
  };
}

const number = (
  isValid: (value: number) => boolean,
  requirement: Requirement
) =>
  z.custom<number>(
    (value) => typeof value === "number" && isValid(value),
    requires(requirement)
  );

const text = (isValid: (value: string) => boolean, requirement: Requirement) =>
  z.custom<string>(
    (value) => typeof value === "string" && isValid(value),
    requires(requirement)
  );

export const whole = (min: number, max: number) =>
  number((value) => Number.isInteger(value) && value >= min && value <= max, {
    kind: "whole",
    min,
    max,
  });

// What a single value may be. The schemas and the engine both ask here.

const DATE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME_IN_INSTANT =
  /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/;
/** Marks can be piled on one character without end; no emoji needs more. */
const LONGEST_CHARACTER = 16;

export function isDay(text: string): boolean {
  if (!DATE.test(text)) return false;
  const year = Number(text.slice(0, 4));
  if (year < FIRST_YEAR || year > LAST_YEAR) return false;
  const date = Number(text.slice(8));
  return date <= 28 || new Date(text).getUTCDate() === date;
}

const isInstant = (text: string): boolean =>
  TIME_IN_INSTANT.test(text) && isDay(text.slice(0, 10));

export const isTimeOfDay = (text: string): boolean =>
  /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

const isWholeNumberOf = (parts: number, value: number): boolean =>
  Math.abs(value * parts - Math.round(value * parts)) < 1e-9;

export const isWeight = (weight: number): boolean =>
  weight >= 0 && weight <= MAX_WEIGHT && isWholeNumberOf(10, weight);

const isWholePercent = (share: number): boolean =>
  share >= 0 && share <= 1 && isWholeNumberOf(100, share);

/** Counts characters as a reader sees them. */
export const fitsMemo = (memo: string): boolean =>
  memo.length <= MAX_MEMO_LENGTH ||
  (memo.length <= MAX_MEMO_LENGTH * LONGEST_CHARACTER &&
    countGraphemes(memo) <= MAX_MEMO_LENGTH);

export const field = {
  id: z.string(),
  flag: z.boolean().optional(),
  day: text(isDay, { kind: "date" }),
  month: text((month) => isDay(`${month}-01`), { kind: "date" }),
  dayOfMonth: whole(1, LAST_DAY_OF_MONTH),
  instant: text(isInstant, { kind: "instant" }),
  time: text(isTimeOfDay, { kind: "time" }),
  won: whole(0, MAX_STORED_AMOUNT),
  signedWon: whole(-MAX_STORED_AMOUNT, MAX_STORED_AMOUNT),
  price: whole(1, MAX_EXPENSE),
  weight: number(isWeight, { kind: "weight" }),
  share: number(isWholePercent, { kind: "share" }),
  memo: text(fitsMemo, { kind: "memo" }).optional(),
  category: z.enum(CATEGORIES),
  method: z.enum(METHODS),
};
