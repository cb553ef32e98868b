import { expect, test } from "@/tests/support/browser-test";
import { MONDAY, spend, started } from "@/tests/support/budgets";

test("each step refuses bad input with its cause, and Back loses nothing", async ({
  app,
}) => {
  const refuses = async (field, value, cause, button = "setup-next") => {
    await app.fill({ [field]: value });
    await app.tap(button);
    await app.shows({ "field-error": cause });
  };
  const accepts = async (field, value) => {
    await app.fill({ [field]: value });
    await app.tap("setup-next");
  };
  await app.launch(MONDAY);
  await refuses("setup-balance", "", "Enter an amount.");
  await accepts("setup-balance", "５００，０００원");
  await refuses(
    "setup-income-date",
    MONDAY,
    "Choose a date from 5 Jan 2027 to 7 Mar 2027."
  );
  await accepts("setup-income-date", "2027-03-07");
  await app.tap("back", "back");
  await expect(app.id("setup-balance")).toHaveValue("５００，０００원");
  await app.tap("setup-next", "setup-next", "setup-next");
  await refuses("setup-goal", 500_000, /nothing to spend/);
  await accepts("setup-goal", 0);
  await accepts("coach-mealsOut", 14);
  await expect(app.id("setup-share-food")).toHaveValue("41");
  await refuses("setup-share-food", 45, /add up to 104%/, "setup-start");
  await app.fill({ "setup-share-other": 5 });
  await app.tap("setup-start");
  await app.shows({ "category-left-food": "₩225,000", "days-left": "62 days" });
});

test("replaying the coach corrects the starting balance, and keeps expenses and transfers", async ({
  app,
}) => {
  await app.launchWith(spend(started(), MONDAY, 40_000), "2027-01-06");
  await app.tap("category-row-food", "transfer-open", "transfer-save");
  await app.lacks("transfer-save");
  await app.tap("back", "open-settings", "replay-coach");
  await app.says("Balance on 4 Jan 2027");
  await expect(app.id("setup-balance")).toHaveValue("100000");
  await app.setUp({ balance: 200_000, incomeDate: "2027-01-14" });
  await app.tap("setup-skip", "setup-start");
  await app.shows({
    "period-left": "₩160,000",
    "category-left-food": "₩35,000",
    [`week-limit-${MONDAY}`]: "10,000",
  });
});

test("a change of plan is previewed, and may not strand an expense", async ({
  app,
}) => {
  await app.launchWith(
    spend(started(), "2027-01-12", 12_000, {
      today: MONDAY,
      memo: "Phone bill",
    }),
    MONDAY
  );
  await app.tap("open-settings", "open-plan");
  await app.fill({ "plan-weekendWeight": "1,5" });
  await app.shows({
    "plan-preview-today": "₩8,800 → ₩8,000",
    "plan-preview-weekday": "₩8,800 → ₩8,000",
    "plan-preview-weekend": "₩8,800 → ₩12,000",
  });
  await app.fill({ "plan-income-date": "2027-01-12" });
  await app.tap("plan-save");
  await app.shows({
    "field-error": /“Phone bill” \(₩12,000 on 12 Jan\)/,
    "today-limit": "₩8,800",
  });
});
