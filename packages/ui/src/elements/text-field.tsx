import {
  type ReactNode,
  type Ref,
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import type { TextInput } from "react-native";
import { writeText } from "../utils/write-text";
import { useRevealGroup } from "./field-group";
import { TextBox, type TextBoxOptions } from "./text-box";

export type Focusable = { focus: () => void };

export type TextFieldProps = TextBoxOptions & {
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  onFocus?: () => void;
  ref?: Ref<Focusable>;
};

/**
 * The native input owns its text, because echoing each keystroke back breaks Japanese composition
 * on iOS. Only a `value` that the user did not type is put into it, by
 * mounting it afresh where it cannot be written to.
 */
export function TextField({
  value,
  onChangeText,
  autoFocus,
  onFocus,
  ref,
  ...options
}: TextFieldProps): ReactNode {
  const revealGroup = useRevealGroup();
  const input = useRef<TextInput>(null);
  const shown = useRef(value);
  const [seed, setSeed] = useState({ key: 0, text: value, autoFocus });

  const reveal = useCallback(
    () => revealGroup(() => input.current?.isFocused() ?? false),
    [revealGroup],
  );
  useImperativeHandle(ref, () => ({
    focus: () => {
      input.current?.focus();
      // It may have had the focus all along, out of sight.
      reveal();
    },
  }));
  useLayoutEffect(() => {
    if (value === shown.current) return;
    shown.current = value;
    if (!input.current || writeText(input.current, value)) return;
    const hasFocus = input.current.isFocused();
    setSeed(({ key }) => ({ key: key + 1, text: value, autoFocus: hasFocus }));
  }, [value]);

  const noteTyping = useCallback(
    (text: string) => {
      shown.current = text;
      onChangeText(text);
    },
    [onChangeText],
  );
  const noteFocus = useCallback(() => {
    onFocus?.();
    reveal();
  }, [onFocus, reveal]);

  return (
    <TextBox
      {...options}
      ref={input}
      seed={seed}
      selectTextOnFocus={options.numeric && value !== ""}
      onChangeText={noteTyping}
      onFocus={noteFocus}
    />
  );
}
