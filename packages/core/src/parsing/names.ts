import { withoutInvisible } from "./invisible";
import { accept, type Parsed, refuse } from "./parsed";

// Kana and kanji, with both halves of the rarer kanji that take two code units.
const JAPANESE = "[々-〇ぁ-ヿ\\u3400-\\u9fff\\uf900-\\ufaff\\ud840-\\ud8bf\\udc00-\\udfff]";
const SPACE_IN_JAPANESE = new RegExp(`(${JAPANESE}) (?=${JAPANESE})`, "g");

/** Equal for two spellings of one name: width, case and spacing are set aside. */
export function foldName(name: string): string {
  return withoutInvisible(name)
    .normalize("NFKC")
    .toUpperCase()
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(SPACE_IN_JAPANESE, "$1")
    .trim();
}

/** Looser, since a food is the same in katakana and hiragana. */
export function foldFoodName(name: string): string {
  return foldName(name).replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - 0x60),
  );
}

/** Looser still: accents and apostrophes go too. */
export function foldForSearch(text: string): string {
  return foldFoodName(text.replace(/['‘’ʼ`´′＇]/g, ""))
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC");
}

/** Stored names may fold alike, so the very spelling is looked for first. */
export function findByName<Named extends { name: string }>(
  items: readonly Named[],
  name: string,
): Named | undefined {
  const folded = foldName(name);
  return (
    items.find((item) => item.name === name.trim()) ??
    items.find((item) => foldName(item.name) === folded)
  );
}

function parseText(text: string, maxLength: number): Parsed<string> {
  const trimmed = text.trim();
  const length = [...trimmed].length;
  return length <= maxLength ? accept(trimmed) : refuse("text-too-long", { length, maxLength });
}

function parseName(text: string, maxLength: number): Parsed<string> {
  return foldName(text) === "" ? refuse("name-missing") : parseText(text, maxLength);
}

export function parseParticipantName(text: string): Parsed<string> {
  return parseName(text, 30);
}

/** The name of a dish or an ingredient. */
export function parseFoodName(text: string): Parsed<string> {
  return parseName(text, 50);
}

export function parseUnit(text: string): Parsed<string> {
  return parseText(text, 10);
}
