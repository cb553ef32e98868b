import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Donut } from "@/components/animated";
import { CATEGORIES } from "@/constants/categories";
import { categoryLook } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import type { PerCategory } from "@/types";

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
      <Donut slices={slices} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { pointerEvents: "none" },
});
