import {
  changeDrafts,
  groupBy,
  type Ingredient,
  keepBuyers,
  purchaseIdOf,
  quantityLeft,
  rowsAfterSaving,
  shareOut,
} from "@splitter/core";
import { type Atom, atom } from "jotai";
import { findOrAddParticipant } from "./participants";
import { upsert, without } from "./rows";
import { current } from "./stored/current";
import { ifPossible } from "./stored/if-possible";
import { Refusal } from "./stored/refusal";
import { type Action, type Stores, writeAction } from "./stored/write-action";

/** In the order they were entered. */
export const ingredientsAtom: Atom<readonly Ingredient[]> = current.ingredients;

const NO_ROWS: readonly Ingredient[] = [];

export const rowsOfDishAtom: Atom<(dishId: string) => readonly Ingredient[]> = atom((get) => {
  const byDish = groupBy(get(ingredientsAtom), (row) => row.dishId);
  return (dishId) => byDish.get(dishId) ?? NO_ROWS;
});

/** Editing a receipt takes nobody out of a draft, so these rows' buyers are noted there first. */
function keepInDrafts(stores: Stores, rows: readonly Ingredient[]): void {
  if (rows.length === 0) return;
  ifPossible(() => {
    const before = stores.read("settings");
    const after = changeDrafts(before, (draft) => keepBuyers(draft, rows));
    if (JSON.stringify(after) !== JSON.stringify(before)) stores.update("settings", () => after);
  });
}

export type IngredientEntry = Omit<Ingredient, "buyerId" | "updatedAt"> & {
  buyerName: string;
  /** If the purchase's rows would use more than was bought, they give way to each other. */
  sharesOut?: boolean;
};

/**
 * All rows of the purchase change in one write. A new buyer is stored before it, so that no row
 * ever lacks its buyer.
 */
export const saveIngredientAtom: Action<[IngredientEntry]> = writeAction(
  (stores, { id, buyerName, sharesOut, ...fields }) => {
    const dishIds = new Set(stores.read("dishes").map((dish) => dish.id));
    if (!dishIds.has(fields.dishId)) throw new Refusal({ reason: "dish-deleted" });

    const buyer = findOrAddParticipant(stores, buyerName);
    const row = { id, ...fields, buyerId: buyer.id, updatedAt: new Date().toISOString() };
    const purchaseId = purchaseIdOf(row);
    keepInDrafts(
      stores,
      stores.read("ingredients").filter((old) => old.id === id && old.buyerId !== buyer.id),
    );
    try {
      stores.update("ingredients", (rows) => {
        const others = rows.filter(
          (other) =>
            purchaseIdOf(other) === purchaseId && other.id !== id && dishIds.has(other.dishId),
        );
        const purchase = rowsAfterSaving(row, others);
        if (!sharesOut && quantityLeft(row.purchasedQty, purchase) < 0) {
          throw new Refusal({ reason: "purchase-overused" });
        }
        return upsert(rows, ...shareOut(purchase));
      });
    } catch (error) {
      if (buyer.isNew) {
        ifPossible(() => stores.update("participants", (roster) => without(roster, buyer.id)));
      }
      throw error;
    }
  },
);

export const deleteIngredientAtom: Action<[id: string]> = writeAction((stores, id) => {
  keepInDrafts(
    stores,
    stores.read("ingredients").filter((row) => row.id === id),
  );
  stores.remove("ingredients", (row) => row.id === id);
});
