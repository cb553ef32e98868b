import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import type { Method, PerCategory } from "@/types";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const palette = {
  background: "#191414",
  surface: "#282828",
  raised: "#3E3E3E",
  card: "#252424",
  hairline: "#FFFFFF1A",
  outline: "#808080",
  track: "#FFFFFF2E",
  scrim: "#000000A6",
  text: "#FFFFFF",
  muted: "#B3B3B3",
  green: "#1DB954",
  blue: "#03ABF4",
  orange: "#FF6B3C",
  peach: "#FFA07A",
  violet: "#B388FF",
  red: "#FF8A80",
} as const;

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
  color: palette.text,
  fontSize: 16,
  outlineStyle: "solid",
  outlineWidth: 0,
} as const;

export const categoryLook: PerCategory<{ icon: IconName; color: string }> = {
  food: { icon: "silverware-fork-knife", color: palette.orange },
  living: { icon: "home", color: palette.blue },
  transport: { icon: "bus", color: palette.green },
  shopping: { icon: "shopping", color: palette.violet },
  culture: { icon: "ticket", color: palette.peach },
  other: { icon: "dots-horizontal-circle", color: palette.muted },
};

export const methodIcons: Record<Method, IconName> = {
  check: "credit-card-check-outline",
  credit: "credit-card-clock-outline",
  cash: "cash",
};
