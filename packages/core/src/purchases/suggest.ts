import { cached } from "../cached";
import type { Ingredient } from "../model";
import { foldForSearch } from "../parsing/names";
import { foldStoredName } from "../search";
import type { PurchaseBook } from "./book";
import { type Purchase, purchaseIdOf, quantityLeft } from "./purchase";
import type { RowForm } from "./row-form";

const MAX_SUGGESTIONS = 3;

export type Suggestion = {
  row: Ingredient;
  /** Only for a new row, and a purchase from another dish of the same party. */
  leftover?: { purchase: Purchase; quantity: number };
};

type Candidate = Suggestion & { folded: string };

/** Newest first. */
function latestOfEachName(rows: readonly Ingredient[], book: PurchaseBook): Candidate[] {
  const latest = new Map<string, Candidate>();
  for (const row of rows.slice().reverse()) {
    if (!latest.has(row.name) && book.dateOf(row.dishId) !== "")
      latest.set(row.name, { row, folded: foldStoredName(row.name) });
  }
  return [...latest.values()];
}

function leftoversFor(dishId: string, book: PurchaseBook): Candidate[] {
  return book
    .purchasesAround(book.dateOf(dishId))
    .filter((purchase) => purchase.some((row) => row.dishId !== dishId))
    .map((purchase) => {
      const [row] = purchase;
      const quantity = quantityLeft(row.purchasedQty, purchase);
      return { row, folded: foldStoredName(row.name), leftover: { purchase, quantity } };
    })
    .reverse();
}

function hasLeftover({ leftover }: Suggestion): boolean {
  return leftover !== undefined && leftover.quantity > 0;
}

function bestOf(matches: readonly Candidate[], search: string): Suggestion[] {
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
}

export type Suggester = (form: Pick<RowForm, "name" | "dishId" | "rowId">) => Suggestion[];

export function createSuggester(rows: readonly Ingredient[], book: PurchaseBook): Suggester {
  const latest = latestOfEachName(rows, book);
  const withLeftovers = cached((dishId: string) => [...leftoversFor(dishId, book), ...latest]);
  return ({ name, dishId, rowId }) => {
    const search = foldForSearch(name);
    if (search === "") return [];
    const stored = book.findRow(rowId);
    const matches = (stored ? latest : withLeftovers(dishId)).filter(
      ({ folded, row }) =>
        folded.includes(search) && !(stored && purchaseIdOf(row) === purchaseIdOf(stored)),
    );
    return bestOf(matches, search);
  };
}
