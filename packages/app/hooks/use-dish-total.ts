import { rowsOfDishAtom } from "@splitter/app/atoms/ingredients";
import { formatYen, usedCostYen } from "@splitter/core";
import { useAtomValue } from "jotai";

/** Worked out for the rows on screen only, so a long list costs no more than a short one. */
export function useDishTotal(dishIds: readonly string[]): { rowCount: number; total: string } {
  const rowsOf = useAtomValue(rowsOfDishAtom);
  const rows = dishIds.flatMap((id) => rowsOf(id));
  return { rowCount: rows.length, total: formatYen(usedCostYen(rows)) };
}
