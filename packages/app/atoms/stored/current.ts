import { type Collections, FORMAT_VERSION, migrate } from "@splitter/core";
import { type Atom, atom } from "jotai";
import { COLLECTION_KEYS, type Stored, slots } from "./slots";

const migratedAtom = atom((get) => {
  const version = get(slots.formatVersion.valueAtom);
  if (version >= FORMAT_VERSION) return undefined;
  const stored = COLLECTION_KEYS.map((key) => [key, get<unknown>(slots[key].valueAtom)]);
  return migrate(Object.fromEntries(stored) as Stored, version);
});

function inCurrentFormat<Key extends keyof Collections>(key: Key): Atom<Collections[Key]> {
  return atom(
    (get) => get(migratedAtom)?.[key] ?? (get<unknown>(slots[key].valueAtom) as Collections[Key]),
  );
}

/** The collections as screens see them. Until a migration is stored, it is made in memory. */
export const current: { [Key in keyof Collections]: Atom<Collections[Key]> } = {
  participants: inCurrentFormat("participants"),
  dishes: inCurrentFormat("dishes"),
  ingredients: inCurrentFormat("ingredients"),
  payments: inCurrentFormat("payments"),
  calculations: inCurrentFormat("calculations"),
  settings: inCurrentFormat("settings"),
};
