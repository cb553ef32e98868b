import { expect, test } from "@/tests/support/browser-test";
import { MONDAY, spend, started } from "@/tests/support/budgets";
import { generateHistory, HISTORY_TODAY } from "@/tests/support/histories";
import { tourApp } from "@/tests/support/tour";

test("an expense is there after a reload, and the form remembers its choices", async ({
  app,
  page,
}) => {
  await app.launchWith(started(), MONDAY);
  await app.addExpense(4_500, { category: "transport", method: "cash" });
  await app.shows({ toast: "Saved ₩4,500" });
  await page.reload();
  await app.shows({
    "today-left": "₩5,500",
    "category-left-transport": "₩5,500",
  });
  await app.tap("add-expense");
  await expect(app.id("expense-amount")).toBeFocused();
  await expect(app.id("expense-category-transport")).toBeChecked();
  await expect(app.id("expense-method-cash")).toBeChecked();
});

test("'Why this number' shows the sum in the user's own figures", async ({
  app,
}) => {
  let budget = spend(
    started({ startBalance: 150_000, savingsGoal: 20_000 }),
    "2027-01-10",
    30_000,
    { today: MONDAY }
  );
  budget = spend(budget, MONDAY, 16_000);
  await app.launchWith(budget, "2027-01-05");
  await app.tap("today-limit");
  await app.shows({
    "why-start": "₩150,000",
    "why-goal": "-₩20,000",
    "why-bills": "-₩30,000",
    "why-spent": "-₩16,000",
    "why-left": "₩84,000",
    "why-debt": "+₩6,000",
    "why-share": /9 days.*1 ÷ 9 of ₩90,000/,
    "why-base": "₩10,000",
    "why-cut": "-₩1,000",
    "why-limit": "₩9,000",
  });
});

test("rent entered ahead is a fixed bill, and lowers every day a little", async ({
  app,
}) => {
  await app.launchWith(started(), MONDAY);
  await app.tap("add-expense");
  await app.fill({ "expense-amount": 50_000, "expense-date": "2027-01-10" });
  await expect(app.id("expense-fixed")).toBeChecked();
  await app.says("is saved as a fixed bill");
  await app.shows({
    "expense-effect": "Today's limit goes from ₩10,000 to ₩5,000.",
  });
  await app.tap("expense-save");
  await app.shows({ "today-spent": "₩0", "week-limit-2027-01-10": "5,000" });
});

test("an overdrawn period says by how much, and offers nothing more", async ({
  app,
}) => {
  await app.launchWith(spend(started(), MONDAY, 103_000), "2027-01-05");
  await app.shows({
    "period-left": "Over by ₩3,000",
    "today-limit": "₩0",
    "week-left": "₩0",
  });
});

test("the eye hides every amount outside a form, labels included, and stays shut", async ({
  app,
  page,
}) => {
  await app.launchWith(
    generateHistory({ periods: 3, perPeriod: 40 }),
    HISTORY_TODAY
  );
  await app.tap("toggle-amounts");
  await app.shows({ "today-limit": "₩••••" });
  await page.reload();
  const forms = [
    "expense-form",
    "discard-dialog",
    "move-sheet",
    "income-sheet",
    "plan",
    "coach",
  ];
  await tourApp(app, async (name) => {
    if (forms.includes(name)) return;
    const words = await page.evaluate(() => [
      document.querySelector("#root").innerText,
      ...[...document.querySelectorAll("[aria-label]")].map(
        (each) => each.ariaLabel
      ),
    ]);
    expect(words.join("\n"), name).not.toMatch(/₩\d|\d,\d{3}|\d\.\d+M/);
  });
});

test("with ten years stored, launch reads no closed period, and a month only its own", async ({
  app,
  page,
}) => {
  await app.launchWith(
    generateHistory({ periods: 120, perPeriod: 20 }),
    HISTORY_TODAY
  );
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    window.closedRead = new Set();
    Storage.prototype.getItem = function (key) {
      const text = getItem.call(this, key);
      if (text?.includes('"report"'))
        window.closedRead.add(JSON.parse(text).period.startDate);
      return text;
    };
  });
  const closedRead = () => page.evaluate(() => [...window.closedRead]);
  await app.launch(HISTORY_TODAY);
  await app.addExpense(1_000);
  expect(await closedRead()).toEqual([]);
  await app.tap("tab-flow", "month-previous");
  await app.shows({ "month-title": /December 2026/ });
  expect(await closedRead()).toEqual(["2026-11-25", "2026-10-25"]);
});

test("the expense list is newest first, filters, and mounts few of 3,000 rows", async ({
  app,
}) => {
  await app.launchWith(
    generateHistory({ periods: 1, perPeriod: 3_000 }),
    HISTORY_TODAY
  );
  await app.tap("open-expenses");
  await expect(app.id("day-heading").first()).toHaveText("Wed 6 Jan");
  await app.id("expense-row").first().click();
  await expect(app.id("expense-save")).toBeVisible();
  expect(await app.id("expense-row").count()).toBeLessThan(100);

  await app.tap("back", "filter-living");
  await app.shows({ "expense-row": /월세/, "list-total": "₩600,000" });
  await app.tap("filter-cash");
  await app.says("No expenses match these filters");
});
