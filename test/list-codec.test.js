import fc from "fast-check";
import * as z from "zod/mini";
import { listCodec } from "../packages/app/atoms/stored/codecs";

const codec = listCodec(z.object({ id: z.string(), name: z.string() }));

// Few values, so that rows repeat; and names that look like JSON or like replacement patterns.
const row = fc.record({
  id: fc.constantFrom("a", "b"),
  name: fc.constantFrom("", "玉ねぎ", "]", "$&", '{"id":"a","name":""}'),
});
const layouts = [JSON.stringify, (rows) => `${JSON.stringify(rows, null, 1)}\n`];

test("after any change, the stored text reads as exactly the new rows", () => {
  const change = fc.tuple(fc.nat(5), fc.nat(2), fc.array(row, { maxLength: 2 }));
  fc.assert(
    fc.property(
      fc.array(row, { maxLength: 5 }),
      fc.constantFrom(...layouts),
      fc.array(change, { minLength: 1, maxLength: 4 }),
      (rows, layOut, changes) => {
        let raw = layOut(rows);
        let { value } = codec.decode(raw);
        for (const [place, removed, added] of changes) {
          const next = value.toSpliced(place, removed, ...added);
          raw = codec.encode(next, { value, raw });
          value = next;
          expect(JSON.parse(raw)).toEqual(next);
        }
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});
