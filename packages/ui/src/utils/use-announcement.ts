import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** VoiceOver has no live regions, so it is told what Android and browsers notice by themselves. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
