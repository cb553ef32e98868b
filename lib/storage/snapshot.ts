import { PERIODS_OF_HABIT } from "@/lib/engine/entries/habits";
import { digestOf } from "@/lib/engine/periods/history";
import { withOpen } from "@/lib/engine/periods/period";
import type { Budget, ClosedLedger } from "@/types";
import { budgetPartsOf } from "@/types/budget";

import type { Content, DocumentKind, Links } from "./document-schemas";
import { Documents, type NewDocument, newDocument } from "./documents";
import type { IndexEntry, StoredBudget } from "./stored-format";

/** Older expenses are kept in pages this long, so that a save rewrites only the newest. */
export const PAGE_LENGTH = 100;

/** One state of the data, and the keys that it lies under. */
export interface Snapshot extends Links {
  rootKey: string;
  budget: StoredBudget;
  /** Its documents that are yet to be stored, the root last. */
  unsaved: NewDocument[];
}

/** The documents that a state cannot do without. */
export const neededKeys = ({
  rootKey,
  pageKeys,
  indexKey,
  budget,
}: Snapshot): string[] => [
  rootKey,
  ...pageKeys,
  ...(indexKey === null ? [] : [indexKey]),
  ...budget.history.map(({ key }) => key),
];

/** Reads no closed period, and no index that `known` already has. */
export async function readSnapshot(
  documents: Documents,
  rootKey: string,
  known: Snapshot | null
): Promise<Snapshot> {
  const root = await documents.read("root", rootKey);
  const {
    serial,
    pageKeys,
    indexKey,
    closedCount,
    previousKeys,
    setAsideKeys,
    ...budget
  } = root;
  const readHistory = async () => {
    if (indexKey === null) return [];
    if (indexKey === known?.indexKey) return known.budget.history;
    return (await documents.read("index", indexKey)).entries;
  };
  const [history, pages] = await Promise.all([
    readHistory(),
    Promise.all(pageKeys.map((key) => documents.read("page", key))),
  ]);
  const expenses = [...pages, budget.open].flatMap((part) => part.expenses);
  return {
    rootKey,
    serial,
    pageKeys,
    indexKey,
    closedCount,
    previousKeys,
    setAsideKeys,
    budget: { ...withOpen(budget, { expenses }), history },
    unsaved: [],
  };
}

/** A closed period that is new, or the index entry of one that is stored. */
export type HistoryItem = ClosedLedger | IndexEntry;

/** The documents of a new state. Whatever `before` holds unchanged is used again. */
export function draftSnapshot(
  revision: Budget,
  items: HistoryItem[],
  { serial, setAsideKeys }: Pick<Links, "serial" | "setAsideKeys">,
  before?: Snapshot
): Snapshot {
  const unsaved = before?.unsaved.slice(0, -1) ?? [];
  const add = <Kind extends DocumentKind>(
    kind: Kind,
    content: Content<Kind>
  ) => {
    const document = newDocument(kind, content);
    unsaved.push(document);
    return document.key;
  };

  const budget = budgetPartsOf(revision);
  const { expenses } = budget.open;
  const stored = before?.budget.open.expenses ?? [];
  const pageKeys = Array.from(
    { length: Math.floor(expenses.length / PAGE_LENGTH) },
    (_, number) => {
      const start = number * PAGE_LENGTH;
      const page = expenses.slice(start, start + PAGE_LENGTH);
      const isSame = page.every(
        (expense, index) => expense === stored[start + index]
      );
      return (
        (isSame && before?.pageKeys[number]) || add("page", { expenses: page })
      );
    }
  );

  let history = before?.budget.history ?? [];
  let indexKey = before?.indexKey ?? null;
  if (items !== history) {
    history = items
      .map((item) =>
        "key" in item ? item : { ...digestOf(item), key: add("closed", item) }
      )
      .map((entry, index) =>
        index < items.length - PERIODS_OF_HABIT
          ? { ...entry, commonEntries: undefined }
          : entry
      );
    indexKey = history.length > 0 ? add("index", { entries: history }) : null;
  }

  const links = {
    serial,
    pageKeys,
    indexKey,
    closedCount: history.length,
    setAsideKeys,
  };
  const draft = {
    ...links,
    rootKey: "",
    previousKeys: [],
    budget: { ...budget, history },
    unsaved,
  };
  const kept = new Set(neededKeys(draft));
  const previousKeys = before
    ? neededKeys(before).filter((key) => !kept.has(key))
    : [];
  const newest = withOpen(budget, {
    expenses: expenses.slice(pageKeys.length * PAGE_LENGTH),
  });
  return {
    ...draft,
    previousKeys,
    rootKey: add("root", { ...links, previousKeys, ...newest }),
  };
}
