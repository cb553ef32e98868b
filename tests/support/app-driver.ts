import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

import { writeBackup } from "@/lib/backup/backup-format";
import { HEAD } from "@/lib/storage/documents";

export const inSeoul = (day, time = "12:00") =>
  new Date(`${day}T${time}+09:00`);

/** Runs in the page: writes the items to the app's database, and gives all that it holds. */
async function inDatabase(items) {
  const done = (request) =>
    new Promise(
      (resolve) => (request.onsuccess = () => resolve(request.result))
    );
  const opening = indexedDB.open("paycheck-cycle-budget");
  opening.onupgradeneeded = () => opening.result.createObjectStore("values");
  const database = await done(opening);
  const transaction = database.transaction("values", "readwrite");
  const store = transaction.objectStore("values");
  for (const [key, text] of Object.entries(items)) store.put(text, key);
  const [keys, texts] = [store.getAllKeys(), store.getAll()];
  await new Promise((resolve) => (transaction.oncomplete = resolve));
  database.close();
  return Object.fromEntries(
    keys.result.map((key, index) => [key, texts.result[index]])
  );
}

const LAST_ON_SCREEN = { today: "open-match", flow: "open-card-dates" };

/** Uses the web build as a person would, through its test ids. */
export class AppDriver {
  constructor(page, url) {
    this.page = page;
    this.url = url;
  }

  id(testId) {
    return this.page.getByTestId(testId);
  }

  text(words) {
    return this.page.getByText(words).filter({ visible: true }).last();
  }

  async tap(...testIds) {
    for (const testId of testIds) await this.id(testId).last().click();
  }

  async fill(fields) {
    for (const [testId, value] of Object.entries(fields)) {
      await this.id(testId).fill(String(value));
    }
  }

  async shows(texts) {
    for (const [testId, text] of Object.entries(texts)) {
      await expect(this.id(testId)).toHaveText(text);
    }
  }

  async says(words) {
    await expect(this.text(words)).toBeVisible();
  }

  async lacks(testId) {
    await expect(this.id(testId)).toHaveCount(0);
  }

  /** A screen's last cards come a moment late: wait before reading all of it at once. */
  async hasDrawn(screen) {
    await expect(this.id(LAST_ON_SCREEN[screen])).toBeAttached();
  }

  /** Starts the app afresh on that day, with whatever it has stored. */
  async launch(day, time) {
    await this.page.goto("about:blank");
    await this.page.clock.setSystemTime(inSeoul(day, time));
    await this.page.goto(this.url);
  }

  /** Starts the app holding a budget from `tests/support/budgets`. */
  async launchWith(budget, day, time) {
    await this.launch(day, time);
    await this.chooseFile(writeBackup(budget));
    await this.tap("confirm-yes");
    await expect(this.id("period-left")).toBeVisible();
  }

  async setUp({
    balance,
    rhythm,
    incomeDate,
    income = "",
    goal = "",
    staysOnBills,
  }) {
    await this.fill({ "setup-balance": balance });
    await this.tap("setup-next");
    if (rhythm) await this.tap(`pay-${rhythm}`);
    if (incomeDate) await this.fill({ "setup-income-date": incomeDate });
    await this.tap("setup-next");
    if (rhythm !== "varies") {
      await this.fill({ "setup-expected-income": income });
      await this.tap("setup-next");
    }
    await this.fill({ "setup-goal": goal });
    await this.tap("setup-next");
    // A replay has no step for bills.
    await this.id(/^setup-(skip|add-bill)$/).waitFor();
    if (staysOnBills || (await this.id("setup-skip").count()) > 0) return;
    await this.tap("setup-next");
  }

  async addExpense(
    amount,
    { date, category, method, memo, from = "add-expense" } = {}
  ) {
    await this.tap(from);
    await this.fill({ "expense-amount": amount });
    if (date) await this.fill({ "expense-date": date });
    if (memo) await this.fill({ "expense-memo": memo });
    if (category) await this.tap(`expense-category-${category}`);
    if (method) await this.tap(`expense-method-${method}`);
    await this.save();
  }

