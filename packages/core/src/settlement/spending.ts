import { roundToUnit, totalOf, toUnroundedYen } from "../exact/amount";
import { type CostSum, sumCosts } from "../exact/cost-sum";
import { groupBy } from "../group-by";
import type { Usage } from "../model";

export type BoughtUsage = Usage & { buyerId: string; dishId?: string };
type Outlay = { costs: CostSum; readonly yen: number };

/** The rows, added up. It depends on no ratio or unit, so one serves many settlements. */
export type Spending = {
  totalYen: number;
  byBuyer: ReadonlyMap<string, Outlay>;
  /** Worked out at the first call, since a settlement without skips has no use for it. */
  byDish(): ReadonlyMap<string, Outlay>;
};

function toOutlay(rows: readonly Usage[]): Outlay {
  const costs = sumCosts(rows);
  let yen: number | undefined;
  return {
    costs,
    // Left until asked for, since a sum that ends in half a yen takes exact arithmetic.
    get yen() {
      yen ??= toUnroundedYen(totalOf([costs]));
      return yen;
    },
  };
}

export const NO_OUTLAY: Outlay = toOutlay([]);

export function tallySpending(rows: readonly BoughtUsage[]): Spending {
  const tallyBy = (keyOf: (row: BoughtUsage) => string): Map<string, Outlay> =>
    new Map(
      [...groupBy(rows, keyOf)]
        // Sorted, so that the order of the rows changes no double that is added up from these.
        .sort(([a], [b]) => (a < b ? -1 : 1))
        .map(([key, group]) => [key, toOutlay(group)]),
    );
  const byBuyer = tallyBy((row) => row.buyerId);
  let byDish: Map<string, Outlay> | undefined;
  return {
    totalYen: roundToUnit(totalOf([...byBuyer.values()].map(({ costs }) => costs)), 1),
    byBuyer,
    byDish: () => {
      byDish ??= tallyBy((row) => row.dishId ?? "");
      return byDish;
    },
  };
}
