import { describe, expect, test } from "@jest/globals";

import { writeBackup } from "@/lib/backup/backup-format";
import { editExpense, liveExpenses } from "@/lib/engine/entries/expenses";
import { withOpen } from "@/lib/engine/periods/period";
import { settle } from "@/lib/engine/periods/settle";
import { BudgetStore } from "@/lib/storage/budget-store";
import { HEAD } from "@/lib/storage/documents";
import {
  billed,
  changed,
  closed,
  MONDAY,
  on,
  reopened,
  spend,
  started,
} from "@/tests/support/budgets";
import { catalogues } from "@/tests/support/catalogues";
import { generateHistory, HISTORY_TODAY } from "@/tests/support/histories";
import { blankDisk, PLATFORMS } from "@/tests/support/simulated-devices";
import {
  appOn,
  readText,
  storedFixture,
  storeOn,
} from "@/tests/support/stores";

const history = generateHistory({ periods: 4, perPeriod: 10 });
const crowded = generateHistory({ periods: 1, perPeriod: 120 });

async function storing(archive = history) {
  const items = new Map();
  await storeOn(items).importAll(archive);
  return items;
}
const keyWith = (items, ...words) =>
  [...items].find(([, text]) => words.every((word) => text.includes(word)))[0];
const edit = (items, key, from, to) =>
  items.set(key, items.get(key).replace(from, to));
const lossesIn = ({ losses }) =>
  losses.map(catalogues.en.recovery.loss).join(" ");
const salvageOf = (items) => storeOn(items).salvage(HISTORY_TODAY);
const countOf = ({ closed, open }) =>
  [...closed, open].flatMap(({ expenses }) => expenses).length;
const NOVEMBER = ['"report"', '"startDate":"2026-11-25"'];

