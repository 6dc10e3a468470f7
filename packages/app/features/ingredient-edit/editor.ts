import { purchaseBookAtom } from "@splitter/app/atoms/ingredients";
import { ERROR_DELAY_MS } from "@splitter/app/forms/form-text-field";
import { useDerived } from "@splitter/app/hooks/use-derived";
import {
  nextForm,
  planSave,
  ROW_FIELDS,
  type RowEvent,
  type RowField,
  type RowForm,
  type SavePlan,
  textOf,
} from "@splitter/core";
import { type Atom, atom, type createStore, type PrimitiveAtom } from "jotai";
import { createContext, useContext } from "react";
import type { TextInput } from "react-native";

/** One open form: its state, which only core's rules change, and what the screen adds to it. */
export type Editor = {
  formAtom: Atom<RowForm>;
  /** The form as this row began. */
  openedAtom: Atom<RowForm>;
  planAtom: Atom<SavePlan>;
  /** The fields whose problem is on show. */
  faultyAtom: Atom<readonly RowField[]>;
  /** On from a keystroke in the name until another field takes over. */
  isSuggestingAtom: PrimitiveAtom<boolean>;
  /** The name of a dish that is being added, while its field is open. */
  newDishAtom: PrimitiveAtom<string | undefined>;
  send(event: RowEvent): void;
  /** Shows the problems of blank fields too, and gives the fields that have any. */
  showAllProblems(): readonly RowField[];
  inputs: Map<RowField, TextInput | null>;
  focus(field: RowField): void;
  /** Goes to where a row begins, unless it has begun. */
  focusStart(): void;
};

export function createEditor(store: ReturnType<typeof createStore>, opened: RowForm): Editor {
  const formAtom = atom(opened);
  const openedAtom = atom(opened);
  const planAtom = atom((get) => planSave(get(formAtom), get(purchaseBookAtom)));
  const shownAtom = atom<readonly RowField[]>([]);
  const faultyAtom = atom((get) => get(shownAtom).filter((field) => get(planAtom).problems[field]));
  const inputs = new Map<RowField, TextInput | null>();
  const focus = (field: RowField): void => inputs.get(field)?.focus();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show(isDue: (field: RowField) => boolean): readonly RowField[] {
    const { problems } = store.get(planAtom);
    store.set(shownAtom, (shown) =>
      ROW_FIELDS.filter((field) => problems[field] && (shown.includes(field) || isDue(field))),
    );
    return store.get(shownAtom);
  }

  return {
    formAtom,
    openedAtom,
    planAtom,
    faultyAtom,
    isSuggestingAtom: atom(false),
    newDishAtom: atom<string>(),
    inputs,
    focus,
    focusStart() {
      const form = store.get(formAtom);
      const field = (["buyer", "name"] as const).find((each) => form[each] === "");
      if (field) focus(field);
    },
    showAllProblems: () => show(() => true),
    send(event) {
      const form = nextForm(store.get(formAtom), event, store.get(purchaseBookAtom));
      store.set(formAtom, form);
      if (event.kind === "next-row") store.set(openedAtom, form);
      // A problem goes at once, and comes only after a pause in typing.
      show(() => false);
      clearTimeout(timer);
      timer = setTimeout(() => show((field) => textOf(form, field) !== ""), ERROR_DELAY_MS);
    },
  };
}

export const EditorContext = createContext<Editor | undefined>(undefined);

export function useEditor(): Editor {
  return useContext(EditorContext) as Editor;
}

export function useFormPart<Part>(select: (form: RowForm, plan: SavePlan) => Part): Part {
  const { formAtom, planAtom } = useEditor();
  return useDerived((get) => select(get(formAtom), get(planAtom)));
}
