export type Parsed<Value> = { ok: true; value: Value } | { ok: false; message: string };

export function accept<Value>(value: Value): Parsed<Value> {
  return { ok: true, value };
}

export function refuse(message: string): Parsed<never> {
  return { ok: false, message };
}

/** Zero-width and direction marks, which ride along with pasted text. */
export const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
