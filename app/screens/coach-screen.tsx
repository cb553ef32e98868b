import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { SetupSteps } from "@/components/setup/setup-steps";
import { useBudget } from "@/hooks/use-budget";
import { useSetupForm } from "@/hooks/use-setup-form";

export function CoachScreen({
  navigation,
}: ScreenProps<"Coach">): ReactElement {
  const { budget, today } = useBudget();
  const setup = useSetupForm(today, budget);
  return (
    <SetupSteps
      setup={setup}
      today={today}
      startedOn={budget.open.period.startDate}
      onLeave={navigation.goBack}
    />
  );
}
