import {
  Canvas,
  DashPathEffect,
  Line,
  Rect,
  RoundedRect,
} from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";

import { palette } from "@/constants/theme";
import { useEased } from "@/hooks/use-eased";
import { useMeasuredWidth } from "@/hooks/use-measured-width";

import { barGeometry, type BarFigures, type BarGeometry } from "./bar-geometry";

const HEIGHT = 16;
const THICKNESS = 8;
const TOP = (HEIGHT - THICKNESS) / 2;
const TICK = 2;
const TRACK_COLOR = "#FFFFFF2E";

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
      {width > 0 && <BarDrawing width={width} {...barGeometry(figures)} />}
    </View>
  );
}

interface BarDrawingProps extends BarGeometry {
  width: number;
}

function BarDrawing({ width, ...bar }: BarDrawingProps): ReactElement {
  const track = useEased(bar.limitAt * width);
  // The smallest expense still shows as a dot.
  const fill = useEased(
    bar.spentAt > 0 ? Math.max(THICKNESS, bar.spentAt * width) : 0
  );
  const notch = useDerivedValue(() => track.get() - TICK / 2);
  const pill = { x: 0, y: TOP, height: THICKNESS, r: THICKNESS / 2 };
  const [limitX, allottedX] = [bar.limitAt * width, bar.allottedAt * width];
  const movedY = bar.limitAt > bar.allottedAt ? HEIGHT - TICK / 2 : HEIGHT / 2;

  return (
    <Canvas style={{ width, height: HEIGHT }} colorSpace="srgb">
      <RoundedRect {...pill} width={track} color={TRACK_COLOR} />
      {limitX !== allottedX && (
        // Moved in: underlined. Moved out: dashed, where the track was.
        <Line
          p1={{ x: limitX, y: movedY }}
          p2={{ x: allottedX, y: movedY }}
          color={palette.blue}
          strokeWidth={TICK}
        >
          {allottedX > limitX && <DashPathEffect intervals={[3, 3]} />}
        </Line>
      )}
      <RoundedRect {...pill} width={fill} color={bar.color} />
      {bar.isOver && bar.limitAt > 0 && (
        <Rect
          x={notch}
          y={TOP}
          width={TICK}
          height={THICKNESS}
          color={palette.background}
        />
      )}
      {bar.paceAt !== undefined && !bar.isOver && (
        <RoundedRect
          x={Math.min(width - TICK, bar.paceAt * width)}
          y={1}
          width={TICK}
          height={HEIGHT - 2}
          r={1}
          color={palette.text}
        />
      )}
    </Canvas>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT, pointerEvents: "none" },
});
