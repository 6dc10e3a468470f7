import type { Usage } from "../model";
import { type Fraction, fromQuantity } from "./fraction";
import { signOfSum } from "./sign-of-sum";

/**
 * The used costs of some rows, added up. A double answers nearly every question about the
 * sum; the exact terms are worked out only when it is too close to call.
 */
export type CostSum = {
  readonly count: number;
  /** Off by at most 3 ε of itself, plus ε for each row. The same in any order. */
  readonly estimate: number;
  exactTerms(): readonly Fraction[];
};

export function sumCosts(rows: readonly Usage[]): CostSum {
  let yen = 0;
  let partOfYen = 0;
  for (let index = 0; index < rows.length; index += 1) {
    const { priceYen, usedQty, purchasedQty } = rows[index] as Usage;
    const cost = priceYen * (usedQty / purchasedQty);
    const whole = Math.floor(cost);
    // Passing through 1 snaps the part to a multiple of ε, so adding parts never rounds.
    partOfYen += cost - whole + 1 - 1;
    yen += whole;
    if (partOfYen >= 1) {
      partOfYen -= 1;
      yen += 1;
    }
  }

  let terms: Fraction[] | undefined;
  return {
    count: rows.length,
    estimate: yen + partOfYen,
    exactTerms: () => {
      terms ??= collapsed(toExactTerms(rows), yen + partOfYen);
      return terms;
    },
  };
}

/** One term for a sum that is exactly a whole or a half yen, so that this is proved only once. */
function collapsed(terms: Fraction[], estimate: number): Fraction[] {
  const halves = Math.round(2 * estimate);
  if (Math.abs(2 * estimate - halves) > 1e-6) return terms;
  const gap = new Map([[2n, BigInt(-halves)]]);
  for (const { top, bottom } of terms) gap.set(bottom, (gap.get(bottom) ?? 0n) + top);
  return signOfSum(gap) === 0 ? [{ top: BigInt(halves), bottom: 2n }] : terms;
}

/** Prices are added per pair of quantities first, which keeps BigInt work off most rows. */
function toExactTerms(rows: readonly Usage[]): Fraction[] {
  let fullyUsedYen = 0;
  const prices = new Map<number, Map<number, number>>();
  for (const { priceYen, usedQty, purchasedQty } of rows) {
    if (usedQty === purchasedQty) {
      fullyUsedYen += priceYen;
      continue;
    }
    const byUsed = prices.get(purchasedQty) ?? new Map<number, number>();
    prices.set(purchasedQty, byUsed.set(usedQty, (byUsed.get(usedQty) ?? 0) + priceYen));
  }

  // The terms are left unreduced, which their sum does not mind.
  const terms = [fromQuantity(fullyUsedYen)];
  for (const [purchasedQty, byUsed] of prices) {
    const purchased = fromQuantity(purchasedQty);
    for (const [usedQty, priceYen] of byUsed) {
      const used = fromQuantity(usedQty);
      terms.push({
        top: BigInt(priceYen) * used.top * purchased.bottom,
        bottom: used.bottom * purchased.top,
      });
    }
  }
  return terms;
}
