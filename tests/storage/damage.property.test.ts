import { describe, expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { readFileSync } from "node:fs";

import { prepareExport } from "@/lib/backup/prepare-export";
import { todayIn } from "@/lib/engine/periods/period";
import { salvage } from "@/lib/recovery/salvage";
import { expenseInput, spend } from "@/tests/support/budgets";
import { generateHistory, HISTORY_TODAY } from "@/tests/support/histories";
import { appOn, readContent, readText, storeOn } from "@/tests/support/stores";

async function storedNow() {
  const items = new Map();
  const history = generateHistory({ periods: 3, perPeriod: 8 });
  // Enough for the open period to have a page.
  const days = Array.from({ length: 100 }, () => HISTORY_TODAY);
  await storeOn(items).importAll(
    days.reduce((budget, day) => spend(budget, day, 100), history)
  );
  return items;
}
const storedByFirstRelease = async () =>
  new Map(
    Object.entries(
      JSON.parse(readFileSync("tests/fixtures/format-1/stored.json", "utf8"))
    )
  );

const anyDamage = fc.oneof(
  fc.constant(() => undefined),
  fc.string().map((junk) => () => junk),
  fc.nat().map((at) => (text) => text.slice(0, at % text.length)),
  fc.nat().map((at) => (text) => text.slice(at % text.length)),
  {
    weight: 6,
    arbitrary: fc
      .tuple(
        fc.nat(),
        fc.constantFrom(0, 1, 1, 1, 40),
        fc.constantFrom("", "z", "1", "9", '"', "}", ",")
      )
      .map(([seed, length, junk]) => (text) => {
        // Spread out, since small numbers would all land in the first few characters.
        const at = (seed * 7_919) % text.length;
        return text.slice(0, at) + junk + text.slice(at + length);
      }),
  }
);

const moneyRecordsOf = ({ closed, open, waitingBills }) => [
  ...[...closed, open].flatMap(({ expenses, transfers, receipts }) => [
    ...expenses,
    ...transfers,
    ...receipts,
  ]),
  ...waitingBills,
];

describe.each([
  ["format 2", storedNow],
  ["format 1", storedByFirstRelease],
])("in %s, whichever document is damaged, and however", (_name, store) => {
  test("nothing intact is lost, and a working app and an importable export can be reached", async () => {
    const clean = await store();
    const records = moneyRecordsOf((await storeOn(clean).exportAll()).archive);
    const isIn = (items, { id }) =>
      [...items.values()]
        .join()
        .match(new RegExp(`\\{"id":"${id}",[^{}]*\\}`))?.[0];

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...clean.keys()),
        anyDamage,
        async (key, damage) => {
          const items = new Map(clean);
          const text = damage(items.get(key));
          if (text === undefined) items.delete(key);
          else items.set(key, text);
          const untouched = records.filter(
            (record) => isIn(items, record) === isIn(clean, record)
          );
          // Money back has no meaning without its expense.
          const readable = untouched.filter(
            ({ expenseId }) =>
              !expenseId || untouched.some(({ id }) => id === expenseId)
          );

          const { app } = appOn(items, HISTORY_TODAY);
          await app().refresh();
          await app()
            .store.tidy()
            .catch(() => {});
          if (!app().fault)
            await readText((await prepareExport(app().store)).text);

          const dump = await app().store.dump();
          const saved = salvage(dump, HISTORY_TODAY);
          const fromFile = await readContent(JSON.stringify(dump));
          expect(fromFile.losses).toEqual(saved.losses);
          await app().replaceAll(saved.archive, saved.keys);
          await app().addEntry({
            type: "spent",
            ...expenseInput(
              todayIn(app().budget.open.period, HISTORY_TODAY),
              1
            ),
          });

          const {
            text: file,
            unreadable,
            mendedFor,
          } = await prepareExport(storeOn(items));
          expect([unreadable, mendedFor]).toEqual([[], undefined]);
          const kept = new Map(
            moneyRecordsOf(await readText(file)).map(({ id, amount }) => [
              id,
              amount,
            ])
          );
          expect(
            readable.filter(({ id, amount }) => kept.get(id) !== amount)
          ).toEqual([]);
        }
      ),
      { numRuns: Number(process.env.RUNS ?? 200) }
    );
  });
});
