import { useLayoutEffect, useRef } from "react";
import type { Text } from "react-native";

import type { FitProps } from "./use-shrink-to-fit";

/** A figure that fits is only read, so that all of them share one layout. */
function shrink(element: HTMLElement): void {
  element.style.zoom = "";
  const text = document.createRange();
  text.selectNodeContents(element);
  if (text.getClientRects().length <= 1) return;
  element.style.whiteSpace = "nowrap";
  const zoom = (element.clientWidth - 2) / element.scrollWidth;
  Object.assign(element.style, { zoom, whiteSpace: "" });
}

/** A browser has no `adjustsFontSizeToFit`, so the text is measured before it is painted. */
export function useShrinkToFit(text: string): FitProps {
  const ref = useRef<Text>(null);
  useLayoutEffect(() => {
    const frame = requestAnimationFrame(() =>
      shrink(ref.current as unknown as HTMLElement)
    );
    return () => cancelAnimationFrame(frame);
  }, [text]);
  return { ref };
}
