import { z } from "zod";

import { budgetSchema, closedLedgerSchema } from "@/types/budget";
import { periodLists } from "@/types/lists";

import type { IndexEntry } from "./stored-format";

const keys = z.array(z.string());

/** How a root is tied to the other documents. */
export const linksSchema = z.strictObject({
  /** One more than that of any root stored before it. */
  serial: z.number(),
  /** The open period's older expenses, which come before the root's own. */
  pageKeys: keys,
  indexKey: z.string().nullable(),
  closedCount: z.number(),
  /** The previous root, and whatever only it points to. */
  previousKeys: keys,
  /** Damaged data that has been replaced, kept until the next export. */
  setAsideKeys: keys,
});

export type Links = z.infer<typeof linksSchema>;

export const DOCUMENTS = {
  root: linksSchema.extend(budgetSchema.shape),
  page: z.strictObject({ expenses: periodLists.expenses() }),
  index: z.strictObject({
    entries: z.array(z.custom<IndexEntry>()),
  }),
  closed: closedLedgerSchema,
};

export type DocumentKind = keyof typeof DOCUMENTS;
export type Content<Kind extends DocumentKind> = z.infer<
  (typeof DOCUMENTS)[Kind]
>;
