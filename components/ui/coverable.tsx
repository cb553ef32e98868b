import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export interface CoverableProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Keeps what lies under a screen, sheet or dialog from screen readers. */
export function Coverable({
  isCovered,
  children,
}: CoverableProps): ReactElement {
  return (
    <View style={styles.fill} aria-hidden={isCovered} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
