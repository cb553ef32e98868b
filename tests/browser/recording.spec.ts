import { expect, RED, test } from "@/tests/support/browser-test";
import {
  billed,
  closed,
  MONDAY,
  received,
  spend,
  started,
} from "@/tests/support/budgets";
import { generateHistory, HISTORY_TODAY } from "@/tests/support/histories";

test("the keys give 만, a sum and a split, and digits are grouped as they come, with the caret in place", async ({
  app,
  page,
}) => {
  await app.launchWith(started(), MONDAY);
  await app.tap("add-expense");
  const field = app.id("expense-amount");
  await page.keyboard.type("123000");
  for (let count = 0; count < 5; count++)
    await page.keyboard.press("ArrowLeft", { delay: 30 });
  await page.keyboard.type("56", { delay: 30 });
  await expect(field).toHaveValue("12,563,000");
  await field.fill("5");
  await app.tap("key-man", "key-split");
  await page.keyboard.type("3");
  await app.tap("key-plus");
  await page.keyboard.type("2");
  await app.tap("key-thousand");
  await expect(field).toHaveValue("5만÷3+2천");
  await app.says("= ₩18,666");
  await app.save();
  await app.shows({ "today-spent": "₩18,666" });
});

test("the daily coffee is three taps, across a payday and under the eye, and nothing is offered before a repeat", async ({
  app,
}) => {
  const coffee = { memo: "커피", category: "culture", method: "cash" };
  await app.launchWith(
    closed(spend(started(), MONDAY, 4_500, coffee), "2027-01-14"),
    "2027-01-14"
  );
  await app.tap("add-expense");
  await app.id("expense-amount").waitFor();
  await app.lacks("usual-entry");
  await app.tap("back");
  await app.addExpense(4_500, coffee);
  await app.addExpense(900, { category: "food", method: "check" });
  await app.tap("add-expense");
  await app.shows({ "usual-entry": "커피 4,500" });
  await app.tap("toggle-amounts");
  await app.shows({ "usual-entry": "커피 ••••" });
  await app.tap("usual-entry");
  await app.save();
  expect((await app.exported()).expenses.at(-1)).toMatchObject({
    amount: 4_500,
    ...coffee,
  });
});

test("+ uses Calendar's day, a toast names it, an edit says so, and a deletion can be undone", async ({
  app,
}) => {
  await app.launchWith(started(), "2027-01-08");
  await app.tap("tab-calendar", "calendar-day-2027-01-05");
  await app.addExpense(3_000);
  await app.shows({ toast: "Recorded ₩3,000 spent on 5 Jan." });
  await app.tap("expense-row");
  await app.fill({ "expense-amount": 2_000 });
  await app.save();
  await app.shows({ toast: "Changed the entry of ₩2,000 on 5 Jan." });
  await app.tap("expense-row", "expense-delete", "confirm-yes");
  await app.shows({ "day-spent": "₩0" });
  await app.tap("toast-action");
  await app.shows({ "day-spent": "₩2,000" });
  await app.tap("tab-today", "add-expense");
  await expect(app.id("expense-date")).toHaveValue("2027-01-08");
});

test("a second overspend speaks of its own part", async ({ app }) => {
  await app.launchWith(spend(started(), MONDAY, 16_000), MONDAY);
  await app.tap("add-expense");
  await app.fill({ "expense-amount": 3_000 });
  await app.shows({
    "expense-effect":
      "Another ₩3,000 over today's limit. The rest of the week drops by ₩3,000.",
  });
});

test("setup adds usual bills from chips, says which repeat and that they exceed the money, and survives midnight", async ({
  app,
  page,
}) => {
  await app.launch(MONDAY, "23:58");
  await app.setUp({
    balance: 100_000,
    incomeDate: "2027-01-14",
    staysOnBills: true,
  });
  for (const name of ["rent", "phone", "insurance"]) {
    await app.tap(`setup-bill-${name}`);
    await app.fill({ "expense-amount": 40_000 });
    await app.save();
  }
  await expect(page.getByText("Every month")).toHaveCount(3);
  await page.clock.fastForward("05:00");
  await app.tap("setup-next", "setup-skip");
  await app.says("Step 7 of 7");
  await app.shows({ "setup-short": /₩20,000 more than you have/ });
  await expect(app.id("setup-first-limit")).toHaveCSS("color", RED);
  await app.tap("setup-start");
  await app.shows({ "period-left": "-₩20,000" });
});

test("Fault, search misses what is on screen: each row is found by what it shows", async ({
  app,
}) => {
  let budget = spend(started(), MONDAY, 9_000, {
    id: "a",
    memo: "스타벅스 라떼",
    category: "culture",
  });
  budget = billed(
    received(budget, MONDAY, 2_000, { expenseId: "a" }),
    "2027-02-01",
    500,
    { memo: "Rent", repeat: "once" }
  );
  await app.launchWith(budget, MONDAY);
  await app.tap("open-expenses");
  for (const [words, row] of [
    ["rent", /Rent/],
    ["culture", /라떼/],
    ["living", /Rent/],
    ["라떼 스타벅스", /라떼/],
    ["one-off", /Rent/],
    ["스타벅스라떼", /라떼/],
    ["500", /Rent/],
    ["7,000", /라떼/],
  ]) {
    await app.fill({ "expense-search": words });
    await app.shows({ "expense-row": [row] });
  }
  await app.tap("filter-cash");
  await app.shows({ "search-hidden": "The filters hide 1 more." });
});

test("a search starts at the top, and at 320 dp a billion's shares stay on one line", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.launch(HISTORY_TODAY);
  await app.setUp({ balance: 9_000_000_000 });
  await app.tap("setup-skip");
  await expect
    .poll(async () => (await app.text("₩3,150,000,000").boundingBox()).height)
    .toBeLessThan(20);
  await app.launchWith(generateHistory({ periods: 2 }), HISTORY_TODAY);
  await app.tap("open-expenses");
  await app.id("expense-row").first().hover();
  await page.mouse.wheel(0, 3_000);
  await expect(app.id("list-total")).not.toBeInViewport();
  await app.fill({ "expense-search": "coffee" });
  await expect(app.id("list-total")).toBeInViewport();
});
