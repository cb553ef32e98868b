import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { type Palette, themes } from "@/constants/theme";

export const useColors = (): Palette => useTheme<typeof themes.dark>().colors;

/** Styles that need colours: made once for each theme, and read through the hook that this returns. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesFor: (colors: Palette) => Styles
): () => Styles {
  const [dark, light] = [themes.dark, themes.light].map(({ colors }) =>
    StyleSheet.create(stylesFor(colors))
  ) as [Styles, Styles];
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
