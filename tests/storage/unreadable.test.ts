import { describe, expect, test } from "@jest/globals";

import { writeBackup } from "@/lib/backup/backup-format";
import { BudgetStore } from "@/lib/storage/budget-store";
import { HEAD } from "@/lib/storage/documents";
import { started } from "@/tests/support/budgets";
import { generateHistory } from "@/tests/support/histories";
import { blankDisk, PLATFORMS } from "@/tests/support/simulated-devices";
import { contentsOf } from "@/tests/support/stores";

const archive = generateHistory({ periods: 2, perPeriod: 5 });
const launch = (disk) => new BudgetStore(PLATFORMS.android(disk, () => {}));
const editRoot = (edit) => (items) =>
  items.set(items.get(HEAD), edit(items.get(items.get(HEAD))));

describe.each([
  ["cut-off JSON", "damaged", editRoot((text) => text.slice(0, 500))],
  [
    "a wrong value",
    "damaged",
    editRoot((text) => text.replace('"amount":', '"amount":-')),
  ],
  ["a missing document", "damaged", (items) => items.delete(items.get(HEAD))],
  [
    "a garbled index name",
    "damaged",
    editRoot((text) => text.replace("indexKey", "indexKez")),
  ],
  [
    "a garbled optional name",
    "damaged",
    editRoot((text) => text.replace('"fixed"', '"fixez"')),
  ],
  ["a newer format", "newerFormat", editRoot(() => '{"format":4}')],
  ["a lost pointer", "vanished", (items) => items.delete(HEAD)],
  ["a wiped database", "vanished", (items) => items.clear()],
])("with %s", (_name, fault, damage) => {
  async function damagedDisk() {
    const disk = blankDisk();
    await launch(disk).importAll(archive);
    damage(disk.items);
    return disk;
  }

  test("nothing opens, nothing is changed, and what is there can be saved", async () => {
    const disk = await damagedDisk();
    const stored = Object.fromEntries(disk.items);
    const store = launch(disk);
    const calls = [
      store.load(),
      store.tidy(),
      store.create(started()),
      store.update((b) => ({ ...b })),
    ];
    for (const call of calls)
      await expect(call).rejects.toMatchObject({ fault });
    expect(await store.dump()).toMatchObject(stored);
    expect(Object.fromEntries(disk.items)).toEqual(stored);
  });

  test("an import or a reset gets the app going again", async () => {
    const [imported, reset] = [await damagedDisk(), await damagedDisk()];
    await launch(imported).importAll(archive);
    await launch(reset).deleteAll();
    expect(await contentsOf(launch(imported))).toBe(writeBackup(archive));
    expect(await contentsOf(launch(reset))).toBeNull();
  });
});
