import { accept, INVISIBLE_MARKS, type Parsed, refuse } from "./parsed";

/** Equal for two spellings of one name: width, case and spacing are set aside. */
export function foldName(name: string): string {
  return name
    .replace(INVISIBLE_MARKS, "")
    .normalize("NFKC")
    .toUpperCase()
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}

/** Looser still, for searching: katakana also matches hiragana. */
export function foldForSearch(text: string): string {
  return foldName(text).replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - 0x60),
  );
}

export function findByName<Named extends { name: string }>(
  items: readonly Named[],
  name: string,
): Named | undefined {
  const folded = foldName(name);
  return items.find((item) => foldName(item.name) === folded);
}

function parseText(text: string, maxLength: number): Parsed<string> {
  const trimmed = text.trim();
  const length = [...trimmed].length;
  if (length <= maxLength) return accept(trimmed);
  return refuse(`Use ${maxLength} characters or fewer (this has ${length})`);
}

function parseName(text: string, maxLength: number): Parsed<string> {
  return foldName(text) === "" ? refuse("Enter a name") : parseText(text, maxLength);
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
