import { dishesAtom } from "@splitter/app/atoms/dishes";
import { links } from "@splitter/app/navigation/links";
import { countOf } from "@splitter/core";
import { Button, Caption, Heading } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DishChoiceRow, dishChoicesAtom } from "./dish-choices";
import { tickedDishesAtom } from "./setup-atoms";

const ENOUGH_ROWS = 6;
const MOST_ROWS = 12;

/** The latest days only, so that the people below stay close however many dishes there are. */
export function RecentDishes(): ReactNode {
  const choices = useAtomValue(dishChoicesAtom);
  const dishCount = useAtomValue(dishesAtom).length;
  const ticked = useAtomValue(tickedDishesAtom);

  const nextDay = choices.findIndex(({ kind }, index) => kind === "day" && index >= ENOUGH_ROWS);
  const endsAtDay = choices.length > MOST_ROWS && nextDay > 0 && nextDay < MOST_ROWS;
  const shown = choices.slice(0, endsAtDay ? nextDay : MOST_ROWS);
  const tickedUnseen = ticked.filter((dish) => !shown.some(({ id }) => id === dish.id)).length;

  return (
    <View className="gap-2">
      <Heading>Dishes</Heading>
      <View>
        {shown.map((choice) => (
          <DishChoiceRow key={choice.id} choice={choice} />
        ))}
      </View>
      {tickedUnseen > 0 && (
        <Caption>{`Also ticked: ${countOf(tickedUnseen, "earlier dish", "earlier dishes")}`}</Caption>
      )}
      {shown.length < choices.length && (
        <Button
          label={`Show all ${dishCount} dishes`}
          variant="outline"
          onPress={() => router.navigate(links.allDishes)}
        />
      )}
    </View>
  );
}
