import { type TextStyle, useWindowDimensions } from "react-native";

/** The user's text size, where 1 is the usual one. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone needs no style for this: it has `maxFontSizeMultiplier`. */
export function limitedSize(
  _usual: { fontSize: number; lineHeight: number },
  _maxScale: number,
): TextStyle {
  return {};
}
