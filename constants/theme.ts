import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { Theme } from "@react-navigation/native";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import type { Method, PerCategory } from "@/types";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Material's roles, and then the app's own. A category's colour is never one that warns. */
const DARK = {
  primary: "#1DB954",
  onPrimary: "#191414",
  secondary: "#03ABF4",
  error: "#FF8A80",
  background: "#191414",
  surface: "#282828",
  surfaceVariant: "#3E3E3E",
  onSurface: "#FFFFFF",
  onSurfaceVariant: "#B3B3B3",
  outline: "#808080",
  outlineVariant: "#FFFFFF1A",
  backdrop: "#000000A6",
  warning: "#FF9142",
  card: "#252424",
  track: "#FFFFFF2E",
  food: "#2DD4BF",
  living: "#5AB2FF",
  transport: "#D4E157",
  shopping: "#B388FF",
  culture: "#F9A8F0",
  other: "#B3B3B3",
};

const LIGHT: typeof DARK = {
  primary: "#07652E",
  onPrimary: "#FFFFFF",
  secondary: "#015A87",
  error: "#A8201A",
  background: "#F5F4F2",
  surface: "#FFFFFF",
  surfaceVariant: "#E8E6E3",
  onSurface: "#191414",
  onSurfaceVariant: "#55514F",
  outline: "#7A7674",
  outlineVariant: "#1914141A",
  backdrop: "#00000080",
  warning: "#B85C00",
  card: "#FFFFFF",
  track: "#19141422",
  food: "#0D8B7D",
  living: "#1F6FD6",
  transport: "#748200",
  shopping: "#7143D6",
  culture: "#B8339F",
  other: "#6B6765",
};

export type Palette = typeof DARK;
/** Components are given a role, and read its colour from the theme. */
export type ColorRole = keyof Palette;

export const tint = (accent: string): string => `${accent}26`;
export const tintBorder = (accent: string): string => `${accent}4D`;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 16, sheet: 24 } as const;

export const TOUCH_SIZE = 48;
/** The web build is centred at this width. */
export const MAX_APP_WIDTH = 480;

/** A text input inside a box of the app's own, which stands in for its outline. */
export const bareInput = {
  minWidth: 0,
  minHeight: TOUCH_SIZE,
  padding: 0,
  fontSize: 16,
  outlineStyle: "solid",
  outlineWidth: 0,
} as const;

export const categoryIcons: PerCategory<IconName> = {
  food: "silverware-fork-knife",
  living: "home",
  transport: "bus",
  shopping: "shopping",
  culture: "ticket",
  other: "dots-horizontal-circle",
};

export const methodIcons: Record<Method, IconName> = {
  check: "credit-card-check-outline",
  credit: "credit-card-clock-outline",
  cash: "cash",
};

function themeOf(
  base: MD3Theme,
  roles: Palette
): MD3Theme & { colors: Palette } {
  const { surface, surfaceVariant, onSurface, primary, onPrimary } = roles;
  return {
    ...base,
    colors: {
      ...base.colors,
      ...roles,
      onBackground: onSurface,
      secondaryContainer: primary,
      onSecondaryContainer: onPrimary,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surfaceVariant,
        level5: surfaceVariant,
      },
    },
  };
}

export const themes = {
  dark: themeOf(MD3DarkTheme, DARK),
  light: themeOf(MD3LightTheme, LIGHT),
};

export function navigationThemeOf({ dark, colors, fonts }: MD3Theme): Theme {
  const [regular, medium] = [
    fonts.bodyMedium.fontFamily,
    fonts.titleMedium.fontFamily,
  ];
  return {
    dark,
    fonts: {
      regular: { fontFamily: regular, fontWeight: "400" },
      medium: { fontFamily: medium, fontWeight: "500" },
      bold: { fontFamily: medium, fontWeight: "600" },
      heavy: { fontFamily: regular, fontWeight: "700" },
    },
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.surface,
      notification: colors.error,
    },
  };
}
