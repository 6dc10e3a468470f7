import type { Language, Settings } from "@splitter/core";
import { type Atom, atom } from "jotai";
import { current } from "./stored/current";
import { type Action, writeAction } from "./stored/write-action";

export const settingsAtom: Atom<Settings> = current.settings;

/** Undefined follows the phone. */
export const languageChoiceAtom: Atom<Language | undefined> = atom(
  (get) => get(settingsAtom).language,
);

export const saveSettingsAtom: Action<[Partial<Settings>]> = writeAction((stores, changes) =>
  stores.update("settings", (settings) => ({ ...settings, ...changes })),
);
