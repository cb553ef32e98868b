import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import type { Copy } from "@/constants/copy";
import type { ColorRole, IconName } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useTask } from "@/hooks/use-task";
import { MAX_BACKUP_BYTES } from "@/lib/backup/backup-format";
import {
  offersFolder,
  pickFile,
  saveToFolder,
  shareFile,
} from "@/lib/backup/files";
import { InvalidBackup } from "@/lib/backup/invalid-backup";
import type { Incoming } from "@/lib/backup/read-backup";
import { sumBy } from "@/lib/engine/basics/money";
import { firstTrackedDay } from "@/lib/engine/periods/history";
import { canRemind } from "@/lib/reminders/notifier";
import { switchReminder } from "@/lib/reminders/reminders";
import { UnreadableData, WriteFailure } from "@/lib/storage/device";
import { actions, useAppStore } from "@/lib/store";

interface TaskButtonProps {
  title: string;
  icon: IconName;
  accent?: ColorRole;
  /** May resolve to something that the user must be told. */
  work(): Promise<string | void>;
  /** Where a failure is not that of a save. */
  describe?: (error: unknown) => string | undefined;
  testID: string;
}

/** A button that shows beneath it how its work went. */
function TaskButton({
  work,
  describe,
  ...button
}: TaskButtonProps): ReactElement {
  const { run, isBusy, error } = useTask(describe);
  const [remark, setRemark] = useState<string>();
  const start = () =>
    run(async () => {
      setRemark(undefined);
      setRemark((await work()) ?? undefined);
    });
  return (
    <>
      <Button {...button} look="outlined" isBusy={isBusy} onPress={start} />
      <ErrorNotice text={error ?? remark} testID="backup-error" />
    </>
  );
}

interface ExportButtonProps {
  kind?: "backup" | "csv" | "raw";
}

export function ExportButton({
  kind = "backup",
}: ExportButtonProps): ReactElement {
  const copy = useCopy();
  const text = copy.backup;
  const { make, ...button } = {
    backup: {
      make: actions.exportBackup,
      icon: "export",
      title: text.export,
      testID: "backup-export",
    } as const,
    csv: {
      make: () => actions.exportCsv(copy),
      icon: "table",
      title: copy.csv.export,
      testID: "csv-export",
    } as const,
    raw: {
      make: actions.exportRaw,
      icon: "export",
      title: copy.recovery.salvage,
      testID: "recovery-salvage",
    } as const,
  }[kind];

  async function work() {
    const file = await make();
    const where = offersFolder
      ? await actions.ask({
          title: text.where,
          body: text.whereHint,
          yes: text.toFolder,
          other: text.share,
        })
      : "other";
    const isKept =
      where && (await (where === "yes" ? saveToFolder(file) : shareFile(file)));
    if (!where || isKept === false) return undefined;
    if (
      kind === "backup" &&
      new TextEncoder().encode(file.text).length > MAX_BACKUP_BYTES
    )
      return text.tooLargeToImport;
    if (
      kind === "backup" &&
      (isKept || (await actions.confirm(text.keptQuestion)))
    )
      await actions.noteExport();
    return file.losses.length > 0
      ? [text.lacks, ...file.losses.map(copy.recovery.loss)].join("\n")
      : undefined;
  }
  return (
    <TaskButton {...button} work={work} describe={() => text.exportFailed} />
  );
}

/** Lets the busy indicator show before a large file holds the thread. */
const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 20));

function describeIncoming(
  { archive, losses }: Incoming,
  copy: Copy,
  holds: Copy["backup"]["holds"]
): string[] {
  const ledgers = [...archive.closed, archive.open];
  const since = copy.dates.full((ledgers[0] ?? archive.open).period.startDate);
  return [
    holds(
      ledgers.length,
      sumBy(ledgers, ({ expenses }) => expenses.length),
      since
    ),
    ...(losses?.length === 0
      ? [copy.recovery.nothingLost]
      : (losses ?? []).map(copy.recovery.loss)),
  ];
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

const isFull = (error: unknown) =>
  error instanceof WriteFailure && error.fault === "full";

export function ImportButton(): ReactElement {
  const copy = useCopy();
  const text = copy.backup;
  async function work() {
    const file = await pickFile();
    if (!file) return;
    await letScreenDraw();
    const incoming = await actions.readBackup(file);
    const body = [
      ...describeIncoming(incoming, copy, text.holds),
      whatIsReplaced(copy),
    ].join("\n\n");
    if (
      !(await actions.confirm({
        title: text.confirmTitle,
        body,
        yes: text.confirmYes,
      }))
    )
      return;
    await letScreenDraw();
    await actions.replaceAll(incoming);
    actions.showToast({ message: text.imported });
    if (canRemind && incoming.archive.settings.reminderEnabled)
      await switchReminder(true, copy);
  }
  function describe(error: unknown) {
    if (error instanceof InvalidBackup)
      return text.invalid(text.cause(error.fault));
    if (isFull(error)) return text.noRoomToImport;
    return error instanceof WriteFailure ? undefined : text.unreadableFile;
  }
  return (
    <TaskButton
      icon="import"
      title={text.import}
      work={work}
      describe={describe}
      testID="backup-import"
    />
  );
}

export function KeepReadableButton(): ReactElement {
  const copy = useCopy();
  const text = copy.recovery;
  async function work() {
    const incoming = await actions.salvage();
    const body = describeIncoming(incoming, copy, text.keeps).join("\n\n");
    if (
      await actions.confirm({ title: text.keepTitle, body, yes: text.keepYes })
    )
      await actions.replaceAll(incoming);
  }
  function describe(error: unknown) {
    if (isFull(error)) return `${text.noRoom} ${text.wayOut}`;
    if (!(error instanceof UnreadableData)) return undefined;
    return error.fault === "readFailed"
      ? `${text.readFails} ${text.wayOut}`
      : text.nothingReadable;
  }
  return (
    <TaskButton
      icon="lifebuoy"
      title={text.keep}
      work={work}
      describe={describe}
      testID="recovery-keep"
    />
  );
}

export function DeleteAllButton({ title }: { title: string }): ReactElement {
  const text = useCopy().settings;
  async function work() {
    if (await actions.confirm(text.deleteQuestion)) await actions.deleteAll();
  }
  return (
    <TaskButton
      icon="delete-forever"
      accent="error"
      title={title}
      work={work}
      testID="delete-all"
    />
  );
}
