import { dishByIdAtom } from "@splitter/app/atoms/dishes";
import { ingredientsAtom } from "@splitter/app/atoms/ingredients";
import { cached, foldForSearch, type Ingredient, quantityLeft } from "@splitter/core";
import { type Atom, atom } from "jotai";
import { type Purchase, purchaseBookAtom } from "./purchase-book";

const MAX_SUGGESTIONS = 3;

export type Suggestion = {
  row: Ingredient;
  /** Only for a purchase from another dish of the same party. */
  leftover?: { purchase: Purchase; quantity: number };
};

type Candidate = Suggestion & { folded: string };

// Names repeat, and folding all of them again after each save would be felt.
const fold = cached(foldForSearch);

/** Newest first. */
const latestOfEachNameAtom = atom((get) => {
  const dishById = get(dishByIdAtom);
  const latest = new Map<string, Candidate>();
  for (const row of get(ingredientsAtom).slice().reverse()) {
    if (!latest.has(row.name) && dishById.has(row.dishId))
      latest.set(row.name, { row, folded: fold(row.name) });
  }
  return [...latest.values()];
});

const hasLeftover = ({ leftover }: Suggestion): boolean =>
  leftover !== undefined && leftover.quantity > 0;

type Typed = { name: string; dishId: string; rowId: string };

export const suggestAtom: Atom<(typed: Typed) => Suggestion[]> = atom((get) => {
  const book = get(purchaseBookAtom);
  const latest = get(latestOfEachNameAtom);
  const candidatesFor = cached((dishId: string): Candidate[] => [
    ...book
      .purchasesAround(dishId)
      .filter((purchase) => purchase.some((row) => row.dishId !== dishId))
      .map((purchase) => {
        const [row] = purchase;
        return {
          row,
          folded: fold(row.name),
          leftover: { purchase, quantity: quantityLeft(row.purchasedQty, purchase) },
        };
      })
      .reverse(),
    ...latest,
  ]);

  return ({ name, dishId, rowId }) => {
    const search = foldForSearch(name);
    if (search === "") return [];
    const matches = candidatesFor(dishId).filter(
      ({ folded, row, leftover }) =>
        folded.includes(search) && !(leftover?.purchase ?? [row]).some(({ id }) => id === rowId),
    );
    const ranks: ((candidate: Candidate) => boolean)[] = [
      (candidate) => candidate.folded === search && hasLeftover(candidate),
      ({ folded }) => folded === search,
      hasLeftover,
      ({ folded }) => folded.startsWith(search),
      () => true,
    ];

    const found: Candidate[] = [];
    for (const hasRank of ranks) {
      for (const match of matches) {
        if (!hasRank(match) || found.includes(match)) continue;
        // Each leftover is worth a card. Of the rest, one for each name is enough.
        if (hasLeftover(match) || !found.some(({ folded }) => folded === match.folded))
          found.push(match);
        if (found.length === MAX_SUGGESTIONS) return found;
      }
    }
    return found;
  };
});
