import { useEffect, type ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { create } from "zustand";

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
const KEEPS_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() };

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
  shield: {
    position: "absolute",
    width: 2 * REACH,
    height: 2 * REACH,
    borderRadius: REACH,
  },
});
