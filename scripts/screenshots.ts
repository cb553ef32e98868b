import { chromium } from "@playwright/test";

import { AppDriver } from "@/tests/support/app-driver";
import { launchOptions, PHONE } from "@/tests/support/chromium";
import { generateHistory, HISTORY_TODAY } from "@/tests/support/histories";
import { serveSite } from "@/tests/support/site";

/** Retakes the README's pictures from the web build, on generated data. */
async function main() {
  const [site, browser] = [
    await serveSite(),
    await chromium.launch(launchOptions),
  ];
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 2 });
  const app = new AppDriver(page, site.url);
  const shoot = async (name, top) => {
    if (top)
      await app.text(top).evaluate((title) => {
        title.style.scrollMargin = "28px";
        title.scrollIntoView();
      });
    await page.waitForTimeout(600);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  };

  const history = generateHistory({ periods: 8, perPeriod: 40, seed: 32 });
  await app.launchWith(history, HISTORY_TODAY);
  await app.launch(HISTORY_TODAY);
  await app.id("today-limit").waitFor();
  await shoot("today");
  await shoot("categories", /^Categories$/);
  await app.tap("tab-calendar");
  await shoot("calendar");
  await app.tap("tab-flow", "month-previous");
  await shoot("month", "Monthly summary");

  await browser.close();
  site.close();
}

void main();
