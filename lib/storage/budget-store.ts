import { Refusal } from "@/lib/engine/basics/refusal";
import { digestOf } from "@/lib/engine/periods/history";
import { withGoalSplit } from "@/lib/engine/periods/savings";
import { oneAtATime, type TaskRunner } from "@/lib/one-at-a-time";
import type { Archive, Budget, ClosedLedger, Revision } from "@/types";

import type { StorageDevice } from "./device";
import {
  Documents,
  newDocument,
  type Dump,
  type NewDocument,
} from "./documents";
import {
  allKeysOf,
  draftSnapshot,
  readSnapshot,
  replacedKeys,
  type Snapshot,
} from "./snapshot";
import type { IndexEntry, StoredBudget } from "./stored-format";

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
  private readonly inTurn: TaskRunner;
  private snapshot: Snapshot | null = null;

  constructor(device: StorageDevice) {
    const { exclusively = (task) => task() } = device;
    const queue = oneAtATime();
    this.documents = new Documents(device);
    this.inTurn = (task) => queue(() => exclusively(task));
  }

  /** Null on a first launch. Throws where data exists but can't be read. */
  load(): Promise<StoredBudget | null> {
    return this.inTurn(async () => (await this.latest())?.budget ?? null);
  }

  create(budget: Budget): Promise<StoredBudget> {
    return this.inTurn(async () => {
      if (await this.latest()) throw changedElsewhere();
      return this.write(budget, [], [], null);
    });
  }

  /** The change is given what is stored now, which another tab may have set. */
  update(change: (budget: StoredBudget) => Revision): Promise<StoredBudget> {
    return this.inTurn(async () => {
      const before = await this.existing();
      const revision = change(before.budget);
      if (revision === before.budget) return before.budget;
      await this.documents.requireNothingDropped();

      let { history } = before.budget;
      if (revision.justReopened) history = history.slice(0, -1);
      const closed = revision.justClosed && toStored(revision.justClosed);
      if (closed) history = [...history, closed.entry];
      return this.write(revision, history, closed?.documents ?? [], before);
    });
  }

  readClosed(entries: readonly IndexEntry[]): Promise<ClosedByKey> {
    return this.inTurn(() => this.readLedgers(entries));
  }

  /** Everything, less the closed periods that cannot be read. */
  exportAll(): Promise<{ archive: Archive; unreadable: IndexEntry[] }> {
    return this.inTurn(async () => {
      const { history, ...budget } = (await this.existing()).budget;
      const ledgers = await this.readLedgers(history);
      return {
        archive: {
          ...budget,
          closed: history.flatMap(({ key }) => ledgers.get(key) ?? []),
        },
        unreadable: history.filter(({ key }) => !ledgers.get(key)),
      };
    });
  }

  /**
   * Works on unreadable data too, which stays until the import is saved.
   * Periods that are stored already, under `keys`, need no second copy.
   */
  importAll(
    archive: Archive,
    keys?: ReadonlyMap<ClosedLedger, string>
  ): Promise<StoredBudget> {
    return this.inTurn(async () => {
      const closed = archive.closed.map((ledger) =>
        toStored(ledger, keys?.get(ledger))
      );
      const history = closed.map(({ entry }) => entry);
      const saved = await this.write(
        archive,
        history,
        closed.flatMap(({ documents }) => documents),
        null
      );
      await this.sweep(this.snapshot);
      return saved;
    });
  }

  /** Their documents go first, since a full store has no room for the new index. */
  removeClosed(entries: readonly IndexEntry[]): Promise<StoredBudget> {
    return this.inTurn(async () => {
      const before = await this.existing();
      const keys = entries.map(({ key }) => key);
      await this.documents.requireNothingDropped(keys);
      await this.documents.discard(keys);
      const history = before.budget.history.filter(
        ({ key }) => !keys.includes(key)
      );
      return this.write(withGoalSplit(before.budget), history, [], before);
    });
  }

  deleteAll(): Promise<void> {
    return this.inTurn(async () => {
      await this.documents.commit(null, []);
      this.snapshot = null;
      await this.sweep(null);
    });
  }

  /** Removes what a change that was cut off left behind. */
  tidy(): Promise<void> {
    return this.inTurn(async () => this.sweep(await this.latest()));
  }

  /** Whatever is there, as it is stored. */
  dump(): Promise<Dump> {
    return this.inTurn(() => this.documents.dump());
  }

  private async latest(): Promise<Snapshot | null> {
    const rootKey = await this.documents.readHead();
    if (rootKey === null) this.snapshot = null;
    else if (rootKey !== this.snapshot?.rootKey) {
      this.snapshot = await readSnapshot(
        this.documents,
        rootKey,
        this.snapshot
      );
    }
    return this.snapshot;
  }

  private async existing(): Promise<Snapshot> {
    const snapshot = await this.latest();
    if (!snapshot) throw changedElsewhere();
    return snapshot;
  }

  private async readLedgers(
    entries: readonly IndexEntry[]
  ): Promise<ClosedByKey> {
    const read = async ({ key }: IndexEntry) =>
      [
        key,
        await this.documents.read("closed", key).catch(() => null),
      ] as const;
    return new Map(await Promise.all(entries.map(read)));
  }

  private async write(
    budget: Budget,
    history: IndexEntry[],
    closed: NewDocument[],
    before: Snapshot | null
  ): Promise<StoredBudget> {
    const { snapshot, root, others } = draftSnapshot(budget, history, before);
    await this.documents.commit(root, [...closed, ...others]);
    this.snapshot = snapshot;
    if (before)
      void this.inTurn(() =>
        this.documents.discard(replacedKeys(before, snapshot))
      );
    return snapshot.budget;
  }

  private sweep(snapshot: Snapshot | null): Promise<void> {
    return this.documents.sweep(snapshot ? allKeysOf(snapshot) : []);
  }
}

function toStored(
  ledger: ClosedLedger,
  knownKey?: string
): { entry: IndexEntry; documents: NewDocument[] } {
  const digest = digestOf(ledger);
  if (knownKey) return { entry: { ...digest, key: knownKey }, documents: [] };
  const document = newDocument("closed", ledger);
  return { entry: { ...digest, key: document.key }, documents: [document] };
}
