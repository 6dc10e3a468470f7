import { useLayoutEffect, useState } from "react";
import { Platform, type TextInputProps, useWindowDimensions } from "react-native";
import { useTheme } from "../theme/theme-scope";

/** A run of keystrokes: the text before it, the text now, and the look that both were drawn in. */
type Typing = { before: string; text: string; look: string };

type InputText = {
  textProps: Pick<TextInputProps, "value" | "defaultValue" | "selection">;
  /** The input shows what the user typed, and not what the app has put there since. */
  isTyping: boolean;
  noteTyped: (text: string) => void;
  endTyping: () => void;
};

/**
 * Keeps an input showing `value`, without ever mounting it again.
 *
 * Echoing keystrokes back to a phone's input breaks Japanese composition, so while the user types
 * it is handed nothing new. But a phone puts the text it was last handed back whenever its look
 * changes, so at all other times the input is controlled.
 *
 * With `selects`, text that the user has not just typed is selected, and typing replaces it.
 */
export function useInputText(value: string, selects: boolean): InputText {
  const look = `${useTheme().scheme} ${useWindowDimensions().fontScale}`;
  const [typing, setTyping] = useState<Typing>();
  if (typing && (typing.text !== value || typing.look !== look)) setTyping(undefined);

  // The selection is held for one render only, which leaves the caret free afterwards.
  const [selection, setSelection] = useState<TextInputProps["selection"]>();
  const isOffered = selects && !typing;
  useLayoutEffect(() => {
    if (isOffered && value !== "") setSelection({ start: 0, end: value.length });
  }, [isOffered, value]);
  useLayoutEffect(() => {
    if (selection) setSelection(undefined);
  }, [selection]);

  // A browser's input composes safely while controlled, and may not stop being so.
  const text = typing && Platform.OS !== "web" ? { defaultValue: typing.before } : { value };
  return {
    textProps: { ...text, selection },
    isTyping: typing !== undefined,
    noteTyped: (typed) => setTyping({ before: typing?.before ?? value, text: typed, look }),
    endTyping: () => setTyping(undefined),
  };
}
