import { type Parsed, parseRatio, type RoundingUnit } from "@splitter/core";
import { type Atom, atom } from "jotai";
import type { Action } from "./stored/write-action";

/** Read once as it is typed, and not again at each change to someone else's. */
export type TypedRatio = { text: string; ratio: Parsed<number> };

export function toTypedRatio(text: string): TypedRatio {
  return { text, ratio: parseRatio(text) };
}

/** The choices on Calculation setup. They last while the app runs, so leaving loses none. */
export type SetupDraft = {
  dishIds: ReadonlySet<string>;
  /** People who share the cost whether or not they bought anything. */
  addedIds: ReadonlySet<string>;
  /** By participant id. */
  ratios: Readonly<Record<string, TypedRatio>>;
  roundingUnit?: RoundingUnit;
  newName: string;
  isSaved: boolean;
};

export const DEFAULT_RATIO: TypedRatio = toTypedRatio("1");

export const BLANK_DRAFT: SetupDraft = {
  dishIds: new Set(),
  addedIds: new Set(),
  ratios: {},
  newName: "",
  isSaved: false,
};

const stateAtom = atom(BLANK_DRAFT);

export const draftAtom: Atom<SetupDraft> = stateAtom;

export const editDraftAtom: Action<[(draft: SetupDraft) => Partial<SetupDraft>]> = atom(
  null,
  (_get, set, edit) => set(stateAtom, (draft) => ({ ...draft, isSaved: false, ...edit(draft) })),
);

/** The next party starts blank once the last one has been saved. */
export const beginSetupAtom: Action<[]> = atom(null, (get, set) => {
  if (get(stateAtom).isSaved) set(stateAtom, BLANK_DRAFT);
});

/** The part of a draft that lists exactly these people, at these ratios. */
export function peopleAt(
  ratios: ReadonlyMap<string, number>,
): Pick<SetupDraft, "addedIds" | "ratios"> {
  return {
    addedIds: new Set(ratios.keys()),
    ratios: Object.fromEntries([...ratios].map(([id, ratio]) => [id, toTypedRatio(String(ratio))])),
  };
}
