import { type Dish, groupBy, type Ingredient, laterFirst } from "@splitter/core";
import { type Atom, atom } from "jotai";
import { removeRows, upsert } from "./rows";
import { current } from "./stored/current";
import { isDamagedAtom } from "./stored/damage";
import { ifPossible } from "./stored/if-possible";
import { slots } from "./stored/slots";
import { type Action, writeAction } from "./stored/write-action";

/** Newest first: by date, then by when it was made. */
export const dishesAtom: Atom<readonly Dish[]> = atom((get) =>
  [...get(current.dishes)]
    .reverse()
    .sort((a, b) => laterFirst(a.date, b.date) || laterFirst(a.createdAt, b.createdAt)),
);

/** By date, newest first. */
export const daysAtom: Atom<ReadonlyMap<string, readonly Dish[]>> = atom((get) =>
  groupBy(get(dishesAtom), ({ date }) => date),
);

export const dishByIdAtom: Atom<ReadonlyMap<string, Dish>> = atom(
  (get) => new Map(get(current.dishes).map((dish) => [dish.id, dish])),
);

export const dishNameOfAtom: Atom<(id: string) => string> = atom((get) => {
  const dishById = get(dishByIdAtom);
  return (id) => dishById.get(id)?.name ?? "";
});

export const lastAddedDishAtom: Atom<Dish | undefined> = atom((get) => get(current.dishes).at(-1));

export type DishState = "present" | "deleted" | "unreadable";

export const dishStateAtom: Atom<(id: string) => DishState> = atom((get) => {
  const dishById = get(dishByIdAtom);
  const lost = get(slots.dishes.lostAtom);
  const mayBeAny = get(slots.dishes.readThrewAtom) || lost.some(({ isWhole }) => !isWhole);
  // A lost dish that has rows is still listed, so this is about those that have none.
  const isUnknown = mayBeAny && get(isDamagedAtom)("dishes");
  return (id) => {
    if (dishById.has(id)) return "present";
    return isUnknown ? "unreadable" : "deleted";
  };
});

export const saveDishAtom: Action<[Pick<Dish, "id" | "name" | "date">]> = writeAction(
  (stores, { id, name, date }) =>
    stores.update("dishes", (dishes) => {
      const now = new Date().toISOString();
      const createdAt = dishes.find((dish) => dish.id === id)?.createdAt ?? now;
      return upsert(dishes, { id, name, date, createdAt, updatedAt: now });
    }),
);

/** The dish goes first: rows without a dish are never shown, but an emptied dish would be. */
export const deleteDishAtom: Action<[id: string, unmatched?: readonly Ingredient[]]> = writeAction(
  (stores, id, unmatched = []) => {
    stores.remove("dishes", (dish) => dish.id === id);
    ifPossible(() => removeRows(stores, (row) => row.dishId === id, unmatched));
  },
);
