import { addDays } from "@/lib/engine/basics/dates";
import { withSettings } from "@/lib/engine/periods/period";
import { expect, RED, test } from "@/tests/support/browser-test";
import { billed, MONDAY, spend, started } from "@/tests/support/budgets";

const PAYDAY = "2027-01-14";

test("rent entered ahead is visibly a fixed bill, and lowers every day a little", async ({
  app,
}) => {
  await app.launchWith(started(), MONDAY);
  await app.tap("add-expense");
  await app.fill({ "expense-amount": 50_000, "expense-date": "2027-01-10" });
  await expect(app.id("entry-bill")).toBeChecked();
  await app.shows({
    "expense-effect": "Today's limit goes from ₩10,000 to ₩5,000.",
  });
  await app.tap("expense-save");
  await app.shows({
    toast: "Recorded a bill of ₩50,000 on 10 Jan.",
    "today-spent": "₩0",
    "week-limit-2027-01-10": "5,000",
  });
});

test("a bill that puts today over says so in red, before and after it is saved", async ({
  app,
}) => {
  await app.launchWith(spend(started(), MONDAY, 8_000), MONDAY);
  await app.tap("add-expense", "entry-bill");
  await app.fill({ "expense-amount": 50_000 });
  await expect(app.id("expense-effect")).toHaveCSS("color", RED);
  await app.save();
  await app.shows({ toast: /Over today's limit by ₩3,000/ });
  await expect(app.id("toast")).toHaveCSS("color", RED);
});

test("an expense that would gut the week can be spread over the period", async ({
  app,
}) => {
  await app.launchWith(started(), MONDAY);
  await app.tap("add-expense");
  await app.fill({ "expense-amount": 12_000 });
  await app.lacks("expense-spread");
  await app.fill({ "expense-amount": 60_000 });
  await app.tap("expense-spread");
  await app.save();
  await app.shows({
    "today-limit": "₩4,000",
    "week-limit-2027-01-05": "4,000",
  });
});

test("seven bills added at setup give the right first limit, and payday is still one tap", async ({
  app,
}) => {
  await app.launch(MONDAY);
  await app.setUp({
    balance: 180_000,
    incomeDate: PAYDAY,
    income: 350_000,
    staysOnBills: true,
  });
  for (let day = 5; day <= 11; day++) {
    await app.addBill(10_000, {
      from: "setup-add-bill",
      date: addDays(MONDAY, day - 4),
    });
  }
  await app.tap("setup-next", "setup-skip");
  await app.shows({ "setup-first-limit": "₩10,000" });
  await app.tap("setup-start");
  await app.shows({ "open-bills": /Next: Living, ₩10,000 on 5 Jan/ });
  await app.lacks("bills-question");

  await app.launch(PAYDAY);
  // 110,000 left and 350,000 of pay, less the bills, over days that weigh 35.5.
  await app.shows({
    "income-bills": "₩70,000",
    "income-first-limit": "₩10,985",
  });
  await app.tap("income-confirm");
  await app.shows({ "today-limit": "₩10,985" });
});

test("an occurrence is edited or deleted alone or with the later ones", async ({
  app,
}) => {
  await app.launchWith(
    billed(started(), "2027-01-10", 20_000, { memo: "Rent" }),
    MONDAY
  );
  const edit = async (amount, answer) => {
    await app.id("bill-row").first().click();
    await app.fill({ "expense-amount": amount });
    await app.tap("expense-save", answer);
    await app.lacks("expense-save");
  };
  await app.tap("open-bills");
  await edit(25_000, "confirm-yes");
  await app.shows({
    "bills-toCome": /₩25,000/,
    "bills-waiting": /₩20,000/,
    "bills-monthly-total": "₩20,000",
  });
  await edit(30_000, "confirm-other");
  await app.shows({
    "bills-waiting": /₩30,000/,
    "bills-monthly-total": "₩30,000",
  });

  await app.tap("bill-row", "expense-delete", "confirm-yes");
  await app.shows({ "bills-waiting": /10 Mar/ });
  await app.id("bill-row").first().click();
  await app.tap("expense-delete", "confirm-other");
  await app.says("No bills yet");
});

test("instalments show their place, and can be paid off", async ({ app }) => {
  await app.launchWith(started({ startBalance: 500_000 }), MONDAY);
  await app.addBill(100_000, { repeat: "instalments", months: 3 });
  await app.shows({ "today-expense": /₩33,334.*Instalment 1 of 3/ });
  await app.tap("today-expense", "bill-stop", "confirm-yes");
  await app.shows({ "period-left": "₩400,000" });
});

test("someone with older data is asked once, and makes a bill monthly from its form", async ({
  app,
}) => {
  const budget = billed(started(), "2027-01-10", 20_000, {
    repeat: "once",
    memo: "Rent",
  });
  await app.launchWith(withSettings(budget, { billsAsked: undefined }), MONDAY);
  await app.tap("bills-question-add", "bill-row", "repeat-monthly");
  await app.save();
  await app.launch(MONDAY);
  await app.tap("open-bills");
  await app.lacks("bills-question");
  await app.shows({
    "bills-waiting": /Rent.*10 Feb/,
    "period-left": "₩80,000",
  });
});
