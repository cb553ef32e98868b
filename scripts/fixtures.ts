import { mkdirSync, writeFileSync } from "node:fs";

import { STORED_FORMAT } from "@/lib/storage/stored-format";
import { billed } from "@/tests/support/budgets";
import { generateHistory, HISTORY_TODAY } from "@/tests/support/histories";
import { contentsOf, storeOn } from "@/tests/support/stores";

// Writes the current format's fixtures. Once it is released, they are never written again.
async function main() {
  const items = new Map();
  const store = storeOn(items);
  await store.importAll(generateHistory({ periods: 3, perPeriod: 8 }));
  await store.update((budget) =>
    billed(budget, "2027-01-20", 300_000, { today: HISTORY_TODAY, repeat: 3 })
  );
  const folder = `tests/fixtures/format-${STORED_FORMAT}`;
  mkdirSync(folder, { recursive: true });
  writeFileSync(
    `${folder}/stored.json`,
    JSON.stringify(Object.fromEntries(items), null, 2)
  );
  writeFileSync(`${folder}/backup.json`, await contentsOf(store));
}

void main();
