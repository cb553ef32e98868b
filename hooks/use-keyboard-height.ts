import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

const [SHOWS, HIDES] =
  Platform.OS === "ios"
    ? (["keyboardWillShow", "keyboardWillHide"] as const)
    : (["keyboardDidShow", "keyboardDidHide"] as const);

/** 0 while the keyboard is closed, and in a browser, which shortens the page. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(SHOWS, (event) =>
        setHeight(event.endCoordinates.height)
      ),
      Keyboard.addListener(HIDES, () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return height;
}
