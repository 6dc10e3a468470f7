import { MAX_LENGTH, toNarrow } from "./arithmetic";
import { toPlainFractions } from "./quantity";
import { isCountingWord } from "./units";

const UNIT_BEFORE = /^([大小](?:さじ|サジ|匙)|おおさじ|こさじ|カップ) ?(.+?)杯?(半)?$/;
/** A word after a digit, which ends the text or stands before a sign: "400g", "350ml×2". */
const UNIT_AFTER =
  /(\d) ?([a-wyzÀ-ÖØ-öø-\u1fffℓぁ-ヺ\u3300-\ud7ff][^-+*/×÷~\d()]*?)(?=$| ?[-+*/×÷~−]| ?x ?\d)/gi;

/** Taken for a unit, the word in "2 thirds" or "1万" would silently change the amount. */
const NUMBER_WORD =
  /[半割一二三四五六七八九十百千万]|\b(?:half|halves|(?:third|quarter|fourth|fifth|eighth)s?)\b/i;

const ABOUT =
  /^(?:約|およそ|正味|計|about|approx\.?) ?| ?(?:程度|[くぐ]らい|ほど|前後|[弱強]|入り?)$/gi;
const EACH = /^各| ?each$|入り?$/i;

/** A number that is still text, and its unit or "". */
export type Measure = { number: string; unit: string };

function splitUnit(typed: string): Measure {
  const text = typed
    .replace(ABOUT, "")
    // Recipes shorten 大さじ1 to 大1. With a unit of its own, as in 大1個, it is only a size.
    .replace(/^([大小]) ?(?=[\d ./・と半]+$)/, "$1さじ")
    .replace(/^[大中小] ?(?=\d)/, "");
  const [, leading, rest = "", half = ""] = text.match(UNIT_BEFORE) ?? [];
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

function times(size: Measure, count: Measure): Measure {
  return { number: `${size.number}*${count.number}`, unit: size.unit };
}

/**
 * Each way that the text gives one amount, a count first: "1袋(200g)" is 1袋 and 200 g, and
 * "350ml×6缶" is 6缶 and 2,100 ml.
 */
export function measuresIn(typed: string): Measure[] {
  if (typed.length > MAX_LENGTH) return [{ number: typed, unit: "" }];
  const text = toNarrow(typed).replace(/([gl])([缶本袋瓶]|パック) ?[×x*] ?(\d+)\2?$/i, "$1×$3$2");
  const countFirst = (a: Measure, b: Measure): [Measure, Measure] =>
    isCountingWord(b.unit) && !isCountingWord(a.unit) ? [b, a] : [a, b];

  const [, outer, inner = ""] = text.match(/^([^(+-]+?) ?\( ?([^+-]+?) ?\)$/) ?? [];
  if (outer) {
    const [count, size] = [splitUnit(outer), splitUnit(inner.replace(EACH, ""))];
    if (size.unit) return countFirst(count, EACH.test(inner) ? times(size, count) : size);
    // A remark, as in "2個(大)".
    if (!/\d/.test(inner)) return [count];
  }
  const [, left, right = ""] = text.match(/^([^-+]+?) ?[×x*] ?(\d[^-+]*)$/i) ?? [];
  if (left) {
    const [count, size] = countFirst(splitUnit(right), splitUnit(left));
    if (count.unit && size.unit && count.unit !== size.unit) return [count, times(size, count)];
  }
  return [splitUnit(text)];
}
