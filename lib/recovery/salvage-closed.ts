import { comparePeriods } from "@/lib/backup/soundness";
import { periodSpan, remaining } from "@/lib/engine/periods/period";
import type { ClosedLedger, Ledger, PeriodDigest } from "@/types";
import { field } from "@/types/fields";
import { periodSchema } from "@/types/records";

import { withNewReport } from "./mend";
import {
  hasEntries,
  intact,
  noteDamage,
  takeLists,
  type Loss,
  type Texts,
} from "./remains";
import { scrapeFields, scrapeRecords } from "./scrape";

export function salvageClosed(texts: Texts, rootText: string, losses: Loss[]) {
  const byKey = new Map<string, ClosedLedger>();
  for (const [key, text] of texts) {
    const ledger = text.includes('"report"') && intact("closed", text);
    if (ledger) byKey.set(key, ledger);
  }
  const keys = new Map([...byKey].map(([key, ledger]) => [ledger, key]));
  const byId = new Map(
    [...byKey.values()].map((ledger) => [ledger.period.id, ledger])
  );

  const root = intact("root", rootText);
  const { indexKey, closedCount } = scrapeFields(rootText, {
    indexKey: field.id,
    closedCount: field.won,
  });
  const entries = intact("index", texts.get(indexKey ?? ""))?.entries;
  if (!entries || entries.length !== (closedCount ?? entries.length)) {
    // The index only repeats what the periods hold, so they can do without it.
    const found =
      root?.indexKey === null && closedCount === 0 ? [] : [...byId.values()];
    if (found.length < (closedCount ?? 0)) losses.push({ kind: "history" });
    return {
      closed: found.sort((a, b) => comparePeriods(a.period, b.period)),
      keys,
    };
  }
  const closed = entries.flatMap(
    (entry) =>
      byKey.get(entry.key) ??
      byId.get(entry.period.id) ??
      scrapeClosed(texts.get(entry.key) ?? "", entry, losses)
  );
  return { closed, keys };
}

function scrapeClosed(
  text: string,
  digest: PeriodDigest,
  losses: Loss[]
): ClosedLedger[] {
  const scraps = scrapeRecords(text);
  const lists = takeLists(scraps);
  const { startBalance, ...fields } = scrapeFields(text, periodSchema.shape);
  if (!hasEntries(lists) && startBalance === undefined) {
    losses.push({ kind: "period", range: periodSpan(digest.period) });
    return [];
  }
  const ledger: Ledger = {
    period: { ...fields, ...digest.period, status: "closed", startBalance: 0 },
    ...lists,
  };
  ledger.period.startBalance =
    startBalance ?? digest.savedVsPlan - remaining(ledger);
  noteDamage(ledger, [text], scraps, losses);
  return [withNewReport(ledger)];
}
