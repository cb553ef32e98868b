import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { actions } from "@/lib/store";

import { useCopy } from "./use-copy";

/** Asks before unsaved input is left. Returns the way out after a save. */
export function useLeaveGuard(
  hasUnsavedInput: boolean
): (go?: () => void) => void {
  const copy = useCopy();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSaved.current || (await actions.confirm(copy.discard))) {
      navigation.dispatch(data.action);
    }
  });

  return (go) => {
    isSaved.current = true;
    if (go) go();
    else if (navigation.isFocused()) navigation.goBack();
  };
}
