import { chromium } from "@playwright/test";

import { AppDriver } from "@/tests/support/app-driver";
import { launchOptions, PHONE } from "@/tests/support/chromium";
import { generateHistory, HISTORY_TODAY } from "@/tests/support/histories";
import { serveSite } from "@/tests/support/site";

const history = JSON.stringify(
  generateHistory({ periods: 8, perPeriod: 40, seed: 32 })
);

/** The generated memos are in both languages; each set of pictures has one. */
const EDITIONS = {
  en: {
    memos: { 점심: "Lunch", 편의점: "Snacks", 월세: "Rent", 통신비: "Phone" },
  },
  ko: { memos: { Coffee: "커피", Groceries: "장보기" } },
};

async function shootIn(language, browser, url) {
  const { memos } = EDITIONS[language];
  const page = await browser.newPage({
    ...PHONE,
    locale: language,
    deviceScaleFactor: 2,
  });
  const app = new AppDriver(page, url);
  const shoot = async (name) => {
    await page.waitForTimeout(1_500);
    await page.screenshot({ path: `docs/screenshots/${language}/${name}.png` });
  };

  const budget = JSON.parse(history, (key, value) =>
    key === "memo" ? (memos[value] ?? value) : value
  );
  await app.launchWith(budget, HISTORY_TODAY);
  await app.launch(HISTORY_TODAY);
  await app.id("today-limit").waitFor();
  await shoot("today");

  await app.tap("tab-calendar");
  await shoot("calendar");
  await app.tap("tab-flow", "flow-months", "month-previous");
  await shoot("month");
  await app.tap(
    "tab-today",
    "open-settings",
    "theme-light",
    "back",
    "category-row-food",
    "transfer-open"
  );
  await shoot("categories");
}

/** Retakes the READMEs' pictures from the web build, on generated data. */
async function main() {
  const site = await serveSite();
  const browser = await chromium.launch(launchOptions);
  for (const language of Object.keys(EDITIONS)) {
    await shootIn(language, browser, site.url);
  }
  await browser.close();
  site.close();
}

void main();
