import { z } from "zod";

import { perCategory } from "@/lib/engine/basics/money";
import { type Salvage, salvage } from "@/lib/recovery/salvage";
import { type Dump, HEAD } from "@/lib/storage/documents";
import { isObject, type Json } from "@/lib/storage/stored-format";
import type { Day } from "@/types";
import { requirementOf } from "@/types/fields";

import { backupSchema, MAX_BACKUP_BYTES, toArchive } from "./backup-format";
import { type BackupFault, InvalidBackup } from "./invalid-backup";

const LONGEST_QUOTE = 40;

/** Data that is about to replace the app's. Only a salvage has more than the archive. */
export type Incoming = Pick<Salvage, "archive"> & Partial<Salvage>;

export interface PickedFile {
  size: number;
  bytes(): Promise<Uint8Array>;
}

/**
 * Checks the whole file, and throws InvalidBackup with the first fault. A file
 * saved from Recovery gives what can be read of it, and says what is lost.
 */
export async function readBackup(
  file: PickedFile,
  today: Day
): Promise<Incoming> {
  if (file.size > MAX_BACKUP_BYTES)
    throw new InvalidBackup({ kind: "tooLarge" });
  const json = parseJson(await file.bytes());
  if (!isObject(json)) throw new InvalidBackup({ kind: "notOurs" });

  if (HEAD in json) {
    const saved = salvage(json as Dump, today);
    if (!saved) throw new InvalidBackup({ kind: "nothingReadable" });
    return { archive: saved.archive, losses: saved.losses };
  }
  const result = z
    .compile(backupSchema)
    .safeParse(knownParts(backupSchema, json), { reportInput: true });
  if (!result.success) throw new InvalidBackup(faultOf(result.error.issues[0]));
  return { archive: toArchive(result.data) };
}

function parseJson(bytes: Uint8Array): unknown {
  let text: string;
  try {
    // Fatal, so that no memo is garbled. As a stream, so that a file cut off
    // inside a character is seen to be cut off, not to be in another encoding.
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes, {
      stream: true,
    });
  } catch {
    throw new InvalidBackup({ kind: "notUtf8" });
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidBackup({ kind: "notJson" });
  }
}

/** Leaves out unknown keys and nulls, which make no difference to a backup. */
function knownParts(schema: z.core.$ZodType, value: unknown): unknown {
  if (typeof value !== "object") return value;
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault)
    return knownParts(schema.unwrap(), value);
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return value.map((item) => knownParts(schema.element, item));
  }
  if (!isObject(value)) return value;
  const shape = shapeOf(schema, value);
  if (!shape) return value;
  const known: Json = {};
  for (const [name, part] of Object.entries(shape)) {
    if (value[name] != null) known[name] = knownParts(part, value[name]);
  }
  return known;
}

function shapeOf(
  schema: z.core.$ZodType,
  { kind }: Json
): z.ZodRawShape | undefined {
  if (schema instanceof z.ZodRecord) return perCategory(() => schema.valueType);
  if (schema instanceof z.ZodUnion)
    return (schema.options as z.ZodObject[]).find(
      ({ shape }) => shape.kind.value === kind
    )?.shape;
  return schema instanceof z.ZodObject ? schema.shape : undefined;
}

const quote = (value: unknown): string | undefined =>
  typeof value === "object"
    ? undefined
    : JSON.stringify(value)?.slice(0, LONGEST_QUOTE);

function faultOf(issue: z.core.$ZodIssue | undefined): BackupFault {
  const found = quote(issue?.input);
  if (!issue || issue.path[0] === "version") {
    return found ? { kind: "version", found } : { kind: "notOurs" };
  }
  const place = issue.path
    .map((step) => (typeof step === "number" ? `#${step + 1}` : String(step)))
    .join(" ");
  return issue.input === undefined
    ? { kind: "missing", place }
    : { kind: "badValue", place, must: requirementOf(issue), found };
}
