import type { ReactElement } from "react";

import { useCopy } from "@/hooks/use-copy";
import { useFailureToast } from "@/hooks/use-explain";
import { useAmountsHidden } from "@/hooks/use-money";
import { actions } from "@/lib/store";

import { IconButton } from "./icon-button";

interface EyeButtonProps {
  color?: string;
}

export function EyeButton({ color }: EyeButtonProps): ReactElement {
  const text = useCopy().today;
  const isHidden = useAmountsHidden();
  const toastFailure = useFailureToast();
  const toggle = () => {
    // A toast may still be showing an amount.
    actions.showToast(undefined);
    actions.setPreferences({ amountsHidden: !isHidden }).catch(toastFailure);
  };
  return (
    <IconButton
      icon={isHidden ? "eye-off" : "eye"}
      label={isHidden ? text.show : text.hide}
      color={color}
      onPress={toggle}
      testID="toggle-amounts"
    />
  );
}
