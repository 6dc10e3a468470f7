import fc from "fast-check";
import receipts from "../../../../test/cases/receipts.json";
import { priceWithTax } from "../index";

function typeIn(lines) {
  const typed = [];
  for (const [preTaxYen, taxPercent] of lines) {
    typed.push({ preTaxYen, taxPercent, priceYen: priceWithTax(preTaxYen, taxPercent, typed) });
  }
  return typed;
}

const sumOf = (lines, field) => lines.reduce((sum, line) => sum + line[field], 0);

test.each(receipts.taxed)(
  "a receipt at $percent% ends on ¥$totalYen",
  ({ percent, lines, totalYen }) => {
    expect(sumOf(typeIn(lines.map((yen) => [yen, percent])), "priceYen")).toBe(totalYen);
  },
);

test("mixed rates each end on the till's total, and no line is a yen off, even after a delete", () => {
  const line = fc.tuple(fc.nat(20_000), fc.constantFrom(8, 10));
  fc.assert(
    fc.property(fc.array(line, { maxLength: 40 }), line, (lines, [yen, percent]) => {
      const typed = typeIn(lines);
      for (const rate of [8, 10]) {
        const ofRate = typed.filter(({ taxPercent }) => taxPercent === rate);
        expect(BigInt(sumOf(ofRate, "priceYen"))).toBe(
          (BigInt(sumOf(ofRate, "preTaxYen")) * BigInt(100 + rate)) / 100n,
        );
      }
      const afterDeletes = priceWithTax(
        yen,
        percent,
        typed.filter((_, index) => index % 2),
      );
      expect(Math.abs(afterDeletes * 100 - yen * (100 + percent))).toBeLessThan(100);
    }),
    { seed: 8, numRuns: 300 },
  );
});
