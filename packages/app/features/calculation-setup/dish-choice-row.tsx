import { t } from "@lingui/core/macro";
import { isDaySettledAtom, settledDishIdsAtom } from "@splitter/app/atoms/calculations";
import type { DayOrDish } from "@splitter/app/atoms/dishes";
import { tickedIdsAtom } from "@splitter/app/atoms/setup";
import { useDishTotal } from "@splitter/app/hooks/use-dish-total";
import { countDishes, formatDate, joinFacts } from "@splitter/app/wording/formats";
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
        <DayLabel date={choice.date} dishCount={ids.length} />
      ) : (
        <DishLabel dish={choice.dish} />
      )}
    </CheckRow>
  );
}

function DayLabel({ date, dishCount }: { date: string; dishCount: number }): ReactNode {
  const isSettled = useAtomValue(isDaySettledAtom)(date);
  return (
    <FigureRow
      figure={joinFacts(isSettled && t`Calculated`, countDishes(dishCount))}
      size="sm"
      color="subtle"
      strong={false}
    >
      <Text strong>{formatDate(date)}</Text>
    </FigureRow>
  );
}

function DishLabel({ dish }: { dish: Dish }): ReactNode {
  const { total } = useDishTotal([dish.id]);
  const isSettled = useAtomValue(settledDishIdsAtom).has(dish.id);
  const isDaySettled = useAtomValue(isDaySettledAtom)(dish.date);
  return (
    <>
      <FigureRow figure={total} strong={false} isLimited>
        <Text>{dish.name}</Text>
      </FigureRow>
      {isSettled && !isDaySettled && <Caption>{t`Calculated`}</Caption>}
    </>
  );
}
