import {
  changeDrafts,
  createPurchaseBook,
  groupBy,
  type Ingredient,
  idsOf,
  isConsistent,
  keepBuyers,
  type PurchaseBook,
  purchaseIdOf,
} from "@splitter/core";
import { type Atom, atom } from "jotai";
import { dishByIdAtom } from "./dishes";
import { findOrAddParticipant, rosterAtom } from "./participants";
import { removeRows, upsertRows, without } from "./rows";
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

export const purchaseBookAtom: Atom<PurchaseBook> = atom((get) =>
  createPurchaseBook(get(rosterAtom), get(dishByIdAtom), get(ingredientsAtom)),
);

/** Editing a receipt takes nobody out of a draft, so these rows' buyers are noted there first. */
function keepInDrafts(stores: Stores, rows: readonly Ingredient[]): void {
  if (rows.length === 0) return;
  ifPossible(() => {
    const before = stores.read("settings");
    const after = changeDrafts(before, (draft) => keepBuyers(draft, rows));
    if (JSON.stringify(after) !== JSON.stringify(before)) stores.update("settings", () => after);
  });
}

/** All in one write. The rows were planned earlier, and another tab may have saved since. */
function storeRows(stores: Stores, rows: readonly Ingredient[], dishIds: Set<string>): void {
  const purchaseIds = new Set(rows.map(purchaseIdOf));
  stores.update("ingredients", (before) => {
    const after = upsertRows(before, rows);
    const touched = after.filter(
      (row) => purchaseIds.has(purchaseIdOf(row)) && dishIds.has(row.dishId),
    );
    if (![...groupBy(touched, purchaseIdOf).values()].every(isConsistent))
      throw new Refusal({ reason: "purchase-changed" });
    keepInDrafts(
      stores,
      before.filter(
        ({ buyerId, dishId }, place) =>
          buyerId !== after[place]?.buyerId || dishId !== after[place].dishId,
      ),
    );
    return after;
  });
}

/** A row without a buyer's id is `newBuyer`'s, who is stored first so that it never lacks them. */
export const saveRowsAtom: Action<[rows: readonly Ingredient[], newBuyer?: string]> = writeAction(
  (stores, rows, newBuyer = "") => {
    if (rows.length === 0) return;
    const dishIds = new Set(idsOf(stores.read("dishes")));
    if (rows.some(({ dishId }) => !dishIds.has(dishId)))
      throw new Refusal({ reason: "dish-deleted" });
    if (rows.every(({ buyerId }) => buyerId !== "")) return storeRows(stores, rows, dishIds);

    const buyer = findOrAddParticipant(stores, newBuyer.trim());
    try {
      storeRows(
        stores,
        rows.map((row) => ({ ...row, buyerId: row.buyerId || buyer.id })),
        dishIds,
      );
    } catch (error) {
      if (buyer.isNew)
        ifPossible(() => stores.update("participants", (roster) => without(roster, buyer.id)));
      throw error;
    }
  },
);

export const deleteIngredientAtom: Action<[id: string, unmatched?: readonly Ingredient[]]> =
  writeAction((stores, id, unmatched = []) => {
    keepInDrafts(
      stores,
      stores.read("ingredients").filter((row) => row.id === id),
    );
    removeRows(stores, (row) => row.id === id, unmatched);
  });
