import type * as z from "zod";

// Reads what it can of a document that is no longer valid, or not even JSON.
// Every record is a flat object, so each one that is whole can be picked out.

const VALUE = String.raw`"(?:[^"\\]|\\.)*"|[\w.+-]+`;
const FLAT_OBJECT = new RegExp(String.raw`\{(?:"\w+":(?:${VALUE}),?)+\}`, "g");
/** Only the records of lists have one of these. */
const RECORD_MARK = /"(share|createdAt|computedAt)":|"periodId":.*"date":/;

export function jsonOrNothing(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Two records that damage has run together still parse, but repeat their names. */
function asWritten(text: string): unknown {
  const json = jsonOrNothing(text);
  return JSON.stringify(json) === text ? json : undefined;
}

export interface Scraps {
  /** The records that fit a schema, each given out once. */
  take<Item>(schema: z.ZodType<Item>): Item[];
  /** How many records have not been taken. */
  leftOver(): number;
}

export function scrapeRecords(text: string): Scraps {
  let objects = (text.match(FLAT_OBJECT) ?? []).map((found) => ({
    found,
    json: asWritten(found),
  }));
  return {
    take<Item>(schema: z.ZodType<Item>) {
      const taken: Item[] = [];
      objects = objects.filter(({ json }) => {
        const { data, success } = schema.safeParse(json);
        if (success) taken.push(data);
        return !success;
      });
      return taken;
    },
    leftOver: () =>
      objects.filter(({ found }) => RECORD_MARK.test(found)).length,
  };
}

/** For a record that a document has only once: each field of it that is still valid. */
export function scrapeFields<Shape extends Record<string, z.ZodType>>(
  text: string,
  shape: Shape
): Partial<z.infer<z.ZodObject<Shape>>> {
  const fields = Object.entries(shape).flatMap(([name, schema]) => {
    const [, found = ""] =
      new RegExp(`"${name}":(${VALUE})[,}]`).exec(text) ?? [];
    const { data } = schema.safeParse(jsonOrNothing(found));
    return data === undefined ? [] : [[name, data]];
  });
  return Object.fromEntries(fields);
}
