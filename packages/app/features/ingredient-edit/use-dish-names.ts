import { dishByIdAtom } from "@splitter/app/atoms/dishes";
import { formatList } from "@splitter/app/wording/formats";
import type { Ingredient } from "@splitter/core";
import { useAtomValue } from "jotai";

/** Gives the names of the dishes that some rows are in, as a list. */
export function useDishNames(): (rows: readonly Ingredient[]) => string {
  const dishById = useAtomValue(dishByIdAtom);
  return (rows) =>
    formatList([...new Set(rows.map(({ dishId }) => dishById.get(dishId)?.name ?? ""))], 4);
}
