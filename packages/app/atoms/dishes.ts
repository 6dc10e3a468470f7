import type { Dish } from "@splitter/core";
import { type Atom, atom } from "jotai";
import { slots } from "./stored/slots";
import { type Action, ifPossible, upsert, without, writeAction } from "./stored/write-action";

function descending(a: string, b: string): number {
  return Number(a < b) - Number(a > b);
}

/** Newest first: by date, then by when it was made. */
export const dishesAtom: Atom<readonly Dish[]> = atom((get) =>
  [...get(slots.dishes.valueAtom)]
    .reverse()
    .sort((a, b) => descending(a.date, b.date) || descending(a.createdAt, b.createdAt)),
);

export const dishByIdAtom: Atom<ReadonlyMap<string, Dish>> = atom(
  (get) => new Map(get(slots.dishes.valueAtom).map((dish) => [dish.id, dish])),
);

export const lastAddedDishIdAtom: Atom<string | undefined> = atom(
  (get) => get(slots.dishes.valueAtom).at(-1)?.id,
);

export const saveDishAtom: Action<[Pick<Dish, "id" | "name" | "date">]> = writeAction(
  (stores, { id, name, date }) =>
    stores.update("dishes", (dishes) => {
      const now = new Date().toISOString();
      const createdAt = dishes.find((dish) => dish.id === id)?.createdAt ?? now;
      return upsert(dishes, { id, name, date, createdAt, updatedAt: now });
    }),
);

/** The dish goes first: rows without a dish are never shown, but an emptied dish would be. */
export const deleteDishAtom: Action<[id: string]> = writeAction((stores, id) => {
  stores.update("dishes", (dishes) => without(dishes, id));
  ifPossible(() => stores.update("ingredients", (rows) => rows.filter((row) => row.dishId !== id)));
});
