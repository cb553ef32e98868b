import { describe, expect, test } from "@jest/globals";

import { writeBackup } from "@/lib/backup/backup-format";
import { moveBudget, undoTransfer } from "@/lib/engine/categories/transfers";
import {
  addExpense,
  deleteExpense,
  editExpense,
} from "@/lib/engine/entries/expenses";
import { closePeriod, undoClose } from "@/lib/engine/periods/closing";
import { postponeIncome } from "@/lib/engine/periods/payday";
import { changePlan } from "@/lib/engine/periods/plan";
import { settle } from "@/lib/engine/periods/settle";
import { BudgetStore } from "@/lib/storage/budget-store";
import {
  closeInput,
  EVEN,
  expenseInput,
  on,
  started,
} from "@/tests/support/budgets";
import { generateHistory, HISTORY_TODAY } from "@/tests/support/histories";
import { blankDisk, PLATFORMS } from "@/tests/support/simulated-devices";
import { contentsOf } from "@/tests/support/stores";

const now = on(HISTORY_TODAY);
const payday = on("2027-01-25");
const existing = generateHistory({ periods: 3, perPeriod: 8 });
const other = generateHistory({ periods: 2, perPeriod: 6, seed: 3 });
const fresh = started();
const [expense] = existing.open.expenses;
const added = expenseInput(HISTORY_TODAY, 1_234);
const move = { id: "t", fromCategory: "food", toCategory: "other", amount: 1 };
const close = closeInput(existing, payday.today);
const update = (change) => (store) => store.update(change);

/** Each is the data to start from, and the change. */
const CHANGES = {
  setup: [null, (store) => store.create(fresh)],
  "a day's limit": [existing, update((b) => settle(b, on("2027-01-07")))],
  add: [existing, update((b) => addExpense(b, added, now))],
  edit: [
    existing,
    update((b) => editExpense(b, { ...expense, amount: 9 }, now)),
  ],
  delete: [existing, update((b) => deleteExpense(b, expense.id))],
  transfer: [existing, update((b) => moveBudget(b, move, now))],
  undo: [
    moveBudget(existing, move, now),
    update((b) => undoTransfer(b, move.id)),
  ],
  plan: [existing, update((b) => changePlan(b, { weights: EVEN }, now))],
  preference: [
    existing,
    update((b) => ({ ...b, settings: { ...b.settings, amountsHidden: true } })),
  ],
  "not yet": [existing, update((b) => postponeIncome(b, payday))],
  close: [existing, update((b) => closePeriod(b, close, payday))],
  "undo close": [
    existing,
    update((b) => undoClose(b, existing.closed.at(-1), now)),
  ],
  "first import": [null, (store) => store.importAll(other)],
  import: [existing, (store) => store.importAll(other)],
  reset: [existing, (store) => store.deleteAll()],
};

/** Whether a step fails, `late` steps after the fault begins. */
const FAULTS = {
  "fails once": (late) => late === 0,
  "meets a full disk": (late, kind) => late >= 0 && kind === "write",
  "is cut off": (late) => late >= 0,
};

describe.each(Object.keys(PLATFORMS))("on %s", (platform) => {
  const launch = (disk, step = () => {}) =>
    new BudgetStore(PLATFORMS[platform](disk, step));
  async function diskWith(archive) {
    const disk = blankDisk();
    if (archive) await launch(disk).importAll(archive);
    return disk;
  }

  describe.each(Object.keys(FAULTS))(
    "when each storage call in turn %s",
    (fault) => {
      test.each(Object.keys(CHANGES))(
        "%s is saved whole or not at all",
        async (name) => {
          const [archive, change] = CHANGES[name];
          const clean = await diskWith(archive);
          const before = await contentsOf(launch(clean));
          let steps = 0;
          const counted = launch(clean, () => steps++);
          await change(counted);
          await counted.load();
          const after = await contentsOf(launch(clean));
          expect(after).not.toBe(before);

          for (let start = 0; start < steps; start++) {
            const disk = await diskWith(archive);
            let [step, isHealthy] = [0, false];
            const store = launch(disk, (kind) => {
              if (!isHealthy && FAULTS[fault](step++ - start, kind))
                throw new Error(fault);
            });
            const isSaved = await change(store).then(
              () => true,
              () => false
            );
            await store.load().catch(() => {});

            if (fault !== "is cut off") {
              // The app lives on, and its next write must not revive a failed change.
              isHealthy = true;
              await store.update((same) => ({ ...same })).catch(() => {});
            }
            const relaunched = launch(disk);
            await relaunched.tidy();
            expect(await contentsOf(relaunched)).toBe(isSaved ? after : before);
            const closedCount = (await relaunched.load())?.history.length;
            expect(disk.items.size).toBeLessThanOrEqual(
              3 +
                (closedCount ?? 0) +
                /* the previous root, index and period */ 3
            );
          }
        }
      );
    }
  );

  test("a closed period that once failed to read is not lost to the next save", async () => {
    const disk = await diskWith(existing);
    let failingKey = null;
    const store = launch(disk, (_kind, key) => {
      if (key === failingKey) throw new Error("I/O");
    });
    const [entry] = (await store.load()).history;
    failingKey = entry.key;
    expect((await store.readClosed([entry])).get(entry.key)).toBeNull();
    failingKey = null;
    await store.update((same) => ({ ...same })).catch(() => {});
    expect(await contentsOf(launch(disk))).toBe(writeBackup(existing));
  });
});

test("an import that the browser has no room for fails cleanly, and frees its room", async () => {
  const disk = { ...blankDisk(), quota: 45_000 };
  const store = new BudgetStore(PLATFORMS.web(disk, () => {}));
  await store.importAll(existing);
  const stored = new Map(disk.items);
  await expect(
    store.importAll(generateHistory({ periods: 4, perPeriod: 30 }))
  ).rejects.toMatchObject({ fault: "full" });
  expect(disk.items).toEqual(stored);
});

test("the fullest period allowed fits an Android row, and a larger one is not saved", async () => {
  const disk = blankDisk();
  const launch = () => new BudgetStore(PLATFORMS.android(disk, () => {}));
  const filled = (idLength) => {
    const many = (length, record) =>
      Array.from({ length }, (_, id) => ({
        ...record,
        id: String(id).padStart(idLength, "x"),
      }));
    const { transfers } = moveBudget(existing, move, now).open;
    const expenses = many(3_000, {
      ...expense,
      amount: 100_000_000,
      memo: "🍜".repeat(50),
    });
    const lists = {
      expenses,
      receipts: [],
      transfers: many(500, transfers[0]),
    };
    const [first, ...others] = existing.closed;
    return { ...existing, closed: [{ ...first, ...lists }, ...others] };
  };
  await launch().importAll(filled(36));
  await expect(launch().importAll(filled(400))).rejects.toMatchObject({
    fault: "tooLarge",
  });
  expect(await contentsOf(launch())).toBe(writeBackup(filled(36)));
});
