import { useDeleteDish } from "@splitter/app/hooks/use-delete-dish";
import { useDishTotal } from "@splitter/app/hooks/use-dish-total";
import { links } from "@splitter/app/navigation/links";
import { type Dish, formatDate } from "@splitter/core";
import { Button, Caption, FigureRow, PressableCard, Text, WrapRow } from "@splitter/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

type DishRowProps = {
  dish: Dish;
  offersDelete: boolean;
  onOfferDelete: (dishId: string | undefined) => void;
};

export function DishRow({ dish, offersDelete, onOfferDelete }: DishRowProps): ReactNode {
  const { count, total } = useDishTotal(dish.id);
  const deleteDish = useDeleteDish();
  return (
    <>
      <PressableCard
        onPress={() => {
          onOfferDelete(undefined);
          router.navigate(links.dish(dish.id));
        }}
        onLongPress={() => onOfferDelete(dish.id)}
      >
        <FigureRow figure={total} size="lg">
          <Text strong>{dish.name}</Text>
          <Caption>{`${formatDate(dish.date)} · ${count}`}</Caption>
        </FigureRow>
      </PressableCard>
      {offersDelete && (
        <WrapRow className="mt-2 mb-2">
          <Button
            label="Keep"
            variant="outline"
            className="grow"
            onPress={() => onOfferDelete(undefined)}
          />
          <Button
            label="Delete"
            variant="destructive"
            className="grow"
            onPress={() => {
              onOfferDelete(undefined);
              deleteDish(dish);
            }}
          />
        </WrapRow>
      )}
    </>
  );
}
