import { describe, expect, test } from "@jest/globals";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { writeBackup } from "@/lib/backup/backup-format";
import { STORED_FORMAT } from "@/lib/storage/stored-format";
import { contentsOf, readText, storeOn } from "@/tests/support/stores";

// What each release stored and exported, from one use of the app. Never edit
// these files: every later release must open them whole.
const FIXTURES = "tests/fixtures";

test("the current format has its fixtures", () => {
  expect(readdirSync(FIXTURES)).toContain(`format-${STORED_FORMAT}`);
});

describe.each(readdirSync(FIXTURES))("%s", (format) => {
  const read = (name) => readFileSync(join(FIXTURES, format, name), "utf8");
  const backup = JSON.parse(read("backup.json"));

  test("its stored state opens whole", async () => {
    const store = storeOn(
      new Map(Object.entries(JSON.parse(read("stored.json"))))
    );
    expect(JSON.parse(await contentsOf(store))).toMatchObject(backup);
  });

  test("its backup imports whole", async () => {
    const archive = await readText(read("backup.json"));
    expect(JSON.parse(writeBackup(archive))).toMatchObject(backup);
  });
});
