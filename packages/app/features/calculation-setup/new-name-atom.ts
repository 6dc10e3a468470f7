import { atom, type PrimitiveAtom } from "jotai";

/** What stands in "Add someone new". Calculate looks at it, so that nobody is forgotten there. */
export const newNameAtom: PrimitiveAtom<string> = atom("");
