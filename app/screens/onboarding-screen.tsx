import type { ReactElement } from "react";

import { ImportButton } from "@/components/data/import-buttons";
import { SetupSteps } from "@/components/setup/setup-steps";
import { AppText } from "@/components/ui/app-text";
import { TitledCard } from "@/components/ui/card";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useSetupForm } from "@/hooks/use-setup-form";
import { useAppStore } from "@/lib/store";

export function OnboardingScreen(): ReactElement {
  const text = useCopy().setup;
  const today = useAppStore((state) => state.clockDay);
  const setup = useSetupForm(today);
  return (
    <SetupSteps
      setup={setup}
      today={today}
      introduction={
        <TitledCard
          icon="shield-check"
          title={text.welcome}
          accent={palette.green}
        >
          <AppText color={palette.muted}>{text.welcomeBody}</AppText>
        </TitledCard>
      }
    >
      <ImportButton />
    </SetupSteps>
  );
}
