import fc from "fast-check";
import receipts from "../../../../test/cases/receipts.json";
import typed from "../../../../test/cases/typed-input.json";
import {
  applyPercentOff,
  formatQuantity,
  formatYen,
  parseAmounts,
  parsePrice,
  parseQuantity,
  parseRatio,
  portionOf,
} from "../index";

const SEEDED = { seed: 20260314, numRuns: 2000 };

const readingOf = (value) =>
  value === null
    ? expect.objectContaining({ ok: false, reason: expect.any(String) })
    : { ok: true, value };

test.each([
  ...typed.price,
  ...receipts.price,
  ["¥298 − 30 %", 208],
  ["298円 3割引", 208],
  ["298 30% off", 208],
  ["299半額", 149],
  ["298-30%+100", 308],
  ["1000-20%-10%", 720],
  ["1000-12.5%", 875],
  ["298-100%", 0],
  ["1 000/4", 250],
  ["1 050/75", 14],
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
  ["１・１／２", 1.5],
  ["1・1・2", 1.5],
  ["1と½", 1.5],
  ["2 and 1/2", 2.5],
  ["3分の1", 1 / 3],
  ["半分", 0.5],
  ["500-120", 380],
  ["1-1/2", null],
  ["1.1/2", null],
  ["1、1/2", null],
  ["1 2", null],
  ["300g", null],
  ["0.0000001", null],
  [".", null],
])("quantity %j is %j", (text, value) => {
  expect(parseQuantity(text)).toEqual(readingOf(value));
});

test.each([
  [parsePrice, "100.5", "price-not-whole"],
  [parsePrice, "298*0.7", "discount-not-whole"],
  [parsePrice, "59×3.42", "price-not-whole"],
  [parsePrice, "12,80", "unclear-separator"],
  [parsePrice, "100-140", "below-zero"],
  [parsePrice, "-140", "negative"],
  [parsePrice, "198+", "number-missing"],
  [parsePrice, "10000000", "price-too-high"],
  [parsePrice, "298+8%", "misplaced-percent"],
  [parsePrice, "100+298-30%", "percent-after-sum"],
  [parsePrice, "298-120%", "not-a-percent"],
  [parseQuantity, "1/0", "divided-by-zero"],
  [parseQuantity, "1000000", "amount-too-high"],
])("%p names the cause for %j", (parse, text, reason) => {
  expect(parse(text).reason).toBe(reason);
});

test.each([
  ...receipts.amounts,
  ["４００ｇ", "１００グラム", 0.25],
  ["350ml×2", "175cc", 0.25],
  ["2 x 350 ml", "0.35ℓ", 0.5],
  ["2 boxes", "1 box", 0.5],
  ["2ケース", "1ケース", 0.5],
  ["3本", "1本半", 0.5],
  ["1玉", "半玉", 0.5],
  ["4個", "1コ", 0.25],
  ["300ml", "大さじ1と1/3", 1 / 15],
  ["450ml", "大さじ1杯半", 0.05],
  ["1.8L", "2合", 0.2],
  ["2㎏", "500g", 0.25],
  ["400g", "25%", 0.25],
  ["400g", "全部", 1],
  ["500", "３割", 0.3],
  ["3", "1 and a half", 0.5],
  ["3 cans", "1 and a half cans", 0.5],
  ["3", "1個と半分", 0.5],
  ["4人分", "1人分", 0.25],
  ["1000ml", "カップ1/2", 0.1],
  ["100ml", "小１／２", 0.025],
  ["4個", "大1個", 0.25],
  ["4個", "2個（中）", 0.5],
  ["400g", "about 100 g", 0.25],
  ["約400g", "200gくらい", 0.5],
  ["300ml", "大さじ2弱", 0.1],
  ["6本入り", "3本", 0.5],
  ["１袋（約２００ｇ）", "1/4袋", 0.25],
  ["200g(1袋)", "0.5", 0.5],
  ["2袋(400g)", "100g", 0.25],
  ["2袋(各200g)", "100g", 0.25],
  ["2パック(10個入)", "5個", 0.25],
  ["800g", "1/2個(100g)", 0.125],
  ["350ml×6缶", "700ml", 1 / 3],
  ["6 cans x 350 ml", "3", 0.5],
  ["350ml缶×6", "2缶", 1 / 3],
  ["4個×3パック", "6個", 0.5],
  ["200g×2", "100g", 0.25],
  ["3", "2 onions", 2 / 3],
  ["", "1/2個", 0.5],
  ["500", "100cc", 0.2],
  ["", "1g", null],
  ["1000", "0.5L", null],
  ["40", "10cm", null],
  ["1L", "1 cup", null],
  ["800", "1/2個(100g)", null],
  ["3", "2 thirds", null],
  ["4", "3 quarters", null],
  ["6", "3分の一", null],
  ["20000", "1万", null],
])("of %j, %j is %j", (boughtText, usedText, part) => {
  const { bought, used } = parseAmounts({ bought: boughtText, used: usedText, unit: "" });
  expect(used.ok ? used.value / bought.value : null).toEqual(part && expect.closeTo(part, 12));
});

test.each([
  [["6", "2-3個", ""], { reason: "range" }],
  [["500g", "100g〜150g", ""], { reason: "range" }],
  [["500g", "2個", ""], { reason: "units-differ", unit: "個", otherUnit: "g" }],
  [["500", "大さじ1", "g"], { reason: "units-differ", unit: "大さじ", asWater: "15g" }],
  [["1kg", "1/2カップ", ""], { asWater: "100g" }],
  [["1L", "30g", ""], { asWater: "30ml" }],
  [["1袋", "小さじ1", ""], { asWater: undefined }],
  [["1000", "大さじ2", ""], { reason: "bought-unit-missing", unit: "大さじ" }],
  [["2kg", "1kg200g", ""], { reason: "not-an-amount" }],
  [["5000", "1e3", ""], { reason: "not-an-amount" }],
])("the amounts %j are refused: %j", ([bought, used, unit], problem) => {
  expect(parseAmounts({ bought, used, unit }).used).toMatchObject(problem);
});

test.each(["30", "30%", "３割", "3割引き", "30% OFF", "-30％引"])("%j off ¥298 is ¥208", (text) => {
  expect([applyPercentOff(298, text).value, applyPercentOff(299, "半額").value]).toEqual([
    208, 149,
  ]);
});

test("a pack that gives its size in two ways converts between them", () => {
  expect(parseAmounts({ bought: "1袋(200g)", used: "50g", unit: "袋" }).used.value).toBe(0.25);
});

test("the Unit field outranks the amounts' own units", () => {
  expect(parseAmounts({ bought: "5kg", used: "450", unit: "g" })).toEqual({
    bought: { ok: true, value: 5000 },
    used: { ok: true, value: 450 },
    unit: "g",
    conversions: [{ typed: "5kg", quantity: 5000 }],
  });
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
  const keys = fc.constantFrom(..."0011223456789９.,。 /-+*×¥円½⅓e'%・と半");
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
