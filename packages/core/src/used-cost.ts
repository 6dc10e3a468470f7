import { roundToUnit, totalOf } from "./exact/amount";
import { sumCosts } from "./exact/cost-sum";
import { fromQuantity, multiply, subtract, toNumber } from "./exact/fraction";
import type { Purchase } from "./model";

/** Σ price × used ÷ purchased, rounded once to whole yen. */
export function usedCostYen(purchases: readonly Purchase[]): number {
  return roundToUnit(totalOf([sumCosts(purchases)]), 1);
}

export const TAX_PERCENTS = [0, 8, 10] as const;
export type TaxPercent = (typeof TAX_PERCENTS)[number];

/** Rounded down, as most Japanese tills do. */
export function addTax(priceYen: number, percent: TaxPercent): number {
  return Math.floor((priceYen * (100 + percent)) / 100);
}

/** A part of a quantity, without floating point's drift: a third of 0.3 is 0.1. */
export function portionOf(quantity: number, part: number): number {
  return toNumber(multiply(fromQuantity(quantity), fromQuantity(part)));
}

/** Negative when more is used than was bought. */
export function quantityLeft(purchasedQty: number, usedQtys: readonly number[]): number {
  return toNumber(
    usedQtys.reduce((left, used) => subtract(left, fromQuantity(used)), fromQuantity(purchasedQty)),
  );
}
