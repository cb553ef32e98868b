import { useEffect, useEffectEvent } from "react";

import { interceptBack } from "@/lib/back-button";

/** Takes over the phone's or the browser's Back, and Escape, while given. */
export function useBack(onBack: (() => void) | undefined): void {
  const isActive = onBack !== undefined;
  const handle = useEffectEvent(() => onBack?.());
  useEffect(
    () => (isActive ? interceptBack(() => handle()) : undefined),
    [isActive]
  );
}
