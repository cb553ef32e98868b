import { DarkTheme, type Theme } from "@react-navigation/native";
import { MD3DarkTheme, type MD3Theme } from "react-native-paper";

import { palette } from "./theme";

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: palette.green,
    onPrimary: palette.background,
    primaryContainer: palette.green,
    onPrimaryContainer: palette.background,
    secondary: palette.blue,
    onSecondary: palette.background,
    secondaryContainer: palette.raised,
    onSecondaryContainer: palette.text,
    tertiary: palette.orange,
    onTertiary: palette.background,
    error: palette.red,
    onError: palette.background,
    background: palette.background,
    onBackground: palette.text,
    surface: palette.surface,
    onSurface: palette.text,
    surfaceVariant: palette.raised,
    onSurfaceVariant: palette.muted,
    outline: palette.outline,
    outlineVariant: palette.hairline,
    backdrop: palette.scrim,
    elevation: {
      level0: "transparent",
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
      level4: palette.raised,
      level5: palette.raised,
    },
  },
};

const regular = paperTheme.fonts.bodyMedium.fontFamily;
const medium = paperTheme.fonts.titleMedium.fontFamily;

export const navigationTheme: Theme = {
  ...DarkTheme,
  fonts: {
    regular: { fontFamily: regular, fontWeight: "400" },
    medium: { fontFamily: medium, fontWeight: "500" },
    bold: { fontFamily: medium, fontWeight: "600" },
    heavy: { fontFamily: regular, fontWeight: "700" },
  },
  colors: {
    ...DarkTheme.colors,
    primary: palette.green,
    background: palette.background,
    card: palette.surface,
    text: palette.text,
    border: palette.surface,
  },
};
