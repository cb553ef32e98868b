import { CATEGORIES } from "@/constants/categories";
import { withOpen } from "@/lib/engine/periods/period";
import type { Budget } from "@/types";
import { budgetPartsOf } from "@/types/budget";

import { Documents, newDocument, type NewDocument } from "./documents";
import { UnreadableData } from "./storage-errors";
import type { IndexEntry, StoredBudget } from "./stored-format";

/** Older expenses are kept in pages this long, so that a save rewrites only the newest. */
const PAGE_LENGTH = 100;

/** One stored state, and the keys that it lies under. */
export interface Snapshot {
  rootKey: string;
  pageKeys: string[];
  indexKey: string | null;
  budget: StoredBudget;
}

const liveKeysOf = ({ rootKey, pageKeys, indexKey }: Snapshot): string[] => [
  rootKey,
  ...pageKeys,
  ...(indexKey === null ? [] : [indexKey]),
];

export const allKeysOf = (snapshot: Snapshot): string[] => [
  ...liveKeysOf(snapshot),
  ...snapshot.budget.history.map(({ key }) => key),
];

export function replacedKeys(before: Snapshot, after: Snapshot): string[] {
  const keysOf = before.indexKey === after.indexKey ? liveKeysOf : allKeysOf;
  const kept = new Set(keysOf(after));
  return keysOf(before).filter((key) => !kept.has(key));
}

/** Reads no closed period, and no index that `known` already has. */
export async function readSnapshot(
  documents: Documents,
  rootKey: string,
  known: Snapshot | null
): Promise<Snapshot> {
  const { pageKeys, indexKey, closedCount, ...budget } = await documents.read(
    "root",
    rootKey
  );
  const readHistory = async () => {
    if (indexKey === null) return [];
    if (indexKey === known?.indexKey) return known.budget.history;
    return (await documents.read("index", indexKey)).entries;
  };
  const [history, pages] = await Promise.all([
    readHistory(),
    Promise.all(pageKeys.map((key) => documents.read("page", key))),
  ]);
  if (
    history.length !== (closedCount ?? history.length) ||
    pages.some((page) => page.expenses.length !== PAGE_LENGTH) ||
    budget.open.categoryBudgets.length !== CATEGORIES.length
  ) {
    throw new UnreadableData("damaged");
  }
  const expenses = [
    ...pages.flatMap((page) => page.expenses),
    ...budget.open.expenses,
  ];
  return {
    rootKey,
    pageKeys,
    indexKey,
    budget: { ...withOpen(budget, { expenses }), history },
  };
}

/** The documents of a new state. Whatever `before` holds unchanged is used again. */
export function draftSnapshot(
  revision: Budget,
  history: IndexEntry[],
  before: Snapshot | null
): { snapshot: Snapshot; root: NewDocument; others: NewDocument[] } {
  const others: NewDocument[] = [];
  const add = (document: NewDocument) => {
    others.push(document);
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
        (isSame && before?.pageKeys[number]) ||
        add(newDocument("page", { expenses: page }))
      );
    }
  );

  let indexKey = before?.indexKey ?? null;
  if (history !== before?.budget.history) {
    indexKey =
      history.length > 0
        ? add(newDocument("index", { entries: history }))
        : null;
  }

  const root = newDocument("root", {
    ...withOpen(budget, {
      expenses: expenses.slice(pageKeys.length * PAGE_LENGTH),
    }),
    pageKeys,
    indexKey,
    closedCount: history.length,
  });
  return {
    snapshot: {
      rootKey: root.key,
      pageKeys,
      indexKey,
      budget: { ...budget, history },
    },
    root,
    others,
  };
}
