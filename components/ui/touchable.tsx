import type { ReactElement, ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { TOUCH_SIZE } from "@/constants/theme";

import { shielded } from "./tap-shield";

interface TouchableProps extends Omit<
  PressableProps,
  "style" | "children" | "onPress"
> {
  onPress(): void;
  /** Stays in place when pressed, so that quick taps all count. */
  repeats?: boolean;
  /** What a screen reader says. No control compiles without one. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({
  label,
  role = "button",
  repeats,
  onPress,
  style,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={repeats ? () => onPress() : shielded(onPress)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
