import { t } from "@lingui/core/macro";
import {
  type CostChange,
  convert,
  formatQuantity,
  formatYen,
  type Ingredient,
  priceTextOf,
} from "@splitter/core";
import { isolate } from "@splitter/ui";
import { formatList } from "./formats";

/** Recipes write these before their number. */
const LEADING_UNIT = /^(?:[大小](?:さじ|サジ|匙)|おおさじ|こさじ)$/;
const SMALLER_UNITS = ["g", "ml"];
const FRACTIONS: Record<number, string> = { 0.125: "1/8", 0.25: "1/4", 0.5: "1/2", 0.75: "3/4" };

/** 0.045 L is said as 45 ml. */
function inHandyUnit(quantity: number, unit: string): { number: string; unit: string } {
  const smaller = SMALLER_UNITS.find((base) => convert(1, unit, base) === 1000);
  if (smaller && quantity > 0 && quantity < 1)
    return { number: formatQuantity(convert(quantity, unit, smaller) ?? 0), unit: smaller };
  const isWeighed = SMALLER_UNITS.some((base) => convert(1, unit, base) === 1);
  return { number: (!isWeighed && FRACTIONS[quantity]) || formatQuantity(quantity), unit };
}

/** "200 g", "大さじ2", or for a unit that starts with a digit, "3 × 350ml缶". */
export function formatAmount(quantity: number, typedUnit: string, style?: "as-is"): string {
  const { number, unit } = style
    ? { number: formatQuantity(quantity), unit: typedUnit }
    : inHandyUnit(quantity, typedUnit);
  if (unit === "") return number;
  if (LEADING_UNIT.test(unit)) return `${unit}${number}`;
  return /^[\d.]/.test(unit.normalize("NFKC")) ? t`${number} × ${unit}` : t`${number} ${unit}`;
}

/** "2 of 3 pcs" */
export function formatUsage(row: Pick<Ingredient, "usedQty" | "purchasedQty" | "unit">): string {
  const { usedQty, purchasedQty, unit } = row;
  const used = formatAmount(usedQty, unit);
  if (purchasedQty === 1 && unit === "") {
    const part = used.includes("/") ? used : `${Math.round(usedQty * 1000) / 10}%`;
    return t`${part} of it`;
  }
  const bought = formatAmount(purchasedQty, unit);
  // English says a shared unit once. Japanese sets it close, and says it twice.
  const shared = ` ${isolate(unit)}`;
  const isShared = used.endsWith(shared) && bought.endsWith(shared);
  return t`${{ used: isShared ? inHandyUnit(usedQty, unit).number : used }} of ${bought}`;
}

/** "798 −20% +8%". Undefined where the price was typed as it is. */
export function describePrice(row: Ingredient): string | undefined {
  const { percentOffText: off, taxPercent, priceText } = row;
  if (!off && !taxPercent && !priceText) return undefined;
  const discount = off && (/^[\d.]+$/.test(off) ? `−${off}%` : off);
  return [priceTextOf(row), discount, taxPercent && `+${taxPercent}%`].filter(Boolean).join(" ");
}

export function listDishesOf(
  rows: readonly Ingredient[],
  dishNameOf: (id: string) => string,
): string {
  return formatList([...new Set(rows.map(({ dishId }) => dishId))].map(dishNameOf), 4);
}

export function describeLeftover(quantity: number, unit: string, dishNames: string): string {
  const amount = formatAmount(quantity, unit);
  return quantity > 0 ? t`${amount} left from ${dishNames}` : t`None left from ${dishNames}`;
}

export function describeChanges(
  changes: readonly CostChange[],
  dishNameOf: (id: string) => string,
): string[] {
  return changes.map(({ dishId, beforeYen, afterYen }) => {
    const dishName = dishNameOf(dishId);
    const before = formatYen(beforeYen);
    const after = formatYen(afterYen);
    return t`In ${dishName}, ${before} becomes ${after}.`;
  });
}

/** Undefined unless a match moved the price. */
export function describeMatchPart({
  priceYen,
  unmatchedYen = priceYen,
}: Ingredient): string | undefined {
  const amount = formatYen(Math.abs(priceYen - unmatchedYen));
  if (priceYen === unmatchedYen) return undefined;
  return priceYen < unmatchedYen
    ? t`${amount} off to match the receipt`
    : t`${amount} added to match the receipt`;
}
