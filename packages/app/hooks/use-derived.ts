import { atom, type Getter, useAtomValue } from "jotai";
import { selectAtom } from "jotai/utils";
import { useState } from "react";

/**
 * One small part of the state, which renders again only when it changes. The first `read` is kept
 * for the component's life, so it must not depend on a prop that changes.
 */
export function useDerived<Part>(read: (get: Getter) => Part): Part {
  const [partAtom] = useState(() =>
    selectAtom(
      atom(read),
      (part) => ({ part }),
      (a, b) => a.part === b.part || JSON.stringify(a) === JSON.stringify(b),
    ),
  );
  return useAtomValue(partAtom).part;
}
