import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { writeBackup } from "@/lib/backup/backup-format";
import { InvalidBackup } from "@/lib/backup/invalid-backup";
import { readBackup } from "@/lib/backup/read-backup";
import { todayFigures } from "@/lib/engine/limits/today";
import { todayIn } from "@/lib/engine/periods/period";
import { settle } from "@/lib/engine/periods/settle";
import { balanceFlow } from "@/lib/engine/summaries/balance-flow";
import { on } from "@/tests/support/budgets";
import { catalogues } from "@/tests/support/catalogues";
import { generateHistory, HISTORY_TODAY } from "@/tests/support/histories";
import { anyLifetime, live } from "@/tests/support/lifetimes";
import { contentsOf, readText, storeOn } from "@/tests/support/stores";

const clean = writeBackup(generateHistory({ periods: 3, perPeriod: 6 }));
const causeOf = (error) => catalogues.en.backup.cause(error.fault);
const rewritten = (replacer, indent) =>
  JSON.stringify(JSON.parse(clean), replacer, indent);
const eachObject = (change) =>
  rewritten((_key, value) =>
    value?.constructor === Object ? change(value) : value
  );
function edited(edit) {
  const backup = JSON.parse(clean);
  edit(backup);
  return JSON.stringify(backup);
}

test("whatever the app exports, it imports with nothing lost", () =>
  fc.assert(
    fc.asyncProperty(anyLifetime, async (events) => {
      const exported = writeBackup(live(events).budget);
      expect(writeBackup(await readText(exported))).toBe(exported);
    }),
    { numRuns: 25 }
  ));

test.each([
  ["a byte-order mark", `\ufeff${clean}`],
  ["CRLF and tabs", rewritten(null, "\t").replaceAll("\n", "\r\n")],
  ["other indentation", `\n${rewritten(null, 4)}\n`],
  [
    "keys in another order",
    eachObject((o) => Object.fromEntries(Object.entries(o).reverse())),
  ],
  ["unknown keys", eachObject((o) => ({ ...o, note: [1] }))],
  [
    "null for what is optional",
    eachObject((o) => ({
      memo: null,
      fixed: null,
      closedAt: null,
      coachAnswers: null,
      ...o,
    })),
  ],
  ["periods in another order", edited((b) => b.periods.reverse())],
  ["no reports", edited((b) => (b.reports = []))],
])("a backup with %s reads as the clean one", async (_name, text) => {
  expect(writeBackup(await readText(text))).toBe(clean);
});

test("a file with only the required fields imports, and its export has all of them", async () => {
  const added = [
    "fixed",
    "base",
    "payday",
    "postponements",
    "lastCategory",
    "billsAsked",
    "savedSoFar",
    "rhythm",
    "usualPayDate",
    "fridayBefore",
    "plannedIncomeDate",
    "closeChoices",
    "firstDueDate",
    "seriesId",
    "occurrence",
    "billSeries",
    "waitingBills",
    "memo",
  ];
  const bare = rewritten((key, value) =>
    added.includes(key) ? undefined : value
  );
  // The open period's category limits are worked out again.
  const given = JSON.parse(bare);
  for (const each of given.categoryBudgets.slice(-6)) delete each.limit;
  expect(JSON.parse(writeBackup(await readText(bare)))).toMatchObject(given);
});

