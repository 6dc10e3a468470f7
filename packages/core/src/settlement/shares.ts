import { type Amount, amountOf, measure, type Part, roundToUnit } from "../exact/amount";
import { sumCosts } from "../exact/cost-sum";
import { RATIO_STEP, type Usage } from "../model";
import { accept, type Parsed, refuse } from "../parsing/parsed";
import type { Spending } from "./spending";

type Portion = { ratio: number; skippedDishIds?: readonly string[] };
export type SharingProblem = { reason: "no-share" } | { reason: "dish-unshared"; dishId: string };

export function sumOfRatios(participants: readonly Portion[]): number {
  return participants.reduce((sum, { ratio }) => sum + ratio, 0);
}

export function skipped({ skippedDishIds }: Omit<Portion, "ratio">, dishId: string): boolean {
  return skippedDishIds?.includes(dishId) ?? false;
}

/** Each person's exact share: every dish goes by ratio to those who did not skip it. */
export function exactShares(
  spending: Spending,
  participants: readonly Portion[],
): Parsed<Amount[], SharingProblem> {
  // Ratios are counted in steps, which makes them whole.
  const allSteps = sumOfRatios(participants) / RATIO_STEP;
  if (allSteps === 0) return refuse("no-share");

  const skips = participants.map(({ skippedDishIds }) => new Set(skippedDishIds));
  const skippedSteps = new Map<string, number>();
  participants.forEach(({ ratio }, index) => {
    skips[index]?.forEach((dishId) => {
      skippedSteps.set(dishId, (skippedSteps.get(dishId) ?? 0) + ratio / RATIO_STEP);
    });
  });

  // Where all share everything, any way of splitting up the total will do.
  const outlays = skippedSteps.size > 0 ? spending.byDish() : spending.byBuyer;
  const costsOfAStep: { key: string; part: Part; estimate: number }[] = [];
  let error = 0;
  for (const [key, { costs }] of outlays) {
    const part = { sum: costs, weight: 1, divisor: allSteps - (skippedSteps.get(key) ?? 0) };
    if (costs.estimate === 0) continue;
    if (part.divisor === 0) return refuse("dish-unshared", { dishId: key });
    const measured = measure(part, outlays.size);
    costsOfAStep.push({ key, part, estimate: measured.estimate });
    error += measured.error;
  }
  return accept(
    participants.map(({ ratio }, index) => {
      const steps = ratio / RATIO_STEP;
      const own = skips[index] as Set<string>;
      let estimate = 0;
      for (const cost of costsOfAStep) if (!own.has(cost.key)) estimate += cost.estimate;
      return {
        estimate: estimate * steps,
        error: error * steps,
        parts: () =>
          costsOfAStep.flatMap(({ key, part }) => (own.has(key) ? [] : { ...part, weight: steps })),
      };
    }),
  );
}

/** What one dish costs someone with this ratio, in whole yen. */
export function dishShareYen(
  rows: readonly Usage[],
  ratio: number,
  whoHadIt: readonly Portion[],
): number {
  if (ratio === 0) return 0;
  const divisor = sumOfRatios(whoHadIt) / RATIO_STEP;
  return roundToUnit(amountOf([{ sum: sumCosts(rows), weight: ratio / RATIO_STEP, divisor }]), 1);
}
