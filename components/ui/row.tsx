import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { space } from "@/constants/theme";

interface RowProps extends ViewProps {
  /** Puts the first child at one end and the last at the other. */
  spread?: boolean;
  /** Moves a child to the next line where it does not fit. */
  wraps?: boolean;
}

export function Row({ spread, wraps, style, ...rest }: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        spread && styles.spread,
        wraps && styles.wraps,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: space.sm,
    maxWidth: "100%",
  },
  spread: { justifyContent: "space-between" },
  wraps: { flexWrap: "wrap" },
});
