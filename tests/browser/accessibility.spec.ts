import axe from "axe-core";

import { withSettings } from "@/lib/engine/periods/period";
import { expect, test } from "@/tests/support/browser-test";
import {
  billed,
  closed,
  MONDAY,
  spend,
  started,
} from "@/tests/support/budgets";
import { generateHistory, HISTORY_TODAY } from "@/tests/support/histories";
import {
  cutOffFigures,
  doubleText,
  unreachableControls,
} from "@/tests/support/large-text";
import { tourEverything } from "@/tests/support/tour";

test.use({ contextOptions: { reducedMotion: "reduce" } });
test.slow();

const fadesEnd = (page) => page.waitForTimeout(350);

for (const locale of ["en-GB", "ko-KR"]) {
  test.describe(locale, () => {
    test.use({ locale });

    for (const theme of ["dark", "light"])
      test(`axe finds nothing serious on any screen or sheet, ${theme}`, async ({
        app,
        page,
      }) => {
        await page.addInitScript(axe.source);
        const history = generateHistory({ periods: 3, perPeriod: 40 });
        const overspent = spend(history, HISTORY_TODAY, 300_000, {
          category: "culture",
        });
        await tourEverything(
          app,
          withSettings(overspent, { theme }),
          500_000,
          async (name) => {
            await fadesEnd(page);
            const { violations } = await page.evaluate(() => window.axe.run());
            const serious = violations
              .filter(
                ({ impact }) => impact === "serious" || impact === "critical"
              )
              .flatMap(({ id, nodes }) =>
                nodes.map(
                  (node) =>
                    `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`
                )
              );
            expect.soft(serious, name).toEqual([]);
          }
        );
      });

    for (const size of ["normal", "200%"]) {
      test(`Fault, large text: ${size} at 320 dp cuts no digit and hides no control`, async ({
        app,
        page,
      }) => {
        await page.setViewportSize({ width: 320, height: 568 });
        if (size === "200%") await page.addInitScript(doubleText);
        const huge = 100_000_000;
        let budget = started({
          today: "2026-12-01",
          nextIncomeDate: "2026-12-25",
          startBalance: 9 * huge,
          toSave: huge,
        });
        budget = billed(budget, "2026-12-10", huge, { today: "2026-12-01" });
        budget = closed(spend(budget, "2026-12-02", huge), "2026-12-25", {
          actualIncome: 30 * huge,
        });
        for (const category of ["food", "culture"])
          budget = spend(budget, HISTORY_TODAY, huge, { category });

        await tourEverything(app, budget, huge, async (name) => {
          await fadesEnd(page);
          await app.lacks("tap-shield");
          expect.soft(await page.evaluate(cutOffFigures), name).toEqual([]);
          expect
            .soft(await page.evaluate(unreachableControls), name)
            .toEqual([]);
        });
      });
    }
  });
}

test("Fault, keyboard: at 375×667, each form's main button works on the first tap", async ({
  app,
  page,
}) => {
  // A browser shows its number pad by making the page this much shorter.
  const NUMBER_PAD = 260;
  const submit = async (field, value, button) => {
    await page.setViewportSize({ width: 375, height: 667 });
    await app.id(field).click();
    await page.setViewportSize({ width: 375, height: 667 - NUMBER_PAD });
    await app.fill({ [field]: value });
    await expect(app.id(button)).toBeInViewport({ ratio: 1 });
    await fadesEnd(page);
    await app.lacks("tap-shield");
    const { x, y, width, height } = await app.id(button).boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2);
    await app.lacks(field);
  };
  await app.launch(MONDAY);
  await submit("setup-balance", 500_000, "setup-next");
  await app.tap("setup-next");
  await submit("setup-expected-income", 500_000, "setup-next");
  await submit("setup-goal", 1_000, "setup-next");
  await submit("setup-card-amount", 1_000, "setup-next");
  await submit("coach-meetups", 1, "setup-next");
  await submit("setup-share-other", 10, "setup-start");
  await app.tap("add-expense");
  await submit("expense-amount", 90_000, "expense-save");
  await app.tap("category-row-food", "transfer-open");
  await submit("transfer-amount", 100, "transfer-save");
  await app.tap("back", "open-match");
  await submit("match-have", 400_000, "match-save");
  await app.tap("income-arrived", "confirm-yes");
  await submit("income-amount", 100, "income-confirm");
  await app.tap("report-continue", "open-settings", "open-plan");
  await submit("plan-goal", 5, "plan-save");
  await app.tap("delete-all");
  await submit("confirm-text", "DELETE", "confirm-yes");
});

test("with reduced motion, a sheet appears in place without sliding", async ({
  app,
  page,
}) => {
  await app.launchWith(started(), MONDAY);
  const tops = page.evaluate(async () => {
    const seen = new Set();
    for (let frames = 0; frames < 30;) {
      await new Promise(requestAnimationFrame);
      const top = document
        .querySelector("[role=dialog]")
        ?.getBoundingClientRect().top;
      if (!(top < innerHeight)) continue;
      seen.add(top);
      frames++;
    }
    return seen.size;
  });
  await app.tap("today-limit");
  expect(await tops).toBe(1);
});
