import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
import type { ReactElement, ReactNode, Ref } from "react";
import {
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from "react-native";
import type { MD3TypescaleKey } from "react-native-paper";

import { type ColorRole, type IconName, themes } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";

export interface AppTextProps extends TextProps {
  kind?: keyof typeof styles;
  color?: ColorRole;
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
  color = kind === "caption" ? "onSurfaceVariant" : "onSurface",
  style,
  children,
  ...rest
}: AppTextProps): ReactElement {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[styles[kind], { color: useColors()[color] }, style]}
      {...rest}
    >
      {keepWordsWhole(children)}
    </Text>
  );
}

const variant = (name: `${MD3TypescaleKey}`): TextStyle => ({
  ...themes.dark.fonts[name],
  flexShrink: 1,
  minWidth: 0,
  letterSpacing: 0.1,
  fontVariant: ["tabular-nums"],
});

interface IconProps {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/**
 * Decorative: the text or label beside it carries the meaning. It has its size
 * before the font has loaded, so nothing moves when that does.
 */
export function Icon({
  name,
  color = "primary",
  size = 24,
}: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        {
          color: useColors()[color],
          fontSize: size,
          lineHeight: size,
          width: size,
          height: size,
        },
      ]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  screen: { ...variant("titleLarge"), fontSize: 20, fontWeight: "600" },
  heading: variant("titleMedium"),
  body: variant("bodyMedium"),
  strong: variant("titleSmall"),
  caption: variant("bodySmall"),
  glyph: {
    fontFamily: "material-community",
    flexShrink: 0,
    userSelect: "none",
  },
});
