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
  await refuses("setup-balance", 0, /balance leaves nothing/);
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
  await refuses("setup-card-amount", "1.5", /decimal point/);
  await accepts("setup-card-amount", "");
  await refuses("coach-mealsOut", 15, "Enter a whole number from 0 to 14.");
  await accepts("coach-mealsOut", 14);
  await expect(app.id("setup-share-food")).toHaveValue("41");
  await app.fill({ "setup-share-food": 45 });
  await app.tap("setup-start");
  await app.shows({ "form-error": /add up to 104%/ });
  await app.fill({ "setup-share-other": 5 });
  await app.tap("back", "back", "setup-next", "setup-next");
  await expect(app.id("setup-share-food")).toHaveValue("45");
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
  await expect(app.id("setup-balance")).toHaveValue("100,000");
  await app.fill({ "setup-balance": -50_000 });
  await app.shows({ "field-error": /balance leaves nothing/ });
  await app.setUp({ balance: 200_000, incomeDate: "2027-01-14" });
  await app.tap("setup-skip", "setup-start");
  await app.shows({
    "period-left": "₩160,000",
    "category-left-food": "₩35,000",
  });
  await app.tap("back", "tab-calendar", `calendar-day-${MONDAY}`);
  await app.shows({ "day-limit": "₩10,000" });
});

test("a change of plan is previewed beside its button, and warns before limits of 0", async ({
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
    "plan-preview-today": "₩8,000",
    "plan-preview-weekday": "₩8,000",
    "plan-preview-weekend": "₩12,000",
    "plan-preview-now": /₩8,800/,
  });
  await expect(app.id("plan-preview-today")).toBeInViewport();
  await app.fill({ "plan-goal": 90_000 });
  await expect(app.id("plan-warning")).toBeInViewport();
  await app.shows({ "today-limit": "₩8,800" });
});

test("edited shares give way when an answer changes", async ({ app }) => {
  await app.launch(MONDAY);
  await app.setUp({ balance: 100_000, incomeDate: "2027-01-14" });
  await app.tap("setup-next");
  await app.fill({ "setup-share-food": 40 });
  await app.tap("back", "coach-transport-car", "setup-next");
  await expect(app.id("setup-share-food")).toHaveValue("33");
});