  async addBill(
    amount,
    { date, memo, repeat = "monthly", months, from = "add-expense" } = {}
  ) {
    await this.tap(from);
    if (from !== "setup-add-bill") await this.tap("entry-bill");
    await this.tap(`repeat-${repeat}`);
    await this.fill({
      "expense-amount": amount,
      ...(months && { "repeat-months": months }),
      ...(date && { "expense-date": date }),
      ...(memo && { "expense-memo": memo }),
    });
    await this.save();
  }

  async save(testId = "expense-save") {
    await this.tap(testId);
    await this.lacks(testId);
  }

  /**
   * Two real taps on one spot, whatever has come to lie there by the second.
   * The page's clock is held, so that a slow machine cannot part them further.
   */
  async doubleTap(testId, apart = 175) {
    const target = this.id(testId).last();
    await target.click({ trial: true });
    const { x, y, width, height } = await target.boundingBox();
    const { clock, mouse } = this.page;
    // A pause can only be set ahead of the running clock.
    await clock.pauseAt(await this.page.evaluate(() => Date.now() + 60_000));
    await mouse.click(x + width / 2, y + height / 2);
    // Saving and drawing take real time.
    await this.page.waitForTimeout(apart);
    await clock.runFor(apart);
    await mouse.click(x + width / 2, y + height / 2);
    await clock.resume();
    await this.lacks("tap-shield");
  }

  /** The text, labels and field contents that the user can reach. */
  wordsOnShow() {
    return this.page.evaluate(() =>
      [...document.querySelectorAll("#root *")]
        .filter((each) => !each.closest("[inert]") && each.checkVisibility())
        .flatMap((each) => [
          each.childElementCount === 0 && each.textContent,
          each.ariaLabel,
          each.placeholder,
          each.value,
        ])
        .filter((words) => typeof words === "string" && words !== "")
    );
  }

  /** Edits the stored text of the first document that holds `words`. */
  async damage(words, edit) {
    const [key, text] = Object.entries(await this.stored()).find(([, each]) =>
      words.every((word) => each.includes(word))
    );
    await this.store({ [key]: edit(text) });
  }

  async damageRoot(edit) {
    const stored = await this.stored();
    await this.store({ [stored[HEAD]]: edit(stored[stored[HEAD]]) });
  }

  async changePlan(fields) {
    await this.tap("open-settings", "open-plan");
    await this.fill(fields);
    await this.tap("plan-save");
    await this.lacks("plan-save");
    await this.tap("back");
  }

  async closeSheet() {
    await this.tap("sheet-close");
    await this.lacks("sheet-close");
  }

  async chooseFile(content, name = "backup.json") {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap("backup-import");
    const file = {
      name,
      mimeType: "application/octet-stream",
      buffer: Buffer.from(content),
    };
    await (await chooser).setFiles(file);
  }

  async download(testId = "backup-export") {
    const download = this.page.waitForEvent("download");
    await this.tap(testId);
    return readFile(await (await download).path(), "utf8");
  }

  /** From Today, and back to it. */
  async exported() {
    await this.tap("open-settings");
    const backup = JSON.parse(await this.download());
    await this.tap("back");
    return backup;
  }

  async deleteAll(word = "DELETE") {
    await this.tap("delete-all");
    await this.fill({ "confirm-text": word });
    await this.tap("confirm-yes");
    await expect(this.id("setup-balance")).toBeVisible();
  }

  /** Taps twice while the write waits 300 ms for the store's lock. */
  async doubleTapDuringSlowWrite(testId) {
    await this.id(testId).click({ trial: true });
    await this.page.evaluate(
      () =>
        new Promise((held) =>
          navigator.locks.request("paycheck-cycle-budget", () => {
            held();
            return new Promise((release) => setTimeout(release, 300));
          })
        )
    );
    await this.id(testId).dblclick({ force: true });
    await this.lacks(testId);
  }

  /** While true, the browser refuses every write, as it does when full. */
  setStorageFull(isFull) {
    return this.page.evaluate((full) => {
      window.realPut ??= IDBObjectStore.prototype.put;
      IDBObjectStore.prototype.put = full
        ? () => {
            throw new DOMException("Full", "QuotaExceededError");
          }
        : window.realPut;
    }, isFull);
  }

  stored() {
    return this.page.evaluate(inDatabase, {});
  }

  /** Writes these keys behind the app's back. */
  store(items) {
    return this.page.evaluate(inDatabase, items);
  }
}
