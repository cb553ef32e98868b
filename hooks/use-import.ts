import { copy } from "@/constants/copy";
import { pickFile } from "@/lib/backup/files";
import { InvalidBackup } from "@/lib/backup/invalid-backup";
import { readBackup } from "@/lib/backup/read-backup";
import { firstTrackedDay } from "@/lib/engine/periods/history";
import { sumBy } from "@/lib/engine/basics/money";
import { fullDate } from "@/lib/format/dates";
import { pause } from "@/lib/pause";
import { actions, useAppStore } from "@/lib/store";
import type { Archive } from "@/types";

import { useSubmit } from "./use-submit";

const text = copy.backup;

/** Lets the busy indicator show before a large file holds the thread. */
const letScreenDraw = () => pause(20);

function whatIsReplaced(): string {
  const { budget, fault } = useAppStore.getState();
  if (fault) return text.replacesUnreadable;
  if (!budget) return text.replacesNothing;
  const since = fullDate(firstTrackedDay(budget));
  return text.replaces(budget.history.length + 1, since);
}

function confirmImport({ closed, open }: Archive): Promise<boolean> {
  const ledgers = [...closed, open];
  const holds = text.holds(
    ledgers.length,
    sumBy(ledgers, ({ expenses }) => expenses.length),
    fullDate((closed[0] ?? open).period.startDate)
  );
  return actions.confirm({
    title: text.confirmTitle,
    body: `${holds}\n\n${whatIsReplaced()}`,
    yes: text.confirmYes,
  });
}

export function useImport(): {
  start(): void;
  isBusy: boolean;
  error?: string;
} {
  const reading = useSubmit(undefined, (error) =>
    error instanceof InvalidBackup
      ? text.invalid(error.message)
      : text.unreadableFile
  );
  const saving = useSubmit(undefined, () => text.importFailed);

  const start = () =>
    reading.submit(async () => {
      saving.reset();
      const file = await pickFile();
      if (!file) return;
      await letScreenDraw();
      const archive = await readBackup(file);
      if (!(await confirmImport(archive))) return;
      saving.submit(async () => {
        await letScreenDraw();
        await actions.importBackup(archive);
        actions.showToast({ message: text.imported });
      });
    });

  return {
    start,
    isBusy: reading.isBusy || saving.isBusy,
    error: reading.formError ?? saving.formError,
  };
}
