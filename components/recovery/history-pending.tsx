import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native-paper";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { ClosedLedgers } from "@/hooks/use-closed-ledgers";
import { useCopy } from "@/hooks/use-copy";
import { periodNames } from "@/lib/format/names";

interface HistoryPendingProps {
  closed: ClosedLedgers;
}

/** Says that closed periods are being read, or names those that cannot be. */
export function HistoryPending({
  closed: { isLoading, unreadable },
}: HistoryPendingProps): ReactElement | null {
  const copy = useCopy();
  const navigation = useNavigation();
  if (isLoading) return <ActivityIndicator aria-label={copy.loading} />;
  if (unreadable.length === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        text={copy.recovery.historyUnreadable(
          periodNames(unreadable, copy.dates)
        )}
        testID="history-unreadable"
      />
      <Button
        look="outlined"
        title={copy.recovery.open}
        onPress={() => navigation.navigate("Recovery")}
        testID="open-recovery"
      />
    </>
  );
}
