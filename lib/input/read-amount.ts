import { portion, sumBy } from "@/lib/engine/basics/money";
import { type Field, type Problem, Refusal } from "@/lib/engine/basics/refusal";

const FULL_WIDTH_OFFSET = 0xfee0;
/** What a paste may bring along: zero-width and direction marks, soft hyphens and fillers. */
const INVISIBLE =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\u3164\ufeff]|\ufe0f/g;

/** Not NFKC, which would also read ² and ① as digits. */
export const toHalfWidth = (text: string): string =>
  text
    .normalize()
    .replace(INVISIBLE, "")
    .replace(/[！-～]/g, (wide) =>
      String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET)
    )
    .trim();

// Korean keyboards send a backslash for their ₩ key.
const CURRENCY_MARKS = /^[₩￦\\]\s*|\s*[원₩￦]$/g;
const MINUS = /^[-−]\s*/;

const UNITS: Record<string, number> = {
  십: 10,
  백: 100,
  천: 1e3,
  만: 1e4,
  억: 1e8,
};
const NUMERALS = "일이삼사오육칠팔구";
const HAS_UNIT = /[십백천만억]/;
const GROUPED = /^(\d+|\d{1,3}((,\s?|\s)\d{3})+)$/;

type Fault = Extract<Problem["kind"], `amount${string}`>;
type Refuse = (
  kind: Exclude<Fault, "amountTooSmall" | "amountTooLarge">
) => never;

function readDigits(digits: string, refuse: Refuse): number {
  if (digits.includes(".")) refuse("amountHasDecimal");
  // 12,50 may be a decimal comma or a slip, so it is not read as 1,250.
  if (!GROUPED.test(digits)) refuse("amountBadlyGrouped");
  return Number(digits.replace(/\D/g, ""));
}

/** `1만2천`, `1만 2,000` or `1.2만`: what stands before the largest unit, and what follows. */
function readWithUnits(text: string, refuse: Refuse): number {
  const [name, size] =
    Object.entries(UNITS)
      .reverse()
      .find(([unit]) => text.includes(unit)) ?? [];
  if (!name || !size) return readDigits(text, refuse);
  const [count = "", rest = "", ...again] = text
    .split(name)
    .map((part) => part.trim());
  if (again.length > 0) refuse("amountAmbiguous");

  const [, whole, fraction] = /^(\d+)\.(\d+)$/.exec(count) ?? [];
  if (fraction) {
    const step = size / 10 ** fraction.length;
    if (step < 1) refuse("amountHasDecimal");
    if (rest !== "") refuse("amountAmbiguous");
    return Number(`${whole}${fraction}`) * step;
  }
  const times = count === "" ? 1 : readWithUnits(count, refuse);
  const more = rest === "" ? 0 : readWithUnits(rest, refuse);
  // In speech, 2만5 is 25,000 and 1억2천 is 120,000,000: a unit is left out.
  const mayLackUnit =
    size === UNITS.억
      ? !rest.includes("만") && more < 1e4
      : !HAS_UNIT.test(rest) && more < size / 100;
  const isMisordered = more >= size || (size < 1e4 && HAS_UNIT.test(count));
  if (isMisordered || (rest !== "" && mayLackUnit)) refuse("amountAmbiguous");
  return times * size + more;
}

/** Whole won from text as people type or paste it. */
export function readAmount(field: Field, text: string): number {
  const refuse: Refuse = (kind) => {
    throw new Refusal(field, { kind });
  };
  const plain = toHalfWidth(text)
    .replace(CURRENCY_MARKS, "")
    .replace(/。/g, ".");
  if (plain === "") refuse("amountMissing");
  if (/^[-+−–]/.test(plain)) refuse("amountHasSign");
  if (/[-+−–/÷*×]/.test(plain)) refuse("amountIsSum");
  // 이삼만 is "twenty or thirty thousand".
  if (
    /[일이삼사오육칠팔구]\s*[\d일이삼사오육칠팔구]|\d\s*[일이삼사오육칠팔구]/.test(
      plain
    )
  )
    refuse("amountAmbiguous");
  const digits = plain.replace(/[일이삼사오육칠팔구]/g, (numeral) =>
    String(NUMERALS.indexOf(numeral) + 1)
  );
  if (/[^\d,.\s십백천만억]/.test(digits)) refuse("amountHasLetters");
  return readWithUnits(digits, refuse);
}

/** An amount, a sum or an even split. Each `/` is worked before the `+`, and rounds down. */
export function readSum(field: Field, text: string): number {
  const terms = toHalfWidth(text).split(/(?!^)\+/);
  return sumBy(terms, (term) =>
    term
      .split(/[/÷]/)
      .map((part) => readAmount(field, part))
      .reduce((amount, people) => {
        if (people === 0)
          throw new Refusal(field, { kind: "amountSplitByZero" });
        return portion(amount, 1, people);
      })
  );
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
): number | null => (toHalfWidth(text) === "" ? null : readAmount(field, text));

export const readAmountOrZero = (field: Field, text: string): number =>
  readOptionalAmount(field, text) ?? 0;

/** NaN for anything but digits, which the engine then refuses with the range. */
export function readCount(text: string): number {
  const digits = toHalfWidth(text);
  return /^\d*$/.test(digits) ? Number(digits) : NaN;
}
