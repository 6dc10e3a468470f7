import type { Fraction } from "./fraction";

export type Sign = -1 | 0 | 1;

const STEP_BITS = 32;
const STEPS_BEFORE_FACTORING = 1;

/**
 * The exact sign of a sum of fractions, given as denominator → numerator.
 *
 * A common denominator for thousands of terms would pass Hermes's 65,536-bit limit on a BigInt.
 * So this does long division on all terms at once, and stops when the digits so far decide.
 */
export function signOfSum(terms: ReadonlyMap<bigint, bigint>): Sign {
  let rests: Fraction[] = [...terms].map(([bottom, top]) => ({ top, bottom }));
  // A sum that is not zero is at least 1 ÷ the product of its denominators.
  let bitsLeft = rests.reduce((bits, { bottom }) => bits + Math.log2(Number(bottom)), STEP_BITS);
  let whole = 0n;

  for (let step = 0; ; step += 1) {
    const shift = BigInt(step === 0 ? 0 : STEP_BITS);
    const next: Fraction[] = [];
    whole <<= shift;
    for (const { top, bottom } of rests) {
      const shifted = top << shift;
      const rest = ((shifted % bottom) + bottom) % bottom;
      whole += (shifted - rest) / bottom;
      if (rest !== 0n) next.push({ top: rest, bottom });
    }
    rests = next;

    // The scaled sum is `whole` plus rests that each lie strictly between 0 and 1.
    if (whole === 0n && rests.length === 0) return 0;
    if (whole >= 0n) return 1;
    if (whole + BigInt(rests.length) <= 0n) return -1;
    if (bitsLeft < 0) return 0;
    // The only integer this close to zero is zero.
    if (step === STEPS_BEFORE_FACTORING && isProvenInteger(terms)) return 0;
    bitsLeft -= STEP_BITS;
  }
}

/** A sum is an integer when each prime cancels out of its denominators. Spares a long tie. */
function isProvenInteger(terms: ReadonlyMap<bigint, bigint>): boolean {
  const byPrime = new Map<number, { power: number; term: Fraction }[]>();
  for (const [bottom, top] of terms) {
    if (top % bottom === 0n) continue;
    if (!Number.isSafeInteger(Number(bottom))) return false;
    for (const [prime, power] of primePowers(Number(bottom))) {
      const group = byPrime.get(prime) ?? [];
      group.push({ power, term: { top, bottom } });
      byPrime.set(prime, group);
    }
  }

  return [...byPrime.values()].every((group) => {
    const modulus = BigInt(group.reduce((most, { power }) => Math.max(most, power), 1));
    let top = 0n;
    let bottom = 1n;
    for (const { power, term } of group) {
      const cofactor = term.bottom / BigInt(power);
      top = (top * cofactor + term.top * (modulus / BigInt(power)) * bottom) % modulus;
      bottom = (bottom * cofactor) % modulus;
    }
    return top === 0n;
  });
}

function primePowers(value: number): [prime: number, power: number][] {
  const powers: [number, number][] = [];
  let rest = value;
  for (let prime = 2; prime * prime <= rest; prime += prime === 2 ? 1 : 2) {
    if (rest % prime !== 0) continue;
    const before = rest;
    while (rest % prime === 0) rest /= prime;
    powers.push([prime, before / rest]);
  }
  if (rest > 1) powers.push([rest, rest]);
  return powers;
}
