import type { CostSum } from "./cost-sum";
import { type Sign, signOfSum } from "./sign-of-sum";

/** An exact amount of yen: Σ weight × sum ÷ divisor, with integer weights and divisor. */
export type Amount = {
  readonly sums: readonly CostSum[];
  readonly weights: readonly number[];
  readonly divisor: number;
};

export function totalOf(sums: readonly CostSum[]): Amount {
  return { sums, weights: sums.map(() => 1), divisor: 1 };
}

/** Both amounts must be over the same sums and divisor. */
export function minus(a: Amount, b: Amount): Amount {
  return { ...a, weights: a.weights.map((weight, index) => weight - (b.weights[index] ?? 0)) };
}

function approximate({ sums, weights, divisor }: Amount): { value: number; error: number } {
  let value = 0;
  let error = 0;
  for (let index = 0; index < sums.length; index += 1) {
    const { estimate, purchases } = sums[index] as CostSum;
    const weight = weights[index] ?? 0;
    value += weight * estimate;
    error += Math.abs(weight) * (estimate * (sums.length + 4) + purchases.length);
  }
  return { value: value / divisor, error: (error * Number.EPSILON) / divisor };
}

/** The exact sign of amount − yen, where yen is whole or ends in a half. */
export function compareToYen(amount: Amount, yen: number): Sign {
  const { value, error } = approximate(amount);
  if (error === 0 || Math.abs(value - yen) > error) return Math.sign(value - yen) as Sign;

  const terms = new Map<bigint, bigint>([[1n, -BigInt(2 * yen) * BigInt(amount.divisor)]]);
  amount.sums.forEach((sum, index) => {
    const weight = BigInt(2 * (amount.weights[index] ?? 0));
    if (weight === 0n) return;
    for (const { top, bottom } of sum.exactTerms()) {
      terms.set(bottom, (terms.get(bottom) ?? 0n) + weight * top);
    }
  });
  return signOfSum(terms);
}

/** The nearest multiple of the unit, halves away from zero. */
export function roundToUnit(amount: Amount, unit: number): number {
  const below = Math.floor(approximate(amount).value / unit);
  const side = compareToYen(amount, (below + 0.5) * unit);
  const roundsUp = side > 0 || (side === 0 && below >= 0);
  return (below + (roundsUp ? 1 : 0)) * unit;
}

/** A positive amount as a double, nudged so that `Math.round` gives its exact whole yen. */
export function toUnroundedYen(amount: Amount): number {
  const whole = roundToUnit(amount, 1);
  const justUnderHalf = (whole + 0.5) * (1 - 2 * Number.EPSILON);
  return Math.min(Math.max(approximate(amount).value, whole - 0.5), justUnderHalf);
}
