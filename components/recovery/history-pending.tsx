import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native-paper";

import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { useCopy } from "@/hooks/use-copy";
import { actions } from "@/lib/store";

interface HistoryPendingProps {
  failure: unknown;
}

/** Stands in for figures whose closed periods are being read, or cannot be. */
export function HistoryPending({ failure }: HistoryPendingProps): ReactElement {
  const copy = useCopy();
  if (failure === undefined)
    return <ActivityIndicator aria-label={copy.loading} />;
  return (
    <>
      <ErrorNotice text={copy.recovery.historyUnreadable} />
      <Button
        look="outlined"
        title={copy.recovery.open}
        onPress={() => actions.enterRecovery(failure)}
        testID="open-recovery"
      />
    </>
  );
}
