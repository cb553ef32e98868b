import { readFileSync } from "node:fs";

import { expect, test } from "@/tests/support/browser-test";
import { generateHistory } from "@/tests/support/histories";

const TODAY = "2027-01-06";
const fixture = (format, name) =>
  JSON.parse(
    readFileSync(`tests/fixtures/format-${format}/${name}.json`, "utf8")
  );
const localKeys = (page) => page.evaluate(() => Object.keys(localStorage));

async function holdInLocalStorage(app, items) {
  await app.page.goto(`${app.url}metadata.json`);
  await app.page.evaluate(
    (all) => void Object.assign(localStorage, all),
    items
  );
}

async function expectWhole(app, format) {
  const { periods, expenses, reports } = fixture(format, "backup");
  expect(await app.exported()).toMatchObject({ periods, expenses, reports });
  expect(await localKeys(app.page)).toEqual([]);
}

// The browser asks for an icon beside the JSON page that fills local storage.
test.beforeEach(({ page }) =>
  page.route("**/favicon.ico", (route) => route.fulfill({ body: "" }))
);

for (const format of [1, 2]) {
  test(`format ${format} moves out of local storage, whole`, async ({
    app,
  }) => {
    await holdInLocalStorage(app, fixture(format, "stored"));
    await app.launch(TODAY);
    await expectWhole(app, format);
  });
}

for (const [call, failing] of [
  ["put", 1],
  ["put", 4],
  ["removeItem", 1],
  ["removeItem", 3],
]) {
  test(`a crash at ${call} ${failing} of the move loses nothing`, async ({
    app,
    page,
  }) => {
    await holdInLocalStorage(app, fixture(2, "stored"));
    await page.addInitScript(
      ([name, fatal]) => {
        if (location.protocol !== "http:" || sessionStorage.hasCrashed) return;
        const { prototype } = name === "put" ? IDBObjectStore : Storage;
        const real = prototype[name];
        let calls = 0;
        prototype[name] = function (...given) {
          if (++calls < fatal) return real.apply(this, given);
          sessionStorage.hasCrashed = true;
          this.transaction?.abort();
          throw new Error("Crash");
        };
      },
      [call, failing]
    );
    await app.launch(TODAY);
    await expect(app.id("recovery")).toBeVisible();
    await app.launch(TODAY);
    await expectWhole(app, 2);
  });
}

test("25 years import and open, and the browser is asked to keep them", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    if (navigator.storage)
      navigator.storage.persist = async () => (window.wasAsked = true);
  });
  await app.launchWith(generateHistory({ periods: 300 }), TODAY);
  await app.launch(TODAY);
  expect((await app.exported()).expenses).toHaveLength(45_000);
  expect(await page.evaluate(() => window.wasAsked)).toBe(true);
});
