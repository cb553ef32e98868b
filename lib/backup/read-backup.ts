import * as z from "zod";

import { salvage, type Salvage } from "@/lib/recovery/salvage";
import { HEAD, type Dump } from "@/lib/storage/documents";
import type { Day } from "@/types";
import { requirementOf } from "@/types/fields";

import { assembleArchive } from "./assemble-archive";
import {
  backupSchema,
  MAX_BACKUP_BYTES,
  OPTIONAL_LISTS,
} from "./backup-format";
import { InvalidBackup, type BackupFault } from "./invalid-backup";

const LONGEST_QUOTE = 40;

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
): Promise<Pick<Salvage, "archive" | "losses">> {
  if (file.size > MAX_BACKUP_BYTES)
    throw new InvalidBackup({ kind: "tooLarge" });
  const json = parseJson(await file.bytes());
  if (!isObject(json)) throw new InvalidBackup({ kind: "notOurs" });

  if (HEAD in json) {
    const saved = salvage(json as Dump, today);
    if (!saved) throw new InvalidBackup({ kind: "nothingReadable" });
    return saved;
  }
  const given = {
    ...Object.fromEntries(OPTIONAL_LISTS.map((name) => [name, []])),
    ...(knownParts(backupSchema, json) as object),
  };
  const result = z
    .compile(backupSchema)
    .safeParse(given, { reportInput: true });
  if (!result.success) throw new InvalidBackup(faultOf(result.error.issues[0]));
  return { archive: assembleArchive(result.data), losses: [] };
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

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null && !Array.isArray(value);

/** Leaves out unknown keys and nulls, which make no difference to a backup. */
function knownParts(schema: z.core.$ZodType, value: unknown): unknown {
  if (typeof value !== "object") return value;
  if (schema instanceof z.ZodOptional)
    return knownParts(schema.unwrap(), value);
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return value.map((item) => knownParts(schema.element, item));
  }
  if (!(schema instanceof z.ZodObject && isObject(value))) return value;
  const known: Record<string, unknown> = {};
  for (const name in schema.shape) {
    if (value[name] != null)
      known[name] = knownParts(schema.shape[name], value[name]);
  }
  return known;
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
