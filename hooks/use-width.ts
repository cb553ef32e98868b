import { useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";

import { MAX_APP_WIDTH, space } from "@/constants/theme";

/** The width inside a card, known without waiting for a layout pass. */
export function useCardWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, MAX_APP_WIDTH) - 4 * space.lg - 2;
}

export function useMeasuredWidth(): [number, (e: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [
    width,
    // A hidden tab measures 0; its drawings keep their size for its return.
    ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width),
  ];
}
