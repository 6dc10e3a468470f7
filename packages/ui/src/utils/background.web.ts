export const OUT_OF_REACH: object = { inert: true };

/** Returns the way to give focus back to whatever opened a dialog. */
export function rememberFocus(): () => void {
  const opener = document.activeElement as HTMLElement | null;
  // A list may have reused the opener for a row far away.
  return () => void requestAnimationFrame(() => opener?.focus({ preventScroll: true }));
}
