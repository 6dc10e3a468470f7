import * as z from "zod/mini";

/** The part of a stored value that could not be read. */
type Unread = { text: string; recordCount?: number };
export type Decoded<Value> = { value: Value; unread?: Unread };
export type Stored<Value> = Decoded<Value> & { raw?: string };

export type Codec<Value> = {
  empty: Value;
  decode(raw: string): Decoded<Value>;
};

function parseJson(raw: string): unknown {
  try {
    return JSON.parse(raw);
  } catch {
    return undefined;
  }
}

export function singleCodec<Value>(schema: z.ZodMiniType<Value>, empty: Value): Codec<Value> {
  return {
    empty,
    decode: (raw) => {
      const parsed = schema.safeParse(parseJson(raw));
      return parsed.success ? { value: parsed.data } : { value: empty, unread: { text: raw } };
    },
  };
}

/** The whole records of a list that was cut short. Only a record starts with its `id`. */
function recordsBeforeCut(raw: string): unknown[] {
  const records = parseJson(`${raw.slice(0, raw.lastIndexOf('},{"id":') + 1)}]`);
  return Array.isArray(records) ? records : [];
}

export function listCodec<Row>(schema: z.ZodMiniType<Row>): Codec<readonly Row[]> {
  // Compiled, it checks a full store more than ten times as fast on Hermes.
  const compiled = z.compile(schema);
  const isRow = (record: unknown): record is Row => z.validate(compiled, record);

  return {
    empty: [],
    decode: (raw) => {
      const records = parseJson(raw);
      if (!Array.isArray(records)) {
        return { value: recordsBeforeCut(raw).filter(isRow), unread: { text: raw } };
      }
      const value = records.filter(isRow);
      if (value.length === records.length) return { value };
      const bad = records.filter((record) => !isRow(record));
      return { value, unread: { text: JSON.stringify(bad), recordCount: bad.length } };
    },
  };
}
