import { expect, jest, test } from "@jest/globals";

import { closeInput, expenseInput, MONDAY } from "@/tests/support/budgets";
import { appOn, contentsOf, readText, storeOn } from "@/tests/support/stores";

// The one edit: an optional field on the expense schema.
jest.mock("@/types/records", () => {
  const records = jest.requireActual("@/types/records");
  const place = jest.requireActual("zod").string().optional();
  return { ...records, expenseSchema: records.expenseSchema.extend({ place }) };
});

test("a field added to a record's schema survives a save, an edit, a relaunch, a close and a backup", async () => {
  const items = new Map();
  const { app } = appOn(items, MONDAY);
  const input = expenseInput(MONDAY, 5);
  await app().startBudget({ startBalance: 100, nextIncomeDate: "2027-01-14" });
  await app().addEntry({ type: "spent", ...input, place: "Mangwon" });
  await app().editEntry({ type: "spent", ...input, amount: 6 });

  const relaunched = appOn(items, "2027-01-14").app;
  await relaunched().refresh();
  await relaunched().closePeriod(closeInput(relaunched().budget, "2027-01-14"));
  const restored = await readText(await contentsOf(storeOn(items)));
  expect(restored.closed[0].expenses).toMatchObject([
    { amount: 6, place: "Mangwon" },
  ]);
});
