import { historyAtom } from "@splitter/app/atoms/calculations";
import { dishesAtom } from "@splitter/app/atoms/dishes";
import { editDraftAtom } from "@splitter/app/atoms/setup-draft";
import { useDishTotal } from "@splitter/app/hooks/use-dish-total";
import { countOf, type Dish, formatDate, groupBy } from "@splitter/core";
import { Caption, CheckRow, FigureRow, Text } from "@splitter/ui";
import { type Atom, atom, useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { tickDishes } from "./draft-edits";
import { tickedIdsAtom } from "./setup-atoms";

type DayChoice = { kind: "day"; id: string; dishIds: string[] };
type DishChoice = DayChoice | { kind: "dish"; id: string; dish: Dish };

/** Each day, newest first, followed by its dishes. */
export const dishChoicesAtom: Atom<readonly DishChoice[]> = atom((get) =>
  [...groupBy(get(dishesAtom), ({ date }) => date)].flatMap(([date, dishes]): DishChoice[] => [
    { kind: "day", id: date, dishIds: dishes.map(({ id }) => id) },
    ...dishes.map((dish) => ({ kind: "dish" as const, id: dish.id, dish })),
  ]),
);

const settledIdsAtom = atom((get) => new Set(get(historyAtom).flatMap(({ dishIds }) => dishIds)));

export function DishChoiceRow({ choice }: { choice: DishChoice }): ReactNode {
  const ticked = useAtomValue(tickedIdsAtom);
  const editDraft = useSetAtom(editDraftAtom);
  const ids = choice.kind === "day" ? choice.dishIds : [choice.id];
  const isAllTicked = ids.every((id) => ticked.has(id));
  return (
    <CheckRow
      checked={isAllTicked || (ids.some((id) => ticked.has(id)) && "mixed")}
      onToggle={() => editDraft(tickDishes(ids, !isAllTicked))}
      className={choice.kind === "day" ? "rounded-md bg-muted px-3" : "pr-3 pl-6"}
    >
      {choice.kind === "day" ? (
        <FigureRow
          figure={countOf(ids.length, "dish", "dishes")}
          size="sm"
          color="subtle"
          strong={false}
        >
          <Text strong>{formatDate(choice.id)}</Text>
        </FigureRow>
      ) : (
        <DishLabel dish={choice.dish} />
      )}
    </CheckRow>
  );
}

function DishLabel({ dish }: { dish: Dish }): ReactNode {
  const { total } = useDishTotal(dish.id);
  const isSettled = useAtomValue(settledIdsAtom).has(dish.id);
  return (
    <FigureRow figure={total} strong={false}>
      <Text>{dish.name}</Text>
      {isSettled && <Caption>In a saved calculation</Caption>}
    </FigureRow>
  );
}
