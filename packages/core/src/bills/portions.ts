import type { CalcLine, UnsavedCalculation } from "../model";
import { skipped } from "../settlement/shares";

/** Worked out from a calculation alone, so that no later edit shows in it. */
export type PricedDish = UnsavedCalculation["dishes"][number] & {
  isEqual: boolean;
  /** What it costs someone with a ratio of 1. */
  portionYen: number;
};

/** How many portions of a dish someone pays for. */
export function portionCount(line: CalcLine, dish: Pick<PricedDish, "dishId" | "isEqual">): number {
  if (skipped(line, dish.dishId)) return 0;
  return dish.isEqual ? Math.sign(line.ratio) : line.ratio;
}

export function priceDishes({ dishes, lines, equalDishIds }: UnsavedCalculation): PricedDish[] {
  return dishes.map((saved) => {
    const dish = { ...saved, isEqual: equalDishIds?.includes(saved.dishId) ?? false };
    const count = lines.reduce((sum, line) => sum + portionCount(line, dish), 0);
    return { ...dish, portionYen: count > 0 ? dish.totalYen / count : 0 };
  });
}
