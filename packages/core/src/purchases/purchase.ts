import {
  add,
  divide,
  type Fraction,
  fromQuantity,
  multiply,
  subtract,
  toNumber,
} from "../exact/fraction";
import { type Ingredient, MIN_QUANTITY, type Usage } from "../model";

/** The rows that draw on one line of a receipt, in the order they were entered. */
export type Purchase = readonly [Ingredient, ...Ingredient[]];

/** A row's other fields describe its purchase, and are the same in all of that one's rows. */
type OwnField = "id" | "dishId" | "usedQty" | "usedText" | "purchaseId";
type Use = Pick<Ingredient, "usedQty">;

/** The same for every row that draws on one purchase. */
export function purchaseIdOf(row: Pick<Ingredient, "id" | "purchaseId">): string {
  return row.purchaseId ?? row.id;
}

function totalUsed(uses: readonly Use[]): Fraction {
  return uses.map(({ usedQty }) => fromQuantity(usedQty)).reduce(add, fromQuantity(0));
}

/** Negative when more is used than was bought. */
export function quantityLeft(purchasedQty: number, uses: readonly Use[]): number {
  const left = toNumber(subtract(fromQuantity(purchasedQty), totalUsed(uses)));
  // Parts that were shared out may be stored a hair off.
  return Math.abs(left) < purchasedQty * 1e-12 ? 0 : left;
}

/** Scales these uses, in proportion, so that together they come to `total`. */
function scaleTo<Row extends Use>(uses: readonly Row[], total: Fraction): Row[] {
  const before = totalUsed(uses);
  return uses.map((row) => {
    if (row.usedQty === 0) return row;
    const usedQty = toNumber(multiply(fromQuantity(row.usedQty), divide(total, before)));
    return { ...row, usedQty: usedQty < MIN_QUANTITY ? 0 : usedQty };
  });
}

/** The row as a use of the purchase that `source` describes. */
export function inPurchase(
  { id, dishId, usedQty, usedText, purchaseId }: Pick<Ingredient, OwnField>,
  source: Ingredient,
): Ingredient {
  return { ...source, id, dishId, usedQty, usedText, purchaseId };
}

export function isSameRow(a: Ingredient, b: Ingredient): boolean {
  const fields = Object.keys({ ...a, ...b }) as (keyof Ingredient)[];
  return fields.every((field) => field === "updatedAt" || a[field] === b[field]);
}

/** Whether one purchase's rows agree on what was bought, and use no more than that. */
export function isConsistent(rows: readonly Ingredient[]): boolean {
  const figures = new Set(rows.map((row) => `${row.buyerId} ${row.priceYen} ${row.purchasedQty}`));
  return figures.size === 1 && quantityLeft(rows[0]?.purchasedQty ?? 0, rows) >= 0;
}

/** The price with its tax, and before any match. */
export function unmatchedYenOf(row: Pick<Ingredient, "priceYen" | "unmatchedYen">): number {
  return row.unmatchedYen ?? row.priceYen;
}

/** The price after its discount, and before tax and any match. */
export function netYenOf(row: Ingredient): number {
  return (row.taxPercent && row.preTaxYen) ?? unmatchedYenOf(row);
}

/** The price as the receipt prints it. */
export function priceTextOf(row: Ingredient): string {
  return row.priceText ?? String(netYenOf(row));
}

/**
 * Fits rows that use too much into their purchase. The first keeps its amount and the others make
 * room. If it asks for everything it gets what is left, or with none left, all give way in proportion.
 */
export function shareOut<Row extends Usage>(rows: readonly Row[]): Row[] {
  const [first, ...others] = rows;
  if (!first || quantityLeft(first.purchasedQty, rows) >= 0) return [...rows];
  const whole = fromQuantity(first.purchasedQty);
  if (first.usedQty < first.purchasedQty)
    return [first, ...scaleTo(others, subtract(whole, fromQuantity(first.usedQty)))];
  const left = quantityLeft(first.purchasedQty, others);
  return left >= MIN_QUANTITY ? [{ ...first, usedQty: left }, ...others] : scaleTo(rows, whole);
}
