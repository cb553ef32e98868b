import { newId } from "@/lib/new-id";

import type { StorageDevice } from "./device";
import { toWriteFailure, UnreadableData, WriteFailure } from "./storage-errors";
import {
  parseDocument,
  writeDocument,
  type Content,
  type DocumentKind,
} from "./stored-format";

const NAMESPACE = "paycheck-cycle-budget:";
export const HEAD = `${NAMESPACE}head`;
const DOCUMENT = `${NAMESPACE}doc:`;
const NO_DATA = "none";
/** Android saves a larger row, and then cannot read it. */
const MAX_DOCUMENT_BYTES = 1_900_000;

export interface NewDocument {
  key: string;
  text: string;
}

/** Every stored key of the app, with its text if that could be read. */
export type Dump = Record<string, string | null>;

export const isDocumentKey = (key: string): boolean => key.startsWith(DOCUMENT);

export function newDocument<Kind extends DocumentKind>(
  kind: Kind,
  content: Content<Kind>
): NewDocument {
  const text = writeDocument(kind, content);
  // A character is at most three bytes, so most texts need no count.
  if (
    text.length * 3 > MAX_DOCUMENT_BYTES &&
    new TextEncoder().encode(text).length > MAX_DOCUMENT_BYTES
  ) {
    throw new WriteFailure("tooLarge");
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

  async read<Kind extends DocumentKind>(
    kind: Kind,
    key: string
  ): Promise<Content<Kind>> {
    return parseDocument(kind, await this.textOf(key));
  }

  /** For a change that builds on the stored documents, except those it removes. */
  async requireNothingDropped(except: string[] = []): Promise<void> {
    for (const key of [...this.failedReads]) {
      if (!except.includes(key)) await this.textOf(key);
    }
  }

  async commit(root: NewDocument | null, others: NewDocument[]): Promise<void> {
    const { values } = this.device;
    const documents = root ? [...others, root] : others;
    // Unknown only when replacing data that cannot be read anyway.
    let previous = await this.get(HEAD).catch(() => undefined);
    try {
      if (previous === null && (await this.isBlank())) {
        // Or a first write that is cut off would look like a lost head.
        await values.setItem(HEAD, NO_DATA);
        previous = NO_DATA;
      }
      if (root) await values.multiSet(documents.map((d) => [d.key, d.text]));
      await values.setItem(HEAD, root?.key ?? NO_DATA);
    } catch (error) {
      await this.rollBack(previous, documents);
      throw toWriteFailure(error);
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
    const others = keys.filter((key) => !keep.has(key));
    // Where a document is missing, its key may be garbled, and it may be among these.
    if (keys.length - others.length === keep.size) await this.discard(others);
    this.mark(keep.size > 0);
  }

  async dump(): Promise<Dump> {
    const found: Dump = {};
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

  private async textOf(key: string): Promise<string> {
    const text = await this.get(key);
    if (text === null) throw new UnreadableData("damaged");
    return text;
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
    return keys.filter(isDocumentKey);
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