describe.each([
  ["format 3", storing],
  ["format 2", async () => storedFixture("format-2")],
])("Fault, a quiet loss, in %s", (_format, stored) => {
  test.each([
    [
      /(?<="expenses":\[[^}]*)"amount"/,
      '"amo#nt"',
      /Lost: 1 expense of .*\(2027-01-0/,
    ],
    [
      /(?<="billSeries":\[[^}]*)createdAt/,
      "creatxdAt",
      /Lost: 1 repeating bill \(월세\)/,
    ],
    ['"reminderTime"', '"reminderTine"', /Some settings are lost/],
    [/"made":\d/, '"made":0', /damaged/],
  ])("%s turned to %s is seen and named", async (from, to, words) => {
    const items = await stored();
    edit(items, items.get(HEAD), from, to);
    await expect(storeOn(items).load()).rejects.toMatchObject({
      fault: "damaged",
    });
    const saved = await salvageOf(items);
    expect(lossesIn(saved)).toMatch(words);
    const dates = liveExpenses(settle(saved.archive, on(HISTORY_TODAY)))
      .filter(({ memo }) => memo === "월세")
      .map(({ date }) => date);
    expect(dates).toEqual([...new Set(dates)]);
  });
});

test.each([
  ["dropped", (items, key) => items.delete(key), /Lost: 100 expenses/],
  [
    "with two expenses run together",
    (items, key) => edit(items, key, "},{", ","),
    /Lost: 1 expense of/,
  ],
  [
    "with a stray quote",
    (items, key) => edit(items, key, '"method"', '"met"hod"'),
    /Lost: 1 expense of/,
  ],
])("Fault, a page %s: its loss is counted", async (_name, damage, words) => {
  const items = await storing(crowded);
  damage(items, JSON.parse(items.get(items.get(HEAD))).pageKeys[0]);
  expect(lossesIn(await salvageOf(items))).toMatch(words);
});

test("Fault, a damaged head: the newest whole root wins, and nothing is lost", async () => {
  const items = await storing();
  for (const amount of [1, 2])
    await storeOn(items).update((b) => spend(b, HISTORY_TODAY, amount));
  items.set(HEAD, "lost");
  const { archive, losses } = await salvageOf(items);
  expect([countOf(archive), losses]).toEqual([countOf(history) + 2, []]);
});

test("a root that is cut off is made up from the previous one, and the last change is said to be in doubt", async () => {
  const items = await storing();
  await storeOn(items).update((b) => spend(b, HISTORY_TODAY, 1));
  items.set(items.get(HEAD), items.get(items.get(HEAD)).slice(0, 2_500));
  const saved = await salvageOf(items);
  expect(countOf(saved.archive)).toBe(countOf(history));
  expect(lossesIn(saved)).toMatch(/last change may be lost.*Lost: 1 expense/);
});

test("Fault, one bad record in a closed period: the export lacks that record alone, and says so", async () => {
  const items = await storing();
  edit(items, keyWith(items, ...NOVEMBER), '"amount"', '"amo#nt"');
  const file = await appOn(items, HISTORY_TODAY).app().exportBackup();
  expect(countOf(await readText(file.text))).toBe(countOf(history) - 1);
  expect(lossesIn(file)).toMatch(/Lost: 1 expense of 25 Nov – 25 Dec 2026/);
});

test("Fault, a damaged index and one bad record: every period is kept", async () => {
  const items = await storing();
  edit(items, keyWith(items, ...NOVEMBER), '"amount"', '"amo#nt"');
  items.set(keyWith(items, '"entries"'), "{");
  const { archive } = await salvageOf(items);
  expect([archive.closed.length, countOf(archive)]).toEqual([
    3,
    countOf(history) - 1,
  ]);
});

test.each(Object.keys(PLATFORMS))(
  "Fault, one failed read during Keep, on %s: the period is not dropped",
  async (platform) => {
    const disk = blankDisk();
    const launch = (step = () => {}) =>
      new BudgetStore(PLATFORMS[platform](disk, step));
    let failing = (await launch().importAll(history)).history[1].key;
    const store = launch((_kind, key) => {
      if (key !== failing) return;
      failing = null;
      throw new Error("I/O");
    });
    // iOS gives the key back only after a restart.
    const saved = await store
      .salvage(HISTORY_TODAY)
      .catch(() => launch().salvage(HISTORY_TODAY));
    expect([saved.losses, writeBackup(saved.archive)]).toEqual([
      [],
      writeBackup(history),
    ]);
  }
);

test("damaged bytes stay through Keep and later changes, until an export", async () => {
  const items = await storing();
  const key = items.get(HEAD);
  edit(items, key, '"method"', '"meth0d"');
  const { app } = appOn(items, HISTORY_TODAY);
  await app().replaceAll(await app().salvage());
  for (const amount of [1, 2, 3])
    await app().commit((b) => spend(b, HISTORY_TODAY, amount));
  await app().store.tidy();
  expect(items.get(key)).toContain("meth0d");
  await app().noteExport();
  await app().store.load();
  expect(items.has(key)).toBe(false);
});

test("a store that is too full to write can still be emptied", async () => {
  const disk = blankDisk();
  const launch = () => new BudgetStore(PLATFORMS.web(disk, () => {}));
  await launch().importAll(history);
  disk.quota = 0;
  await launch().deleteAll();
  expect([await launch().load(), disk.items.size]).toEqual([null, 0]);
});

test("Fault, a full period: with a bill edited to Spent, what is exported still imports", async () => {
  const one = spend(started(), MONDAY, 1);
  const expenses = Array.from({ length: 3_000 }, (_, id) => ({
    ...one.open.expenses[0],
    id: `e${id}`,
  }));
  const [bill] = billed(one, MONDAY, 5, { repeat: "once" }).open.expenses.slice(
    -1
  );
  const full = withOpen(one, { expenses: [...expenses, bill] });
  const edited = changed(full, MONDAY, (b, at) =>
    editExpense(b, { ...bill, fixed: false }, at)
  );
  expect((await readText(writeBackup(edited))).open.expenses).toHaveLength(
    3_001
  );
});

test("Fault, a close in 2037: with the right clock it is undone, with its 26 bills and its instalments", () => {
  let budget = billed(started(), "2027-01-10", 3_000, { repeat: 12 });
  for (let count = 0; count < 26; count++)
    budget = billed(budget, "2027-01-10", 10);
  const undone = reopened(closed(budget, "2037-01-06"), "2027-01-06");
  const byId = (list) => [...list].sort((a, b) => a.id.localeCompare(b.id));
  const expected = settle(budget, on("2027-01-06"));
  expect([byId(undone.billSeries), byId(liveExpenses(undone))]).toEqual([
    byId(expected.billSeries),
    byId(liveExpenses(expected)),
  ]);
});
