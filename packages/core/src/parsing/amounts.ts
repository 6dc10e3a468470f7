import { portionOf } from "../used-cost";
import { MAX_LENGTH, toNarrow } from "./arithmetic";
import { accept, type Parsed, refuse } from "./parsed";
import { checkQuantity, parseQuantity, toPlainFractions } from "./quantity";
import { convert, isKitchenMeasure } from "./units";

const UNIT_BEFORE = /^([大小](?:さじ|サジ|匙)|おおさじ|こさじ|カップ) ?(.+?)杯?(半)?$/;
/** A word after a digit, which ends the text or stands before a sign: "400g", "350ml×2". */
const UNIT_AFTER =
  /(\d) ?([a-wyzÀ-ÖØ-öø-\u1fffℓぁ-ヺ\u3300-\ud7ff][^-+*/×÷~\d]*?)(?=$| ?[-+*/×÷~−]| ?x ?\d)/gi;

/** Taken for a unit, the word in "2 thirds" or "1万" would silently change the amount. */
const NUMBER_WORD =
  /[半割一二三四五六七八九十百千万]|\b(?:half|halves|(?:third|quarter|fourth|fifth|eighth)s?)\b/i;

type Measure = { number: string; unit: string };

function splitUnit(text: string): Measure {
  if (text.length > MAX_LENGTH) return { number: text, unit: "" };
  const [, leading, rest = "", half = ""] = toNarrow(text).match(UNIT_BEFORE) ?? [];
  if (leading) return { number: rest + half, unit: leading };

  let unit = "";
  const number = toPlainFractions(text).replace(
    UNIT_AFTER,
    (found, digit: string, word: string) => {
      if (!NUMBER_WORD.test(word)) unit ||= word;
      // Any other word is left in, which gets the text refused.
      return word === unit ? digit : found;
    },
  );
  return { number, unit };
}

export type TypedAmounts = Record<"bought" | "used" | "unit", string>;

/** The unit that the amounts themselves name, or "". */
export function unitIn({ bought, used }: Omit<TypedAmounts, "unit">): string {
  const usedUnit = splitUnit(used).unit;
  return splitUnit(bought).unit || (isKitchenMeasure(usedUnit) ? "" : usedUnit);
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

/** Reads a row's two amounts, each of which may have a unit. Blank means all of one. */
export function parseAmounts(typed: TypedAmounts): Amounts {
  const unit = typed.unit.trim() || unitIn(typed);
  const conversions: Conversion[] = [];

  function read(text: string): Parsed<number> {
    const measure = splitUnit(text);
    const number = parseQuantity(measure.number);
    if (!number.ok || measure.unit === "") return number;
    if (unit === "") return refuse("bought-unit-missing", { unit: measure.unit });
    const quantity = convert(number.value, measure.unit, unit);
    if (quantity === undefined)
      return refuse("units-differ", { unit: measure.unit, otherUnit: unit });
    if (quantity !== number.value) conversions.push({ typed: text.trim(), quantity });
    return checkQuantity(quantity);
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
