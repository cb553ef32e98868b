import { offersFolder, saveToFolder, shareFile } from "@/lib/backup/files";
import { actions } from "@/lib/store";

import { useCopy } from "./use-copy";

/** Resolves to false if the user is known to have cancelled. */
export function useSaveFile(): (
  kind: "budget" | "unreadable" | "records",
  text: string
) => Promise<boolean> {
  const words = useCopy().backup;
  return async (kind, text) => {
    const type = kind === "records" ? "csv" : "json";
    const file = {
      name: `paycheck-cycle-${kind}-${actions.readClock().today}.${type}`,
      type,
      text,
    } as const;
    const where = offersFolder
      ? await actions.ask({
          title: words.where,
          yes: words.toFolder,
          other: words.share,
        })
      : "other";
    if (where === "other") await shareFile(file);
    return where === "yes" ? saveToFolder(file) : where !== undefined;
  };
}
