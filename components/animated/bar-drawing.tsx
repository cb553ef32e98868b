import {
  Canvas,
  DashPathEffect,
  Line,
  Rect,
  RoundedRect,
} from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { useDerivedValue } from "react-native-reanimated";

import { BAR_HEIGHT, type BarGeometry } from "@/components/charts/bar-geometry";
import { palette } from "@/constants/theme";
import { useEased } from "@/hooks/use-eased";

const THICKNESS = 8;
const TOP = (BAR_HEIGHT - THICKNESS) / 2;
const TICK = 2;

interface BarDrawingProps extends BarGeometry {
  width: number;
}

export function BarDrawing({ width, ...bar }: BarDrawingProps): ReactElement {
  const track = useEased(bar.limitAt * width);
  // The smallest expense still shows as a dot.
  const fill = useEased(
    bar.spentAt > 0 ? Math.max(THICKNESS, bar.spentAt * width) : 0
  );
  const notch = useDerivedValue(() => track.get() - TICK / 2);
  const pill = { x: 0, y: TOP, height: THICKNESS, r: THICKNESS / 2 };
  const [limitX, allottedX] = [bar.limitAt * width, bar.allottedAt * width];
  const movedY =
    bar.limitAt > bar.allottedAt ? BAR_HEIGHT - TICK / 2 : BAR_HEIGHT / 2;

  return (
    <Canvas style={{ width, height: BAR_HEIGHT }} colorSpace="srgb">
      <RoundedRect {...pill} width={track} color={palette.track} />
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
          height={BAR_HEIGHT - 2}
          r={1}
          color={palette.text}
        />
      )}
    </Canvas>
  );
}
