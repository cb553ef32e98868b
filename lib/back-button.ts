import { BackHandler } from "react-native";

/**
 * Gives the system's Back to `handler`, ahead of earlier ones and of the
 * navigator, until the returned function is called.
 */
export function interceptBack(handler: () => void): () => void {
  const listener = BackHandler.addEventListener("hardwareBackPress", () => {
    handler();
    return true;
  });
  return () => listener.remove();
}

/** On a phone, the navigator answers Back for its own screens. */
export const followBack =
  (_goBack: () => void): (() => void) =>
  () =>
    undefined;
