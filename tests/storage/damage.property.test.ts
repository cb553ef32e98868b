import { describe, expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { writeBackup } from "@/lib/backup/backup-format";
import { addExpense } from "@/lib/engine/entries/expenses";
import { HEAD } from "@/lib/storage/documents";
import { expenseInput, spend } from "@/tests/support/budgets";
import { generateHistory, HISTORY_TODAY } from "@/tests/support/histories";
import {
  appOn,
  readContent,
  readText,
  storedFixture,
  storeOn,
} from "@/tests/support/stores";

async function storedNow() {
  const items = new Map();
  const history = generateHistory({ periods: 3, perPeriod: 8 });
  // Enough for the open period to have a page.
  const days = Array.from({ length: 100 }, () => HISTORY_TODAY);
  await storeOn(items).importAll(
    days.reduce((budget, day) => spend(budget, day, 100), history)
  );
  await storeOn(items).update((b) => spend(b, HISTORY_TODAY, 77));
  return items;
}
const anyDamage = fc.oneof(
  fc.constant(() => undefined),
  {
    weight: 6,
    arbitrary: fc.tuple(fc.nat(), fc.nat(6)).map(([seed, bit]) => (text) => {
      const at = (seed * 7_919) % text.length;
      return (
        text.slice(0, at) +
        String.fromCharCode(text.charCodeAt(at) ^ (1 << bit)) +
        text.slice(at + 1)
      );
    }),
  },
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

const idsIn = ({ closed, open, waitingBills, billSeries }) =>
  [
    ...[...closed, open].flatMap(
      ({ period, expenses, transfers, receipts }) => [
        period,
        ...expenses,
        ...transfers,
        ...receipts,
      ]
    ),
    ...waitingBills,
    ...billSeries,
  ].map(({ id }) => id);

describe.each([
  ["the current format", storedNow],
  ["format 2", async () => storedFixture("format-2")],
  ["format 1", async () => storedFixture("format-1")],
])("in %s, whichever document is damaged, and however", (_name, store) => {
  test("no loss goes unreported, and a working app and an importable export can be reached", async () => {
    const clean = await store();
    const { archive: before } = await storeOn(new Map(clean)).exportAll();
    const hasChecksums = clean.get(clean.get(HEAD)).includes('"checksum"');
    // With no checksum, a digit that turns into another cannot be seen; a record that goes can.
    const isSame = (archive) =>
      hasChecksums
        ? writeBackup(archive) === writeBackup(before)
        : idsIn(archive).length === idsIn(before).length;

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...clean.keys()),
        anyDamage,
        async (key, damage) => {
          const items = new Map(clean);
          const text = damage(items.get(key));
          if (text === undefined) items.delete(key);
          else items.set(key, text);

          const opened = await storeOn(new Map(items))
            .exportAll(HISTORY_TODAY)
            .catch(() => undefined);
          if (opened)
            expect(
              opened.losses.length > 0 ||
                isSame(await readText(writeBackup(opened.archive)))
            ).toBe(true);

          const { app } = appOn(items, HISTORY_TODAY);
          const saved = await app().salvage();
          const known = saved.losses.filter(({ kind }) => kind !== "unproved");
          expect(known.length > 0 || isSame(saved.archive)).toBe(true);
          expect(
            (await readContent((await app().exportRaw()).text)).losses
          ).toEqual(saved.losses);

          await app().replaceAll(saved);
          await app().commit((b, at) =>
            addExpense(b, expenseInput(at.today, 1), at)
          );
          const file = await appOn(items, HISTORY_TODAY).app().exportBackup();
          expect(file.losses).toEqual([]);
          expect(idsIn(await readText(file.text))).toEqual(
            expect.arrayContaining(idsIn(saved.archive))
          );
          if (key !== HEAD && !opened && text)
            expect(items.get(key)).toBe(text);
        }
      ),
      { numRuns: Number(process.env.RUNS ?? 200) }
    );
  });
});
