import { Refusal, type Field, type Problem } from "@/lib/engine/basics/refusal";

const FULL_WIDTH_OFFSET = 0xfee0;

/** Not NFKC, which would also read ² and ① as digits. */
export const toHalfWidth = (text: string): string =>
  text
    .replace(/[！-～]/g, (wide) =>
      String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET)
    )
    .trim();

// Korean keyboards send a backslash for their ₩ key.
const CURRENCY_MARKS = /^[₩￦\\]\s*|\s*[원₩￦]$/g;
const MINUS = /^[-−]\s*/;

function findFault(digits: string): Problem | undefined {
  if (digits === "") return { kind: "amountMissing" };
  if (/[.。]/.test(digits)) return { kind: "amountHasDecimal" };
  if (/[-+−–]/.test(digits)) return { kind: "amountHasSign" };
  if (/[^\d,\s]/.test(digits)) return { kind: "amountHasLetters" };
  // 12,50 may be a decimal comma or a slip, so it is not read as 1,250.
  if (!/^(\d+|\d{1,3}((,\s?|\s)\d{3})+)$/.test(digits)) {
    return { kind: "amountBadlyGrouped" };
  }
  return undefined;
}

/** Whole won from text as people type or paste it. */
export function readAmount(field: Field, text: string): number {
  const digits = toHalfWidth(text).replace(CURRENCY_MARKS, "");
  const fault = findFault(digits);
  if (fault) throw new Refusal(field, fault);
  return Number(digits.replace(/\D/g, ""));
}

export function readSignedAmount(field: Field, text: string): number {
  const plain = toHalfWidth(text).replace(CURRENCY_MARKS, "");
  const amount = readAmount(field, plain.replace(MINUS, ""));
  return MINUS.test(plain) ? 0 - amount : amount;
}

/** Null for an empty field. */
export const readOptionalAmount = (
  field: Field,
  text: string
): number | null => (text.trim() === "" ? null : readAmount(field, text));

/** An empty goal is no goal. */
export const readGoal = (text: string): number =>
  readOptionalAmount("savingsGoal", text) ?? 0;
