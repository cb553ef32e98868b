import { jsonrepair } from "jsonrepair";
import type { z } from "zod";

import {
  type FlatPeriod,
  type FlatShare,
  unflattenPeriod,
} from "@/lib/backup/flat-period";
import {
  suggestFirstIncomeDate,
  suggestNextIncomeDate,
} from "@/lib/engine/periods/payday";
import { carryOver } from "@/lib/engine/periods/period";
import { newPeriod } from "@/lib/engine/periods/plan";
import { savingsKept } from "@/lib/engine/periods/savings";
import { newId } from "@/lib/new-id";
import { isObject, isSealed, type Json } from "@/lib/storage/stored-format";
import type { ClosedLedger, Day, DayRange, Period } from "@/types";
import { type ListName, mapValues } from "@/types/lists";

// Reads what it can of one document, record by record.

/** What the user is told before keeping the rest. */
export type Loss =
  /** `range` is missing for a list that lasts from period to period. */
  | {
      kind: "records";
      list: ListName;
      count: number;
      names: string[];
      range?: DayRange;
    }
  | { kind: "period" | "changed"; range: DayRange }
  | { kind: "history" | "plan" | "settings" | "lastChange" | "unproved" };

export interface Remains {
  key: string;
  json: Json;
  /** Its checksum holds or, in formats 1 and 2, its JSON is just as it was written. */
  isWhole: boolean;
  isOld: boolean;
}

export const objectAt = (value: unknown): Json =>
  isObject(value) ? value : {};

export const listAt = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : [];

const MOST_CUTS = 5;

/** Where the library gives up, the object at that place is cut out. */
function repair(text: string, cuts = 0): unknown {
  try {
    return JSON.parse(jsonrepair(text));
  } catch (error) {
    const { position = text.length } = error as { position?: number };
    const [start, end] = [
      text.lastIndexOf('{"', position - 1),
      text.indexOf('{"', position),
    ];
    if (start <= 0 || cuts === MOST_CUTS) return undefined;
    return repair(
      text.slice(0, start) + (end < 0 ? "" : text.slice(end)),
      cuts + 1
    );
  }
}

export function remainsOf(key: string, text: string): Remains {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    json = repair(text);
  }
  // Format 1's index is a bare list.
  const object = Array.isArray(json) ? { entries: json } : objectAt(json);
  const isOld = !("checksum" in object || "counts" in object);
  return {
    key,
    json: object,
    isOld,
    isWhole: isOld ? JSON.stringify(json) === text : isSealed(text),
  };
}

/** Each field that is still valid, and the fallback's for the others. */
export function readFields<Value extends object>(
  schema: z.ZodType<Value>,
  found: unknown,
  fallback: Value,
  onLoss: () => void
): Value {
  const { data } = schema.safeParse(found);
  if (data) return data;
  onLoss();
  const fields = mapValues(
    (schema as unknown as z.ZodObject).shape,
    (part, name) =>
      part.safeParse(objectAt(found)[name]).data ?? objectAt(fallback)[name]
  );
  return schema.safeParse(fields).data ?? fallback;
}

interface ListSource {
  found: Json;
  counts: Json;
  /** The same lists in the previous root, which make up for what is short. */
  spare?: Json;
  range?: DayRange;
}

const identityOf = (record: unknown): unknown =>
  objectAt(record).id ?? objectAt(record).date ?? objectAt(record).first;

/** The records that are still valid. The others are named by what is left of them. */
export function readLists<Lists extends Record<string, () => z.ZodArray>>(
  lists: Lists,
  { found, counts, spare = {}, range }: ListSource,
  losses: Loss[]
) {
  return mapValues(lists, (schema, list) => {
    const { element } = schema();
    const given = listAt(found[list]).map((record) => {
      // Formats 1 and 2 name the period in each record.
      const { periodId, ...fields } = objectAt(record);
      return {
        fields,
        valid: (element as z.ZodType).safeParse(fields).data,
      };
    });
    const records = given.flatMap(({ valid }) => valid ?? []);
    const expected = Number(counts[list] ?? given.length);
    const known = new Set(records.map(identityOf));
    if (!(records.length >= expected) || !(list in found))
      records.push(
        ...(listAt(spare[list]).filter(
          (each) => !known.has(identityOf(each))
        ) as object[])
      );
    const kept = new Set(records.map(identityOf));
    const names = given
      .filter(({ fields, valid }) => !valid && !kept.has(identityOf(fields)))
      .map(({ fields }) =>
        [fields.date, fields.memo]
          .filter((part) => typeof part === "string")
          .join(" ")
      );
    if (records.length < expected)
      losses.push({
        kind: "records",
        list: list as ListName,
        count: expected - records.length,
        names: names.filter(Boolean),
        range,
      });
    return records;
  }) as { [Name in keyof Lists]: z.infer<ReturnType<Lists[Name]>> };
}

/** A ledger's period in today's shape, whatever format it was stored in. */
export const periodIn = (ledger: Json, history: ClosedLedger[]): unknown =>
  "categoryBudgets" in ledger || "status" in objectAt(ledger.period)
    ? unflattenPeriod(
        objectAt(ledger.period) as FlatPeriod,
        listAt(ledger.categoryBudgets) as FlatShare[],
        history
      )
    : ledger.period;

/** What a period is taken to be where its own record cannot be read. */
export function periodAfter(history: ClosedLedger[], today: Day): Period {
  const before = history.at(-1);
  if (!before)
    return newPeriod(
      newId(),
      today,
      suggestFirstIncomeDate(today, "monthly"),
      0
    );
  const { arrivedOn, schedule, shares, pay } = before.period;
  const savings = savingsKept(before);
  return {
    ...newPeriod(
      newId(),
      arrivedOn,
      suggestNextIncomeDate(before.period, arrivedOn, today),
      carryOver(before) + pay
    ),
    savingsGoal: savings,
    savedSoFar: savings,
    schedule,
    shares,
  };
}
