import { beforeEach, describe, expect, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage/jest/async-storage-mock";

import { writeBackup } from "@/lib/backup/backup-format";
import { Refusal } from "@/lib/engine/basics/refusal";
import { deleteExpense } from "@/lib/engine/entries/expenses";
import { closePeriod } from "@/lib/engine/periods/closing";
import { BudgetStore } from "@/lib/storage/budget-store";
import { memoryValues } from "@/lib/storage/device";
import {
  closeInput,
  MONDAY,
  on,
  spend,
  started,
} from "@/tests/support/budgets";
import { generateHistory, HISTORY_TODAY } from "@/tests/support/histories";
import { appOn, contentsOf, storeOn } from "@/tests/support/stores";

const history = generateHistory({ periods: 4, perPeriod: 10 });
const amounts = ({ open }) => open.expenses.map(({ amount }) => amount);

describe.each([
  ["AsyncStorage", () => AsyncStorage.clear().then(() => AsyncStorage)],
  ["memory", async () => memoryValues()],
])("BudgetStore on %s", (_name, emptyValues) => {
  let values, store;
  const relaunched = () => new BudgetStore({ values });
  beforeEach(async () => {
    values = await emptyValues();
    store = relaunched();
  });

  test("starts empty, and is set up only once", async () => {
    expect(await store.load()).toBeNull();
    await store.create(started());
    await expect(relaunched().create(started())).rejects.toThrow(Refusal);
  });

  test("changes made at once all last, in order", async () => {
    await store.create(started());
    await Promise.all(
      [1, 2, 3].map((won) => store.update((b) => spend(b, MONDAY, won)))
    );
    expect(amounts(await relaunched().load())).toEqual([1, 2, 3]);
  });

  test("a refused change leaves no trace, and does not hold up the next", async () => {
    await store.create(started());
    await expect(store.update((b) => spend(b, MONDAY, 0))).rejects.toThrow(
      Refusal
    );
    expect(amounts(await store.update((b) => spend(b, MONDAY, 5)))).toEqual([
      5,
    ]);
  });

  test("a change builds on what another copy of the app has saved", async () => {
    await store.create(started());
    await relaunched().update((b) => spend(b, MONDAY, 1));
    expect(amounts(await store.update((b) => spend(b, MONDAY, 2)))).toEqual([
      1, 2,
    ]);
  });

  test("a close adds to the history, which no change can alter", async () => {
    await store.create(spend(started(), MONDAY, 7));
    await store.update((b) =>
      closePeriod(b, closeInput(b, MONDAY), on(MONDAY))
    );
    await store.update((b) => ({ ...b, history: [] }));
    const [ledger] = (
      await relaunched().readClosed((await relaunched().load()).history)
    ).values();
    expect(ledger.report.actualSpend).toBe(7);
  });

  test("an import replaces everything, and exports as it came", async () => {
    await store.create(started());
    await store.importAll(history);
    expect(await contentsOf(relaunched())).toBe(writeBackup(history));
    expect(await values.getAllKeys()).toHaveLength(3 + history.closed.length);
  });

  test("deleting leaves none of the user's data, and other apps' keys alone", async () => {
    await values.setItem("other", "kept");
    await store.importAll(history);
    await store.deleteAll();
    expect(await relaunched().load()).toBeNull();
    const left = await Promise.all(
      (await values.getAllKeys()).map((key) => values.getItem(key))
    );
    expect(left.sort()).toEqual(["kept", "none"]);
  });

  test("launching and saving read no closed period, and rewrite no history", async () => {
    await store.importAll(history);
    const texts = [];
    const watched = new BudgetStore({
      values: {
        ...values,
        getItem: async (key) =>
          texts[texts.push(await values.getItem(key)) - 1],
        multiSet: (entries) => {
          expect(entries).toHaveLength(1);
          return values.multiSet(entries);
        },
      },
    });
    await watched.update((b) => spend(b, HISTORY_TODAY, 1));
    await watched.tidy();
    expect(texts.filter((text) => text.includes('"report"'))).toEqual([]);
  });
});

test("a save in a crowded period rewrites only its newest expenses, and an old one's edit lasts", async () => {
  const items = new Map();
  const store = storeOn(items);
  await store.importAll(generateHistory({ periods: 1, perPeriod: 1_050 }));
  const before = new Set(items.values());
  await store.update((b) => spend(b, HISTORY_TODAY, 1));
  const written = [...items.values()].filter((text) => !before.has(text));
  expect(written.join().length).toBeLessThan([...before].join().length / 10);

  const saved = await store.update((b) =>
    deleteExpense(b, b.open.expenses[5].id)
  );
  expect((await storeOn(items).load()).open).toEqual(saved.open);
});

test("what could not be read back is not saved: Not yet, with the clock in 2200", async () => {
  const items = new Map();
  await storeOn(items).create(started());
  const { app } = appOn(items, "2200-01-01");
  await app().refresh();
  await expect(app().postponeIncome()).rejects.toMatchObject({
    fault: "dateOutOfRange",
  });
  expect((await storeOn(items).load()).open.period.nextIncomeDate).toBe(
    "2027-01-14"
  );
});
