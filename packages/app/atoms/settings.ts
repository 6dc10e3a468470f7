import type { Language, Settings } from "@splitter/core";
import { type Atom, atom } from "jotai";
import { slots } from "./stored/slots";
import { type Action, writeAction } from "./stored/write-action";

export const settingsAtom: Atom<Settings> = slots.settings.valueAtom;

/** Undefined follows the phone. */
export const languageChoiceAtom: Atom<Language | undefined> = atom(
  (get) => get(settingsAtom).language,
);

export const saveSettingsAtom: Action<[Partial<Settings>]> = writeAction((stores, changes) =>
  stores.update("settings", (settings) => ({ ...settings, ...changes })),
);
