import { type ReactElement, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/use-colors";
import { useDrawings } from "@/hooks/use-drawings";

import { BAR, type BarFigures, barGeometry } from "./bar-geometry";

interface LimitBarProps extends BarFigures {
  /** The same facts in words. Left out inside a control that says them. */
  label?: string;
  testID?: string;
}

/** Spending against a limit, with a tick at the pace. */
export function LimitBar({
  label,
  testID,
  ...figures
}: LimitBarProps): ReactElement {
  const colors = useColors();
  const { BarDrawing } = useDrawings();
  const [width, onLayout] = useMeasuredWidth();
  const [isDrawn, setDrawn] = useState(false);
  const bar = barGeometry(figures);
  return (
    <View
      style={styles.bar}
      testID={testID}
      {...(label && { accessible: true, role: "img", "aria-label": label })}
    >
      <View
        onLayout={onLayout}
        style={[styles.track, { backgroundColor: colors.track }]}
      >
        {/* The same length as a plain view, from the first frame until Skia has drawn it. */}
        {!isDrawn && bar.spentAt > 0 && (
          <View
            style={[
              styles.fill,
              {
                width: `${100 * bar.spentAt}%`,
                backgroundColor: colors[bar.color],
              },
            ]}
            testID="bar-fill"
          />
        )}
        {BarDrawing && width > 0 && (
          <BarDrawing {...bar} width={width} onDrawn={() => setDrawn(true)} />
        )}
      </View>
      {bar.paceAt !== undefined && (
        <View
          style={[
            styles.tick,
            { left: `${100 * bar.paceAt}%`, backgroundColor: colors.outline },
          ]}
        />
      )}
    </View>
  );
}

export function useMeasuredWidth(): [number, (e: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [
    width,
    // A hidden tab measures 0; its drawings keep their size for its return.
    ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width),
  ];
}

const styles = StyleSheet.create({
  bar: { height: BAR.height, justifyContent: "center", pointerEvents: "none" },
  track: { height: BAR.thickness, borderRadius: BAR.thickness / 2 },
  fill: {
    position: "absolute",
    height: BAR.thickness,
    minWidth: BAR.thickness,
    borderRadius: BAR.thickness / 2,
  },
  tick: {
    position: "absolute",
    width: BAR.tick,
    height: BAR.height,
    marginLeft: -BAR.tick,
  },
});
