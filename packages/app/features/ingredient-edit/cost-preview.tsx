import {
  formatPercent,
  formatQuantity,
  formatUsage,
  formatYen,
  type Purchase,
  quantityLeft,
  usedCostYen,
} from "@splitter/core";
import { Caption, FigureRow, LiveText, Text } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { EarlierPurchases } from "./earlier-purchases";
import { findBuyer } from "./form-values";
import { type IngredientForm, useReading } from "./use-ingredient-form";

type CostPreviewProps = {
  form: IngredientForm;
  earlier: EarlierPurchases;
  /** Shown in the preview's place until the next row is begun. */
  justAdded?: string;
};

function operand(quantity: number): string {
  const text = formatQuantity(quantity);
  return text.includes("/") ? `(${text})` : text;
}

function findDoubt(purchase: Purchase, unit: string, otherUses: number[]): string | undefined {
  const { usedQty, purchasedQty } = purchase;
  const left = quantityLeft(purchasedQty, [usedQty, ...otherUses]);
  if (left < 0) {
    const together = formatUsage({
      usedQty: quantityLeft(purchasedQty, [left]),
      purchasedQty,
      unit,
    });
    return `With matching rows, that uses ${together}: more than was bought.`;
  }
  const isTiny = usedQty > 0 && usedQty * 100 < purchasedQty;
  return isTiny ? "Are both amounts in the same unit?" : undefined;
}

export function CostPreview({ form, earlier, justAdded }: CostPreviewProps): ReactNode {
  const { values, reading } = useReading(form);
  const { price, bought, used, buyer } = reading;
  const buyerName = buyer.ok ? buyer.value : undefined;

  if (!price.ok || !bought.ok || !used.ok) {
    return (
      <View testID="cost-preview" className="min-h-11 justify-center">
        {justAdded && values.name === "" ? (
          <LiveText role="status" strong color="primary" numberOfLines={2}>
            {justAdded}
          </LiveText>
        ) : (
          <Caption>Used cost = price × used ÷ purchased</Caption>
        )}
        {buyerName && <Caption numberOfLines={1}>{`Bought by ${buyerName}`}</Caption>}
      </View>
    );
  }

  const purchase = { priceYen: price.value, purchasedQty: bought.value, usedQty: used.value };
  const costYen = usedCostYen([purchase]);
  const buyerId = findBuyer(values, form.surroundings.roster)?.id ?? "";
  const otherUses = earlier.usesOf({ ...purchase, name: values.name, buyerId });
  const doubt = findDoubt(
    purchase,
    values.unit.trim(),
    otherUses.map((row) => row.usedQty),
  );
  const leftYen = Math.max(0, price.value - usedCostYen([purchase, ...otherUses]));
  const rest =
    used.value === bought.value
      ? buyerName && `bought by ${buyerName}`
      : `${formatYen(leftYen)} stays with ${buyerName ?? "the buyer"}${otherUses.length > 0 ? " after other dishes" : ""}`;

  return (
    <View testID="cost-preview" className="min-h-11 justify-center">
      <FigureRow
        figure={formatYen(costYen)}
        color="primary"
        size="lg"
        className="flex-wrap-reverse"
      >
        <Text size="sm">
          {`Used cost = ${formatYen(price.value)} × ${operand(used.value)} ÷ ${operand(bought.value)}`}
        </Text>
      </FigureRow>
      <Caption numberOfLines={2}>
        {[`${formatPercent(used.value, bought.value)} used`, rest].filter(Boolean).join(" · ")}
      </Caption>
      {doubt && (
        <LiveText strong color="destructive">
          {doubt}
        </LiveText>
      )}
    </View>
  );
}
