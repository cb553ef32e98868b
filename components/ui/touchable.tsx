import { type ReactElement, type ReactNode, useEffect } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { create } from "zustand";

import { TOUCH_SIZE } from "@/constants/theme";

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

const DOUBLE_TAP_MS = 350;
const REACH = 28;

const useLastTap = create<{ at?: { x: number; y: number } }>(() => ({}));

/** Runs a press, and makes a second tap on the same spot do nothing. */
export const shielded =
  (onPress: () => void) =>
  (event?: GestureResponderEvent): void => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A key or a screen reader presses at no point.
    if (x && y) useLastTap.setState({ at: { x, y } });
    onPress();
  };

// Or the browser would take the focus from a field that has just been given it.
export const KEEPS_FOCUS = {
  onMouseDown: (event: Event) => event.preventDefault(),
};

/**
 * Covers the spot just tapped, for as long as a double tap takes, so that the
 * second tap never reaches what has appeared there. It lies over everything.
 */
export function TapShield(): ReactElement | null {
  const at = useLastTap((state) => state.at);
  useEffect(() => {
    if (!at) return undefined;
    const timer = setTimeout(
      () => useLastTap.setState({ at: undefined }),
      DOUBLE_TAP_MS
    );
    return () => clearTimeout(timer);
  }, [at]);

  if (!at) return null;
  return (
    <View
      {...KEEPS_FOCUS}
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.shield, { left: at.x - REACH, top: at.y - REACH }]}
      testID="tap-shield"
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
  shield: {
    position: "absolute",
    width: 2 * REACH,
    height: 2 * REACH,
    borderRadius: REACH,
  },
});
