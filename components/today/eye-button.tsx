import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { copy } from "@/constants/copy";
import { useBudget } from "@/hooks/use-budget";
import { toastFailure } from "@/hooks/use-submit";
import { actions } from "@/lib/store";

interface EyeButtonProps {
  color: string;
}

export function EyeButton({ color }: EyeButtonProps): ReactElement {
  const { amountsHidden } = useBudget().budget.settings;
  const toggle = () => {
    // A toast may still be showing an amount.
    actions.showToast(undefined);
    actions
      .setPreferences({ amountsHidden: !amountsHidden })
      .catch(toastFailure);
  };
  return (
    <IconButton
      icon={amountsHidden ? "eye-off" : "eye"}
      label={amountsHidden ? copy.today.show : copy.today.hide}
      color={color}
      onPress={toggle}
      testID="toggle-amounts"
    />
  );
}
