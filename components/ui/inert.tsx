import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export interface InertProps {
  isInert: boolean;
  children: ReactNode;
}

/** Keeps what lies under a screen, sheet or dialog from screen readers. */
export function Inert({ isInert, children }: InertProps): ReactElement {
  return (
    <View style={styles.fill} aria-hidden={isInert} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
