import { roundToUnit, totalOf } from "./exact/amount";
import { sumCosts } from "./exact/cost-sum";
import { fromQuantity, multiply, toNumber } from "./exact/fraction";
import type { Usage } from "./model";

/** Σ price × used ÷ purchased, rounded once to whole yen. */
export function usedCostYen(rows: readonly Usage[]): number {
  return roundToUnit(totalOf([sumCosts(rows)]), 1);
}

/** A part of a quantity, without floating point's drift: a third of 0.3 is 0.1. */
export function portionOf(quantity: number, part: number): number {
  return toNumber(multiply(fromQuantity(quantity), fromQuantity(part)));
}
