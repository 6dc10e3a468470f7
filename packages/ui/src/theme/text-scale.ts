import { type DimensionValue, type TextStyle, useWindowDimensions } from "react-native";

/** The user's text size, where 1 is the usual one. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** A length that grows with the user's text size. */
export function useTextLength(points: number): DimensionValue {
  return points * useTextScale();
}

/** A phone needs no style for this: it has `maxFontSizeMultiplier`. */
export function limitedSize(
  _usual: { fontSize: number; lineHeight: number },
  _maxScale: number,
): TextStyle {
  return {};
}
