import type { ReactElement } from "react";

import {
  DeleteAllButton,
  ExportButton,
  ImportButton,
} from "@/components/settings/data-buttons";
import { PlanCard } from "@/components/settings/plan-card";
import { ReminderCard } from "@/components/settings/reminder-card";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { CardStack } from "@/components/ui/card-stack";
import { Screen } from "@/components/ui/screen";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { actions } from "@/lib/store";

export function AppSettingsScreen(): ReactElement {
  const copy = useCopy();
  const text = copy.settings;
  return (
    <Screen>
      <CardStack>
        <PlanCard />
        <ReminderCard />
        <TitledCard icon="content-save" title={copy.backup.title}>
          <AppText color={palette.muted}>{copy.backup.about}</AppText>
          <ExportButton
            title={copy.backup.export}
            write={actions.exportBackup}
            testID="backup-export"
          />
          <ImportButton />
        </TitledCard>
        <TitledCard icon="shield-lock" title={text.privacy}>
          <AppText color={palette.muted}>{text.privacyBody}</AppText>
          <DeleteAllButton title={text.deleteAll} />
        </TitledCard>
      </CardStack>
    </Screen>
  );
}
