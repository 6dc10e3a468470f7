import { useDishTotal } from "@splitter/app/hooks/use-dish-total";
import { links } from "@splitter/app/navigation/links";
import { countIngredients, formatDay, joinWithDots } from "@splitter/app/wording/formats";
import type { Dish } from "@splitter/core";
import { Caption, FigureRow, Tappable, Text } from "@splitter/ui";
import { router } from "expo-router";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { heldDishIdAtom } from "./held-dish";

export function DishRow({ dish }: { dish: Dish }): ReactNode {
  const { rowCount, total } = useDishTotal([dish.id]);
  const [heldId, setHeldId] = useAtom(heldDishIdAtom);
  return (
    <Tappable
      role="button"
      className="px-4 py-2 active:opacity-70"
      onPress={() => {
        setHeldId(undefined);
        router.navigate(links.dish(dish.id));
      }}
      onLongPress={() => setHeldId(dish.id)}
    >
      <FigureRow figure={total} strong={false}>
        <Text strong color={heldId === dish.id ? "destructive" : "foreground"}>
          {dish.name}
        </Text>
        <Caption>{joinWithDots(formatDay(dish.date), countIngredients(rowCount))}</Caption>
      </FigureRow>
    </Tappable>
  );
}
