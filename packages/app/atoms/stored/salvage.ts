export function parseJson(raw: string): unknown {
  try {
    return JSON.parse(raw);
  } catch {
    return undefined;
  }
}

/** Cuts a list's text before each record. Only a record starts with its `id`. */
export function splitAtRecords(raw: string): string[] {
  return raw.split(/(?=\{\s*"id"\s*:)/);
}

/** Where the object that the text starts with closes, or 0 if it never does. */
function endOfObject(text: string): number {
  let depth = 0;
  for (const { 0: token, index } of text.matchAll(/"(?:[^"\\]|\\.)*"|[{}]/g)) {
    if (token === "{") depth += 1;
    if (token === "}") depth -= 1;
    if (depth === 0) return token === "}" ? index + 1 : 0;
  }
  return 0;
}

/** Every whole record in a list that is not valid JSON, and the text that is left over. */
export function salvageRecords(raw: string): { records: unknown[]; scraps: string[] } {
  const records: unknown[] = [];
  const scraps: string[] = [];
  for (const piece of splitAtRecords(raw)) {
    const inPlace = piece.endsWith("},") && parseJson(piece.slice(0, -1));
    const end = inPlace ? piece.length : endOfObject(piece);
    const record = inPlace || parseJson(piece.slice(0, end));
    if (record) records.push(record);
    const scrap = record ? piece.slice(end) : piece;
    if (/[^\s,[\]]/.test(scrap)) scraps.push(scrap);
  }
  return { records, scraps };
}

/** A field's value in a record's text, however broken the rest is. Of cut text, what is left. */
export function readField(text: string, field: string): string | undefined {
  const pattern = new RegExp(`"${field}"\\s*:\\s*(?:"((?:[^"\\\\]|\\\\.)*)|([\\d.]+)\\s*[,}])`);
  const [, string, number] = text.match(pattern) ?? [];
  return string === undefined ? number : (parseJson(`"${string}"`) as string | undefined);
}
