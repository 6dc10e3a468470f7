import { useStore } from "jotai";
import { type ReactNode, useCallback } from "react";
import { shareTextOfAtom } from "./preview-atoms";

const STYLE = {
  containIntrinsicHeight: "auto 1lh",
  // Figures need neither, and are laid out faster without.
  fontKerning: "none",
  fontVariantLigatures: "none",
} as const;

const NEAR_SCREEN = { rootMargin: "100px", scrollMargin: "100px" };

// "auto" would do this, but only for what is more than a screen away.
const skipsOffScreen = new IntersectionObserver((entries) => {
  for (const { target, isIntersecting } of entries) {
    (target as HTMLElement).style.contentVisibility = isIntersecting ? "" : "hidden";
  }
}, NEAR_SCREEN);

/** A step changes every share. Each is written without a render, and laid out only near the screen. */
export function ShareCaption({ personId }: { personId: string }): ReactNode {
  const store = useStore();
  const follow = useCallback(
    (element: HTMLDivElement) => {
      const text = new Text();
      const write = (): void => {
        text.data = store.get(shareTextOfAtom)(personId);
      };
      write();
      element.replaceChildren(text);
      skipsOffScreen.observe(element);
      const unsubscribe = store.sub(shareTextOfAtom, write);
      return () => {
        unsubscribe();
        skipsOffScreen.unobserve(element);
      };
    },
    [store, personId],
  );
  return <div ref={follow} className="font-sans text-sm text-subtle tabular-nums" style={STYLE} />;
}
