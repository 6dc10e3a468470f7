import { dishByIdAtom, dishesAtom } from "@splitter/app/atoms/dishes";
import { ingredientsAtom } from "@splitter/app/atoms/ingredients";
import { foldForSearch, type Ingredient, quantityLeft } from "@splitter/core";
import { type Atom, atom } from "jotai";

const MAX_SUGGESTIONS = 3;

/** What tells one purchase from another, within a day. */
export type PurchaseKey = Pick<Ingredient, "name" | "buyerId" | "priceYen" | "purchasedQty">;

export type Suggestion = {
  row: Ingredient;
  /** Only for a purchase from another dish of the same date. */
  shared?: { dishName: string; left: number };
};

/** Searches stored rows on behalf of one row being edited, which it leaves out. */
export type EarlierPurchases = {
  suggest(typed: string): Suggestion[];
  /** The same day's other rows that draw on this purchase. */
  usesOf(purchase: PurchaseKey): Ingredient[];
};

// Names repeat, and folding all of them again at each keystroke would be felt.
const foldedNames = new Map<string, string>();

function fold(name: string): string {
  let folded = foldedNames.get(name);
  if (folded === undefined) {
    folded = foldForSearch(name);
    foldedNames.set(name, folded);
  }
  return folded;
}

function isSamePurchase(a: PurchaseKey, b: PurchaseKey): boolean {
  return (
    a.priceYen === b.priceYen &&
    a.purchasedQty === b.purchasedQty &&
    a.buyerId === b.buyerId &&
    fold(a.name) === fold(b.name)
  );
}

export function earlierPurchasesAtom(dishId: string, ownId?: string): Atom<EarlierPurchases> {
  return atom((get) => {
    const dishById = get(dishByIdAtom);
    const date = dishById.get(dishId)?.date;
    const dayIds = new Set(get(dishesAtom).flatMap((dish) => (dish.date === date ? dish.id : [])));
    const rows = get(ingredientsAtom);
    const dayRows = rows.filter((row) => dayIds.has(row.dishId) && row.id !== ownId);

    const usesOf = (purchase: PurchaseKey): Ingredient[] =>
      dayRows.filter((row) => isSamePurchase(row, purchase));

    function asShared(row: Ingredient): Suggestion {
      const left = quantityLeft(
        row.purchasedQty,
        usesOf(row).map(({ usedQty }) => usedQty),
      );
      return { row, shared: { dishName: dishById.get(row.dishId)?.name ?? "", left } };
    }

    function suggest(typed: string): Suggestion[] {
      const search = foldForSearch(typed);
      const found: Suggestion[] = [];
      const collectLatest = (
        from: readonly Ingredient[],
        isWanted: (row: Ingredient) => boolean,
        toSuggestion: (row: Ingredient) => Suggestion,
      ): void => {
        for (
          let index = from.length - 1;
          index >= 0 && found.length < MAX_SUGGESTIONS;
          index -= 1
        ) {
          const row = from[index];
          if (row && isWanted(row)) found.push(toSuggestion(row));
        }
      };
      if (search === "") return found;

      const isNewPurchase = (row: Ingredient): boolean =>
        row.dishId !== dishId && !found.some((other) => isSamePurchase(other.row, row));
      const isNewName = (row: Ingredient): boolean =>
        row.id !== ownId &&
        dishById.has(row.dishId) &&
        !found.some((other) => fold(other.row.name) === fold(row.name));

      for (const matches of [
        (row: Ingredient) => fold(row.name).startsWith(search),
        (row: Ingredient) => fold(row.name).includes(search),
      ]) {
        collectLatest(dayRows, (row) => matches(row) && isNewPurchase(row), asShared);
        collectLatest(
          rows,
          (row) => matches(row) && isNewName(row),
          (row) => ({ row }),
        );
      }
      return found;
    }

    return { suggest, usesOf };
  });
}
