import type { Copy } from "@/constants/copy";
import { pickFile } from "@/lib/backup/files";
import { InvalidBackup } from "@/lib/backup/invalid-backup";
import { readBackup } from "@/lib/backup/read-backup";
import { sumBy } from "@/lib/engine/basics/money";
import { firstTrackedDay } from "@/lib/engine/periods/history";
import { pause } from "@/lib/pause";
import { actions, useAppStore } from "@/lib/store";
import type { Archive } from "@/types";

import { useCopy } from "./use-copy";
import { useTask } from "./use-task";

/** Lets the busy indicator show before a large file holds the thread. */
const letScreenDraw = () => pause(20);

function whatIsReplaced(copy: Copy): string {
  const text = copy.backup;
  const { budget, fault } = useAppStore.getState();
  if (fault) return text.replacesUnreadable;
  if (!budget) return text.replacesNothing;
  const since = copy.dates.full(firstTrackedDay(budget));
  return text.replaces(budget.history.length + 1, since);
}

function confirmImport(
  { closed, open }: Archive,
  copy: Copy
): Promise<boolean> {
  const text = copy.backup;
  const ledgers = [...closed, open];
  const holds = text.holds(
    ledgers.length,
    sumBy(ledgers, ({ expenses }) => expenses.length),
    copy.dates.full((closed[0] ?? open).period.startDate)
  );
  return actions.confirm({
    title: text.confirmTitle,
    body: `${holds}\n\n${whatIsReplaced(copy)}`,
    yes: text.confirmYes,
  });
}

export function useImport(): {
  start(): void;
  isBusy: boolean;
  error?: string;
} {
  const copy = useCopy();
  const text = copy.backup;
  const reading = useTask((error) =>
    error instanceof InvalidBackup
      ? text.invalid(error.message)
      : text.unreadableFile
  );
  const saving = useTask(() => text.importFailed);

  const start = () =>
    reading.run(async () => {
      const file = await pickFile();
      if (!file) return;
      await letScreenDraw();
      const archive = await readBackup(file);
      if (!(await confirmImport(archive, copy))) return;
      saving.run(async () => {
        await letScreenDraw();
        await actions.importBackup(archive);
        actions.showToast({ message: text.imported });
      });
    });

  return {
    start,
    isBusy: reading.isBusy || saving.isBusy,
    error: reading.error ?? saving.error,
  };
}
