import type { Ref } from "react";
import type { Text, TextProps } from "react-native";

export type FitProps = TextProps & { ref?: Ref<Text> };

/** Props that make a text smaller where it would not fit on its line. */
export const useShrinkToFit = (_text: string): FitProps => ({
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
});
