import { dishByIdAtom } from "@splitter/app/atoms/dishes";
import { ingredientsAtom, rowsOfDishAtom } from "@splitter/app/atoms/ingredients";
import { rosterAtom } from "@splitter/app/atoms/participants";
import {
  cached,
  couldBeOneParty,
  type Dish,
  groupBy,
  type Ingredient,
  type NamedParticipant,
  purchaseIdOf,
} from "@splitter/core";
import { type Atom, atom } from "jotai";

/** The rows that draw on one purchase, in the order they were entered. */
export type Purchase = readonly [Ingredient, ...Ingredient[]];

/** What the form looks up in stored data, at every keystroke. */
export type PurchaseBook = {
  roster: readonly NamedParticipant[];
  dishById: ReadonlyMap<string, Dish>;
  rowsOfPurchase(purchaseId: string): readonly Ingredient[];
  /** The purchases used at the party that this dish belongs to. */
  purchasesAround(dishId: string): readonly Purchase[];
};

export const purchaseBookAtom: Atom<PurchaseBook> = atom((get) => {
  const dishById = get(dishByIdAtom);
  const rowsOf = get(rowsOfDishAtom);
  const rows = get(ingredientsAtom);
  const rowsOfAny = (ids: ReadonlySet<string>): Ingredient[] =>
    rows.filter((row) => ids.has(purchaseIdOf(row)) && dishById.has(row.dishId));

  return {
    roster: get(rosterAtom),
    dishById,
    rowsOfPurchase: cached((id) => rowsOfAny(new Set([id]))),
    purchasesAround: cached((dishId) => {
      const date = dishById.get(dishId)?.date ?? "";
      const ids = [...dishById.values()]
        .filter((dish) => couldBeOneParty(dish.date, date))
        .flatMap((dish) => rowsOf(dish.id).map(purchaseIdOf));
      return [...groupBy(rowsOfAny(new Set(ids)), purchaseIdOf).values()] as unknown as Purchase[];
    }),
  };
});
