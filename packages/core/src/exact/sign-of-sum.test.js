import fc from "fast-check";
import Fraction from "fraction.js";
import { signOfSum } from "./sign-of-sum";

test("it matches a fraction library on sums at, and a hair from, zero", () => {
  const term = fc.tuple(fc.bigInt(-5000n, 5000n), fc.bigInt(1n, 5000n));
  fc.assert(
    fc.property(
      fc.array(term, { maxLength: 40, size: "max" }),
      fc.bigInt(-1n, 1n),
      (terms, hair) => {
        const sum = terms.reduce((total, [top, bottom]) => total.add(top, bottom), new Fraction(0));
        const byBottom = new Map();
        for (const [top, bottom] of [...terms, [hair - sum.s * sum.n, sum.d]]) {
          byBottom.set(bottom, (byBottom.get(bottom) ?? 0n) + top);
        }
        expect(signOfSum(byBottom)).toBe(Number(hair));
      },
    ),
    { seed: 7, numRuns: 300 },
  );
});

test.each([1, -1])(
  "small terms that miss zero by 1 in 2³⁰⁰ are not taken for a tie (%d)",
  (side) => {
    const primes = [];
    for (let value = 1009n; primes.length < 32; value += 2n) {
      if (
        Array.from({ length: 40 }, (_, index) => BigInt(index + 2)).every(
          (divisor) => value % divisor,
        )
      )
        primes.push(value);
    }
    const product = primes.reduce((all, prime) => all * prime);
    const terms = new Map();
    for (const prime of primes) {
      let top = 1n;
      while (((product / prime) * top - BigInt(side)) % prime !== 0n) top += 1n;
      terms.set(prime, top);
    }
    const whole = Math.round(
      [...terms].reduce((sum, [bottom, top]) => sum + Number(top) / Number(bottom), 0),
    );
    expect(signOfSum(terms.set(1n, BigInt(-whole)))).toBe(side);
  },
);
