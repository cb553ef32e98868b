import { useEffect } from "react";
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

export const MOTION = { duration: 300, easing: Easing.out(Easing.exp) };

/** Starts at its target and eases to each new one, unless motion is reduced. */
export function useEased(target: number): SharedValue<number> {
  const value = useSharedValue(target);
  useEffect(() => {
    value.set(withTiming(target, MOTION));
  }, [value, target]);
  return value;
}
