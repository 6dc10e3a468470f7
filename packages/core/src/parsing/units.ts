import { fraction, fromQuantity, multiply, toNumber } from "../exact/fraction";
import { foldFoodName } from "./names";

/** How much one of a unit is. 合 is a volume, and also a weight of rice. */
type Size = { grams?: number; millilitres?: number; pieces?: number };

/** Nothing is sold in these, so an amount bought without a unit is not taken to be in them. */
const KITCHEN_MEASURES: [spellings: string, size: Size][] = [
  ["tbsp tbs tablespoon 大さじ 大匙 おおさじ", { millilitres: 15 }],
  ["tsp teaspoon 小さじ 小匙 こさじ", { millilitres: 5 }],
  ["合 ごう", { millilitres: 180, grams: 150 }],
];
const SHOP_MEASURES: typeof KITCHEN_MEASURES = [
  ["g gram グラム", { grams: 1 }],
  ["kg kilo kilogram キロ キログラム", { grams: 1000 }],
  ["ml cc millilitre milliliter ミリリットル", { millilitres: 1 }],
  ["l litre liter リットル", { millilitres: 1000 }],
  ["個 こ ケ ヶ pc piece", { pieces: 1 }],
];

/** Also sets a plural or an abbreviation's point aside. */
function foldUnit(unit: string): string {
  return foldFoodName(unit)
    .replace(/\.$/, "")
    .replace(/(ch|sh|x)es$|(.)s$/, "$1$2");
}

function bySpelling(measures: typeof KITCHEN_MEASURES): Map<string, Size> {
  return new Map(
    measures.flatMap(([spellings, size]) =>
      spellings.split(" ").map((unit) => [foldUnit(unit), size] as const),
    ),
  );
}

const KITCHEN_SIZES = bySpelling(KITCHEN_MEASURES);
const SIZES = bySpelling([...KITCHEN_MEASURES, ...SHOP_MEASURES]);

export function isKitchenMeasure(unit: string): boolean {
  return KITCHEN_SIZES.has(foldUnit(unit));
}

/** Undefined when the units don't convert. */
export function convert(quantity: number, from: string, to: string): number | undefined {
  if (foldUnit(from) === foldUnit(to)) return quantity;
  for (const base of ["grams", "millilitres", "pieces"] as const) {
    const top = SIZES.get(foldUnit(from))?.[base];
    const bottom = SIZES.get(foldUnit(to))?.[base];
    if (top && bottom) {
      return toNumber(multiply(fromQuantity(quantity), fraction(BigInt(top), BigInt(bottom))));
    }
  }
  return undefined;
}
