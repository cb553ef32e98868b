import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import { palette, type IconName } from "@/constants/theme";

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({
  name,
  color = palette.green,
  size = 24,
}: IconProps): ReactElement {
  return (
    <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />
  );
}
