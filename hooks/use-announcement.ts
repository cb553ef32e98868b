import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Live regions do not speak on phones, so a message is read out as it appears. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
