import { toNumber } from "../exact/fraction";
import { MAX_QUANTITY, MAX_RATIO, MIN_QUANTITY, RATIO_STEP } from "../model";
import { evaluate, MAX_LENGTH, toNarrow, toPlainArithmetic } from "./arithmetic";
import { accept, type Parsed, refuse } from "./parsed";

/** Digits for the ways that recipes spell fractions and ranges. A unit among them stays. */
export function toPlainFractions(text: string): string {
  return (
    toNarrow(text)
      .replace(/(\d+)分の(\d+)/g, "$2/$1")
      // A Japanese keyboard also types "/" as "・".
      .replace(/(\d) ?(?:[・·と&]|and) ?(\d+)[/・](?=\d)/g, "$1 $2/")
      .replace(/^(?:半分?|half\b)/i, "1/2")
      .replace(/(\d)(\D*?)(?:と?半分?$| and a half\b)/i, "$1 1/2$2")
      .replace(/ ?(?:[~〜]|から| to ) ?(?=\d)/g, "~")
  );
}

export function checkQuantity(value: number): Parsed<number> {
  if (value > MAX_QUANTITY) return refuse("amount-too-high");
  return value > 0 && value < MIN_QUANTITY ? refuse("amount-too-low") : accept(value);
}

/** A number without a unit. */
export function parseQuantity(text: string): Parsed<number> {
  if (text.length > MAX_LENGTH) return refuse("number-too-long");
  const plain = toPlainArithmetic(toPlainFractions(text));
  if (plain === "") return refuse("amount-missing");
  if (/\d~\d/.test(plain)) return refuse("range");
  // As arithmetic, 1-1/2 and 1.1/2 would come to far less than the 1½ that was likely meant.
  if (/^\d+-\d+\/\d+$|^[1-9]\d*[.,/][1-3]\/[2-4]$/.test(plain))
    return refuse("unclear-mixed-number");

  const sum = evaluate(plain, "not-an-amount");
  if (!sum.ok)
    return sum.reason === "below-zero" && /^[^-+]+-[^-+]+$/.test(plain) ? refuse("range") : sum;
  const value = toNumber(sum.value);
  return value === 0 && sum.value.top > 0n ? refuse("amount-too-low") : checkQuantity(value);
}

export function isRatio(value: number): boolean {
  return value >= 0 && value <= MAX_RATIO && Number.isInteger(value / RATIO_STEP);
}

export function parseRatio(text: string): Parsed<number> {
  // Every ratio is read again at each step, and nearly all are as the stepper wrote them.
  const ratio = String(Number(text)) === text ? accept(Number(text)) : parseQuantity(text);
  return ratio.ok && isRatio(ratio.value) ? ratio : refuse("not-a-ratio");
}
