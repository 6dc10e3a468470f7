import { dishesAtom } from "@splitter/app/atoms/dishes";
import { formatDate } from "@splitter/core";
import { Select } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import type { IngredientForm } from "./use-ingredient-form";

/** Moves a row that was entered under the wrong dish. */
export function DishPicker({ control }: Pick<IngredientForm, "control">): ReactNode {
  const dishes = useAtomValue(dishesAtom);
  const { field } = useController({ control, name: "dishId" });
  const choices = dishes.map(({ id, name, date }) => ({
    value: id,
    label: `${name} (${formatDate(date)})`,
  }));
  if (dishes.length < 2) return null;
  return <Select label="Dish" choices={choices} value={field.value} onChange={field.onChange} />;
}
