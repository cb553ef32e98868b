import { ANY_DAY } from "@/lib/engine/basics/dates";
import { Refusal } from "@/lib/engine/basics/refusal";
import { digestOf } from "@/lib/engine/periods/history";
import { createQueue, type TaskRunner } from "@/lib/queue";
import { lastSerial, type Salvage, salvage } from "@/lib/recovery/salvage";
import type { Archive, Budget, ClosedLedger, Day, Revision } from "@/types";

import {
  faultOf,
  type StorageDevice,
  UnreadableData,
  WriteFailure,
} from "./device";
import { Documents, type Dump, isDocumentKey } from "./documents";
import {
  draftSnapshot,
  type HistoryItem,
  neededKeys,
  readSnapshot,
  type Snapshot,
} from "./snapshot";
import {
  type IndexEntry,
  parseDocument,
  type StoredBudget,
} from "./stored-format";

const changedElsewhere = () =>
  new Refusal("form", { kind: "changedElsewhere" });

/** Closed periods by their keys; null for one that cannot be read. */
export type ClosedByKey = ReadonlyMap<string, ClosedLedger | null>;

/**
 * All of the user's data. Calls run one at a time, and each change is saved
 * whole or not at all. Nothing here can alter a closed period.
 */
export class BudgetStore {
  private readonly documents: Documents;
  private readonly enqueue: TaskRunner;
  private snapshot: Snapshot | null = null;
  /** What the head pointed at when the snapshot was read or written. */
  private head: string | null = null;

  constructor(device: StorageDevice) {
    const { exclusively = (task) => task() } = device;
    const queue = createQueue();
    this.documents = new Documents(device);
    this.enqueue = (task) => queue(() => exclusively(task));
  }

  /** Null on a first launch. Throws where data exists but can't be read. */
  load(): Promise<StoredBudget | null> {
    return this.enqueue(async () => (await this.latest())?.budget ?? null);
  }

  create(budget: Budget): Promise<StoredBudget> {
    return this.enqueue(async () => {
      if (await this.latest()) throw changedElsewhere();
      return this.write(draftSnapshot(budget, [], FIRST));
    });
  }

  /** The change is given what is stored now, which another tab may have set. */
  update(change: (budget: StoredBudget) => Revision): Promise<StoredBudget> {
    return this.enqueue(async () => {
      const before = await this.existing();
      const revision = change(before.budget);
      const isMigration = before.unsaved.length > 0;
      if (revision === before.budget && !isMigration) return before.budget;
      await this.documents.requireNothingDropped();

      let history: HistoryItem[] = before.budget.history;
      if (revision.justReopened) history = history.slice(0, -1);
      if (revision.justClosed) history = [...history, revision.justClosed];
      const setAsideKeys = revision.justExported ? [] : before.setAsideKeys;
      const saved = await this.write(
        draftSnapshot(
          revision,
          history,
          { serial: before.serial + 1, setAsideKeys },
          before
        ),
        this.head
      );
      void this.enqueue(() =>
        isMigration || revision.justExported
          ? this.sweep()
          : this.documents.discard(before.previousKeys)
      );
      return saved;
    });
  }

  readClosed(entries: readonly IndexEntry[]): Promise<ClosedByKey> {
    return this.enqueue(() => this.readLedgers(entries));
  }

  /** Everything. Where a closed period is damaged, it is what can be read, and the losses say what cannot. */
  exportAll(today: Day): Promise<Pick<Salvage, "archive" | "losses">> {
    return this.enqueue(async () => {
      const { history, ...budget } = (await this.existing()).budget;
      const closed = [...(await this.readLedgers(history)).values()];
      if (closed.every((ledger) => ledger !== null))
        return { archive: { ...budget, closed }, losses: [] };
      return salvaged(await this.documents.dump(), today);
    });
  }

  /** Refuses while a read fails, since that document may be whole. */
  salvage(today: Day): Promise<Salvage> {
    return this.enqueue(async () => {
      const dump = await this.documents.dump();
      await this.documents.requireNothingDropped();
      return salvaged(dump, today);
    });
  }

