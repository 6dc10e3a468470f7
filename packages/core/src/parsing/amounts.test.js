import fc from "fast-check";
import typed from "../../../../test/cases/typed-input.json";
import {
  formatQuantity,
  formatYen,
  parsePrice,
  parseQuantity,
  parseRatio,
  portionOf,
} from "../index";

const SEEDED = { seed: 20260314, numRuns: 2000 };

const readingOf = (value) =>
  value === null ? { ok: false, message: expect.stringMatching(/\w+ \w+/) } : { ok: true, value };

test.each([
  ...typed.price,
  ["\\1,280", 1280],
  ["1280 yen", 1280],
  ["¥698 − ¥140", 558],
  ["６９８ー１４０円", 558],
  ["1、280", 1280],
  ["1\u00a0280\u200b", 1280],
  ["198 X 2", 396],
  ["600*0.8", 480],
  ["1,200/2", 600],
  ["300.00", 300],
  ["12,00", null],
  ["1,2345", null],
  ["12 80", null],
  ["2²", null],
  ["100/3", null],
  ["¥", null],
])("price %j is %j", (text, value) => {
  expect(parsePrice(text)).toEqual(readingOf(value));
});

test.each([
  ...typed.quantity,
  ["1 ½", 1.5],
  ["２⅔", 8 / 3],
  ["１・３", 1 / 3],
  ["1.000,5", 1000.5],
  ["1 000", 1000],
  ["2×350", 700],
  ["0.1+0.2", 0.3],
  ["2*1 1/2", 3],
  ["1-1/2", null],
  ["1 2", null],
  ["300g", null],
  ["0.0000001", null],
  [".", null],
])("quantity %j is %j", (text, value) => {
  expect(parseQuantity(text)).toEqual(readingOf(value));
});

test.each([
  [parsePrice, "100.5", /whole number of yen/],
  [parsePrice, "12,80", /commas only between thousands/],
  [parsePrice, "100-140", /less than 0/],
  [parsePrice, "-140", /negative/],
  [parsePrice, "198+", /missing/],
  [parsePrice, "10000000", /¥9,999,999/],
  [parseQuantity, "1/0", /divide by 0/],
  [parseQuantity, "0.3kg", /unit has its own field/],
  [parseQuantity, "1000000", /999,999/],
])("%p names the cause for %j", (parse, text, cause) => {
  expect(parse(text).message).toMatch(cause);
});

test.each([
  ["2.5", 2.5],
  ["２，５", 2.5],
  ["½", 0.5],
  ["0", 0],
  ["99", 99],
  ["99.5", null],
  ["0.3", null],
  ["", null],
])("ratio %j is %j", (text, value) => {
  expect(parseRatio(text)).toEqual(readingOf(value));
});

test.each([
  [parsePrice, formatYen, 9_999_999],
  [parseQuantity, formatQuantity, 999_999],
])("%p gives any text a message, or a value that reads back the same", (parse, format, max) => {
  const keys = fc.constantFrom(..."0011223456789９.,。 /-+*×¥円½⅓e'");
  const text = fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: keys, maxLength: 8 }));
  fc.assert(
    fc.property(text, (input) => {
      const parsed = parse(input);
      expect(parsed).toEqual(readingOf(parsed.ok ? parsed.value : null));
      if (!parsed.ok) return;
      expect(parsed.value >= 0 && parsed.value <= max).toBe(true);
      expect(parse(format(parsed.value))).toEqual(parsed);
    }),
    SEEDED,
  );
});

test("every shown price and quantity reads back the same", () => {
  const whole = fc.integer({ min: 1, max: 999_999 });
  const quantity = fc.oneof(
    fc.tuple(whole, fc.integer({ min: 1, max: 1000 })).map(([top, bottom]) => top / bottom),
    whole.map((tenths) => portionOf(tenths / 10, 1 / 3)),
    fc.double({ min: 0.000001, max: 999_999, noNaN: true }),
  );
  fc.assert(
    fc.property(quantity, fc.nat(9_999_999), (value, yen) => {
      expect(parseQuantity(formatQuantity(value))).toEqual({ ok: true, value });
      expect(parsePrice(formatYen(yen))).toEqual({ ok: true, value: yen });
    }),
    SEEDED,
  );
});
