import { str as crc32 } from "crc-32";
import { z } from "zod";

import type { Budget, PeriodDigest } from "@/types";
import { requirementOf } from "@/types/fields";
import {
  emptyLists,
  lastingLists,
  mapValues,
  periodLists,
} from "@/types/lists";

import { UnreadableData, WriteFailure } from "./device";
import { type Content, type DocumentKind, DOCUMENTS } from "./document-schemas";

/** Raise it only with a migration from every earlier one: docs/formats.md. */
export const STORED_FORMAT = 3;

export type Json = Record<string, unknown>;

export const isObject = (value: unknown): value is Json =>
  typeof value === "object" && value !== null && !Array.isArray(value);

export interface IndexEntry extends PeriodDigest {
  key: string;
}

export interface StoredBudget extends Budget {
  history: IndexEntry[];
}

/** The checksum opens the text, and covers all that follows it. */
const seal = (rest: string): string => `{"checksum":${crc32(rest)},${rest}`;

export const isSealed = (text: string): boolean =>
  seal(text.slice(text.indexOf(",") + 1)) === text;

/** A document whose checksum holds was validated when it was written. */
export function parseDocument<Kind extends DocumentKind>(
  kind: Kind,
  text: string
): Content<Kind> {
  let json: Json;
  try {
    json = { ...JSON.parse(text) };
  } catch (error) {
    throw new UnreadableData("damaged", error);
  }
  const { checksum, format, counts, ...content } = json;
  if (checksum !== undefined && !isSealed(text))
    throw new UnreadableData("damaged");
  if (Number(format) > STORED_FORMAT) throw new UnreadableData("newerFormat");
  if (format === 1 || format === 2) throw new UnreadableData("olderFormat");
  const hasItsShape =
    { root: "open", page: "expenses", index: "entries", closed: "report" }[
      kind
    ] in content;
  if (checksum === undefined || !hasItsShape)
    throw new UnreadableData("damaged");
  // A list that was added after the document was written is empty.
  if (kind === "closed")
    return { ...emptyLists(periodLists), ...content } as Content<Kind>;
  if (kind !== "index") markValidated(content);
  if (kind !== "root") return content as Content<Kind>;
  const open = { ...emptyLists(periodLists), ...(content.open as Json) };
  return { ...emptyLists(lastingLists), ...content, open } as Content<Kind>;
}

/** Records that have been validated. None is ever changed in place. */
const validated = new WeakSet<object>();

/** A copy in which the lists, the open period's too, have only the records that are new. */
const newPartsOf = (content: Json): Json =>
  mapValues(content, (part, name) =>
    name === "open"
      ? newPartsOf(part as Json)
      : Array.isArray(part)
        ? part.filter((record) => !validated.has(record))
        : part
  );

const listsOf = (content: Json): [string, unknown[]][] =>
  Object.entries({ ...content, ...(content.open as Json) }).filter(
    (entry): entry is [string, unknown[]] => Array.isArray(entry[1])
  );

/** Checked first, so that whatever is saved opens. */
export function writeDocument<Kind extends DocumentKind>(
  kind: Kind,
  content: Content<Kind>
): string {
  const fresh = newPartsOf(content);
  const { data, error } = (DOCUMENTS[kind] as z.ZodType<Json>).safeParse(
    fresh,
    {
      jitless: kind === "root",
    }
  );
  if (error) {
    const isDate = error.issues.some((issue) =>
      ["date", "instant"].includes(requirementOf(issue).kind)
    );
    throw new WriteFailure(isDate ? "dateOutOfRange" : "unsound", error);
  }
  markValidated(fresh);
  const counts = Object.fromEntries(
    listsOf(content).map(([name, list]) => [name, list.length])
  );
  // In the schema's order, so that a text that is cut off keeps its period.
  const whole: Json = { ...data, ...content };
  if (data.open) whole.open = { ...data.open, ...(whole.open as Json) };
  return seal(
    JSON.stringify({ format: STORED_FORMAT, counts, ...whole }).slice(1)
  );
}

function markValidated(content: Json): void {
  for (const [, list] of listsOf(content))
    for (const record of list) if (isObject(record)) validated.add(record);
}
