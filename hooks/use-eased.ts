import { useEffect } from "react";
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { MOTION_MS } from "@/constants/theme";

/** Starts at its target and eases to each new one, unless motion is reduced. */
export function useEased(target: number): SharedValue<number> {
  const value = useSharedValue(target);
  useEffect(() => {
    value.set(withTiming(target, { duration: MOTION_MS }));
  }, [value, target]);
  return value;
}
