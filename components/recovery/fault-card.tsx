import { useState, type ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/notice";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useTask } from "@/hooks/use-task";
import type { Fault } from "@/lib/storage/storage-errors";
import { actions } from "@/lib/store";

interface FaultCardProps {
  fault: Fault;
}

export function FaultCard({ fault }: FaultCardProps): ReactElement {
  const copy = useCopy();
  const text = copy.recovery;
  const { run, isBusy } = useTask();
  const [hasRetried, setRetried] = useState(false);
  const retry = async () => {
    await actions.refresh();
    setRetried(true);
  };
  return (
    <TitledCard
      icon="database-alert"
      title={text.heading}
      accent={palette.orange}
      testID="recovery"
    >
      <AppText>{text.faults[fault]}</AppText>
      <AppText color={palette.muted}>{text.untouched}</AppText>
      <Button
        icon="refresh"
        title={copy.retry}
        isBusy={isBusy}
        onPress={() => run(retry)}
        testID="recovery-retry"
      />
      {hasRetried && !isBusy && <ErrorNotice text={text.stillUnreadable} />}
    </TitledCard>
  );
}
