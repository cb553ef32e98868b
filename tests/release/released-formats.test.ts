import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, test } from "@jest/globals";

import { writeBackup } from "@/lib/backup/backup-format";
import { totalOf } from "@/lib/engine/basics/money";
import { planDays } from "@/lib/engine/limits/daily-limits";
import { remaining } from "@/lib/engine/periods/period";
import { goalParts } from "@/lib/engine/periods/savings";
import { calendarDays } from "@/lib/engine/summaries/calendar";
import { BudgetStore } from "@/lib/storage/budget-store";
import { HEAD } from "@/lib/storage/documents";
import { STORED_FORMAT } from "@/lib/storage/stored-format";
import { blankDisk, PLATFORMS } from "@/tests/support/simulated-devices";
import {
  appOn,
  contentsOf,
  readText,
  storedFixture,
  storeOn,
} from "@/tests/support/stores";

// What each release stored and exported, from one use of the app. Never edit
// these files: every later release must open them whole.
const FIXTURES = "tests/fixtures";

test("the current format has its fixtures", () => {
  expect(readdirSync(FIXTURES)).toContain(`format-${STORED_FORMAT}`);
});

describe.each(readdirSync(FIXTURES))("%s", (format) => {
  const read = (name) => readFileSync(join(FIXTURES, format, name), "utf8");
  const backup = JSON.parse(read("backup.json"));

  test("its stored state opens whole", async () => {
    const store = storeOn(storedFixture(format));
    expect(JSON.parse(await contentsOf(store))).toMatchObject(backup);
  });

  test("a crash at any step of its first launch loses nothing, nor does a full store", async () => {
    for (const [platform, device] of Object.entries(PLATFORMS)) {
      for (let fatal = 0, isDone = false; !isDone; fatal++) {
        const disk = blankDisk();
        await device(disk, () => {}).values.multiSet(
          Object.entries(JSON.parse(read("stored.json")))
        );
        let step = 0;
        const store = new BudgetStore(
          device(disk, () => {
            if (step++ >= fatal) throw new Error(platform);
          })
        );
        await store
          .update((same) => same)
          .then(() => store.tidy())
          .catch(() => {});
        isDone = step <= fatal;
        const full = new BudgetStore(
          device(disk, (kind) => {
            if (kind === "write") throw new Error("QuotaExceededError");
          })
        );
        await full.update((same) => same).catch(() => {});
        expect(JSON.parse(await contentsOf(full))).toMatchObject(backup);
      }
    }
  });

  test("its backup imports whole", async () => {
    const archive = await readText(read("backup.json"));
    expect(JSON.parse(writeBackup(archive))).toMatchObject(backup);
  });
});

describe("data stored by the first release", () => {
  const stored = () => storedFixture("format-1");
  const backup = JSON.parse(
    readFileSync(join(FIXTURES, "format-1/backup.json"), "utf8")
  );
  const { id, startBalance, savingsGoal } = backup.periods.at(-1);

  test("opens with the same money left and reports, in the current format", async () => {
    const items = stored();
    const { app } = appOn(items, "2027-01-10");
    await app().refresh();
    await app().store.tidy();
    const spent = totalOf(
      backup.expenses.filter(({ periodId }) => periodId === id)
    );
    expect(remaining(app().budget.open)).toBe(
      startBalance - savingsGoal - spent
    );
    expect(goalParts(app().budget.open.period)).toEqual({
      savedSoFar: 300_000,
      toSave: 300_000,
    });
    expect(JSON.parse(await contentsOf(storeOn(items))).reports).toEqual(
      backup.reports
    );
    expect([...stored().keys()].filter((key) => items.has(key))).toEqual([
      HEAD,
    ]);
  });

  test("can have its last close undone, back to its arrival day", async () => {
    const { app } = appOn(stored(), "2027-01-10");
    await app().refresh();
    const { open } = await app().undoClose(app().budget.history[0]);
    expect(open.period).toMatchObject({
      nextIncomeDate: "2026-12-26",

      savingsGoal: 300_000,
    });
    expect(open.expenses).toHaveLength(backup.expenses.length);
  });

  test("has payday cells whose colour agrees with their figures", async () => {
    const { archive } = await storeOn(stored()).exportAll();
    const [old] = archive.closed;
    const date = old.period.arrivedOn;
    // That release left the arrival day's spending in the old period.
    const withPaydaySpending = {
      ...old,
      expenses: [{ ...old.expenses[0], date, amount: 400_000, fixed: false }],
    };
    const [day] = calendarDays(
      archive,
      [withPaydaySpending],
      { first: date, last: date },
      "2027-01-10"
    );
    expect(day).toMatchObject({
      limit: planDays(archive, "2027-01-10")[0].limit,
      verdict: "over",
    });
    expect(day.spent).toBeGreaterThanOrEqual(400_000);
  });
});
