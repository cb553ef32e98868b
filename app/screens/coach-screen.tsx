import type { ReactElement } from "react";

import { SetupSteps } from "@/components/setup/setup-steps";
import { useBudget } from "@/hooks/use-budget";
import { useSetupForm } from "@/hooks/use-setup-form";

export function CoachScreen(): ReactElement {
  const { budget, today } = useBudget();
  const setup = useSetupForm(today, budget);
  return (
    <SetupSteps
      setup={setup}
      today={today}
      startedOn={budget.open.period.startDate}
    />
  );
}
