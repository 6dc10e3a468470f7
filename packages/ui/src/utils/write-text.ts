import type { TextInput } from "react-native";

/** Puts text into a live input, and returns whether it could. A native one can only be cleared. */
export function writeText(input: TextInput, text: string): boolean {
  if (text === "") input.clear();
  return text === "";
}
