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
import { Notice } from "@/components/ui/notice";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import type { Fault } from "@/lib/storage/storage-errors";
import { actions } from "@/lib/store";

interface RecoveryScreenProps {
  fault: Fault;
}

export function RecoveryScreen({ fault }: RecoveryScreenProps): ReactElement {
  const copy = useCopy();
  const text = copy.recovery;
  const [hasRetried, setRetried] = useState(false);
  const retry = async () => {
    setRetried(false);
    await actions.launch();
    setRetried(true);
  };
  return (
    <ScreenFrame title={text.title}>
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
        {hasRetried && <Notice tone="error" text={text.stillUnreadable} />}
        <ImportButton />
        <ExportButton
          title={text.salvage}
          write={actions.exportSalvage}
          testID="recovery-salvage"
        />
        <DeleteAllButton title={text.reset} />
      </CardStack>
    </ScreenFrame>
  );
}
