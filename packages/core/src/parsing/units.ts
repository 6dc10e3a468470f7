import { fraction, fromQuantity, multiply, toNumber } from "../exact/fraction";
import { foldFoodName } from "./names";

/** How much one of a unit is. 合 is a volume, and also a weight of rice. */
type Size = { grams?: number; millilitres?: number; pieces?: number };

const UNITS: [spellings: string, size: Size][] = [
  ["g gr gram gramme グラム", { grams: 1 }],
  ["kg kilo kilogram キロ キログラム", { grams: 1000 }],
  ["ml cc millilitre milliliter ミリリットル", { millilitres: 1 }],
  ["dl デシリットル", { millilitres: 100 }],
  ["l litre liter リットル", { millilitres: 1000 }],
  ["tbsp tbs tablespoon 大さじ 大匙 おおさじ", { millilitres: 15 }],
  ["tsp teaspoon 小さじ 小匙 こさじ", { millilitres: 5 }],
  ["カップ", { millilitres: 200 }],
  ["合 ごう", { millilitres: 180, grams: 150 }],
  ["個 こ つ ケ ヶ pc piece", { pieces: 1 }],
  // Measures that convert to nothing here. A cup differs from country to country.
  ["cup oz ounce floz lb pound pint pt quart qt gallon gal mg cl ミリ 升 オンス ポンド", {}],
  ["mm cm m inch in センチ dozen ダース pinch dash drop spoon spoonful さじ 杯 つまみ 滴", {}],
];

/** Also sets a plural or an abbreviation's points aside. */
function foldUnit(unit: string): string {
  return foldFoodName(unit)
    .replace(/[. ]/g, "")
    .replace(/(ch|sh|x)es$|(.)s$/, "$1$2");
}

const SIZES = new Map(
  UNITS.flatMap(([spellings, size]) =>
    spellings.split(" ").map((unit) => [foldUnit(unit), size] as const),
  ),
);

export function sizeOf(unit: string): Size | undefined {
  return SIZES.get(foldUnit(unit));
}

/** Such as 個, 袋 or "cloves": any word that is not a measure. */
export function isCountingWord(unit: string): boolean {
  const size = sizeOf(unit);
  return !size || size.pieces === 1;
}

/** Undefined when the units don't convert. `asWater` counts 1 ml as 1 g. */
export function convert(
  quantity: number,
  from: string,
  to: string,
  asWater = false,
): number | undefined {
  if (foldUnit(from) === foldUnit(to)) return quantity;
  const [source = {}, target = {}] = [from, to].map((unit): Size => {
    const size = sizeOf(unit) ?? {};
    return asWater ? { grams: size.grams ?? size.millilitres } : size;
  });
  for (const base of ["grams", "millilitres", "pieces"] as const) {
    const [top, bottom] = [source[base], target[base]];
    if (top && bottom) {
      return toNumber(multiply(fromQuantity(quantity), fraction(BigInt(top), BigInt(bottom))));
    }
  }
  return undefined;
}
