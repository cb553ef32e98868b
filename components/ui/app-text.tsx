import type { ReactElement, Ref } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";
import type { MD3TypescaleKey } from "react-native-paper";

import { paperTheme } from "@/constants/library-themes";
import { palette } from "@/constants/theme";

export interface AppTextProps extends TextProps {
  kind?: keyof typeof styles;
  color?: string;
  ref?: Ref<Text>;
}

/** All of the app's text. Captions are muted unless given a colour. */
export function AppText({
  kind = "body",
  color,
  style,
  ...rest
}: AppTextProps): ReactElement {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[styles[kind], color !== undefined && { color }, style]}
      {...rest}
    />
  );
}

const variant = (
  name: `${MD3TypescaleKey}`,
  color: string = palette.text
): TextStyle => ({
  ...paperTheme.fonts[name],
  color,
  flexShrink: 1,
  minWidth: 0,
  letterSpacing: 0.1,
  fontVariant: ["tabular-nums"],
});

const styles = StyleSheet.create({
  screen: { ...variant("titleLarge"), fontSize: 20, fontWeight: "600" },
  heading: variant("titleMedium"),
  body: variant("bodyMedium"),
  strong: variant("titleSmall"),
  caption: variant("bodySmall", palette.muted),
});
