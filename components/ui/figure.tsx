import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { useCardWidth } from "@/hooks/use-width";

import { AppText } from "./app-text";

/** A bold digit's width, as a part of the font size. */
const DIGIT_WIDTH = 0.6;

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
  const { fontScale } = useWindowDimensions();
  const fits = useCardWidth() / (children.length * DIGIT_WIDTH * fontScale);
  const fontSize = Math.min(size, Math.floor(fits));
  return (
    <AppText
      {...rest}
      style={[
        styles.figure,
        { fontSize, lineHeight: Math.round(fontSize * 1.25) },
      ]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: "100%", fontWeight: "700", letterSpacing: -0.3 },
});
