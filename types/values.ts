import { countGraphemes } from "unicode-segmenter/grapheme";

import {
  FIRST_YEAR,
  LAST_YEAR,
  MAX_MEMO_LENGTH,
  MAX_WEIGHT,
} from "@/constants/bounds";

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

export const isInstant = (text: string): boolean =>
  TIME_IN_INSTANT.test(text) && isDay(text.slice(0, 10));

export const isTimeOfDay = (text: string): boolean =>
  /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

const isWholeNumberOf = (parts: number, value: number): boolean =>
  Math.abs(value * parts - Math.round(value * parts)) < 1e-9;

export const isWeight = (weight: number): boolean =>
  weight >= 0 && weight <= MAX_WEIGHT && isWholeNumberOf(10, weight);

export const isWholePercent = (share: number): boolean =>
  share >= 0 && share <= 1 && isWholeNumberOf(100, share);

/** Counts characters as a reader sees them. */
export const fitsMemo = (memo: string): boolean =>
  memo.length <= MAX_MEMO_LENGTH ||
  (memo.length <= MAX_MEMO_LENGTH * LONGEST_CHARACTER &&
    countGraphemes(memo) <= MAX_MEMO_LENGTH);
