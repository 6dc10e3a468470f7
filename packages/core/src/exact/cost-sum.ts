import type { Purchase } from "../model";
import { type Fraction, fromQuantity } from "./fraction";

/**
 * The used costs of some purchases, added up. A double answers nearly every question about the
 * sum; the exact terms are worked out only when it is too close to call.
 */
export type CostSum = {
  readonly purchases: readonly Purchase[];
  /** Off by at most 3 ε of itself, plus ε for each purchase. The same in any order. */
  readonly estimate: number;
  exactTerms(): readonly Fraction[];
};

export function sumCosts(purchases: readonly Purchase[]): CostSum {
  let yen = 0;
  let partOfYen = 0;
  for (const { priceYen, usedQty, purchasedQty } of purchases) {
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
    purchases,
    estimate: yen + partOfYen,
    exactTerms: () => {
      terms ??= toExactTerms(purchases);
      return terms;
    },
  };
}

/** Prices are added per pair of quantities first, which keeps BigInt work off most rows. */
function toExactTerms(purchases: readonly Purchase[]): Fraction[] {
  let fullyUsedYen = 0;
  const prices = new Map<number, Map<number, number>>();
  for (const { priceYen, usedQty, purchasedQty } of purchases) {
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
