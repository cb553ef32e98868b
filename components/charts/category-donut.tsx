import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Pie, PolarChart } from "victory-native";

import { CATEGORIES } from "@/constants/categories";
import { categoryLook, palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import type { PerCategory } from "@/types";

const GAP = { angularStrokeWidth: 3, angularStrokeColor: palette.background };

interface CategoryDonutProps {
  amounts: PerCategory<number>;
  size: number;
}

export function CategoryDonut({
  amounts,
  size,
}: CategoryDonutProps): ReactElement {
  const copy = useCopy();
  const slices = CATEGORIES.filter((name) => amounts[name] > 0).map((name) => ({
    name,
    amount: amounts[name],
    color: categoryLook[name].color,
  }));
  const box = { width: size, height: size };
  return (
    <View
      accessible
      role="img"
      aria-label={copy.flow.donutLabel}
      style={[box, styles.donut]}
      testID="month-donut"
    >
      <PolarChart
        data={slices}
        labelKey="name"
        valueKey="amount"
        colorKey="color"
        explicitSize={box}
      >
        <Pie.Chart innerRadius="50%" startAngle={-90}>
          {() => (
            <>
              <Pie.Slice />
              {slices.length > 1 && (
                <Pie.SliceAngularInset angularInset={GAP} />
              )}
            </>
          )}
        </Pie.Chart>
      </PolarChart>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { pointerEvents: "none" },
});
