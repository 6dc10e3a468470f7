import { groupBy, type Ingredient } from "@splitter/core";
import { type Atom, atom } from "jotai";
import { findOrAddParticipant } from "./participants";
import { slots } from "./stored/slots";
import {
  type Action,
  ifPossible,
  Refusal,
  upsert,
  without,
  writeAction,
} from "./stored/write-action";

/** In the order they were entered. */
export const ingredientsAtom: Atom<readonly Ingredient[]> = slots.ingredients.valueAtom;

const NO_ROWS: readonly Ingredient[] = [];

export const rowsOfDishAtom: Atom<(dishId: string) => readonly Ingredient[]> = atom((get) => {
  const byDish = groupBy(get(ingredientsAtom), (row) => row.dishId);
  return (dishId) => byDish.get(dishId) ?? NO_ROWS;
});

export type IngredientEntry = Omit<Ingredient, "buyerId" | "updatedAt"> & { buyerName: string };

/** A new buyer is stored before their ingredient, so that no row ever lacks its buyer. */
export const saveIngredientAtom: Action<[IngredientEntry]> = writeAction(
  (stores, { id, buyerName, ...fields }) => {
    if (!stores.read("dishes").some((dish) => dish.id === fields.dishId)) {
      throw new Refusal("That dish has been deleted");
    }
    const buyer = findOrAddParticipant(stores, buyerName);
    const row = { id, ...fields, buyerId: buyer.id, updatedAt: new Date().toISOString() };
    try {
      stores.update("ingredients", (rows) => upsert(rows, row));
    } catch (error) {
      if (buyer.isNew) {
        ifPossible(() => stores.update("participants", (roster) => without(roster, buyer.id)));
      }
      throw error;
    }
  },
);

export const deleteIngredientAtom: Action<[id: string]> = writeAction((stores, id) =>
  stores.update("ingredients", (rows) => without(rows, id)),
);
