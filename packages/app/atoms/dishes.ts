import { type Dish, groupBy } from "@splitter/core";
import { type Atom, atom } from "jotai";
import { upsert, without } from "./rows";
import { isDamagedAtom } from "./stored/damage";
import { ifPossible } from "./stored/if-possible";
import { slots } from "./stored/slots";
import { type Action, writeAction } from "./stored/write-action";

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

export const lastAddedDishAtom: Atom<Dish | undefined> = atom((get) =>
  get(slots.dishes.valueAtom).at(-1),
);

export type DishState = "present" | "deleted" | "unreadable";

export const dishStateAtom: Atom<(id: string) => DishState> = atom((get) => {
  const dishById = get(dishByIdAtom);
  const isDamaged = get(isDamagedAtom)("dishes");
  const unread = get(slots.dishes.unreadAtom);
  return (id) => {
    if (dishById.has(id)) return "present";
    return isDamaged || unread.some((text) => text.includes(`"${id}"`)) ? "unreadable" : "deleted";
  };
});

export type DayOrDish =
  | { kind: "day"; id: string; date: string; dishIds: string[] }
  | { kind: "dish"; id: string; dish: Dish };

/** Rows for a list in which each day is followed by its dishes. */
export function underDays(dishes: readonly Dish[]): DayOrDish[] {
  return [...groupBy(dishes, ({ date }) => date)].flatMap(([date, ofDay]): DayOrDish[] => [
    { kind: "day", id: date, date, dishIds: ofDay.map(({ id }) => id) },
    ...ofDay.map((dish) => ({ kind: "dish" as const, id: dish.id, dish })),
  ]);
}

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
