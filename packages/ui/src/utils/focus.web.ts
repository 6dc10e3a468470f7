// Nothing here may wait for a timer or a frame: a busy browser handles the next key first.
import type { MouseEvent } from "react";
import { flushSync } from "react-dom";
import type { GestureResponderEvent } from "react-native";

/**
 * A browser places the caret after the focus event, which undoes a selection made in it.
 * `selectTextOnFocus` selects again on a timer, and so can select what has just been typed.
 */
export function focusWithoutCaret(isIgnored: (event: GestureResponderEvent) => boolean): object {
  return {
    onMouseDown: (event: GestureResponderEvent & MouseEvent<HTMLInputElement>): void => {
      if (isIgnored(event) || event.currentTarget === document.activeElement) return;
      event.preventDefault();
      event.currentTarget.focus();
    },
  };
}

/** Returns the way to close a dialog and give focus back to whatever opened it. */
export function rememberFocus(): (closeDialog: () => void) => void {
  const opener = document.activeElement as HTMLElement | null;
  return (closeDialog) => {
    // Nothing behind a dialog takes focus until it has gone.
    flushSync(closeDialog);
    // A list may have reused the opener for a row far away.
    opener?.focus({ preventScroll: true });
  };
}
