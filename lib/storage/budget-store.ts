import { Refusal } from "@/lib/engine/basics/refusal";
import { digestOf } from "@/lib/engine/periods/history";
import { oneAtATime, type TaskRunner } from "@/lib/one-at-a-time";
import type {
  Archive,
  Budget,
  BudgetWithHistory,
  ClosedLedger,
  Revision,
} from "@/types";

import type { StorageDevice } from "./device";
import { Documents, newDocument } from "./documents";
import {
  parseClosed,
  parseIndex,
  parseRoot,
  STORED_FORMAT,
  type IndexEntry,
  type RootDocument,
} from "./stored-format";

interface Snapshot {
  rootKey: string;
  indexKey?: string;
  budget: Budget & { history: IndexEntry[] };
}

const changedElsewhere = () =>
  new Refusal("form", { kind: "changedElsewhere" });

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
  load(): Promise<BudgetWithHistory | null> {
    return this.inTurn(async () => (await this.latest())?.budget ?? null);
  }

  create(budget: Budget): Promise<BudgetWithHistory> {
    return this.inTurn(async () => {
      if (await this.latest()) throw changedElsewhere();
      return this.write(budget, [], null);
    });
  }

  /** The change is given what is stored now, which another tab may have set. */
  update(
    change: (budget: BudgetWithHistory) => Revision
  ): Promise<BudgetWithHistory> {
    return this.inTurn(async () => {
      const before = await this.existing();
      const revision = change(before.budget);
      if (revision === before.budget) return before.budget;
      await this.documents.requireNothingDropped();
      const { justClosed } = revision;
      const saved = await this.write(
        revision,
        justClosed ? [justClosed] : [],
        before
      );
      const replaced = [before.rootKey];
      if (justClosed && before.indexKey) replaced.push(before.indexKey);
      void this.inTurn(() => this.documents.discard(replaced));
      return saved;
    });
  }

  readClosed(periodIds: readonly string[]): Promise<ClosedLedger[]> {
    return this.inTurn(async () => {
      const { history } = (await this.existing()).budget;
      return this.readLedgers(
        history.filter(({ period }) => periodIds.includes(period.id))
      );
    });
  }

  exportAll(): Promise<Archive> {
    return this.inTurn(async () => {
      const { history, ...budget } = (await this.existing()).budget;
      return { ...budget, closed: await this.readLedgers(history) };
    });
  }

  /** Works on unreadable data too, which stays until the import is saved. */
  importAll(archive: Archive): Promise<BudgetWithHistory> {
    return this.inTurn(async () => {
      const saved = await this.write(archive, archive.closed, null);
      await this.sweep(this.snapshot);
      return saved;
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

  salvage(): Promise<Record<string, string | null>> {
    return this.inTurn(() => this.documents.dump());
  }

  private async latest(): Promise<Snapshot | null> {
    const rootKey = await this.documents.readHead();
    const known = this.snapshot;
    if (rootKey === null) return (this.snapshot = null);
    if (rootKey === known?.rootKey) return known;

    const root = parseRoot(await this.documents.read(rootKey));
    const { settings, coachAnswers, open, indexKey } = root;
    let history: IndexEntry[] = [];
    if (known && indexKey === known.indexKey) history = known.budget.history;
    else if (indexKey)
      history = parseIndex(await this.documents.read(indexKey));
    const budget = { settings, coachAnswers, open, history };
    return (this.snapshot = { rootKey, indexKey, budget });
  }

  private async existing(): Promise<Snapshot> {
    const snapshot = await this.latest();
    if (!snapshot) throw changedElsewhere();
    return snapshot;
  }

  private async readLedgers(entries: IndexEntry[]): Promise<ClosedLedger[]> {
    const ledgers: ClosedLedger[] = [];
    for (const { key } of entries) {
      ledgers.push(parseClosed(await this.documents.read(key)));
    }
    return ledgers;
  }

  /** Closed periods and their index are written only when some are added. */
  private async write(
    { settings, coachAnswers, open }: Budget,
    newlyClosed: ClosedLedger[],
    before: Snapshot | null
  ): Promise<BudgetWithHistory> {
    let history = before?.budget.history ?? [];
    let indexKey = before?.indexKey;
    const others = [];
    if (newlyClosed.length > 0) {
      history = [...history];
      for (const ledger of newlyClosed) {
        const document = newDocument(ledger);
        others.push(document);
        history.push({ key: document.key, ...digestOf(ledger) });
      }
      const index = newDocument(history);
      others.push(index);
      indexKey = index.key;
    }
    const content = { settings, coachAnswers, open };
    const root = newDocument({
      format: STORED_FORMAT,
      ...content,
      indexKey,
    } satisfies RootDocument);
    await this.documents.commit(root, others);
    const budget = { ...content, history };
    this.snapshot = { rootKey: root.key, indexKey, budget };
    return budget;
  }

  private sweep(snapshot: Snapshot | null): Promise<void> {
    if (!snapshot) return this.documents.sweep([]);
    const { rootKey, indexKey, budget } = snapshot;
    const closedKeys = budget.history.map(({ key }) => key);
    return this.documents.sweep([rootKey, indexKey ?? rootKey, ...closedKeys]);
  }
}
