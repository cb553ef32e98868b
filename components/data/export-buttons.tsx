import type { ReactElement } from "react";

import { TaskButton } from "@/components/ui/task-button";
import { useCopy } from "@/hooks/use-copy";
import { useSaveFile } from "@/hooks/use-save-file";
import { writeCsv } from "@/lib/backup/csv";
import { prepareExport } from "@/lib/backup/prepare-export";
import { periodNames } from "@/lib/format/names";
import { actions, useAppStore } from "@/lib/store";

export function ExportButton(): ReactElement {
  const { backup: text, dates } = useCopy();
  const saveFile = useSaveFile();

  const exportBackup = async () => {
    const {
      text: file,
      unreadable,
      mendedFor,
      isTooLarge,
    } = await prepareExport(useAppStore.getState().store);
    const warnings = [
      mendedFor && text.wouldBeRefused(text.cause(mendedFor)),
      isTooLarge && text.tooLargeToImport,
    ].filter(Boolean);
    const question = {
      title: text.exportAnywayTitle,
      body: warnings.join("\n\n"),
      yes: text.exportAnyway,
    };
    if (warnings.length > 0 && !(await actions.confirm(question)))
      return undefined;
    if (!(await saveFile("budget", file))) return undefined;
    if (!isTooLarge) await actions.noteExport();
    return unreadable.length > 0
      ? text.leftOut(periodNames(unreadable, dates))
      : undefined;
  };
  return (
    <TaskButton
      icon="export"
      title={text.export}
      work={exportBackup}
      describe={() => text.exportFailed}
      testID="backup-export"
    />
  );
}

export function CsvButton(): ReactElement {
  const copy = useCopy();
  const text = copy.backup;
  const saveFile = useSaveFile();

  const exportCsv = async () => {
    const { archive, unreadable } = await useAppStore
      .getState()
      .store.exportAll();
    await saveFile("records", writeCsv(archive, copy));
    return unreadable.length > 0
      ? text.leftOut(periodNames(unreadable, copy.dates))
      : undefined;
  };
  return (
    <TaskButton
      icon="table"
      title={copy.csv.export}
      work={exportCsv}
      describe={() => text.exportFailed}
      testID="csv-export"
    />
  );
}

export function SaveRawDataButton(): ReactElement {
  const copy = useCopy();
  const saveFile = useSaveFile();
  const save = async () => {
    const dump = await useAppStore.getState().store.dump();

    await saveFile("unreadable", JSON.stringify(dump, null, 2));
  };
  return (
    <TaskButton
      icon="export"
      title={copy.recovery.salvage}
      work={save}
      describe={() => copy.backup.exportFailed}
      testID="recovery-salvage"
    />
  );
}
