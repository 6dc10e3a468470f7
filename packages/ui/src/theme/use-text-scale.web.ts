/** React Native Web always reports 1. A browser's text size shows in its root font size. */
export function useTextScale(): number {
  return Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
}
