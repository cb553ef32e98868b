import { chromium } from "@playwright/test";
import { execSync } from "node:child_process";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** CHROMIUM_PATH, else one on PATH, else Playwright's, installed if need be. */
function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name))
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (found) return found;
  if (!existsSync(chromium.executablePath())) {
    execSync("npx playwright install --no-shell chromium", {
      stdio: "inherit",
    });
  }
  return chromium.executablePath();
}

export const launchOptions = {
  executablePath: findChromium(),
  args: ["--disable-gpu", "--disable-quic"],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  timezoneId: "Asia/Seoul",
  locale: "en-GB",
  // Or each page would store the whole site first; installing has tests of its own.
  serviceWorkers: "block",
};
