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

/** Newest first, each with its folded name. */
function latestOfEachName(
  rows: readonly Ingredient[],
  isWanted: (row: Ingredient) => boolean,
): { name: string; row: Ingredient }[] {
  const seen = new Set<string>();
  const latest: { name: string; row: Ingredient }[] = [];
  for (const row of rows.slice().reverse()) {
    if (seen.has(row.name) || !isWanted(row)) continue;
    seen.add(row.name);
    latest.push({ name: fold(row.name), row });
  }
  return latest;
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

    // The same object each time, so that a card that stays is not rendered again.
    const sharedByRow = new Map<Ingredient, Suggestion>();

    function asShared(row: Ingredient): Suggestion {
      const known = sharedByRow.get(row);
      if (known) return known;
      const left = quantityLeft(
        row.purchasedQty,
        usesOf(row).map(({ usedQty }) => usedQty),
      );
      const suggestion = { row, shared: { dishName: dishById.get(row.dishId)?.name ?? "", left } };
      sharedByRow.set(row, suggestion);
      return suggestion;
    }

    const sharedRows = dayRows.filter((row) => row.dishId !== dishId).reverse();
    const latestRows = latestOfEachName(
      rows,
      (row) => row.id !== ownId && dishById.has(row.dishId),
    );

    function suggest(typed: string): Suggestion[] {
      const search = foldForSearch(typed);
      const found: Suggestion[] = [];
      if (search === "") return found;

      for (const matches of [
        (name: string) => name.startsWith(search),
        (name: string) => name.includes(search),
      ]) {
        for (const row of sharedRows) {
          if (found.length === MAX_SUGGESTIONS) return found;
          if (!matches(fold(row.name)) || found.some((other) => isSamePurchase(other.row, row)))
            continue;
          found.push(asShared(row));
        }
        for (const { name, row } of latestRows) {
          if (found.length === MAX_SUGGESTIONS) return found;
          if (matches(name) && !found.some((other) => fold(other.row.name) === name))
            found.push({ row });
        }
      }
      return found;
    }

    return { suggest, usesOf };
  });
}
