import { useState, type ReactElement } from "react";

import {
  DeleteAllButton,
  ExportButton,
  ImportButton,
} from "@/components/settings/data-buttons";
import { ActionButton } from "@/components/ui/action-button";
import { TitledCard } from "@/components/ui/card";
import { CardStack } from "@/components/ui/card-stack";
import { Label } from "@/components/ui/label";
import { Notice } from "@/components/ui/notice";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { copy } from "@/constants/copy";
import { palette } from "@/constants/theme";
import type { Fault } from "@/lib/storage/storage-errors";
import { actions } from "@/lib/store";

const text = copy.recovery;

interface RecoveryScreenProps {
  fault: Fault;
}

export function RecoveryScreen({ fault }: RecoveryScreenProps): ReactElement {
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
          <Label>{text.faults[fault]}</Label>
          <Label color={palette.muted}>{text.untouched}</Label>
        </TitledCard>
        <ActionButton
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
