import type { TaskRunner } from "@/lib/one-at-a-time";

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
  /** Keeps other running copies of the app out while a task runs. */
  exclusively?: TaskRunner;
}
