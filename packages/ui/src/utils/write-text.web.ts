import type { TextInput } from "react-native";

export function writeText(input: TextInput, text: string): boolean {
  const element = input as unknown as HTMLInputElement;
  element.value = text;
  // As on a phone, typing then replaces what was offered.
  if (element === document.activeElement) element.select();
  return true;
}
