import { dishByIdAtom } from "@splitter/app/atoms/dishes";
import { type DishSnapshot, groupThousands } from "@splitter/core";
import { useAtomValue } from "jotai";

/** "Curry, Gyoza (deleted) and 3 more" */
export function useDishNames(dishes: readonly DishSnapshot[], limit: number): string {
  const existing = useAtomValue(dishByIdAtom);
  const isDeleted = ({ dishId }: DishSnapshot): boolean => !existing.has(dishId);

  const names = dishes
    .slice(0, limit)
    .map((dish) => (isDeleted(dish) ? `${dish.name} (deleted)` : dish.name))
    .join(", ");
  const rest = dishes.slice(limit);
  if (rest.length === 0) return names;
  const deleted = rest.filter(isDeleted).length;
  const mark = deleted > 0 ? `, ${groupThousands(deleted)} of them (deleted)` : "";
  return `${names} and ${groupThousands(rest.length)} more${mark}`;
}
