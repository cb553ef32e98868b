import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { palette, tint } from "@/constants/theme";
import { useEased } from "@/hooks/use-eased";
import type { WeekDay } from "@/lib/engine/limits/today";

interface DayGaugeProps {
  plan: WeekDay["plan"];
  /** The amount that fills the gauge; more is cut off. */
  scale: number;
  isAhead: boolean;
  isUpright: boolean;
}

/** A day's limit as an outline, its spending as the fill, and what was cut. */
export function DayGauge({
  plan,
  scale,
  isAhead,
  isUpright,
}: DayGaugeProps): ReactElement {
  const { limit = 0, spent = 0, cut = 0, isOver = false } = plan ?? {};
  const layer = (amount: number) => ({
    part: Math.min(1, amount / scale),
    isUpright,
  });
  return (
    <View style={isUpright ? styles.upright : styles.lying}>
      {isAhead && <Layer {...layer(cut > 0 ? limit + cut : 0)} look="cut" />}
      <Layer {...layer(spent)} look={isOver ? "over" : "spent"} />
      <Layer {...layer(limit)} look={isAhead ? "projected" : "limit"} />
    </View>
  );
}

interface LayerProps {
  part: number;
  isUpright: boolean;
  look: "cut" | "over" | "spent" | "projected" | "limit";
}

function Layer({ part, isUpright, look }: LayerProps): ReactElement {
  const eased = useEased(part);
  const size = useAnimatedStyle(() => {
    const length = `${eased.get() * 100}%` as const;
    return {
      height: isUpright ? length : "100%",
      width: isUpright ? "100%" : length,
      opacity: eased.get() > 0 ? 1 : 0,
    };
  });
  return <Animated.View style={[styles.layer, styles[look], size]} />;
}

const styles = StyleSheet.create({
  upright: { width: 22, height: 72 },
  lying: { flexGrow: 1, minWidth: 56, height: 14 },
  layer: { position: "absolute", left: 0, bottom: 0, borderRadius: 5 },
  cut: {
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: palette.red,
    backgroundColor: tint(palette.red),
  },
  over: { backgroundColor: palette.red },
  spent: { backgroundColor: palette.green },
  projected: {
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
  limit: { borderWidth: 1.5, borderColor: palette.text },
});
