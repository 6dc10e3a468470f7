import { formatQuantity } from "../format";
import { portionOf, rescale } from "../used-cost";
import { toNarrow } from "./arithmetic";
import { type Measure, measuresIn } from "./measures";
import { accept, type Parsed, refuse } from "./parsed";
import { checkQuantity, parseQuantity } from "./quantity";
import { convert, isCountingWord, sizeOf } from "./units";

export type TypedAmounts = Record<"bought" | "used" | "unit", string>;

/** The unit that the amounts themselves name, or "". */
export function unitIn({ bought, used }: Omit<TypedAmounts, "unit">): string {
  const [boughtUnits = [], usedUnits = []] = [bought, used].map((text) =>
    measuresIn(text).map(({ unit }) => unit),
  );
  const named =
    boughtUnits.find((unit) => usedUnits.some((other) => convert(1, other, unit))) ??
    boughtUnits[0];
  if (named) return named;

  // Beside "1kg", a bare 1000 is surely not in kg. A blank is one of something, and so not 1 g.
  const [unit = "", ...others] = usedUnits;
  const { grams, millilitres } = sizeOf(unit) ?? {};
  if (toNarrow(bought) === "") return isCountingWord(unit) ? unit : "";
  return others.length === 0 && (isCountingWord(unit) || (grams ?? millilitres) === 1) ? unit : "";
}

/** "All", "half", "30%" and "3割" speak of the purchase, whatever its unit. */
function partNamedBy(text: string): number | undefined {
  const word = toNarrow(text)
    .toLowerCase()
    .replace(/^(\d+) ?割$/, (_, tenths: string) => `${tenths}0%`);
  if (/^(|all|全部|ぜんぶ|すべて|全て)$/.test(word)) return 1;
  if (/^(half|半分|はんぶん)$/.test(word)) return 1 / 2;
  const percent = word.endsWith("%") ? parseQuantity(word.slice(0, -1)) : undefined;
  return percent?.ok ? portionOf(percent.value, 1 / 100) : undefined;
}

export type Conversion = { typed: string; quantity: number };

export type Amounts = Record<"bought" | "used", Parsed<number>> & {
  /** Both amounts are in this. */
  unit: string;
  conversions: Conversion[];
};

/** The first of these measures that converts to the unit. Undefined if none does. */
function amountIn(measures: readonly Measure[], unit: string, asWater = false): number | undefined {
  for (const measure of measures) {
    const number = parseQuantity(measure.number);
    const quantity = number.ok
      ? convert(number.value, measure.unit || unit, unit, asWater)
      : undefined;
    if (quantity !== undefined) return quantity;
  }
  return undefined;
}

/** Reads a row's two amounts, each of which may have a unit. Blank means all of one. */
export function parseAmounts(typed: TypedAmounts): Amounts {
  const unit = typed.unit.trim() || unitIn(typed);
  const pack = measuresIn(typed.bought);
  const conversions: Conversion[] = [];

  /** A pack that gives its size in two ways converts between them. */
  function throughPack(measures: readonly Measure[]): number | undefined {
    const whole = amountIn(pack, unit);
    for (const way of pack) {
      const [part, size] = [measures, [way]].map((each) => amountIn(each, way.unit));
      if (whole && size && part !== undefined) return rescale(part, size, whole);
    }
    return undefined;
  }

  function read(text: string): Parsed<number> {
    const measures = measuresIn(text);
    const numbers = measures.map(({ number }) => parseQuantity(number));
    const bad = numbers.find(({ ok }) => !ok);
    if (bad) return bad;

    const quantity = amountIn(measures, unit) ?? throughPack(measures);
    if (quantity !== undefined) {
      if (!numbers.some((number) => number.ok && number.value === quantity))
        conversions.push({ typed: text.trim(), quantity });
      return checkQuantity(quantity);
    }
    const typedUnit = measures.at(-1)?.unit ?? "";
    if (unit === "") return refuse("bought-unit-missing", { unit: typedUnit });
    const base = sizeOf(unit)?.grams ? "g" : "ml";
    const asWater = convert(1, unit, base) && amountIn(measures, base, true);
    return refuse("units-differ", {
      unit: typedUnit,
      otherUnit: unit,
      asWater: asWater ? `${formatQuantity(asWater)}${base}` : undefined,
    });
  }

  function readUsed(bought: Parsed<number>): Parsed<number> {
    const part = partNamedBy(typed.used);
    const used =
      part === undefined ? read(typed.used) : accept(bought.ok ? portionOf(bought.value, part) : 0);
    return used.ok && bought.ok && used.value > bought.value ? refuse("used-exceeds-bought") : used;
  }

  let bought = toNarrow(typed.bought) === "" ? accept(1) : read(typed.bought);
  if (bought.ok && bought.value === 0) bought = refuse("nothing-bought");
  return { bought, used: readUsed(bought), unit, conversions };
}
