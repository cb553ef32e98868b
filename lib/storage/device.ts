import type { TaskRunner } from "@/lib/queue";

/** The part of AsyncStorage that the store uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** A flag kept outside the key-value store, to tell a wipe from a first run. */
interface DataMarker {
  isSet(): boolean;
  set(hasData: boolean): void;
}

export interface StorageDevice {
  values: KeyValueStore;
  marker?: DataMarker;
  /** Whether a `multiSet` is one transaction, so that the head can go with its documents. */
  isAtomic?: boolean;
  /** Keeps other running copies of the app out while a task runs. */
  exclusively?: TaskRunner;
}

/** Stands in for AsyncStorage: `new BudgetStore({ values: memoryValues() })`. */
export function memoryValues(items = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    multiSet: async (entries) => entries.forEach(([k, v]) => items.set(k, v)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
}

export type Fault = "readFailed" | "damaged" | "newerFormat" | "vanished";

export class UnreadableData extends Error {
  constructor(
    readonly fault: Fault | "olderFormat",
    cause?: unknown
  ) {
    super(`Stored data is unreadable: ${fault}`, { cause });
  }
}

export type WriteFault =
  "full" | "tooLarge" | "dateOutOfRange" | "unsound" | "failed";

/** Nothing has been changed. */
export class WriteFailure extends Error {
  constructor(
    readonly fault: WriteFault,
    cause?: unknown
  ) {
    super(`Nothing was saved: ${fault}`, { cause });
  }
}

/** How a browser, SQLite and iOS each say that there is no room. */
const NO_ROOM =
  /quota|SQLITE_FULL|disk is full|no space left|out of space|Code=640/i;

export const toWriteFailure = (error: unknown): WriteFailure =>
  new WriteFailure(NO_ROOM.test(String(error)) ? "full" : "failed", error);

/** An older format that gets this far could not be migrated. */
export function faultOf(error: unknown): Fault {
  if (!(error instanceof UnreadableData)) return "readFailed";
  return error.fault === "olderFormat" ? "damaged" : error.fault;
}
