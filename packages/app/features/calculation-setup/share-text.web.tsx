import { useStore } from "jotai";
import { type ReactNode, useLayoutEffect, useRef } from "react";
import { shareTextOfAtom } from "./preview-atoms";

// Figures need neither, and are laid out faster without.
const UNSHAPED = { fontKerning: "none", fontVariantLigatures: "none" } as const;

/** A step changes everyone's share, so each is written straight to the page, without a render. */
export function ShareText({ personId }: { personId: string }): ReactNode {
  const store = useStore();
  const span = useRef<HTMLSpanElement>(null);
  useLayoutEffect(() => {
    const text = new Text();
    const write = (): void => {
      text.data = store.get(shareTextOfAtom)(personId);
    };
    write();
    span.current?.replaceChildren(text);
    return store.sub(shareTextOfAtom, write);
  }, [store, personId]);
  return <span ref={span} style={UNSHAPED} />;
}
