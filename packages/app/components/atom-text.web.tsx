import { type Atom, useStore } from "jotai";
import { type ReactNode, useLayoutEffect, useRef } from "react";

/** Writes straight to the page, so that many texts can change at once without a render. */
export function AtomText({ textAtom }: { textAtom: Atom<string> }): ReactNode {
  const store = useStore();
  const span = useRef<HTMLSpanElement>(null);
  useLayoutEffect(() => {
    const text = new Text(store.get(textAtom));
    span.current?.replaceChildren(text);
    return store.sub(textAtom, () => {
      text.data = store.get(textAtom);
    });
  }, [store, textAtom]);
  return <span ref={span} />;
}
