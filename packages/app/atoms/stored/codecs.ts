import * as z from "zod/mini";
import { parseJson, salvageRecords } from "./salvage";

export type Decoded<Value> = {
  value: Value;
  /** The part of the stored text that could not be read. */
  unread?: string;
};

export type Codec<Value> = {
  empty: Value;
  decode(raw: string): Decoded<Value>;
  /** Whether `next` would be read back whole. What it shares with `before` is not checked again. */
  accepts(next: Value, before: Value): boolean;
};

export function singleCodec<Value>(schema: z.ZodMiniType<Value>, empty: Value): Codec<Value> {
  return {
    empty,
    accepts: (next) => z.validate(schema, next),
    decode: (raw) => {
      const parsed = schema.safeParse(parseJson(raw));
      return parsed.success ? { value: parsed.data } : { value: empty, unread: raw };
    },
  };
}

/** One bad field does not take the others with it. */
export function objectCodec<Value extends object>(
  schema: z.ZodMiniType<Value>,
  empty: Value,
): Codec<Value> {
  return {
    empty,
    accepts: (next) => z.validate(schema, next),
    decode: (raw) => {
      const stored = parseJson(raw);
      if (z.validate(schema, stored)) return { value: stored as Value };
      const good = Object.entries(stored ?? {}).filter(([field, value]) =>
        z.validate(schema, { ...empty, [field]: value }),
      );
      return { value: schema.parse({ ...empty, ...Object.fromEntries(good) }), unread: raw };
    },
  };
}

/** One bad record does not take the others with it. A second record with one id is a bad one. */
export function listCodec<Row extends { id: string }>(
  schema: z.ZodMiniType<Row>,
): Codec<readonly Row[]> {
  // Compiled, it checks a full store more than ten times as fast on Hermes.
  const compiled = z.compile(schema);
  const isRow = (record: unknown): record is Row => z.validate(compiled, record);

  function sortOut(records: readonly unknown[], scraps: readonly string[]): Decoded<Row[]> {
    const ids = new Set<string>();
    const value: Row[] = [];
    const bad: unknown[] = [];
    for (const record of records) {
      if (isRow(record) && ids.add(record.id).size > value.length) value.push(record);
      else bad.push(record);
    }
    const unread = bad.length > 0 ? [JSON.stringify(bad), ...scraps] : scraps;
    return unread.length > 0 ? { value, unread: unread.join("\n") } : { value };
  }

  return {
    empty: [],
    accepts: (next, before) => {
      const changed = next.filter((row, place) => row !== before[place]);
      const ids = new Set(changed.map(({ id }) => id));
      return changed.every(isRow) && next.filter(({ id }) => ids.has(id)).length === ids.size;
    },
    decode: (raw) => {
      const whole = parseJson(raw);
      if (Array.isArray(whole)) return sortOut(whole, []);
      const { records, scraps } = salvageRecords(raw);
      // With no scrap, records may still have been cut off whole. The text's end stands for them.
      return sortOut(records, scraps.length > 0 ? scraps : [raw.slice(-30)]);
    },
  };
}
