import { type ReactElement, useState } from "react";

import {
  DeleteAllButton,
  ExportButton,
  ImportButton,
  KeepReadableButton,
} from "@/components/settings/data-buttons";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/notice";
import { CardStack, Screen } from "@/components/ui/screen";
import { useCopy } from "@/hooks/use-copy";
import { useClosedLedgers } from "@/hooks/use-history";
import { useTask } from "@/hooks/use-task";
import { periodNames } from "@/lib/format";
import { actions, useAppStore } from "@/lib/store";

/** For data that does not open, or that works but for some of its closed periods. */
export function RecoveryScreen(): ReactElement {
  const copy = useCopy();
  const text = copy.recovery;
  const fault = useAppStore((state) => state.fault);
  const history = useAppStore((state) => state.budget?.history);
  const { unreadable, isLoading } = useClosedLedgers((!fault && history) || []);
  const { run, isBusy } = useTask();
  const [hasRetried, setRetried] = useState(false);
  const retry = async () => {
    await (fault ? actions.refresh() : actions.loadClosed(unreadable, true));
    setRetried(true);
  };
  let state = isLoading ? copy.loading : text.allReadable;
  if (unreadable.length > 0)
    state = text.historyUnreadable(periodNames(unreadable, copy.dates));
  const isDamaged = fault !== undefined || unreadable.length > 0;

  return (
    <Screen>
      <CardStack>
        <TitledCard
          icon="database-alert"
          title={fault ? text.heading : text.stillWorks}
          accent="warning"
          testID="recovery"
        >
          <AppText>{fault ? text.faults[fault] : state}</AppText>
          <AppText color="onSurfaceVariant">{text.untouched}</AppText>
          <Button
            icon="refresh"
            title={copy.retry}
            isBusy={isBusy}
            onPress={() => run(retry)}
            testID="recovery-retry"
          />
          {hasRetried && isDamaged && !isBusy && (
            <ErrorNotice text={text.stillUnreadable} />
          )}
        </TitledCard>
        {fault !== "newerFormat" && <KeepReadableButton />}
        <ImportButton />
        <ExportButton kind="raw" />
        <DeleteAllButton title={text.reset} />
      </CardStack>
    </Screen>
  );
}
