import type { CostSum } from "./cost-sum";
import { type Sign, signOfSum } from "./sign-of-sum";

/** weight × sum ÷ divisor, with an integer weight and divisor. */
export type Part = { readonly sum: CostSum; readonly weight: number; readonly divisor: number };

/** An exact amount of yen. The estimate answers nearly every question, and the parts the rest. */
export type Amount = {
  readonly estimate: number;
  /** The most that the estimate can be off by. */
  readonly error: number;
  parts(): readonly Part[];
};

/** What a part adds to an estimate, and to its error, in a sum of at most `count` parts. */
export function measure({ sum, weight, divisor }: Part, count: number): Omit<Amount, "parts"> {
  const scale = weight / divisor;
  return {
    estimate: (sum.estimate * weight) / divisor,
    error: (sum.estimate * (count + 8) + sum.count) * scale * Number.EPSILON,
  };
}

/** The sum of positive parts. */
export function amountOf(parts: readonly Part[]): Amount {
  const measures = parts.map((part) => measure(part, parts.length));
  return {
    estimate: measures.reduce((total, { estimate }) => total + estimate, 0),
    error: measures.reduce((total, { error }) => total + error, 0),
    parts: () => parts,
  };
}

export function totalOf(sums: readonly CostSum[]): Amount {
  return amountOf(sums.map((sum) => ({ sum, weight: 1, divisor: 1 })));
}

export function plus(a: Amount, b: Amount): Amount {
  const estimate = a.estimate + b.estimate;
  return {
    estimate,
    error: a.error + b.error + Math.abs(estimate) * Number.EPSILON,
    parts: () => [...a.parts(), ...b.parts()],
  };
}

export function minus(a: Amount, b: Amount): Amount {
  const parts = (): Part[] => b.parts().map((part) => ({ ...part, weight: -part.weight }));
  return plus(a, { estimate: -b.estimate, error: b.error, parts });
}

/** Two guests with equal shares tie exactly, which this finds without looking at any row. */
function cancelOut(parts: readonly Part[]): Part[] {
  const weights = new Map<CostSum, Map<number, number>>();
  for (const { sum, weight, divisor } of parts) {
    const byDivisor = weights.get(sum) ?? new Map<number, number>();
    weights.set(sum, byDivisor.set(divisor, (byDivisor.get(divisor) ?? 0) + weight));
  }
  return [...weights].flatMap(([sum, byDivisor]) =>
    [...byDivisor].flatMap(([divisor, weight]) => (weight === 0 ? [] : { sum, weight, divisor })),
  );
}

/** The exact sign of amount − yen, where yen is whole or ends in a half. */
export function compareToYen({ estimate, error, parts }: Amount, yen: number): Sign {
  if (error === 0 || Math.abs(estimate - yen) > error) return Math.sign(estimate - yen) as Sign;

  const terms = new Map<bigint, bigint>([[1n, -BigInt(2 * yen)]]);
  for (const part of cancelOut(parts())) {
    const weight = BigInt(2 * part.weight);
    const divisor = BigInt(part.divisor);
    for (const term of part.sum.exactTerms()) {
      const bottom = term.bottom * divisor;
      terms.set(bottom, (terms.get(bottom) ?? 0n) + weight * term.top);
    }
  }
  return signOfSum(terms);
}

/** The nearest multiple of the unit, halves away from zero. */
export function roundToUnit(amount: Amount, unit: number): number {
  const below = Math.floor(amount.estimate / unit);
  const side = compareToYen(amount, (below + 0.5) * unit);
  const roundsUp = side > 0 || (side === 0 && below >= 0);
  return (below + (roundsUp ? 1 : 0)) * unit;
}

/** A positive amount as a double, nudged so that `Math.round` gives its exact whole yen. */
export function toUnroundedYen(amount: Amount): number {
  const whole = roundToUnit(amount, 1);
  const justUnderHalf = (whole + 0.5) * (1 - 2 * Number.EPSILON);
  return Math.min(Math.max(amount.estimate, whole - 0.5), justUnderHalf);
}
