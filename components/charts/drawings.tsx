import {
  Canvas,
  Circle,
  DashPathEffect,
  Line,
  Path,
  Points,
  RoundedRect,
} from "@shopify/react-native-skia";
import { type ReactElement, useEffect } from "react";
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import type { ColorRole } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";
import { totalOf } from "@/lib/engine/basics/money";
import type { BalanceFlow } from "@/lib/engine/summaries/balance-flow";

import { BAR, type BarGeometry } from "./bar-geometry";

// All that needs Skia, which comes after the first figure, or not at all.

/** Long enough for a canvas to have been painted. */
const PAINT_MS = 250;

interface BarDrawingProps extends BarGeometry {
  width: number;
  onDrawn(): void;
}

export function BarDrawing({
  width,
  spentAt,
  color,
  onDrawn,
}: BarDrawingProps): ReactElement {
  const colors = useColors();
  const { thickness } = BAR;
  useEffect(() => {
    const timer = setTimeout(onDrawn, PAINT_MS);
    return () => clearTimeout(timer);
  }, [onDrawn]);
  // The smallest expense still shows as a dot.
  const fill = useEased(spentAt > 0 ? Math.max(thickness, spentAt * width) : 0);
  return (
    <Canvas style={{ width, height: thickness }} colorSpace="srgb">
      <RoundedRect
        x={0}
        y={0}
        height={thickness}
        r={thickness / 2}
        width={fill}
        color={colors[color]}
      />
    </Canvas>
  );
}

const MOTION = { duration: 300, easing: Easing.out(Easing.exp) };

/** Starts at its target and eases to each new one, unless motion is reduced. */
function useEased(target: number): SharedValue<number> {
  const value = useSharedValue(target);
  useEffect(() => {
    value.set(withTiming(target, MOTION));
  }, [value, target]);
  return value;
}

const MARGIN = 8;
const GRID = [0, 0.5, 1];
interface BalanceDrawingProps {
  flow: BalanceFlow;
  width: number;
  height: number;
}

export function BalanceDrawing({
  flow,
  width,
  height,
}: BalanceDrawingProps): ReactElement {
  const colors = useColors();
  const stroke = {
    mode: "polygon",
    color: colors.secondary,
    strokeWidth: 2.5,
  } as const;
  const { points, todayIndex, lowest, highest } = flow;
  const yAtPart = (part: number) => MARGIN + part * (height - 2 * MARGIN);
  const yOf = (balance: number) =>
    yAtPart((highest - balance) / (highest - lowest || 1));
  const plotted = points.map(({ balance }, index) => ({
    x: MARGIN + (index / (points.length - 1)) * (width - 2 * MARGIN),
    y: yOf(balance),
  }));
  const today = plotted[todayIndex];
  const across = (y: number) => ({ p1: { x: 0, y }, p2: { x: width, y } });

  return (
    <Canvas style={{ width, height }} colorSpace="srgb">
      {GRID.map((part) => (
        <Line
          key={part}
          {...across(yAtPart(part))}
          color={colors.outlineVariant}
          strokeWidth={1}
        />
      ))}
      <Line
        {...across(yOf(flow.goal))}
        color={colors.primary}
        strokeWidth={2}
      />
      {today && (
        <Line
          p1={{ x: today.x, y: 0 }}
          p2={{ x: today.x, y: height }}
          color={colors.track}
          strokeWidth={1}
        />
      )}
      <Points
        {...stroke}
        strokeCap="round"
        points={plotted.slice(0, todayIndex + 1)}
      />
      <Points {...stroke} points={plotted.slice(todayIndex)}>
        <DashPathEffect intervals={[4, 4]} />
      </Points>
      {today && <Circle c={today} r={5} color={colors.onSurface} />}
    </Canvas>
  );
}

/** As parts of the whole ring. */
const [GAP, RING] = [0.008, 0.17];

interface DonutDrawingProps {
  slices: { amount: number; color: ColorRole }[];
  size: number;
}

export function DonutDrawing({
  slices,
  size,
}: DonutDrawingProps): ReactElement {
  const colors = useColors();
  const [middle, reach] = [size / 2, (size * (1 - RING)) / 2];
  const ring = `M ${middle} ${middle - reach} a ${reach} ${reach} 0 0 1 0 ${2 * reach} a ${reach} ${reach} 0 0 1 0 ${-2 * reach}`;
  const placeOf = (index: number) =>
    totalOf(slices.slice(0, index)) / totalOf(slices);
  const gap = slices.length > 1 ? GAP : 0;
  return (
    <Canvas style={{ width: size, height: size }} colorSpace="srgb">
      {slices.map(({ color }, index) => (
        <Path
          key={color}
          path={ring}
          style="stroke"
          strokeWidth={size * RING}
          start={placeOf(index)}
          end={Math.max(placeOf(index) + gap / 2, placeOf(index + 1) - gap)}
          color={colors[color]}
        />
      ))}
    </Canvas>
  );
}
