import type { ReactElement, ReactNode, Ref } from "react";
import {
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from "react-native";
import type { MD3TypescaleKey } from "react-native-paper";

import { paperTheme } from "@/constants/library-themes";
import { palette } from "@/constants/theme";

export interface AppTextProps extends TextProps {
  kind?: keyof typeof styles;
  color?: string;
  ref?: Ref<Text>;
}

/** Android has no setting for it, so word joiners keep a Korean word on one line. */
const keepWordsWhole = (text: ReactNode): ReactNode =>
  Platform.OS === "android" && typeof text === "string"
    ? text.replace(/(\S)(?=[가-힣])/g, "$1\u2060")
    : text;

/** All of the app's text. Captions are muted unless given a colour. */
export function AppText({
  kind = "body",
  color,
  style,
  children,
  ...rest
}: AppTextProps): ReactElement {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[styles[kind], color !== undefined && { color }, style]}
      {...rest}
    >
      {keepWordsWhole(children)}
    </Text>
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
