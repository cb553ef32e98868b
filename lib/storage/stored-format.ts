import * as z from "zod";

import type { Budget } from "@/types";
import {
  budgetSchema,
  closedLedgerSchema,
  digestSchema,
  periodLists,
} from "@/types/budget";
import { requirementOf } from "@/types/fields";

import { UnreadableData, WriteFailure } from "./storage-errors";

/** Raise it only with a migration from every earlier one: docs/formats.md. */
export const STORED_FORMAT = 2;

const format = z.literal(STORED_FORMAT);
const indexEntrySchema = digestSchema.extend({ key: z.string() });

const DOCUMENTS = {
  root: budgetSchema.extend({
    format,
    /** The open period's older expenses, which come before the root's own. */
    pageKeys: z.array(z.string()),
    indexKey: z.string().nullable(),
    /** So that an index which has lost an entry is seen to be damaged. Null from format 1. */
    closedCount: z.number().nullable(),
  }),
  page: z.strictObject({ format, expenses: periodLists.expenses }),
  index: z.strictObject({ format, entries: z.array(indexEntrySchema) }),
  closed: closedLedgerSchema.extend({ format }),
};

export type DocumentKind = keyof typeof DOCUMENTS;
export type Content<Kind extends DocumentKind> = Omit<
  z.infer<(typeof DOCUMENTS)[Kind]>,
  "format"
>;
export type IndexEntry = z.infer<typeof indexEntrySchema>;

export interface StoredBudget extends Budget {
  history: IndexEntry[];
}

type Json = Record<string, unknown>;

/** Format 1 is raised as it is read, so that opening it needs no room. */
function migrate(kind: DocumentKind, json: Json): unknown {
  if (kind === "index" && Array.isArray(json))
    return { format: 2, entries: json };
  if (kind === "closed" && !("format" in json))
    return { format: 2, receipts: [], ...json };
  if (kind !== "root" || json.format !== 1) return json;
  return {
    billSeries: [],
    waitingBills: [],
    pageKeys: [],
    indexKey: null,
    closedCount: null,
    ...json,
    format: 2,
    open: { receipts: [], ...(json.open as Json) },
  };
}

// Compiling pays only over the many records of closed periods, and launch reads none.
let compiledClosed: z.ZodType<Json> | undefined;

const schemaOf = (kind: DocumentKind): z.ZodType<Json> =>
  kind === "closed"
    ? (compiledClosed ??= z.compile(DOCUMENTS.closed))
    : DOCUMENTS[kind];

export function parseDocument<Kind extends DocumentKind>(
  kind: Kind,
  text: string
): Content<Kind> {
  let json: Json | undefined;
  try {
    json = JSON.parse(text) as Json;
    const { format, ...content } = schemaOf(kind).parse(migrate(kind, json), {
      jitless: true,
    });
    return content as unknown as Content<Kind>;
  } catch (error) {
    const isNewer = Number(json?.format) > STORED_FORMAT;
    throw new UnreadableData(isNewer ? "newerFormat" : "damaged", error);
  }
}

/** Checked by the schema that will read it, so that whatever is saved opens. */
export function writeDocument<Kind extends DocumentKind>(
  kind: Kind,
  content: Content<Kind>
): string {
  const result = schemaOf(kind).safeParse({
    format: STORED_FORMAT,
    ...content,
  });
  if (result.success) return JSON.stringify(result.data);
  const isDate = result.error.issues.some((issue) =>
    ["date", "instant"].includes(requirementOf(issue).kind)
  );
  throw new WriteFailure(isDate ? "dateOutOfRange" : "unsound", result.error);
}
