import { t } from "@lingui/core/macro";
import { formatPercent, joinFacts, withUnit } from "@splitter/app/wording/formats";
import { formatQuantity, formatYen, quantityLeft, usedCostYen } from "@splitter/core";
import { Caption, FigureRow, LiveText, Text } from "@splitter/ui";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { type FormValues, TEXT_FIELDS } from "./form-values";
import { labelOf } from "./labels";
import type { Reading } from "./read-form";
import { useReading } from "./use-ingredient-form";

type Preview = { formula: string; cost: string; details: string; doubt?: string };

function operand(quantity: number): string {
  const text = formatQuantity(quantity);
  return text.includes("/") ? `(${text})` : text;
}

function previewOf(reading: Reading): Preview | undefined {
  const { buyer, others, unit, conversions } = reading;
  if (!reading.price.ok || !reading.bought.ok || !reading.used.ok) return undefined;
  const row = {
    priceYen: reading.price.value.priceYen,
    purchasedQty: reading.bought.value,
    usedQty: reading.used.value,
  };
  const left = quantityLeft(row.purchasedQty, [row, ...others]);

  const price = formatYen(row.priceYen);
  const used = operand(row.usedQty);
  const bought = operand(row.purchasedQty);
  const percent = formatPercent(row.usedQty, row.purchasedQty);
  const rest = formatYen(usedCostYen([{ ...row, usedQty: Math.max(0, left) }]));
  const isTiny =
    conversions.length === 0 && row.usedQty > 0 && row.usedQty * 100 < row.purchasedQty;
  return {
    formula: t`Used cost = ${price} × ${used} ÷ ${bought}`,
    cost: formatYen(usedCostYen([row])),
    details: joinFacts(
      ...conversions.map(({ typed, quantity }) => `${typed} = ${withUnit(quantity, unit)}`),
      t`${percent} used`,
      left > 0 &&
        (buyer.ok
          ? t`${rest} stays with ${{ name: buyer.value }}`
          : t`${rest} stays with the buyer`),
    ),
    ...(isTiny && { doubt: t`Are both amounts in the same unit?` }),
    ...(left < 0 && { doubt: t`With the other dishes, that is more than was bought` }),
  };
}

/** What Save would charge, or why it is disabled. `justAdded` shows until the next row is begun. */
export function CostPreview({ justAdded }: { justAdded?: string }): ReactNode {
  const { errors, isDirty } = useFormState<FormValues>();
  const preview = useReading(previewOf);

  const faulty = TEXT_FIELDS.find((name) => errors[name]);
  if (faulty) {
    const field = labelOf(faulty);
    const problem = errors[faulty]?.message ?? "";
    return <Text size="sm" strong color="error">{t`${field}: ${problem}`}</Text>;
  }
  if (justAdded && !isDirty) {
    return (
      <LiveText role="status" strong color="primary">
        {justAdded}
      </LiveText>
    );
  }
  if (!preview) return <Caption>{t`Used cost = price × used ÷ purchased`}</Caption>;
  return (
    <>
      <FigureRow figure={preview.cost} color="primary" className="flex-wrap-reverse">
        <Text size="sm">{preview.formula}</Text>
      </FigureRow>
      <Caption>{preview.details}</Caption>
      {preview.doubt && (
        <LiveText strong color="destructive">
          {preview.doubt}
        </LiveText>
      )}
    </>
  );
}
