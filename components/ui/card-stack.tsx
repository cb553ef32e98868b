import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { ADD_BUTTON_CLEARANCE, space } from "@/constants/theme";

interface CardStackProps {
  hasAddButton?: boolean;
  children: ReactNode;
}

/** A screen's scrolling column of cards. */
export function CardStack({
  hasAddButton,
  children,
}: CardStackProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[styles.stack, hasAddButton && styles.clear]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stack: { padding: space.lg, gap: space.md },
  clear: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
