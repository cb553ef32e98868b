import type { ReactElement } from "react";

import { TaskButton } from "@/components/ui/task-button";
import type { Copy } from "@/constants/copy";
import { useCopy } from "@/hooks/use-copy";
import { useExplain } from "@/hooks/use-explain";
import { pickFile } from "@/lib/backup/files";
import { InvalidBackup } from "@/lib/backup/invalid-backup";
import { readBackup } from "@/lib/backup/read-backup";
import { sumBy } from "@/lib/engine/basics/money";
import { firstTrackedDay } from "@/lib/engine/periods/history";
import { pause } from "@/lib/pause";
import { salvage } from "@/lib/recovery/salvage";
import { canRemind } from "@/lib/reminders/notifier";
import { switchReminder } from "@/lib/reminders/reminders";
import { WriteFailure } from "@/lib/storage/storage-errors";
import { actions, useAppStore } from "@/lib/store";
import type { Archive } from "@/types";

/** Lets the busy indicator show before a large file holds the thread. */
const letScreenDraw = () => pause(20);

function contentsOf({ closed, open }: Archive, dates: Copy["dates"]) {
  const ledgers = [...closed, open];
  const expenses = sumBy(ledgers, (ledger) => ledger.expenses.length);
  return [
    ledgers.length,
    expenses,
    dates.full((closed[0] ?? open).period.startDate),
  ] as const;
}

function whatIsReplaced({ backup: text, dates }: Copy): string {
  const { budget, fault } = useAppStore.getState();
  if (fault) return text.replacesUnreadable;
  if (!budget) return text.replacesNothing;
  return text.replaces(
    budget.history.length + 1,
    dates.full(firstTrackedDay(budget))
  );
}

export function ImportButton(): ReactElement {
  const copy = useCopy();
  const text = copy.backup;
  const explain = useExplain();

  const importFile = async () => {
    const file = await pickFile();
    if (!file) return;
    await letScreenDraw();
    const { archive, losses } = await readBackup(
      file,
      actions.readClock().today
    );
    const body = [
      text.holds(...contentsOf(archive, copy.dates)),
      ...losses.map(copy.recovery.loss),
      whatIsReplaced(copy),
    ];
    if (
      !(await actions.confirm({
        title: text.confirmTitle,
        body: body.join("\n\n"),
        yes: text.confirmYes,
      }))
    )
      return;
    await letScreenDraw();
    await actions.replaceAll(archive);
    actions.showToast({ message: text.imported });
    if (canRemind && archive.settings.reminderEnabled)
      await switchReminder(true, copy);
  };
  const describe = (error: unknown) => {
    if (error instanceof InvalidBackup)
      return text.invalid(text.cause(error.fault));
    if (!(error instanceof WriteFailure)) return text.unreadableFile;
    return error.fault === "full"
      ? text.noRoomToImport
      : explain.failure(error);
  };
  return (
    <TaskButton
      icon="import"
      title={text.import}
      work={importFile}
      describe={describe}
      testID="backup-import"
    />
  );
}

export function KeepReadableButton(): ReactElement {
  const copy = useCopy();
  const text = copy.recovery;

  const keep = async () => {
    const saved = salvage(
      await useAppStore.getState().store.dump(),
      actions.readClock().today
    );
    if (!saved) return text.nothingReadable;
    const losses =
      saved.losses.length > 0
        ? saved.losses.map(text.loss)
        : [text.nothingLost];
    const body = [
      ...losses,
      text.keeps(...contentsOf(saved.archive, copy.dates)),
    ].join("\n\n");
    if (
      await actions.confirm({ title: text.keepTitle, body, yes: text.keepYes })
    ) {
      await actions.replaceAll(saved.archive, saved.keys);
    }
    return undefined;
  };
  return (
    <TaskButton
      icon="lifebuoy"
      title={text.keep}
      work={keep}
      testID="recovery-keep"
    />
  );
}
