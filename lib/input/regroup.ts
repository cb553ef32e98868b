import { groupDigits } from "@/lib/format";

/** Digits with nothing between them but commas and the keys' signs. Anything else, Hangul above all, is left as typed. */
const PLAIN = /^-?[\d,+÷/]*$/;

const grouped = (text: string): string =>
  text.replace(/,/g, "").replace(/\d+/g, groupDigits);

/** A prefilled amount, as its field shows it. */
export const shownAmount = (value: string): string =>
  PLAIN.test(value) && !value.includes(",") ? grouped(value) : value;

/**
 * What a field shows after an edit, and where its caret goes. `tail` is how many
 * characters followed the caret. Only commas that the field put in are moved, so
 * a typed or pasted `12,50` stays to be refused.
 */
export function regroup(
  before: string,
  typed: string,
  tail: number
): { text: string; caret: number } {
  const commasIn = (text: string) => text.split(",").length;
  const isOneKey =
    Math.abs(typed.length - before.length) <= 1 &&
    commasIn(typed) <= commasIn(before);
  const isOwn =
    !typed.includes(",") || (isOneKey && before === grouped(before));
  const text = PLAIN.test(typed) && isOwn ? grouped(typed) : typed;
  // The Delete key takes a character from after the caret.
  const kept = typed.endsWith(before.slice(before.length - tail))
    ? tail
    : tail - 1;
  let following = typed.slice(typed.length - kept).replace(/,/g, "").length;
  let caret = text.length;
  while (caret > 0 && (following > 0 || text[caret - 1] === ","))
    if (text[--caret] !== ",") following--;
  return { text, caret: text === typed ? text.length - kept : caret };
}
