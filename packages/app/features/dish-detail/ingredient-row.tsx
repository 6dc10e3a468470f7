import { nameOfAtom } from "@splitter/app/atoms/participants";
import { links } from "@splitter/app/navigation/links";
import { formatUsage, formatYen, type Ingredient, usedCostYen } from "@splitter/core";
import { Caption, FigureRow, PressableCard, Text } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

export function IngredientRow({ row }: { row: Ingredient }): ReactNode {
  const buyer = useAtomValue(nameOfAtom)(row.buyerId);
  return (
    <PressableCard onPress={() => router.navigate(links.ingredient(row.id))}>
      <FigureRow figure={formatYen(usedCostYen([row]))}>
        <Text strong>{row.name}</Text>
      </FigureRow>
      <Caption>{`${formatUsage(row)} · ${formatYen(row.priceYen)} paid by ${buyer}`}</Caption>
    </PressableCard>
  );
}
