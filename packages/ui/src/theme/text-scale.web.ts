/** React Native Web always reports 1. A browser's text size shows in its root font size. */
export function useTextScale(): number {
  return Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
}

export function useTextLength(points: number): string {
  return `${points / 16}rem`;
}

export function limitedSize(
  usual: { fontSize: number; lineHeight: number },
  maxScale: number,
): object {
  const limit = (pixels: number): string => `min(${pixels / 16}rem, ${pixels * maxScale}px)`;
  return { fontSize: limit(usual.fontSize), lineHeight: limit(usual.lineHeight) };
}
