import { toNumber } from "../exact/fraction";
import { formatQuantity, formatYen, groupThousands } from "../format";
import { MAX_PRICE_YEN, MAX_QUANTITY, MAX_RATIO, RATIO_STEP } from "../model";
import { evaluate, GROUPED_NUMBER, toPlainArithmetic } from "./arithmetic";
import { accept, type Parsed, refuse } from "./parsed";

const MIN_QUANTITY = 0.000001;
export const PRICE_TOO_HIGH_MESSAGE = `Price can't exceed ${formatYen(MAX_PRICE_YEN)}`;

// Japanese keyboards type ¥ as a backslash.
const CURRENCY_BEFORE = /(^|[-+*])(?:[¥\\]|jpy|jp¥) ?/gi;
const CURRENCY_AFTER = / ?(?:円|えん|yen|jpy|¥)(?=$|[-+*/])/gi;

/** "1.000" and "12,00" each have two readings as a price. */
function hasUnclearSeparator(number: string): boolean {
  return /[1-9]\d*\.\d{3}/.test(number) || (number.includes(",") && !GROUPED_NUMBER.test(number));
}

/** Whether the text is a sum or product, in any of the signs that the parsers read. */
export function hasOperator(text: string): boolean {
  return /[-+*/]/.test(toPlainArithmetic(text));
}

export function parsePrice(text: string): Parsed<number> {
  const plain = toPlainArithmetic(text).replace(CURRENCY_BEFORE, "$1").replace(CURRENCY_AFTER, "");
  if (plain === "") return refuse("Enter the price");
  const sum = evaluate(plain, "Use digits for the price, such as 298 or 698-140");
  if (!sum.ok) return sum;
  if (plain.split(/[-+*/]/).some(hasUnclearSeparator)) {
    return refuse("Use whole yen, with commas only between thousands: 1,280");
  }
  if (sum.value.bottom !== 1n) return refuse("Price must be a whole number of yen");
  const yen = Number(sum.value.top);
  return yen > MAX_PRICE_YEN ? refuse(PRICE_TOO_HIGH_MESSAGE) : accept(yen);
}

export function parseQuantity(text: string): Parsed<number> {
  const plain = toPlainArithmetic(text);
  if (plain === "") return refuse("Enter an amount");
  // Recipes write 1½ as 1-1/2.
  if (/^\d+-\d+\/\d+$/.test(plain)) {
    return refuse("For a mixed number use a space, not a dash: 1 1/2");
  }
  const sum = evaluate(plain, "Use a number, such as 2, 0.5 or 1/3. The unit has its own field");
  if (!sum.ok) return sum;
  const value = toNumber(sum.value);
  if (value > MAX_QUANTITY) return refuse(`Amount can't exceed ${groupThousands(MAX_QUANTITY)}`);
  if (sum.value.top > 0n && value < MIN_QUANTITY) {
    return refuse(`Amount can't be below ${formatQuantity(MIN_QUANTITY)}`);
  }
  return accept(value);
}

export function isRatio(value: number): boolean {
  return value >= 0 && value <= MAX_RATIO && Number.isInteger(value / RATIO_STEP);
}

export function parseRatio(text: string): Parsed<number> {
  const ratio = parseQuantity(text);
  if (ratio.ok && isRatio(ratio.value)) return ratio;
  return refuse(`Use a ratio from 0 to ${MAX_RATIO}, in steps of ${RATIO_STEP}`);
}
