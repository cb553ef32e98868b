import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Bar } from "@/components/animated";
import { useMeasuredWidth } from "@/hooks/use-measured-width";

import { BAR_HEIGHT, barGeometry, type BarFigures } from "./bar-geometry";

interface LimitBarProps extends BarFigures {
  /** The same facts in words. Left out inside a control that says them. */
  label?: string;
  testID?: string;
}

/** Spending against a limit, with any overrun, transfers and the pace. */
export function LimitBar({
  label,
  testID,
  ...figures
}: LimitBarProps): ReactElement {
  const [width, onLayout] = useMeasuredWidth();
  return (
    <View
      onLayout={onLayout}
      style={styles.bar}
      testID={testID}
      {...(label && { accessible: true, role: "img", "aria-label": label })}
    >
      {width > 0 && <Bar width={width} {...barGeometry(figures)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, pointerEvents: "none" },
});
