import type { ReactElement } from "react";

import {
  DeleteAllButton,
  MakeRoomButton,
} from "@/components/data/delete-buttons";
import { CsvButton, ExportButton } from "@/components/data/export-buttons";
import { ImportButton } from "@/components/data/import-buttons";
import { LanguageCard } from "@/components/settings/language-card";
import { PlanCard } from "@/components/settings/plan-card";
import { ReminderCard } from "@/components/settings/reminder-card";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { CardStack } from "@/components/ui/card-stack";
import { Screen } from "@/components/ui/screen";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";

export function AppSettingsScreen(): ReactElement {
  const copy = useCopy();
  const text = copy.settings;
  return (
    <Screen>
      <CardStack>
        <PlanCard />
        <ReminderCard />
        <LanguageCard />
        <TitledCard icon="content-save" title={copy.backup.title}>
          <AppText color={palette.muted}>{copy.backup.about}</AppText>
          <ExportButton />
          <ImportButton />
          <CsvButton />
          <MakeRoomButton />
        </TitledCard>
        <TitledCard icon="shield-lock" title={text.privacy}>
          <AppText color={palette.muted}>{text.privacyBody}</AppText>
          <DeleteAllButton title={text.deleteAll} />
        </TitledCard>
      </CardStack>
    </Screen>
  );
}
