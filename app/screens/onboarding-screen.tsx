import type { ReactElement } from "react";

import { ImportButton } from "@/components/settings/data-buttons";
import { SetupSteps } from "@/components/setup/setup-steps";
import { TitledCard } from "@/components/ui/card";
import { Label } from "@/components/ui/label";
import { copy } from "@/constants/copy";
import { palette } from "@/constants/theme";
import { useSetupForm } from "@/hooks/use-setup-form";
import { usePaycheck } from "@/lib/store";

const text = copy.setup;

export function OnboardingScreen(): ReactElement {
  const today = usePaycheck((state) => state.clockDay);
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
          <Label color={palette.muted}>{text.welcomeBody}</Label>
        </TitledCard>
      }
    >
      <ImportButton />
    </SetupSteps>
  );
}
