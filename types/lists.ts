import { z } from "zod";

import { field } from "./fields";
import {
  billSeriesSchema,
  dayLimitSchema,
  expenseSchema,
  receiptSchema,
  transferSchema,
} from "./records";

// Each list gives its schema when asked, since launch needs their names but no validation.

/** The lists of a period. Storage, backups and salvage all follow this one. */
export const periodLists = {
  expenses: () => z.array(expenseSchema),
  transfers: () => z.array(transferSchema),
  dayLimits: () => z.array(dayLimitSchema),
  receipts: () => z.array(receiptSchema),
  /** Instalments that ended in it, kept for an undo of its close. */
  finishedSeries: () => z.array(billSeriesSchema),
};

/** The lists that last from period to period. */
export const lastingLists = {
  billSeries: () => z.array(billSeriesSchema),
  /** Bills dated after the open period. */
  waitingBills: () => z.array(expenseSchema),
  /** Days whose records were lost, wholly or in part. */
  gaps: () => z.array(z.strictObject({ first: field.day, last: field.day })),
};

export type ListName = keyof typeof periodLists | keyof typeof lastingLists;

/** Makes a value for each key of an object. */
export const mapValues = <Key extends string, From, To>(
  object: Record<Key, From>,
  valueOf: (value: From, key: Key) => To
): Record<Key, To> =>
  Object.fromEntries(
    (Object.keys(object) as Key[]).map((key) => [
      key,
      valueOf(object[key], key),
    ])
  ) as Record<Key, To>;

export const emptyLists = <Name extends string>(
  lists: Record<Name, unknown>
): Record<Name, never[]> => mapValues(lists, () => []);

export const schemasOf = <Lists extends Record<string, () => z.ZodType>>(
  lists: Lists
) =>
  mapValues(lists, (list) => list()) as {
    [Name in keyof Lists]: ReturnType<Lists[Name]>;
  };
