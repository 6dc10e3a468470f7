import { type Atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";

/** Bare text that follows an atom, which is far cheaper to change than the element around it. */
export function AtomText({ textAtom }: { textAtom: Atom<string> }): ReactNode {
  return useAtomValue(textAtom);
}
