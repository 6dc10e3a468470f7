import { groupBy } from "../group-by";
import type { Dish, Ingredient } from "../model";
import { foldFoodName } from "../parsing/names";
import { quantityLeft } from "./purchase";

type Description = Pick<Ingredient, "name" | "buyerId" | "priceYen" | "purchasedQty">;

function figuresOf({ buyerId, priceYen, purchasedQty }: Description): string {
  return `${buyerId} ${priceYen} ${purchasedQty}`;
}

/** Within a day, rows that agree in all of these describe one purchase, or two that are alike. */
export function looksAlike(a: Description, b: Description): boolean {
  return figuresOf(a) === figuresOf(b) && foldFoodName(a.name) === foldFoodName(b.name);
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
