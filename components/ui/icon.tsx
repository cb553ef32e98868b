import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import { palette, type IconName } from "@/constants/theme";

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/**
 * Decorative: the text or label beside it carries the meaning. It has its size
 * before the font has loaded, so nothing moves when that does.
 */
export function Icon({
  name,
  color = palette.green,
  size = 24,
}: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        { color, fontSize: size, lineHeight: size, width: size, height: size },
      ]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {
    fontFamily: "material-community",
    flexShrink: 0,
    userSelect: "none",
  },
});
