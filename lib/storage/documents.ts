import { newId } from "@/lib/new-id";

import type { StorageDevice } from "./device";
import { UnreadableData } from "./storage-errors";

const NAMESPACE = "paycheck-cycle-budget:";
const HEAD = `${NAMESPACE}head`;
const DOCUMENT = `${NAMESPACE}doc:`;
const NO_DATA = "none";
/** Android saves a larger row, and then cannot read it. */
const MAX_DOCUMENT_BYTES = 1_900_000;

export interface NewDocument {
  key: string;
  text: string;
}

export function newDocument(content: unknown): NewDocument {
  const text = JSON.stringify(content);
  if (new TextEncoder().encode(text).length > MAX_DOCUMENT_BYTES) {
    throw new RangeError("The document is too large to be read back");
  }
  return { key: DOCUMENT + newId(), text };
}

/**
 * All-or-nothing writes on a store that offers none. A document is written
 * once, under a fresh key; a change takes effect when the head points at it.
 */
export class Documents {
  /** iOS drops a key that it failed to read, for good at the next write. */
  private readonly failedReads = new Set<string>();

  constructor(private readonly device: StorageDevice) {}

  /** The key of the root document, or null where there is no data. */
  async readHead(): Promise<string | null> {
    const head = await this.get(HEAD);
    if (head === null && !(await this.isBlank())) {
      throw new UnreadableData("vanished");
    }
    return head === NO_DATA ? null : head;
  }

  async read(key: string): Promise<string> {
    const text = await this.get(key);
    if (text === null) throw new UnreadableData("damaged");
    return text;
  }

  /** For a change that builds on the stored documents. */
  async requireNothingDropped(): Promise<void> {
    for (const key of [...this.failedReads]) await this.read(key);
  }

  async commit(root: NewDocument | null, others: NewDocument[]): Promise<void> {
    const { values } = this.device;
    const documents = root ? [...others, root] : others;
    // Unknown only when replacing data that cannot be read anyway.
    let previous = await this.get(HEAD).catch(() => undefined);
    if (previous === null && (await this.isBlank())) {
      // Or a first write that is cut off would look like a lost head.
      await values.setItem(HEAD, (previous = NO_DATA));
    }
    try {
      if (root) await values.multiSet(documents.map((d) => [d.key, d.text]));
      await values.setItem(HEAD, root?.key ?? NO_DATA);
    } catch (error) {
      await this.rollBack(previous, documents);
      throw error;
    }
    this.failedReads.clear();
    this.mark(root !== null);
  }

  /** Failures are let go: what is left is unreachable, and swept later. */
  async discard(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.device.values.multiRemove(keys).catch(() => undefined);
  }

  async sweep(reachable: string[]): Promise<void> {
    const keep = new Set(reachable);
    const keys = await this.documentKeys().catch(() => []);
    await this.discard(keys.filter((key) => !keep.has(key)));
    this.mark(keep.size > 0);
  }

  /** Whatever can still be read, as it is stored. */
  async dump(): Promise<Record<string, string | null>> {
    const found: Record<string, string | null> = {};
    for (const key of [HEAD, ...(await this.documentKeys())]) {
      found[key] = await this.get(key).catch(() => null);
    }
    return found;
  }

  /** iOS keeps a head that failed to save, and would save it later. */
  private async rollBack(
    previous: string | null | undefined,
    documents: NewDocument[]
  ): Promise<void> {
    const { values } = this.device;
    if (previous) await values.setItem(HEAD, previous).catch(() => undefined);
    if (previous === null) await this.discard([HEAD]);
    const keys = documents.map(({ key }) => key);
    const head = await this.get(HEAD).catch(() => undefined);
    if (head !== undefined && head !== keys.at(-1)) await this.discard(keys);
  }

  private async get(key: string): Promise<string | null> {
    try {
      const text = await this.device.values.getItem(key);
      if (text !== null) this.failedReads.delete(key);
      return text;
    } catch (error) {
      if (key !== HEAD) this.failedReads.add(key);
      throw new UnreadableData("readFailed", error);
    }
  }

  private async documentKeys(): Promise<string[]> {
    const keys = await this.device.values.getAllKeys();
    return keys.filter((key) => key.startsWith(DOCUMENT));
  }

  private async isBlank(): Promise<boolean> {
    if (this.device.marker?.isSet()) return false;
    return (await this.documentKeys()).length === 0;
  }

  private mark(hasData: boolean): void {
    try {
      this.device.marker?.set(hasData);
    } catch {
      // The change itself is safe, and the next one marks again.
    }
  }
}
