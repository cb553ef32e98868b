import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Balance } from "@/components/animated";
import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/row";
import { space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import { useMeasuredWidth } from "@/hooks/use-measured-width";
import { useMoney } from "@/hooks/use-money";
import type { BalanceFlow } from "@/lib/engine/summaries/balance-flow";

const HEIGHT = 150;

interface BalanceLineProps {
  flow: BalanceFlow;
  label: string;
}

export function BalanceLine({ flow, label }: BalanceLineProps): ReactElement {
  const copy = useCopy();
  const money = useMoney();
  const [width, onLayout] = useMeasuredWidth();
  const { points, lowest, highest } = flow;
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
          {width > 0 && <Balance flow={flow} width={width} height={HEIGHT} />}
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
