import {
  add,
  divide,
  type Fraction,
  fraction,
  fromDecimal,
  multiply,
  subtract,
} from "../exact/fraction";
import { accept, INVISIBLE_MARKS, type Parsed, refuse } from "./parsed";

const MAX_LENGTH = 200;

/** Plain ASCII for what keyboards type. Not NFKC, which reads 1½ as 11/2 and 2² as 22. */
export function toPlainArithmetic(text: string): string {
  return text
    .replace(INVISIBLE_MARKS, "")
    .replace(/[¼-¾⅐-⅞]/g, (glyph) => ` ${glyph.normalize("NFKC")}`)
    .replace(/[！-ﾟ￥]/g, (glyph) => glyph.normalize("NFKC"))
    .replace(/[−‐‑–—―ー]/g, "-")
    .replace(/[×✕✖xX]/g, "*")
    .replace(/[⁄∕÷・]/g, "/")
    .replace(/。/g, ".")
    .replace(/、/g, ",")
    .replace(/\s+/g, " ")
    .replace(/ ?([-+*/]) ?/g, "$1")
    .trim();
}

export const GROUPED_NUMBER = /^[1-9]\d{0,2}([, '’]\d{3})+(\.\d*)?$/;

function readNumber(text: string): Parsed<Fraction> {
  if (GROUPED_NUMBER.test(text)) return accept(fromDecimal(text.replace(/[^\d.]/g, "")));
  if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return accept(fromDecimal(text.replace(",", ".")));
  if (/^[1-9]\d{0,2}([. ]\d{3})+,\d+$/.test(text)) return readNumber(text.replace(/[. ]/g, ""));
  if (text === "") return refuse("A number is missing beside + − × or /");
  return refuse(`Check the commas, points and spaces in “${text}”`);
}

/** Products and quotients, left to right. A mixed number such as "1 1/2" is one factor. */
function readProduct(text: string): Parsed<Fraction> {
  const improper = text.replace(
    /(^|\*)(\d+) (\d+)\/(\d+)(?=$|[*/])/g,
    (_, lead: string, whole: string, top: string, bottom: string) =>
      `${lead}${BigInt(whole) * BigInt(bottom) + BigInt(top)}/${bottom}`,
  );
  let product = fraction(1n);
  for (const part of `*${improper}`.match(/[*/][^*/]*/g) ?? []) {
    const factor = readNumber(part.slice(1));
    if (!factor.ok) return factor;
    if (part[0] === "/" && factor.value.top === 0n) return refuse("Can't divide by 0");
    product = (part[0] === "/" ? divide : multiply)(product, factor.value);
  }
  return accept(product);
}

/** Works out plain arithmetic exactly. `strayMessage` answers anything that is not arithmetic. */
export function evaluate(plain: string, strayMessage: string): Parsed<Fraction> {
  if (plain.length > MAX_LENGTH) return refuse("That is too long to be a number");
  if (/[^-+*/\d., '’]/.test(plain)) return refuse(strayMessage);
  if (plain.startsWith("-")) return refuse("Can't be negative");

  let sum = fraction(0n);
  for (const part of `+${plain}`.match(/[-+][^-+]*/g) ?? []) {
    const term = readProduct(part.slice(1));
    if (!term.ok) return term;
    sum = (part[0] === "-" ? subtract : add)(sum, term.value);
  }
  return sum.top < 0n ? refuse("That comes to less than 0") : accept(sum);
}
