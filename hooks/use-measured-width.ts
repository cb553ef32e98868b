import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export function useMeasuredWidth(): [number, (e: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [
    width,
    // A hidden tab measures 0; its drawings keep their size for its return.
    ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width),
  ];
}
