import { Refusal, type Field } from "@/lib/engine/basics/refusal";

import { toHalfWidth } from "./read-amount";

/** Takes a decimal comma too, since some keypads offer no point. */
export function readWeight(field: Field, text: string): number {
  const plain = toHalfWidth(text).replace(",", ".");
  if (!/^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(plain)) {
    throw new Refusal(field, { kind: "badWeight" });
  }
  return Number(plain);
}
