import type { ReactElement } from "react";

import { ImportButton } from "@/components/settings/data-buttons";
import { SetupSteps } from "@/components/setup/setup-steps";
import { TitledCard } from "@/components/ui/card";
import { AppText } from "@/components/ui/app-text";
import { copy } from "@/constants/copy";
import { palette } from "@/constants/theme";
import { useSetupForm } from "@/hooks/use-setup-form";
import { useAppStore } from "@/lib/store";

const text = copy.setup;

export function OnboardingScreen(): ReactElement {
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
