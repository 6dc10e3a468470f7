import { t } from "@lingui/core/macro";
import { nameOfAtom } from "@splitter/app/atoms/participants";
import { links } from "@splitter/app/navigation/links";
import { describeMatchPart, formatAmount, formatUsage } from "@splitter/app/wording/amounts";
import { joinWithDots } from "@splitter/app/wording/formats";
import { formatYen, type Ingredient, usedCostYen } from "@splitter/core";
import { Caption, FigureRow, Tappable, Text } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

/** Only what the used cost does not say already. */
function describeAmounts(row: Ingredient): string[] {
  const price = formatYen(row.priceYen);
  if (row.usedQty < row.purchasedQty) return [formatUsage(row), t`bought for ${price}`];
  return row.purchasedQty === 1 && row.unit === ""
    ? []
    : [formatAmount(row.purchasedQty, row.unit)];
}

export function IngredientRow({ row }: { row: Ingredient }): ReactNode {
  const buyer = useAtomValue(nameOfAtom)(row.buyerId);
  return (
    <Tappable
      role="button"
      className="border-border border-t py-2 active:opacity-70"
      onPress={() => router.navigate(links.ingredient(row.id))}
    >
      <FigureRow figure={formatYen(usedCostYen([row]))}>
        <Text>{row.name}</Text>
      </FigureRow>
      <Caption>{joinWithDots(buyer, ...describeAmounts(row), describeMatchPart(row))}</Caption>
    </Tappable>
  );
}
