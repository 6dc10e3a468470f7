import type { KeyboardEvent } from "react";

/** React Native Web answers Space on buttons only, but people expect it of checkboxes too. */
export function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== " ") return;
      event.preventDefault();
      onPress();
    },
  };
}
