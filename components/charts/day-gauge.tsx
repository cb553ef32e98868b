import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { palette } from "@/constants/theme";
import type { WeekDay } from "@/lib/engine/limits/today";
const HEIGHT = 56;

interface DayGaugeProps {
  plan: WeekDay["plan"];
  /** The amount that fills the gauge; more is cut off. */
  scale: number;
  isAhead: boolean;
  isPast: boolean;
}

/** A day's limit as an outline, its spending as the fill, and what was cut. */
export function DayGauge({
  plan,
  scale,
  isAhead,
  isPast,
}: DayGaugeProps): ReactElement {
  const { limit = 0, spent = 0, base = 0, isOver = false } = plan ?? {};
  const layer = (amount: number, look: ViewStyle) =>
    amount > 0 && (
      <View
        style={[
          styles.layer,
          look,
          { height: Math.min(1, amount / scale) * HEIGHT },
        ]}
      />
    );
  return (
    <View style={styles.gauge}>
      {!isPast && base > limit && layer(base, styles.cut)}
      {layer(spent, isOver ? styles.over : styles.spent)}
      {layer(limit, isAhead ? styles.projected : styles.limit)}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: 22, height: HEIGHT },
  layer: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    borderRadius: 5,
  },
  cut: { borderWidth: 1, borderStyle: "dashed", borderColor: palette.red },
  over: { backgroundColor: palette.red },
  spent: { backgroundColor: palette.green },
  projected: {
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
  limit: { borderWidth: 1.5, borderColor: palette.text },
});
