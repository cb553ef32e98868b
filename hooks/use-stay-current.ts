import { useEffect } from "react";
import { AppState } from "react-native";

import { millisecondsToMidnight, readClock } from "@/lib/clock";
import { onOutsideChange } from "@/lib/storage/this-device";
import { actions, useAppStore } from "@/lib/store";

/** Catches a change of clock or time zone, which fires no event. */
const LONGEST_WAIT_MS = 15_000;

/** Where the clocks change at midnight, that midnight may already be past. */
const SHORTEST_WAIT_MS = 100;

/** Launches, then follows midnight, the foreground and other browser tabs. */
export function useStayCurrent(): void {
  useEffect(() => {
    // Unreadable data is tried again only when the user asks.
    const refresh = () => {
      if (!useAppStore.getState().fault) void actions.refresh();
    };
    let timer: ReturnType<typeof setTimeout>;
    const watchClock = () => {
      if (readClock().today !== useAppStore.getState().clockDay) refresh();
      const wait = Math.max(
        SHORTEST_WAIT_MS,
        Math.min(millisecondsToMidnight(), LONGEST_WAIT_MS)
      );
      timer = setTimeout(watchClock, wait);
    };

    void actions.refresh();
    watchClock();
    const stopListening = onOutsideChange(refresh);
    const foreground = AppState.addEventListener("change", (state) => {
      if (state === "active") refresh();
    });
    return () => {
      clearTimeout(timer);
      stopListening();
      foreground.remove();
    };
  }, []);
}
