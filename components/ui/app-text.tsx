import type { ReactElement } from "react";
import { StyleSheet, type TextProps } from "react-native";
import { Text } from "react-native-paper";

import { palette } from "@/constants/theme";

const VARIANTS = {
  screen: "titleLarge",
  heading: "titleMedium",
  body: "bodyMedium",
  strong: "titleSmall",
  caption: "bodySmall",
} as const;

interface AppTextProps extends TextProps {
  kind?: keyof typeof VARIANTS;
  color?: string;
}

/** All of the app's text. Captions are muted unless given a colour. */
export function AppText({
  kind = "body",
  color = kind === "caption" ? palette.muted : palette.text,
  style,
  children,
  ...rest
}: AppTextProps): ReactElement {
  return (
    <Text
      variant={VARIANTS[kind]}
      style={[styles.text, { color }, style]}
      {...rest}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {
    flexShrink: 1,
    minWidth: 0,
    letterSpacing: 0.1,
    fontVariant: ["tabular-nums"],
  },
});
