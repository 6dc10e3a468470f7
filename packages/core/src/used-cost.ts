import { roundToUnit, totalOf } from "./exact/amount";
import { sumCosts } from "./exact/cost-sum";
import { divide, fromQuantity, multiply, toNumber } from "./exact/fraction";
import type { Usage } from "./model";

/** Σ price × used ÷ purchased, rounded once to whole yen. */
export function usedCostYen(rows: readonly Usage[]): number {
  return roundToUnit(totalOf([sumCosts(rows)]), 1);
}

/** A part of a quantity, without floating point's drift: a third of 0.3 is 0.1. */
export function portionOf(quantity: number, part: number): number {
  return toNumber(multiply(fromQuantity(quantity), fromQuantity(part)));
}

/** The same part of another whole: 1 of 4 is 100 of 400. */
export function rescale(quantity: number, whole: number, newWhole: number): number {
  const part = divide(fromQuantity(quantity), fromQuantity(whole));
  return toNumber(multiply(part, fromQuantity(newWhole)));
}
