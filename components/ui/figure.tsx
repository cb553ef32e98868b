import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useShrinkToFit } from "@/hooks/use-shrink-to-fit";

import { AppText } from "./app-text";

interface FigureProps {
  children: string;
  color?: string;
  size?: number;
  testID?: string;
}

/** A large amount, made smaller where it would not fit on its line. */
export function Figure({ size = 22, ...text }: FigureProps): ReactElement {
  return (
    <AppText
      {...text}
      {...useShrinkToFit(text.children)}
      style={[
        styles.figure,
        { fontSize: size, lineHeight: Math.round(size * 1.25) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: "100%", fontWeight: "700", letterSpacing: -0.3 },
});
