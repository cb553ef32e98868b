import { useLayoutEffect, useRef } from "react";
import type { Text } from "react-native";

import type { FitProps } from "./use-shrink-to-fit";

function shrink(element: HTMLElement): void {
  Object.assign(element.style, { zoom: "", whiteSpace: "nowrap" });
  const { clientWidth, scrollWidth } = element;
  element.style.whiteSpace = "";
  if (scrollWidth > clientWidth) {
    element.style.zoom = String((clientWidth - 2) / scrollWidth);
  }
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
