import type { GestureResponderEvent } from "react-native";

/** Phones have no mouse event to cancel. */
export function focusWithoutCaret(_isIgnored: (event: GestureResponderEvent) => boolean): object {
  return {};
}

/** Phones return focus by themselves. */
export function rememberFocus(): (closeDialog: () => void) => void {
  return (closeDialog) => closeDialog();
}
