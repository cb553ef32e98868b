import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const isAndroid = Platform.OS === "android";
const [SHOWS, HIDES] = isAndroid
  ? (["keyboardDidShow", "keyboardDidHide"] as const)
  : (["keyboardWillShow", "keyboardWillHide"] as const);

/**
 * The keyboard's height as the system reports it, and how much of the screen it covers:
 * Android leaves its navigation bar out. Both are 0 in a browser, which shortens the page.
 */
export function useKeyboard(): { reported: number; covered: number } {
  const { bottom } = useSafeAreaInsets();
  // One that is open already sends no event.
  const [reported, setReported] = useState(
    () => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0
  );
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(SHOWS, (event) =>
        setReported(event.endCoordinates.height)
      ),
      Keyboard.addListener(HIDES, () => setReported(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return {
    reported,
    covered: reported > 0 && isAndroid ? reported + bottom : reported,
  };
}
