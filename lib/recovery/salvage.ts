import { HEAD, isDocumentKey, type Dump } from "@/lib/storage/documents";
import type { Archive, ClosedLedger, Day } from "@/types";

import { mendArchive } from "./mend";
import type { Loss, Texts } from "./remains";
import { salvageClosed } from "./salvage-closed";
import { salvageOpen } from "./salvage-open";

export interface Salvage {
  archive: Archive;
  losses: Loss[];
  /** Where the periods that need no mending are stored. */
  keys: Map<ClosedLedger, string>;
}

/** All that can be read of stored data, however it is damaged. Undefined if nothing can. */
export function salvage(dump: Dump, today: Day): Salvage | undefined {
  const texts: Texts = new Map(
    Object.entries(dump).flatMap(([key, text]) =>
      isDocumentKey(key) && typeof text === "string" ? [[key, text]] : []
    )
  );
  // Any other root was left by a change that was cut off.
  const rootText =
    texts.get(dump[HEAD] ?? "") ??
    [...texts.values()].find((text) => text.includes('"open":{')) ??
    "";
  const losses: Loss[] = [];
  const { closed, keys } = salvageClosed(texts, rootText, losses);
  const budget = salvageOpen(texts, rootText, closed.at(-1), today, losses);
  if (!budget) return undefined;
  const earlierOnes = closed.filter(
    ({ period }) => period.id !== budget.open.period.id
  );
  return {
    archive: mendArchive({ ...budget, closed: earlierOnes }),
    losses,
    keys,
  };
}
