import { useState, type ReactElement } from "react";

import {
  DeleteAllButton,
  ExportButton,
  ImportButton,
} from "@/components/settings/data-buttons";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { CardStack } from "@/components/ui/card-stack";
import { ErrorNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { actions, useAppStore } from "@/lib/store";

export function RecoveryScreen(): ReactElement {
  const fault = useAppStore((state) => state.fault) ?? "damaged";
  const copy = useCopy();
  const text = copy.recovery;
  const [hasRetried, setRetried] = useState(false);
  const retry = async () => {
    setRetried(false);
    await actions.launch();
    setRetried(true);
  };
  return (
    <Screen>
      <CardStack>
        <TitledCard
          icon="database-alert"
          title={text.heading}
          accent={palette.orange}
          testID="recovery"
        >
          <AppText>{text.faults[fault]}</AppText>
          <AppText color={palette.muted}>{text.untouched}</AppText>
        </TitledCard>
        <Button
          icon="refresh"
          title={copy.retry}
          onPress={() => void retry()}
          testID="recovery-retry"
        />
        {hasRetried && <ErrorNotice text={text.stillUnreadable} />}
        <ImportButton />
        <ExportButton
          title={text.salvage}
          write={actions.exportSalvage}
          testID="recovery-salvage"
        />
        <DeleteAllButton title={text.reset} />
      </CardStack>
    </Screen>
  );
}
