import { t } from "@lingui/core/macro";
import { settledDishIdsAtom } from "@splitter/app/atoms/calculations";
import type { DayOrDish } from "@splitter/app/atoms/dishes";
import { tickedIdsAtom } from "@splitter/app/atoms/setup";
import { useDishTotal } from "@splitter/app/hooks/use-dish-total";
import { countDishes, formatDate } from "@splitter/app/wording/formats";
import type { Dish } from "@splitter/core";
import { Caption, CheckRow, FigureRow, Text } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTickDishes } from "./use-tick-dishes";

export function DishChoiceRow({ choice }: { choice: DayOrDish }): ReactNode {
  const ticked = useAtomValue(tickedIdsAtom);
  const tickDishes = useTickDishes();
  const ids = choice.kind === "day" ? choice.dishIds : [choice.id];
  const isAllTicked = ids.every((id) => ticked.has(id));
  return (
    <CheckRow
      checked={isAllTicked || (ids.some((id) => ticked.has(id)) && "mixed")}
      onToggle={() => tickDishes(ids, !isAllTicked)}
      className={choice.kind === "day" ? "rounded-md bg-muted px-3" : "px-3"}
    >
      {choice.kind === "day" ? (
        <FigureRow figure={countDishes(ids.length)} size="sm" color="subtle" strong={false}>
          <Text strong>{formatDate(choice.date)}</Text>
        </FigureRow>
      ) : (
        <DishLabel dish={choice.dish} />
      )}
    </CheckRow>
  );
}

function DishLabel({ dish }: { dish: Dish }): ReactNode {
  const { total } = useDishTotal([dish.id]);
  const isSettled = useAtomValue(settledDishIdsAtom).has(dish.id);
  return (
    <>
      <FigureRow figure={total} strong={false} isLimited>
        <Text>{dish.name}</Text>
      </FigureRow>
      {isSettled && <Caption>{t`In a saved calculation`}</Caption>}
    </>
  );
}
