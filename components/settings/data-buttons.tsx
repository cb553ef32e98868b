import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useImport } from "@/hooks/use-import";
import { useTask } from "@/hooks/use-task";
import { actions } from "@/lib/store";

// The ways to take all data out, put it in, or erase it. Settings, setup and
// recovery share them, and each shows its own failure beneath it.

export function ImportButton(): ReactElement {
  const copy = useCopy();
  const { start, isBusy, error } = useImport();
  return (
    <>
      <Button
        look="outlined"
        icon="import"
        title={copy.backup.import}
        isBusy={isBusy}
        onPress={start}
        testID="backup-import"
      />
      <ErrorNotice text={error} testID="backup-error" />
    </>
  );
}

interface ExportButtonProps {
  title: string;
  write(): Promise<void>;
  testID: string;
}

export function ExportButton({
  write,
  ...button
}: ExportButtonProps): ReactElement {
  const copy = useCopy();
  const { run, isBusy, error } = useTask(() => copy.backup.exportFailed);
  return (
    <>
      <Button
        {...button}
        look="outlined"
        icon="export"
        isBusy={isBusy}
        onPress={() => run(write)}
      />
      <ErrorNotice text={error} />
    </>
  );
}

interface DeleteAllButtonProps {
  title: string;
}

export function DeleteAllButton({ title }: DeleteAllButtonProps): ReactElement {
  const copy = useCopy();
  const { run, error } = useTask();
  const deleteAll = async () => {
    if (await actions.confirm(copy.settings.deleteQuestion))
      await actions.deleteAll();
  };
  return (
    <>
      <Button
        look="outlined"
        accent={palette.red}
        icon="delete-forever"
        title={title}
        onPress={() => run(deleteAll)}
        testID="delete-all"
      />
      <ErrorNotice text={error} />
    </>
  );
}
