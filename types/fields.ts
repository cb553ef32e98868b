import * as z from "zod";

import {
  LAST_DAY_OF_MONTH,
  MAX_EXPENSE,
  MAX_STORED_AMOUNT,
} from "@/constants/bounds";
import { CATEGORIES, METHODS } from "@/constants/categories";

import {
  fitsMemo,
  isDay,
  isInstant,
  isTimeOfDay,
  isWeight,
  isWholePercent,
} from "./values";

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
        | "twoCategories"
        | "receiptSign";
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