test.each([
  ["The file is not JSON", clean.slice(0, -20)],
  ["The file is not JSON", ""],
  [
    "or it is cut off",
    Buffer.from(clean).subarray(0, Buffer.from(clean).indexOf("월세") + 1),
  ],
  ["no backup version", `${"[".repeat(10_000)}${"]".repeat(10_000)}`],
  [
    "“settings weekdayWeight” is missing",
    `{"version":1,"settings":${'{"a":'.repeat(10_000)}1${"}".repeat(10_000)}}`,
  ],
  [
    "does not agree with that period's records",
    edited((b) => b.expenses.splice(0, 2)),
  ],
  [
    "has no expense, or is earlier or more",
    edited((b) => (b.receipts[0].amount = 99_000_000)),
  ],
  [
    "does not agree with its payments",
    edited((b) => (b.billSeries[0].made = 1)),
  ],
  ["not UTF-8", Buffer.from(`\ufeff${clean}`, "utf16le")],
  ["no backup version", "[]"],
  ["no backup version", '{"name":"x"}'],
  ["It is version 2", edited((b) => (b.version = 2))],
  ["“expenses” is missing", edited((b) => delete b.expenses)],
  [
    '“expenses #2 date” must be a real date from 1970 to 2199, but is "2027-02-30"',
    edited((b) => (b.expenses[1].date = "2027-02-30")),
  ],
  [
    "“periods #1 startDate” must be a real date",
    edited((b) => (b.periods[0].startDate = "0001-01-01")),
  ],
  [
    "createdAt” must be a real date",
    edited((b) => (b.expenses[0].createdAt = "2027-02-30T00:00:00Z")),
  ],
  [
    "amount” must be a whole number from 1 to 100,000,000, but is 12.5",
    edited((b) => (b.expenses[0].amount = 12.5)),
  ],
  [
    "startBalance” must be a whole number",
    edited((b) => (b.periods[0].startBalance = 2 ** 53)),
  ],
  [
    "category” must be one of food",
    edited((b) => (b.expenses[0].category = "pets")),
  ],
  [
    "must have a weight above 0",
    edited((b) =>
      Object.assign(b.settings, { weekdayWeight: 0, weekendWeight: 0 })
    ),
  ],
  ["appears twice in expenses", edited((b) => b.expenses.push(b.expenses[0]))],
  [
    "appears twice in dayLimits",
    edited((b) => b.dayLimits.push(b.dayLimits[0])),
  ],
  ["unknown period “x”", edited((b) => (b.expenses[0].periodId = "x"))],
  ["0 open periods", edited((b) => (b.periods[2].status = "closed"))],
  ["2 open periods", edited((b) => (b.periods[0].status = "open"))],
  [
    "not the latest",
    edited(
      (b) => ([b.periods[0].status, b.periods[2].status] = ["open", "closed"])
    ),
  ],
  ["overlap", edited((b) => (b.periods[0].nextIncomeDate = "2026-11-26"))],
  [
    "ends before it starts",
    edited((b) => (b.periods[2].nextIncomeDate = "2026-12-24")),
  ],
  ["add up to 100%", edited((b) => (b.categoryBudgets[0].share = 0.5))],
  ["whole percent", edited((b) => (b.categoryBudgets[0].share = 0.335))],
  ["outside its period", edited((b) => (b.expenses[0].date = "2026-11-26"))],
  [
    "outside its period",
    edited((b) => (b.expenses.at(-1).date = "2026-12-24")),
  ],
  [
    "more than 6,000 expenses",
    edited((b) =>
      b.expenses.push(
        ...Array.from({ length: 6_000 }, (_, id) => ({
          ...b.expenses.find(({ fixed }) => !fixed),
          id: `e${id}`,
        }))
      )
    ),
  ],
])("is refused with the cause: %s", async (cause, content) => {
  const error = await readText(content).catch((thrown) => thrown);
  expect(causeOf(error)).toContain(cause);
  expect(catalogues.ko.backup.cause(error.fault)).not.toMatch(/[a-z]/i);
});

test("a file over 25 MB is refused before it is read", async () => {
  const file = {
    size: 25 * 1024 * 1024 + 1,
    bytes: () => Promise.reject(new Error("read")),
  };
  expect(await readBackup(file).catch(causeOf)).toContain("larger than 25 MB");
});

const placesIn = (value) =>
  Object.entries(value ?? {}).flatMap(([key, child]) => [
    [value, key],
    ...(typeof child === "object" ? placesIn(child) : []),
  ]);

test("a damaged backup is imported whole, or refused with its cause and nothing changed", async () => {
  const anyValue = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(
      undefined,
      0,
      1,
      -1,
      0.5,
      1e16,
      "open",
      "closed",
      "2026-11-25",
      "2027-02-30"
    )
  );
  const anyDamage = fc.oneof(
    fc.tuple(fc.nat(), anyValue).map(([pick, value]) =>
      edited((backup) => {
        const places = placesIn(backup);
        const [holder, key] = places[pick % places.length];
        holder[key] = value;
      })
    ),
    fc
      .tuple(fc.nat(clean.length), fc.nat(3), fc.string({ maxLength: 1 }))
      .map(
        ([at, length, text]) =>
          clean.slice(0, at) + text + clean.slice(at + length)
      )
  );
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(anyDamage, async (text) => {
      const items = new Map();
      const store = storeOn(items);
      await store.importAll(await readText(clean));
      const error = await readText(text)
        .then((archive) => store.importAll(archive))
        .then(
          () => undefined,
          (reason) => reason
        );
      const stored = await contentsOf(storeOn(items));
      outcomes.add(error === undefined);

      if (error) {
        expect(error).toBeInstanceOf(InvalidBackup);
        for (const { backup } of Object.values(catalogues)) {
          expect(backup.cause(error.fault)).toMatch(/\S .*\.$/s);
        }
        expect(stored).toBe(clean);
        return;
      }
      const [given, kept] = [JSON.parse(text), JSON.parse(stored)];
      for (const list of [
        "periods",
        "expenses",
        "transfers",
        "categoryBudgets",
        "dayLimits",
      ]) {
        expect(kept[list]).toHaveLength(given[list].length);
      }
      expect(kept.expenses.map((e) => e.amount)).toEqual(
        given.expenses.map((e) => e.amount)
      );
      const budget = settle(await store.load(), on(HISTORY_TODAY));
      const today = todayIn(budget.open.period, HISTORY_TODAY);
      expect(todayFigures(budget, today).weekLeft).toBeGreaterThanOrEqual(0);
      expect(Number.isSafeInteger(balanceFlow(budget, today).atEnd)).toBe(true);
    }),
    { numRuns: 400 }
  );
  expect(outcomes.size).toBe(2);
});
