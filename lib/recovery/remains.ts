import { badRefunds } from "@/lib/backup/soundness";
import { periodSpan } from "@/lib/engine/periods/period";
import {
  parseDocument,
  type Content,
  type DocumentKind,
} from "@/lib/storage/stored-format";
import type { DayRange, Ledger } from "@/types";
import { LIST_NAMES, periodLists, type ListName } from "@/types/budget";

import { jsonOrNothing, type Scraps } from "./scrape";

// What is left of one period's documents, and what was lost from them.

/** What the user is told before keeping the rest. */
export type Loss =
  | { kind: "period"; range: DayRange }
  /** `lost` is missing where the damage hides how many records there were. */
  | { kind: "partOfPeriod"; range: DayRange; kept: number; lost?: number }
  | { kind: "plan" | "settings" | "history" };

/** Stored documents by their keys. */
export type Texts = Map<string, string>;

export function intact<Kind extends DocumentKind>(
  kind: Kind,
  text = ""
): Content<Kind> | undefined {
  try {
    return parseDocument(kind, text);
  } catch {
    return undefined;
  }
}

export function takeLists(scraps: Scraps): Pick<Ledger, ListName> {
  const lists = LIST_NAMES.map((name) => [
    name,
    scraps.take<unknown>(periodLists[name].element),
  ]);
  return Object.fromEntries(lists) as Pick<Ledger, ListName>;
}

/** Whether any of it was entered by the user, and not worked out by the app. */
export const hasEntries = (lists: Pick<Ledger, ListName>): boolean =>
  [lists.expenses, lists.receipts, lists.transfers].some(
    (list) => list.length > 0
  );

export function noteDamage(
  ledger: Ledger,
  parts: (string | undefined)[],
  scraps: Scraps,
  losses: Loss[]
): void {
  const isCounted = parts.every(
    (text) => jsonOrNothing(text ?? "") !== undefined
  );
  const lost = isCounted
    ? scraps.leftOver() + badRefunds(ledger).length
    : undefined;
  if (lost === 0) return;
  losses.push({
    kind: "partOfPeriod",
    range: periodSpan(ledger.period),
    kept: ledger.expenses.length,
    lost,
  });
}
