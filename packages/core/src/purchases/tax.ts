import type { Ingredient, TaxPercent } from "../model";
import { unmatchedYenOf } from "./purchase";

/**
 * A line's price with tax. A till adds tax once to each rate's subtotal and rounds down, so this
 * line takes whatever brings the receipt so far to that total, staying within a yen of its own.
 */
export function priceWithTax(
  preTaxYen: number,
  percent: TaxPercent,
  otherLines: readonly Pick<Ingredient, "priceYen" | "unmatchedYen" | "preTaxYen" | "taxPercent">[],
): number {
  const taxed = (yen: number): number => (yen * (100 + percent)) / 100;
  let subtotal = preTaxYen;
  let charged = 0;
  for (const line of otherLines) {
    if (line.taxPercent !== percent || line.preTaxYen === undefined) continue;
    subtotal += line.preTaxYen;
    charged += unmatchedYenOf(line);
  }
  const exact = taxed(preTaxYen);
  return Math.floor(taxed(subtotal)) - charged > exact ? Math.ceil(exact) : Math.floor(exact);
}
