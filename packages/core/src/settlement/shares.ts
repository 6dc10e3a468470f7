import { type Amount, measure, type Part } from "../exact/amount";
import { RATIO_STEP } from "../model";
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

/**
 * Each person's exact share: every dish goes by ratio to those who did not skip it. An equal dish
 * counts every ratio above 0 alike.
 */
export function exactShares(
  spending: Spending,
  participants: readonly Portion[],
  equalDishIds: readonly string[] = [],
): Parsed<Amount[], SharingProblem> {
  if (sumOfRatios(participants) === 0) return refuse("no-share");

  const equalIds = new Set(equalDishIds);
  const sharers = participants.map(({ ratio, skippedDishIds }) => ({
    // Ratios are counted in steps, which makes them whole.
    steps: ratio / RATIO_STEP,
    skips: new Set(skippedDishIds),
  }));
  // Where all share everything by ratio, any way of splitting up the total will do.
  const isPlain = equalIds.size === 0 && sharers.every(({ skips }) => skips.size === 0);
  const outlays = isPlain ? spending.byBuyer : spending.byDish();

  const slices: { weights: number[]; part: Part; estimate: number; error: number }[] = [];
  for (const [key, { costs }] of outlays) {
    if (costs.estimate === 0) continue;
    const mostSteps = equalIds.has(key) ? 1 : Number.POSITIVE_INFINITY;
    const weights = sharers.map(({ steps, skips }) =>
      skips.has(key) ? 0 : Math.min(steps, mostSteps),
    );
    const part = { sum: costs, weight: 1, divisor: weights.reduce((sum, each) => sum + each) };
    if (part.divisor === 0) return refuse("dish-unshared", { dishId: key });
    slices.push({ weights, part, ...measure(part, outlays.size) });
  }
  return accept(
    sharers.map((_, index) => {
      let estimate = 0;
      let error = 0;
      for (const slice of slices) {
        const weight = slice.weights[index] as number;
        estimate += slice.estimate * weight;
        error += slice.error * weight;
      }
      const parts = (): Part[] =>
        slices.map(({ weights, part }) => ({ ...part, weight: weights[index] as number }));
      return { estimate, error, parts };
    }),
  );
}
