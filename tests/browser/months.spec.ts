import { expect, test } from "@/tests/support/browser-test";
import { closed, spend, started } from "@/tests/support/budgets";

/** A first partial month, an empty one, one with two pays, and one in progress. */
function fourMonths() {
  const plan = {
    today: "2026-10-20",
    nextIncomeDate: "2026-12-01",
    startBalance: 900_000,
    expectedIncome: 500_000,
  };
  let budget = spend(started(plan), "2026-10-21", 40_000);
  budget = closed(budget, "2026-12-01", { actualIncome: 300_000 });
  budget = spend(budget, "2026-12-03", 10_000, {
    method: "credit",
    memo: "Lunch",
  });
  budget = spend(budget, "2026-12-04", 10_000, {
    category: "living",
    fixed: true,
  });
  budget = closed(budget, "2026-12-25", {
    actualIncome: 500_000,
    nextIncomeDate: "2027-01-25",
  });
  budget = spend(budget, "2026-12-28", 10_000, { category: "other" });
  return spend(budget, "2027-01-02", 26_000);
}

test.beforeEach(async ({ app }) => {
  await app.launchWith(fourMonths(), "2027-01-06");
  await app.tap("tab-flow", "flow-months");
});

test("a month before its pay is not called a loss, and is compared like for like", async ({
  app,
}) => {
  await app.shows({
    "month-title": /January 2027 so far/,
    "month-before-pay": "₩26,000",
    "month-headline":
      "Day to day, you spent ₩16,000 more than by this day last month.",
    "month-note": /about ₩500,000, is expected on 25 Jan/,
    "month-compared": /1–6 Jan against 1–6 Dec/,
    "month-change": "+₩16,000",
  });
  await app.lacks("month-saved");
});

test("a month spans its periods, and its donut takes bills in on a switch", async ({
  app,
}) => {
  await app.tap("month-previous");
  await app.shows({
    "month-income": "₩800,000",
    "month-spent": "₩30,000",
    "month-saved": "₩770,000",
    "month-saved-share": /^96%/,
    "month-note": /^2 pays arrived in this month \(1 Dec, 25 Dec\)/,
    "month-day-to-day": "₩20,000",
    "month-bills": "₩10,000",
    "month-average": "₩645",
    "month-no-spend": "28",
  });
  await app.lacks("month-category-living");
  await app.tap("month-include-bills");
  await app.shows({ "month-category-living": /₩10,000/ });
  await app.tap("month-category-food");
  await app.shows({ "expense-row": /Lunch.*Closed period/ });
  await app.tap("expense-row");
  await app.lacks("expense-save");
  await app.tap("back", "month-period");
  await app.shows({ "report-actual": "₩20,000" });
});

test("an empty month and a first partial month say what they are", async ({
  app,
}) => {
  await app.tap("trend-2026-11");
  await app.says("No day-to-day spending.");
  await app.shows({ "month-note": /^No income was recorded/ });
  await app.tap("month-title", "month-pick-2026-10");
  await app.says("Your records start on 20 Oct");
  await app.shows({ "month-income": "₩0", "month-spent": "₩40,000" });
  await expect(app.id("month-previous")).toBeDisabled();
});

test("with its dates, the card bill is shown by statement, across periods", async ({
  app,
}) => {
  await app.tap("flow-balance");
  await app.says("Last period: ₩10,000");
  await app.addExpense(7_000, { method: "credit" });
  await app.tap("open-card-dates");
  await app.shows({
    "card-example": "Purchases of 1 Jan – 31 Jan 2027 are paid on 15 Feb.",
  });
  await app.save("card-save");
  await app.shows({
    "statement-2027-01-14":
      /Due Thu 14 Jan₩10,000Purchases of 1 Dec – 31 Dec 2026/,
    "statement-2027-02-15": /₩7,000/,
    "method-total-credit": "₩7,000",
  });
});

test("a search finds a memo or an amount in earlier periods, which stay read-only", async ({
  app,
}) => {
  await app.tap("tab-today", "open-expenses");
  await app.fill({ "expense-search": "lunch" });
  await app.shows({
    "expense-row": [/Lunch.*Closed period/],
    "day-heading": "Thu 3 Dec 2026",
  });
  await app.tap("expense-row");
  await app.lacks("expense-save");
  await app.fill({ "expense-search": "4만" });
  await app.shows({ "expense-row": [/₩40,000/] });
  await app.fill({ "expense-search": "dinner" });
  await app.says("Nothing found");
});

test("the CSV file has every pay and expense, after a byte-order mark", async ({
  app,
}) => {
  await app.tap("tab-today", "open-settings");
  const lines = (await app.download("csv-export")).split("\r\n");
  expect(lines[0]).toMatch(/^\ufeffDate,/);
  expect(lines.slice(1, -1).map((line) => line.slice(0, 10))).toEqual([
    "2026-10-21",
    "2026-12-01",
    "2026-12-03",
    "2026-12-04",
    "2026-12-25",
    "2026-12-28",
    "2027-01-02",
  ]);
});

test("Fault, a bill to come: it is apart from the month's spending until its day", async ({
  app,
}) => {
  await app.addBill(40_000, { date: "2027-01-12", repeat: "once" });
  await app.shows({
    "month-spent": "₩26,000",
    "month-bills-to-come": "₩40,000",
  });
  await app.launch("2027-01-12");
  await app.tap("tab-flow", "flow-months");
  await app.shows({ "month-spent": "₩66,000" });
});
