import { useState, type ReactElement } from "react";

import type { IconName } from "@/constants/theme";
import { useTask } from "@/hooks/use-task";

import { Button } from "./button";
import { ErrorNotice } from "./notice";

interface TaskButtonProps {
  title: string;
  icon: IconName;
  accent?: string;
  /** May resolve to something that the user must be told. */
  work(): Promise<string | void>;
  /** Where a failure is not that of a save. */
  describe?: (error: unknown) => string;
  testID: string;
}

/** A button that shows beneath it how its work went. */
export function TaskButton({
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
