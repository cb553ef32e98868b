import { expect, test as base } from "@playwright/test";

import { AppDriver } from "./app-driver";
import { serveSite } from "./site";

/** Every test also fails on a console error, or a request to another origin. */
export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    async ({}, provide) => {
      const site = await serveSite();
      await provide(site);
      site.close();
    },
    { scope: "worker" },
  ],

  app: async ({ page, site }, provide) => {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.message));
    page.on(
      "console",
      (line) => line.type() === "error" && faults.push(line.text())
    );
    page.on("request", (request) => {
      if (!request.url().replace("blob:", "").startsWith(site.url))
        faults.push(request.url());
    });
    await provide(new AppDriver(page, site.url));
    expect(faults).toEqual([]);
  },
});

export { expect };

export const RED = "rgb(255, 138, 128)";
