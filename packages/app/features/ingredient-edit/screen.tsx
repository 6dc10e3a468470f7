import { dishByIdAtom } from "@splitter/app/atoms/dishes";
import { ingredientsAtom } from "@splitter/app/atoms/ingredients";
import { DeadEnd } from "@splitter/app/components/dead-end";
import { useLocalSearchParams } from "expo-router";
import { useStore } from "jotai";
import { type ReactNode, useMemo } from "react";
import { IngredientEditor } from "./form";

export function IngredientEditScreen(): ReactNode {
  const store = useStore();
  const params = useLocalSearchParams<{ id?: string; dishId?: string }>();
  // Looked up once, so that nothing that happens to the store takes a half-typed form away.
  const { row, dish } = useMemo(() => {
    const found = params.id
      ? store.get(ingredientsAtom).find(({ id }) => id === params.id)
      : undefined;
    return { row: found, dish: store.get(dishByIdAtom).get(found?.dishId ?? params.dishId ?? "") };
  }, [store, params.id, params.dishId]);

  if (!dish) return <DeadEnd title={params.id ? "This ingredient is gone" : "This dish is gone"} />;
  return <IngredientEditor key={row?.id ?? dish.id} dishId={dish.id} row={row} />;
}
