import {
  add,
  divide,
  type Fraction,
  fraction,
  fromDecimal,
  multiply,
  subtract,
} from "../exact/fraction";
import { withoutInvisible } from "./invisible";
import { accept, type Parsed, refuse } from "./parsed";

export const MAX_LENGTH = 200;

/** Ordinary digits and letters for wide ones. Not NFKC, which reads 1½ as 11/2 and 2² as 22. */
export function toNarrow(text: string): string {
  return withoutInvisible(text)
    .replace(/[¼-¾⅐-⅞]/g, (glyph) => ` ${glyph.normalize("NFKC").replace("⁄", "/")}`)
    .replace(/[！-ﾟ￥]+/g, (glyphs) => glyphs.normalize("NFKC"))
    .replace(/\s+/g, " ")
    .trim();
}

/** Plain ASCII for the signs that keyboards type. */
export function toPlainArithmetic(text: string): string {
  return toNarrow(text)
    .replace(/[−‐‑–—―ー]/g, "-")
    .replace(/[×✕✖xX]/g, "*")
    .replace(/[⁄∕÷・]/g, "/")
    .replace(/。/g, ".")
    .replace(/、/g, ",")
    .replace(/ ?([-+*/%]) ?/g, "$1");
}

export const GROUPED_NUMBER = /^[1-9]\d{0,2}([, '’]\d{3})+(\.\d*)?$/;

function readNumber(text: string): Parsed<Fraction> {
  if (GROUPED_NUMBER.test(text)) return accept(fromDecimal(text.replace(/[^\d.]/g, "")));
  if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return accept(fromDecimal(text.replace(",", ".")));
  if (/^[1-9]\d{0,2}([. ]\d{3})+,\d+$/.test(text)) return readNumber(text.replace(/[. ]/g, ""));
  if (text === "") return refuse("number-missing");
  return refuse("unclear-number", { text });
}

/** Products and quotients, left to right. A mixed number such as "1 1/2" is one factor. */
function readProduct(text: string): Parsed<Fraction> {
  const improper = text.replace(
    /(^|\*)(\d+) (\d+)\/(\d+)(?=$|[*/])/g,
    (found, lead: string, whole: string, top: string, bottom: string) =>
      // In "1 200/2" and "1 000/4" the space only sets thousands apart.
      BigInt(top) < BigInt(bottom) && !top.startsWith("0")
        ? `${lead}${BigInt(whole) * BigInt(bottom) + BigInt(top)}/${bottom}`
        : found,
  );
  let product = fraction(1n);
  for (const part of `*${improper}`.match(/[*/][^*/]*/g) ?? []) {
    const factor = readNumber(part.slice(1));
    if (!factor.ok) return factor;
    if (part[0] === "/" && factor.value.top === 0n) return refuse("divided-by-zero");
    product = (part[0] === "/" ? divide : multiply)(product, factor.value);
  }
  return accept(product);
}

/** Works out plain arithmetic exactly. `strayReason` answers anything that is not arithmetic. */
export function evaluate(
  plain: string,
  strayReason: "not-a-price" | "not-an-amount" | "not-a-percent",
): Parsed<Fraction> {
  if (plain.length > MAX_LENGTH) return refuse("number-too-long");
  if (/[^-+*/\d., '’]/.test(plain)) return refuse(strayReason);
  if (plain.startsWith("-")) return refuse("negative");

  let sum = fraction(0n);
  for (const part of `+${plain}`.match(/[-+][^-+]*/g) ?? []) {
    const term = readProduct(part.slice(1));
    if (!term.ok) return term;
    sum = (part[0] === "-" ? subtract : add)(sum, term.value);
  }
  return sum.top < 0n ? refuse("below-zero") : accept(sum);
}
