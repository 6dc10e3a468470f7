import { rowsOfDishAtom } from "@splitter/app/atoms/ingredients";
import { countOf, formatYen, usedCostYen } from "@splitter/core";
import { useAtomValue } from "jotai";

/** Worked out for the rows on screen only, so a long list costs no more than a short one. */
export function useDishTotal(dishId: string): { count: string; total: string } {
  const rows = useAtomValue(rowsOfDishAtom)(dishId);
  return { count: countOf(rows.length, "ingredient"), total: formatYen(usedCostYen(rows)) };
}
