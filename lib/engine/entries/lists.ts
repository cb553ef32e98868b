import {
  compareDates,
  compareInstants,
  isWithin,
} from "@/lib/engine/basics/dates";
import { sumBy } from "@/lib/engine/basics/money";
import type {
  Category,
  Day,
  DayRange,
  Expense,
  Ledger,
  Method,
  Receipt,
} from "@/types";

import { paidBackFor } from "./costs";

interface Dated {
  date: Day;
  createdAt: string;
}

/** A row of a list. */
export type Entry = { isClosed: boolean } & (
  | { type: "expense"; record: Expense; cost: number }
  | { type: "receipt"; record: Receipt; paidFor?: Expense }
);

export interface EntryFilter {
  category?: Category;
  method?: Method;
  range?: DayRange;
  /** Decides on each row that the rest lets through. */
  isWanted?(entry: Entry): boolean;
}

export interface DayGroup {
  type: "day";
  date: Day;
  /** What was spent; money received is not set against it. */
  total: number;
  entries: Entry[];
}

const compareRecords = (a: Dated, b: Dated): number =>
  compareDates(a.date, b.date) || compareInstants(a.createdAt, b.createdAt);

export const oldestFirst = <Item extends Dated>(
  records: readonly Item[]
): Item[] => [...records].sort(compareRecords);

/** Rows for some of a ledger's expenses, or for bills that wait beside it. */
export function expenseEntries(
  ledger: Ledger,
  expenses: readonly Expense[]
): Entry[] {
  const paidBack = paidBackFor(ledger.receipts);
  return expenses.map((record) => ({
    type: "expense",
    record,
    isClosed: "report" in ledger,
    cost: record.amount - (paidBack.get(record.id) ?? 0),
  }));
}

/** Newest first. Money received has no category or method, so those filters leave it out. */
export function findEntries(
  ledgers: readonly Ledger[],
  { category, method, range, isWanted }: EntryFilter
): Entry[] {
  const isInRange = ({ date }: Expense | Receipt) =>
    !range || isWithin(date, range);

  const entries = ledgers.flatMap((ledger): Entry[] => {
    const expenses = ledger.expenses.filter(
      (each) =>
        (!category || each.category === category) &&
        (!method || each.method === method) &&
        isInRange(each)
    );
    const receipts =
      category || method ? [] : ledger.receipts.filter(isInRange);
    return [
      ...expenseEntries(ledger, expenses),
      ...receipts.map((record) => ({
        type: "receipt" as const,
        record,
        isClosed: "report" in ledger,
        paidFor:
          record.kind === "refund"
            ? ledger.expenses.find(({ id }) => id === record.expenseId)
            : undefined,
      })),
    ];
  });
  // Reversed last, so that the later of two made at one instant leads.
  return (isWanted ? entries.filter(isWanted) : entries)
    .sort((a, b) => compareRecords(a.record, b.record))
    .reverse();
}

export const entriesOn = (ledgers: readonly Ledger[], day: Day): Entry[] =>
  findEntries(ledgers, { range: { first: day, last: day } });

export const spentIn = (entries: readonly Entry[]): number =>
  sumBy(entries, (entry) => (entry.type === "expense" ? entry.cost : 0));

export function groupByDay(entries: readonly Entry[]): DayGroup[] {
  const days = new Map<Day, Entry[]>();
  for (const entry of entries) {
    const group = days.get(entry.record.date);
    if (group) group.push(entry);
    else days.set(entry.record.date, [entry]);
  }
  return [...days].map(([date, group]) => ({
    type: "day",
    date,
    total: spentIn(group),
    entries: group,
  }));
}
