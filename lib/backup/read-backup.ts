import type * as z from "zod";

import { MAX_BACKUP_MEGABYTES } from "@/constants/bounds";
import { backupCopy } from "@/constants/copy/en/backup";
import type { Archive } from "@/types";

import { assembleArchive } from "./assemble-archive";
import { BACKUP_VERSION, backupSchema } from "./backup-format";
import { InvalidBackup } from "./invalid-backup";

const { cause, must } = backupCopy;
const MEGABYTE = 1024 * 1024;
const LONGEST_QUOTE = 40;

export interface PickedFile {
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** Checks the whole file, and throws InvalidBackup with the first fault. */
export async function readBackup(file: PickedFile): Promise<Archive> {
  if (file.size > MAX_BACKUP_MEGABYTES * MEGABYTE) {
    throw new InvalidBackup(cause.tooLarge(MAX_BACKUP_MEGABYTES));
  }
  const result = backupSchema.safeParse(parseJson(await file.bytes()), {
    reportInput: true,
    error: requirementOf,
  });
  if (result.success) return assembleArchive(result.data);
  throw new InvalidBackup(describe(result.error.issues[0]));
}

const dropNull = (_key: string, value: unknown) => value ?? undefined;

function parseJson(bytes: Uint8Array): unknown {
  try {
    // Fatal, so that another encoding is refused and no memo is garbled.
    const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    return JSON.parse(text, dropNull);
  } catch (error) {
    const isText = error instanceof SyntaxError;
    throw new InvalidBackup(isText ? cause.notJson : cause.notUtf8);
  }
}

function requirementOf(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code === "invalid_type") return must.type(issue.expected);
  if (issue.code === "invalid_value") return must.oneOf(issue.values);
  return undefined;
}

const quote = (value: unknown): string =>
  JSON.stringify(value).slice(0, LONGEST_QUOTE);

function describe(issue: z.core.$ZodIssue | undefined): string {
  if (!issue || issue.path.length === 0) return cause.notOurs;
  const { path, input, message } = issue;
  if (path[0] === "version") {
    return input === undefined
      ? cause.notOurs
      : cause.version(quote(input), BACKUP_VERSION);
  }
  const place = path
    .map((step) => (typeof step === "number" ? `#${step + 1}` : String(step)))
    .join(" ");
  if (input === undefined) return cause.missing(place);
  const found = typeof input === "object" ? undefined : quote(input);
  return cause.badValue(place, message, found);
}
