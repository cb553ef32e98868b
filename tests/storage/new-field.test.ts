import { readdirSync } from "node:fs";

import { expect, jest, test } from "@jest/globals";

import { addExpense, editExpense } from "@/lib/engine/entries/expenses";
import { closePeriod } from "@/lib/engine/periods/closing";
import { withOpen, withPeriod } from "@/lib/engine/periods/period";
import { closeInput, expenseInput } from "@/tests/support/budgets";
import {
  appOn,
  contentsOf,
  readText,
  storedFixture,
  storeOn,
} from "@/tests/support/stores";

// The recipe in docs/formats.md, followed on data from each release.
jest.mock("@/types/records", () => {
  const records = jest.requireActual("@/types/records");
  const note = jest.requireActual("zod").string().optional();
  return {
    ...records,
    expenseSchema: records.expenseSchema.extend({ note }),
    openPeriodSchema: records.openPeriodSchema.extend({ note }),
    closedPeriodSchema: records.closedPeriodSchema.extend({ note }),
  };
});
jest.mock("@/types/lists", () => {
  const { z } = jest.requireActual("zod");
  const lists = jest.requireActual("@/types/lists");
  const list = () => z.array(z.strictObject({ id: z.string() }));
  return {
    ...lists,
    periodLists: { ...lists.periodLists, photos: list },
    lastingLists: { ...lists.lastingLists, wishes: list },
  };
});

const TODAY = "2027-01-06";

test.each(readdirSync("tests/fixtures"))(
  "on %s, a new field and a new list survive an edit, a relaunch, a close, a backup and a salvage",
  async (format) => {
    const items = storedFixture(format);
    const { app } = appOn(items, TODAY);
    await app().refresh();
    const input = expenseInput(TODAY, 5, { id: "new" });
    await app().commit((b, at) =>
      addExpense(b, { ...input, note: "Mangwon" }, at)
    );
    await app().commit((b, at) => editExpense(b, { ...input, amount: 6 }, at));
    await app().commit((b) => ({
      ...withOpen(withPeriod(b, { note: "Lean" }), { photos: [{ id: "p" }] }),
      wishes: [{ id: "w" }],
    }));

    const later = appOn(items, "2027-01-25").app;
    await later().refresh();
    await later().commit((b, at) =>
      closePeriod(b, { ...closeInput(b, at.today), newPeriodId: "next" }, at)
    );
    const restored = await readText(await contentsOf(storeOn(items)));
    for (const archive of [restored, (await later().salvage()).archive]) {
      expect(archive.wishes).toEqual([{ id: "w" }]);
      expect(archive.closed.at(-1)).toMatchObject({
        period: { note: "Lean" },
        photos: [{ id: "p" }],
      });
      expect(archive.closed.at(-1).expenses).toContainEqual(
        expect.objectContaining({ amount: 6, note: "Mangwon" })
      );
    }
  }
);
