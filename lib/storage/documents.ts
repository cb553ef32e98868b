import { newId } from "@/lib/new-id";

import {
  type StorageDevice,
  toWriteFailure,
  UnreadableData,
  WriteFailure,
} from "./device";
import type { Content, DocumentKind } from "./document-schemas";
import { parseDocument, writeDocument } from "./stored-format";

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
    return parseDocument(kind, (await this.get(key)) ?? "");
  }

  /** For a change that builds on the stored documents. */
  async requireNothingDropped(): Promise<void> {
    for (const key of [...this.failedReads]) {
      if ((await this.get(key)) === null)
        throw new UnreadableData("readFailed");
    }
  }

  /** The last document is the root. With none, the app is left with no data. */
  async commit(
    documents: NewDocument[],
    knownHead?: string | null
  ): Promise<void> {
    const { values } = this.device;
    const root = documents.at(-1);
    // Unknown only when replacing data that cannot be read anyway.
    let previous = knownHead ?? (await this.get(HEAD).catch(() => undefined));
    try {
      if (previous === null && (await this.isBlank())) {
        // Or a first write that is cut off would look like a lost head.
        await values.setItem(HEAD, NO_DATA);
        previous = NO_DATA;
      }
      const entries = documents.map(({ key, text }): [string, string] => [
        key,
        text,
      ]);
      const head: [string, string] = [HEAD, root?.key ?? NO_DATA];
      if (this.device.isAtomic) await values.multiSet([...entries, head]);
      else {
        if (root) await values.multiSet(entries);
        await values.setItem(...head);
      }
    } catch (error) {
      await this.rollBack(previous, documents);
      throw toWriteFailure(error);
    }
    this.failedReads.clear();
    this.mark(root !== undefined);
  }

  /** Deletes without writing, for a store that is too full even for that. */
  async wipe(failure: WriteFailure): Promise<void> {
    if (failure.fault !== "full") throw failure;
    await this.device.values.multiRemove([
      HEAD,
      ...(await this.documentKeys()),
    ]);
    this.mark(false);
  }

  /** Failures are let go: what is left is unreachable, and swept later. */
  async discard(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.device.values.multiRemove(keys).catch(() => undefined);
  }

  async sweep(needed: string[], spare: string[] = []): Promise<void> {
    const keys = new Set(await this.documentKeys().catch(() => []));
    // Where a document is missing, its key may be garbled, and it may be among the others.
    const isComplete = needed.every((key) => keys.delete(key));
    for (const key of spare) keys.delete(key);
    if (isComplete) await this.discard([...keys]);
    this.mark(needed.length > 0);
  }

  /** A read that fails is tried once more. */
  async dump(): Promise<Dump> {
    const keys = new Set([
      HEAD,
      ...(await this.documentKeys()),
      ...this.failedReads,
    ]);
    const read = async (key: string) => [
      key,
      await this.get(key)
        .catch(() => this.get(key))
        .catch(() => null),
    ];
    return Object.fromEntries(await Promise.all([...keys].map(read)));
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

  async documentKeys(): Promise<string[]> {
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
