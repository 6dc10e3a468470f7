/** Characters that draw nothing, which ride along with pasted text. */
const INVISIBLE =
  // biome-ignore lint/suspicious/noControlCharactersInRegex: they are what it looks for.
  // biome-ignore lint/suspicious/noMisleadingCharacterClass: each is meant to match on its own.
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufffc]|[\udb40-\udb43][\udc00-\udfff]/g;

export function withoutInvisible(text: string): string {
  return text.replace(INVISIBLE, "");
}
