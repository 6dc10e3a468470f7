import { toast } from "@splitter/app/provider/toasts";
import { AccessibilityInfo, Platform } from "react-native";

let shownId: string | number | undefined;

export function hideToast(): void {
  if (shownId !== undefined) toast.dismiss(shownId);
  shownId = undefined;
}

/** Always a new toast: one that reuses the id of a toast on its way out leaves with it. */
function show(kind: "success" | "info" | "error", message: string, description?: string): void {
  hideToast();
  shownId = toast[kind](message, { description });
  // A toast is a live region, which only VoiceOver lacks.
  if (Platform.OS === "ios") {
    AccessibilityInfo.announceForAccessibility(
      description ? `${message}\n${description}` : message,
    );
  }
}

export function showSuccess(message: string): void {
  show("success", message);
}

export function showNote(message: string): void {
  show("info", message);
}

/** Tells the user what failed, and logs why. */
export function showFailure(message: string, cause: unknown, advice?: string): void {
  console.warn(message, cause);
  show("error", message, advice);
}
