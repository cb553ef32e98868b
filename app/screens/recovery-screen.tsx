import type { ReactElement } from "react";

import { DeleteAllButton } from "@/components/data/delete-buttons";
import { SaveRawDataButton } from "@/components/data/export-buttons";
import {
  ImportButton,
  KeepReadableButton,
} from "@/components/data/import-buttons";
import { DamagedHistoryCard } from "@/components/recovery/damaged-history-card";
import { FaultCard } from "@/components/recovery/fault-card";
import { CardStack } from "@/components/ui/card-stack";
import { Screen } from "@/components/ui/screen";
import { useCopy } from "@/hooks/use-copy";
import { useAppStore } from "@/lib/store";

export function RecoveryScreen(): ReactElement {
  const text = useCopy().recovery;
  const fault = useAppStore((state) => state.fault);
  return (
    <Screen>
      <CardStack>
        {fault ? <FaultCard fault={fault} /> : <DamagedHistoryCard />}
        <KeepReadableButton />
        <ImportButton />
        <SaveRawDataButton />
        <DeleteAllButton title={text.reset} />
      </CardStack>
    </Screen>
  );
}