  /**
   * Works on damaged data too, which is then set aside. Periods that are
   * stored already, under `keys`, need no second copy.
   */
  importAll(archive: Archive, keys?: Salvage["keys"]): Promise<StoredBudget> {
    return this.enqueue(async () => {
      const before = await this.latest().catch((error) =>
        faultOf(error) === "readFailed" ? null : undefined
      );
      const history = archive.closed.map((ledger) => {
        const key = keys?.get(ledger);
        return key ? { ...digestOf(ledger), key } : ledger;
      });
      const links = {
        serial: (before?.serial ?? 0) + 1,
        setAsideKeys: before?.setAsideKeys ?? [],
      };
      if (keys || before === undefined) {
        const dump = await this.documents.dump();
        const used = new Set(history.map((item) => "key" in item && item.key));
        links.serial = lastSerial(dump) + 1;
        links.setAsideKeys = Object.keys(dump).filter(
          (key) => isDocumentKey(key) && !used.has(key)
        );
      }
      const saved = await this.write(draftSnapshot(archive, history, links));
      await this.sweep();
      return saved;
    });
  }

  deleteAll(): Promise<void> {
    return this.enqueue(async () => {
      await this.documents
        .commit([])
        .catch((error: WriteFailure) => this.documents.wipe(error));
      this.snapshot = this.head = null;
      await this.sweep();
    });
  }

  /** Removes what a change that was cut off left behind. */
  tidy(): Promise<void> {
    return this.enqueue(async () => {
      if (!(await this.latest())?.unsaved.length) await this.sweep();
    });
  }

  /** Whatever is there, as it is stored. */
  dump(): Promise<Dump> {
    return this.enqueue(() => this.documents.dump());
  }

  private async latest(): Promise<Snapshot | null> {
    const head = await this.documents.readHead();
    if (head !== this.head) {
      this.snapshot =
        head === null
          ? null
          : await readSnapshot(this.documents, head, this.snapshot).catch(
              (error) => this.migrated(error)
            );
    }
    this.head = head;
    return this.snapshot;
  }

  /** An older format is raised in memory, and stored by the first update that has room. */
  private async migrated(error: UnreadableData): Promise<Snapshot> {
    if (error.fault !== "olderFormat") throw error;
    const dump = await this.documents.dump();
    await this.documents.requireNothingDropped();
    const { archive, losses } = salvaged(dump, ANY_DAY.first);
    if (losses.some(({ kind }) => kind !== "unproved"))
      throw new UnreadableData("damaged");
    return draftSnapshot(archive, archive.closed, FIRST);
  }

  private async existing(): Promise<Snapshot> {
    const snapshot = await this.latest();
    if (!snapshot) throw changedElsewhere();
    return snapshot;
  }

  private async readLedgers(
    entries: readonly IndexEntry[]
  ): Promise<ClosedByKey> {
    const read = async ({ key }: IndexEntry) => {
      const unsaved = this.snapshot?.unsaved.find((each) => each.key === key);
      return [
        key,
        unsaved
          ? parseDocument("closed", unsaved.text)
          : await this.documents.read("closed", key).catch(() => null),
      ] as const;
    };
    return new Map(await Promise.all(entries.map(read)));
  }

  private async write(
    draft: Snapshot,
    knownHead?: string | null
  ): Promise<StoredBudget> {
    await this.documents.commit(draft.unsaved, knownHead);
    this.snapshot = { ...draft, unsaved: [] };
    this.head = draft.rootKey;
    return draft.budget;
  }

  /** Reads the head again, since another tab may have saved meanwhile. */
  private async sweep(): Promise<void> {
    const snapshot = await this.latest().catch(() => undefined);
    if (snapshot === null) await this.documents.sweep([]);
    if (snapshot)
      await this.documents.sweep(neededKeys(snapshot), [
        ...snapshot.previousKeys,
        ...snapshot.setAsideKeys,
      ]);
  }
}

function salvaged(dump: Dump, today: Day): Salvage {
  const saved = salvage(dump, today);
  if (!saved) throw new UnreadableData("damaged");
  return saved;
}

const FIRST = { serial: 1, setAsideKeys: [] };
