import { type Collections, FORMAT_VERSION, migrate } from "@splitter/core";
import { type Atom, atom } from "jotai";
import { COLLECTION_KEYS, type Stored, slots } from "./slots";
import { withLostBuyers, withLostDishes } from "./stand-ins";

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

type CollectionAtoms = { [Key in keyof Collections]: Atom<Collections[Key]> };

/** Until a migration is stored, it is made in memory. */
export const migrated: CollectionAtoms = {
  participants: inCurrentFormat("participants"),
  dishes: inCurrentFormat("dishes"),
  ingredients: inCurrentFormat("ingredients"),
  payments: inCurrentFormat("payments"),
  calculations: inCurrentFormat("calculations"),
  settings: inCurrentFormat("settings"),
};

/** The collections as screens and write actions see them. */
export const current: CollectionAtoms = {
  ...migrated,
  participants: atom((get) =>
    withLostBuyers(
      get(migrated.participants),
      get(migrated.ingredients),
      get(slots.participants.lostAtom),
    ),
  ),
  dishes: atom((get) => {
    const lost = get(slots.dishes.lostAtom);
    const dishes = get(migrated.dishes);
    return lost.length > 0 ? withLostDishes(dishes, get(migrated.ingredients), lost) : dishes;
  }),
};
