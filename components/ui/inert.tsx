import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export interface InertProps {
  isInert: boolean;
  /** Takes its content's size, not all the room there is. */
  isInline?: boolean;
  children: ReactNode;
}

/** Keeps what lies under a screen, sheet or dialog from screen readers. */
export function Inert({
  isInert,
  isInline,
  children,
}: InertProps): ReactElement {
  return (
    <View
      style={!isInline && styles.fill}
      aria-hidden={isInert}
      collapsable={false}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
