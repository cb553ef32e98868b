import { expect } from "@playwright/test";

/** Walks through setup from a fresh install, stopping at each step. */
export async function tourSetup(app, stop, balance = 1_000_000) {
  await app.fill({ "setup-balance": balance });
  for (const step of ["balance", "date", "income", "goal", "questions"]) {
    await stop(`setup-${step}`);
    await app.tap("setup-next");
  }
  await stop("setup-shares");
}

/**
 * Opens every screen, sheet and dialog of an app that has a closed period,
 * from Today and back to it, and changes nothing.
 */
export async function tourApp(app, stop, amount = 12_000) {
  const visit = async (name, ...taps) => {
    await app.tap(...taps);
    if (name.endsWith("sheet")) {
      // A trial click waits until the sheet has stopped moving.
      await app.id("sheet-close").click({ trial: true });
      await expect(app.id("sheet-close")).toBeInViewport();
    }
    await stop(name);
  };
  await stop("today");
  await visit("why-sheet", "today-limit");
  await app.closeSheet();
  await app.tap("add-expense");
  await app.fill({ "expense-amount": amount });
  await stop("expense-form");
  await visit("discard-dialog", "back");
  await app.tap("confirm-yes");
  await visit("category", "category-row-culture");
  await visit("move-sheet", "transfer-open");
  await app.closeSheet();
  await visit("expenses", "back", "open-expenses");
  await visit("income-sheet", "back", "income-arrived");
  await app.closeSheet();
  await visit("history", "open-history");
  await app.id("history-row").first().click();
  await expect(app.id("report-planned")).toBeVisible();
  await stop("report");
  await visit("settings", "back", "back", "open-settings");
  await visit("plan", "open-plan");
  await visit("coach", "back", "replay-coach");
  await visit("delete-dialog", "back", "delete-all");
  await visit("calendar", "confirm-no", "back", "tab-calendar");
  await visit("flow", "tab-flow");
  await visit("flow-last-month", "month-previous");
  await visit("month-picker", "month-title");
  await visit("month-expenses", "month-category-food");
  await app.tap("back", "month-next", "tab-today");
}
