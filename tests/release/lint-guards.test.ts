import { expect, test } from "@jest/globals";
import { spawnSync } from "node:child_process";

/** The lines of this source that a restriction refuses. Nothing is run. */
function refusedLines(filename, lines) {
  const { stdout } = spawnSync(
    process.execPath,
    [
      "node_modules/eslint/bin/eslint.js",
      "--stdin",
      "--stdin-filename",
      filename,
      "--format",
      "json",
    ],
    { input: lines.join("\n"), encoding: "utf8" }
  );
  const refusals = JSON.parse(stdout)[0].messages.filter(({ ruleId }) =>
    /^no-restricted|no-cycle/.test(ruleId)
  );
  return [...new Set(refusals.map(({ line }) => lines[line - 1]))];
}

test("lint refuses network calls, and what Hermes lacks", () => {
  const lines = [
    'import { fetch as get } from "expo/fetch";',
    'import { getExpoPushTokenAsync } from "expo-notifications";',
    'fetch("/");',
    'globalThis.fetch("/");',
    "new XMLHttpRequest();",
    'new WebSocket("/");',
    'navigator.sendBeacon("/");',
    'File.downloadFileAsync("/");',
    "[].toSorted();",
    "Object.groupBy([], String);",
    "crypto.randomUUID();",
  ];
  expect(refusedLines("hooks/sample.ts", lines)).toEqual(lines);
});

test("lint keeps React, storage and the clock out of the engine", () => {
  const lines = [
    'import "react";',
    'import "@/lib/clock";',
    "new Date();",
    "Date.now();",
  ];
  expect(refusedLines("lib/engine/sample.ts", lines)).toEqual(lines);
});

test.each(["lib/engine/sample.ts", "types/sample.ts"])(
  "lint keeps text out of %s",
  (filename) => {
    const lines = [
      'import "@/constants/copy";',
      'import "@/constants/copy/en/backup";',
    ];
    expect(refusedLines(filename, lines)).toEqual(lines);
  }
);

test("lint refuses an import cycle", () => {
  const lines = ['import { remaining } from "@/lib/engine/periods/period";'];
  expect(refusedLines("lib/engine/basics/money.ts", lines)).toEqual(lines);
});
