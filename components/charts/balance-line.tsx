import {
  Canvas,
  Circle,
  DashPathEffect,
  Line,
  Points,
} from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/row";
import { palette, space, tintBorder } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMeasuredWidth } from "@/hooks/use-measured-width";
import { useMoney } from "@/hooks/use-money";
import type { BalanceFlow } from "@/lib/engine/summaries/balance-flow";

const HEIGHT = 150;
const MARGIN = 8;
const GRID = [0, 0.5, 1];

interface BalanceLineProps {
  flow: BalanceFlow;
  label: string;
}

export function BalanceLine({ flow, label }: BalanceLineProps): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  const [width, onLayout] = useMeasuredWidth();
  const { points, todayIndex, lowest, highest } = flow;
  const yAtPart = (part: number) => MARGIN + part * (HEIGHT - 2 * MARGIN);
  const yOf = (balance: number) =>
    yAtPart((highest - balance) / (highest - lowest || 1));
  const plotted = points.map(({ balance }, index) => ({
    x: MARGIN + (index / (points.length - 1)) * (width - 2 * MARGIN),
    y: yOf(balance),
  }));
  const today = plotted[todayIndex];
  const across = (y: number) => ({ p1: { x: 0, y }, p2: { x: width, y } });
  const stroke = {
    mode: "polygon",
    color: palette.blue,
    strokeWidth: 2.5,
  } as const;
  const ends = [points[0], points.at(-1)].flatMap((point) => point ?? []);

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.amounts}>
        {[highest, flow.middle, lowest].map((amount, index) => (
          <AppText key={index} kind="caption" maxFontSizeMultiplier={1.4}>
            {money.short(amount)}
          </AppText>
        ))}
      </View>
      <View style={styles.plot}>
        <View onLayout={onLayout} style={styles.canvas} testID="balance-chart">
          {width > 0 && (
            <Canvas style={{ width, height: HEIGHT }} colorSpace="srgb">
              {GRID.map((part) => (
                <Line
                  key={part}
                  {...across(yAtPart(part))}
                  color={palette.hairline}
                  strokeWidth={1}
                />
              ))}
              <Line
                {...across(yOf(flow.goal))}
                color={palette.green}
                strokeWidth={2}
              />
              {today && (
                <Line
                  p1={{ x: today.x, y: 0 }}
                  p2={{ x: today.x, y: HEIGHT }}
                  color={tintBorder(palette.text)}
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
              {today && <Circle c={today} r={5} color={palette.text} />}
            </Canvas>
          )}
        </View>
        <Row spread>
          {ends.map(({ date }) => (
            <AppText key={date} kind="caption">
              {copy.dates.short(date)}
            </AppText>
          ))}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: space.sm },
  amounts: {
    height: HEIGHT,
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  plot: { flex: 1, gap: space.xs },
  canvas: { height: HEIGHT, pointerEvents: "none" },
});
