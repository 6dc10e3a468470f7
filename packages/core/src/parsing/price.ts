import { MAX_PRICE_YEN } from "../model";
import { evaluate, GROUPED_NUMBER, MAX_LENGTH, toPlainArithmetic } from "./arithmetic";
import { accept, type Parsed, refuse } from "./parsed";

// Japanese keyboards type ¥ as a backslash.
const CURRENCY_BEFORE = /(^|[-+*])(?:[¥\\]|jpy|jp¥) ?/gi;
const CURRENCY_AFTER = / ?(?:円|えん|yen|jpy|¥)(?=$|[-+*/])/gi;

/** A sticker's 30%引, 3割引, 30% off or 半額 becomes "-30%" or "-50%". */
function toPlainDiscounts(plain: string): string {
  return plain
    .replace(/[- ]?(?:半額|half(?: price| off)?)/gi, "-50%")
    .replace(/[- ](\d)割(?:引き?)?/g, (_, tenths: string) => `-${tenths}0%`)
    .replace(/[- ]([\d.]+)%(?:引き?|off|オフ)/gi, "-$1%");
}

/** Takes a percentage off a price, and rounds down. */
export function applyPercentOff(yen: number, percentText: string): Parsed<number> {
  const sticker = toPlainDiscounts(toPlainArithmetic(percentText).replace(/^-?/, "-"));
  const percent = evaluate(sticker.replace(/^-|%$/g, ""), "not-a-percent");
  if (!percent.ok) return refuse("not-a-percent");
  const whole = 100n * percent.value.bottom;
  const kept = whole - percent.value.top;
  return kept < 0n ? refuse("not-a-percent") : accept(Number((BigInt(yen) * kept) / whole));
}

function readYen(plain: string): Parsed<number> {
  const sum = evaluate(plain, "not-a-price");
  if (!sum.ok) return sum;
  // "1.000" and "12,00" each have two readings as a price.
  const isUnclear = (number: string): boolean =>
    /[1-9]\d*\.\d{3}/.test(number) || (number.includes(",") && !GROUPED_NUMBER.test(number));
  if (plain.split(/[-+*/]/).some(isUnclear)) return refuse("unclear-separator");
  if (sum.value.bottom !== 1n) {
    return refuse(/\*0?\.\d\d?$/.test(plain) ? "discount-not-whole" : "price-not-whole");
  }
  const yen = Number(sum.value.top);
  return yen > MAX_PRICE_YEN ? refuse("price-too-high") : accept(yen);
}

function readDiscounted(plain: string): Parsed<number> {
  if (!plain.includes("%")) return readYen(plain);
  const [, before, percent = "", after = ""] = plain.match(/^([^%]+)-([\d.,]+)%([-+*].*)?$/) ?? [];
  if (!before) return refuse("misplaced-percent");
  // A calculator would take it off the whole sum, and a till off the last line.
  if (before.includes("+")) return refuse("percent-after-sum");
  const full = readYen(before);
  const reduced = full.ok ? applyPercentOff(full.value, percent) : full;
  return reduced.ok ? readDiscounted(reduced.value + after) : reduced;
}

export function parsePrice(text: string): Parsed<number> {
  if (text.length > MAX_LENGTH) return refuse("number-too-long");
  const plain = toPlainDiscounts(toPlainArithmetic(text))
    .replace(CURRENCY_BEFORE, "$1")
    .replace(CURRENCY_AFTER, "");
  return plain === "" ? refuse("price-missing") : readDiscounted(plain);
}

/** A payment's amount is typed as a price is, and is above 0. */
export function parsePayment(text: string): Parsed<number> {
  const yen = parsePrice(text);
  if (yen.ok) return yen.value > 0 ? yen : refuse("not-a-payment");
  // These reasons are worded for prices.
  return /price|discount|percent/.test(yen.reason) ? refuse("not-a-payment") : yen;
}
