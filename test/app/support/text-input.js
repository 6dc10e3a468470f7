// A stand-in for a phone's text input. It holds its own text, selection and focus, by the rules in
// React Native's TextInput.js and BaseTextInputShadowNode.h.
import { createElement, useImperativeHandle, useLayoutEffect, useState } from "react";
import { StyleSheet } from "react-native";

export const keyboard = { focused: undefined };

function createInput() {
  const input = {
    text: "",
    focus() {
      if (keyboard.focused === input) return;
      const left = keyboard.focused;
      // RCTBackedTextInputDelegateAdapter.mm sends a pending change first, and both come later.
      if (left?.isComposing) setTimeout(left.endComposition, 0, left.text);
      else left?.props.onBlur();
      keyboard.focused = input;
      input.props.onFocus();
    },
    isFocused: () => keyboard.focused === input,
    endComposition(text) {
      input.isComposing = false;
      input.props.onChangeText(text);
      input.props.onBlur();
    },
    enter(text) {
      Object.assign(input, { text, selection: undefined });
      input.props.onChangeText(text);
    },
    press(key) {
      const { start, end } = input.selection ?? { start: Infinity, end: Infinity };
      input.enter(input.text.slice(0, start) + key + input.text.slice(end));
    },
  };
  return input;
}

export default function TextInput({ ref, ...props }) {
  const [input] = useState(createInput);
  input.props = props;
  useImperativeHandle(ref, () => input);

  useLayoutEffect(() => {
    // The text that React last gave is put back whenever it, or its colour, changes.
    const given = props.value ?? props.defaultValue ?? "";
    const drawn = `${StyleSheet.flatten(props.style).color} ${given}`;
    if (drawn !== input.drawn || props.value !== undefined) input.text = given;
    input.drawn = drawn;
    input.selection = props.selection ?? input.selection;
  });
  useLayoutEffect(() => {
    if (input.props.autoFocus) input.focus();
    return () => {
      if (keyboard.focused === input) keyboard.focused = undefined;
    };
  }, [input]);

  return createElement("TextInput", { ...props, getInput: () => input });
}
