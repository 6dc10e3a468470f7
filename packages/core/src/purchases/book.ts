import { cached } from "../cached";
import { couldBeOneParty } from "../dates";
import { groupBy } from "../group-by";
import type { Dish, Ingredient, NamedParticipant } from "../model";
import { findByName } from "../parsing/names";
import { type Purchase, purchaseIdOf } from "./purchase";

/** The stored rows, as the form looks them up at every keystroke. Rows without a dish are left out. */
export type PurchaseBook = {
  findBuyer(name: string): NamedParticipant | undefined;
  dateOf(dishId: string): string;
  findRow(id: string): Ingredient | undefined;
  rowsOfPurchase(purchaseId: string): readonly Ingredient[];
  rowsOfMatch(matchId: string): readonly Ingredient[];
  /** The purchases used at a party on this day, in the order typed. */
  purchasesAround(date: string): readonly Purchase[];
};

export function createPurchaseBook(
  roster: readonly NamedParticipant[],
  dishById: ReadonlyMap<string, Dish>,
  rows: readonly Ingredient[],
): PurchaseBook {
  const rowsWhere = (isWanted: (row: Ingredient) => boolean): Ingredient[] =>
    rows.filter((row) => isWanted(row) && dishById.has(row.dishId));
  return {
    findBuyer: cached((name) => findByName(roster, name)),
    dateOf: (dishId) => dishById.get(dishId)?.date ?? "",
    findRow: cached((id) => rowsWhere((row) => row.id === id)[0]),
    rowsOfPurchase: cached((id) => rowsWhere((row) => purchaseIdOf(row) === id)),
    rowsOfMatch: cached((id) => rowsWhere((row) => row.matchId === id)),
    purchasesAround: cached((date) => {
      const dishIds = new Set<string>();
      for (const dish of dishById.values())
        if (couldBeOneParty(dish.date, date)) dishIds.add(dish.id);
      const ids = new Set(rows.filter((row) => dishIds.has(row.dishId)).map(purchaseIdOf));
      const byPurchase = groupBy(
        rowsWhere((row) => ids.has(purchaseIdOf(row))),
        purchaseIdOf,
      );
      return [...byPurchase.values()] as [Ingredient][];
    }),
  };
}

/** One buyer's purchases of one day. A purchase's day is that of its first row. */
export function receiptOf(
  book: PurchaseBook,
  buyerId: string | undefined,
  date: string,
): Purchase[] {
  return book
    .purchasesAround(date)
    .filter(([first]) => first.buyerId === buyerId && book.dateOf(first.dishId) === date);
}

export function sumOfPrices(purchases: readonly Purchase[]): number {
  return purchases.reduce((sum, [{ priceYen }]) => sum + priceYen, 0);
}
