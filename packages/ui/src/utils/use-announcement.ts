import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Neither phone treats a Text as a live region, so its screen reader is told. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
