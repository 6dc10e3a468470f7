import { groupBy } from "../group-by";
import type { Dish, Ingredient } from "../model";
import { foldFoodName } from "../parsing/names";
import { quantityLeft } from "../purchases/purchase";

function figuresOf({ buyerId, priceYen, purchasedQty }: Ingredient): string {
  return `${buyerId} ${priceYen} ${purchasedQty}`;
}

/** Links one day's rows that look alike, where together they use no more than was bought. */
export function linkAlikeRows(
  rows: readonly Ingredient[],
  dishes: readonly Dish[],
): readonly Ingredient[] {
  const dates = new Map(dishes.map(({ id, date }) => [id, date]));
  const split = (
    groups: readonly (readonly Ingredient[])[],
    keyOf: (row: Ingredient) => unknown,
  ): Ingredient[][] =>
    groups.flatMap((group) =>
      [...groupBy(group, keyOf).values()].filter(({ length }) => length > 1),
    );
  // Names come last, since folding them is slow and few rows get that far.
  const days = split([rows], (row) => dates.get(row.dishId) ?? row.id);
  const groups = split(split(days, figuresOf), (row) => foldFoodName(row.name));

  const links = new Map<Ingredient, string>();
  for (const group of groups) {
    const [first, ...later] = group;
    if (
      !first ||
      group.some((row) => row.purchaseId) ||
      quantityLeft(first.purchasedQty, group) < 0
    )
      continue;
    for (const row of later) links.set(row, first.id);
  }
  if (links.size === 0) return rows;
  return rows.map((row) => (links.has(row) ? { ...row, purchaseId: links.get(row) } : row));
}
