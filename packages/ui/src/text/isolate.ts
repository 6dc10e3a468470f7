const MARKS = "\\u061c\\u200e\\u200f\\u202a-\\u202e\\u2066-\\u2069";
const ISOLATED_OR_MARK = new RegExp(`(\\u200e\\u2068[^${MARKS}]*\\u2069)|[${MARKS}]`, "g");
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b]/;

/**
 * Makes users' text safe to stand in a sentence, which a right-to-left name or a pasted direction
 * mark would turn round. The leading mark is for whatever takes a line's direction from its start.
 * The empty space parts the last word from its mark, or a browser's capture draws it letter by letter.
 */
export function isolate(text: string): string {
  const bare = text.replace(new RegExp(`[${MARKS}]`, "g"), "");
  if (RIGHT_TO_LEFT.test(text.replace(ISOLATED_OR_MARK, "")))
    return `\u200e\u2068${bare}\u200b\u2069`;
  return text.replace(ISOLATED_OR_MARK, "$1");
}
