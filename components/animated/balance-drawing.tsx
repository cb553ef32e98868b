import {
  Canvas,
  Circle,
  DashPathEffect,
  Line,
  Points,
} from "@shopify/react-native-skia";
import type { ReactElement } from "react";

import { palette, tintBorder } from "@/constants/theme";
import type { BalanceFlow } from "@/lib/engine/summaries/balance-flow";

const MARGIN = 8;
const GRID = [0, 0.5, 1];
const STROKE = {
  mode: "polygon",
  color: palette.blue,
  strokeWidth: 2.5,
} as const;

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
          color={palette.hairline}
          strokeWidth={1}
        />
      ))}
      <Line {...across(yOf(flow.goal))} color={palette.green} strokeWidth={2} />
      {today && (
        <Line
          p1={{ x: today.x, y: 0 }}
          p2={{ x: today.x, y: height }}
          color={tintBorder(palette.text)}
          strokeWidth={1}
        />
      )}
      <Points
        {...STROKE}
        strokeCap="round"
        points={plotted.slice(0, todayIndex + 1)}
      />
      <Points {...STROKE} points={plotted.slice(todayIndex)}>
        <DashPathEffect intervals={[4, 4]} />
      </Points>
      {today && <Circle c={today} r={5} color={palette.text} />}
    </Canvas>
  );
}
