import { useDishTotal } from "@splitter/app/hooks/use-dish-total";
import { links } from "@splitter/app/navigation/links";
import { countIngredients, formatDate, joinFacts } from "@splitter/app/wording/formats";
import type { Dish } from "@splitter/core";
import { Caption, FigureRow, PressableCard, Text } from "@splitter/ui";
import { router } from "expo-router";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { heldDishIdAtom } from "./held-dish";

export function DishRow({ dish }: { dish: Dish }): ReactNode {
  const { rowCount, total } = useDishTotal([dish.id]);
  const [heldId, setHeldId] = useAtom(heldDishIdAtom);
  return (
    <PressableCard
      className={heldId === dish.id ? "border-destructive" : undefined}
      onPress={() => {
        setHeldId(undefined);
        router.navigate(links.dish(dish.id));
      }}
      onLongPress={() => setHeldId(dish.id)}
    >
      <FigureRow figure={total}>
        <Text strong>{dish.name}</Text>
        <Caption>{joinFacts(formatDate(dish.date), countIngredients(rowCount))}</Caption>
      </FigureRow>
    </PressableCard>
  );
}
