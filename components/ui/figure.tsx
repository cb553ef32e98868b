import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import { useCardWidth } from "@/hooks/use-width";

import { Label } from "./label";

/** A bold digit's width, as a part of the font size. */
const DIGIT_WIDTH = 0.6;

/** Phones shrink enlarged text to fit; a browser wraps it. Neither cuts it. */
export const SHRINK_TO_FIT = Platform.select({
  web: {},
  default: { numberOfLines: 1, adjustsFontSizeToFit: true },
});

interface FigureProps {
  children: string;
  color?: string;
  size?: number;
  testID?: string;
}

/** A large amount, made smaller where it would not fit across a card. */
export function Figure({
  children,
  size = 22,
  ...rest
}: FigureProps): ReactElement {
  const fits = useCardWidth() / (children.length * DIGIT_WIDTH);
  const fontSize = Math.min(size, Math.floor(fits));
  return (
    <Label
      {...SHRINK_TO_FIT}
      {...rest}
      style={[styles.figure, { fontSize, lineHeight: Math.round(size * 1.25) }]}
    >
      {children}
    </Label>
  );
}

const styles = StyleSheet.create({
  figure: { fontWeight: "700", letterSpacing: -0.3 },
});
