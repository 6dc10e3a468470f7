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

type Size = Pick<Ingredient, "purchasedQty" | "unit">;

/** When 1 kg is corrected to 1000 g, the other dishes keep their part and not their number. */
export function usesAfterResize(
  others: readonly Ingredient[],
  { purchasedQty, unit }: Size,
): Ingredient[] {
  return others.map((row) => {
    const isRemeasured = row.unit && unit && row.unit !== unit && row.purchasedQty !== purchasedQty;
    if (!isRemeasured) return row;
    const part = divide(fromQuantity(row.usedQty), fromQuantity(row.purchasedQty));
    return { ...row, usedQty: toNumber(multiply(part, fromQuantity(purchasedQty))) };
  });
}

/** All rows of a purchase once `row` is saved, that row first. They may use more than was bought. */
export function rowsAfterSaving(row: Ingredient, others: readonly Ingredient[]): Ingredient[] {
  const { id, dishId, usedQty, purchaseId, preTaxYen, taxPercent, ...shared } = row;
  return [
    row,
    ...usesAfterResize(others, row).map((other) => ({
      ...other,
      ...shared,
      preTaxYen,
      taxPercent,
    })),
  ];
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
