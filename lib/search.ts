import { attempt } from "@/lib/engine/basics/refusal";
import type { Entry } from "@/lib/engine/entries/lists";
import { readSignedAmount } from "@/lib/input/read-amount";

const comparable = (text: string): string =>
  text.normalize().toLowerCase().replace(/\s/g, "");

const amountIn = (text: string): number | undefined =>
  attempt(() => Math.abs(readSignedAmount("amount", text))).value;

/** Finds rows by whatever they show: each word, in any order and however it is spaced, or an amount. */
export function searchFor(
  typed: string,
  phrasesOf: (entry: Entry) => (string | false | undefined)[]
): ((entry: Entry) => boolean) | undefined {
  const text = typed.trim();
  if (text === "") return undefined;
  const whole = amountIn(text);
  const terms = text
    .split(/[\s·]+/)
    .map((word) => ({ word: comparable(word), amount: amountIn(word) }));
  // Most rows say what another one does.
  const seen = new Map<string, string>();
  const has = (phrase: string, word: string) => {
    if (!seen.has(phrase)) seen.set(phrase, comparable(phrase));
    return seen.get(phrase)?.includes(word);
  };
  return (entry) => {
    const shows = (amount?: number) =>
      Math.abs(entry.record.amount) === amount ||
      (entry.type === "expense" && entry.cost === amount);
    const phrases = phrasesOf(entry);
    const says = (word: string) =>
      phrases.some((phrase) => phrase && has(phrase, word));
    return (
      shows(whole) ||
      terms.every(({ word, amount }) => says(word) || shows(amount))
    );
  };
}
