import { defineConfig } from "@playwright/test";

import { launchOptions, PHONE } from "@/tests/support/chromium";

export default defineConfig({
  testDir: "tests/browser",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...PHONE,
    launchOptions,
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
