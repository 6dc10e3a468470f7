import { t } from "@lingui/core/macro";
import { dishNameOfAtom } from "@splitter/app/atoms/dishes";
import { purchaseBookAtom } from "@splitter/app/atoms/ingredients";
import { useDerived } from "@splitter/app/hooks/use-derived";
import { describeChanges, formatAmount } from "@splitter/app/wording/amounts";
import { joinWithDots } from "@splitter/app/wording/formats";
import {
  formatQuantity,
  formatYen,
  hasChanges,
  purchaseIdOf,
  quantityLeft,
  type RowSave,
  usedCostYen,
} from "@splitter/core";
import { Button, Caption, FigureRow, LiveText, Text, WrapRow } from "@splitter/ui";
import type { Getter } from "jotai";
import type { ReactNode } from "react";
import { type Editor, useEditor, useFormPart } from "./editor";
import { labelOf } from "./row-text-field";

type Preview = { formula: string; cost: string; details: string; warning: string };

function operand(quantity: number): string {
  const text = formatQuantity(quantity);
  return text.includes("/") ? `(${text})` : text;
}

function describeComing({ question }: RowSave): string | undefined {
  if (question?.kind === "overused") return t`With the other dishes, that is more than was bought.`;
  return question?.kind === "resized" ? t`Save will ask what the other dishes used.` : undefined;
}

function previewOf(get: Getter, { planAtom }: Editor): Preview | undefined {
  const { save, amounts } = get(planAtom);
  if (!save) return undefined;
  const { row, changes, question } = save;
  const others = get(purchaseBookAtom)
    .rowsOfPurchase(purchaseIdOf(row))
    .filter(({ id }) => id !== row.id)
    .map((other) => (question ? other : (save.writes.find(({ id }) => id === other.id) ?? other)));
  const left = question ? 0 : quantityLeft(row.purchasedQty, [row, ...others]);

  const price = formatYen(row.priceYen);
  const used = operand(row.usedQty);
  const bought = operand(row.purchasedQty);
  const rest = formatYen(usedCostYen([{ ...row, usedQty: Math.max(0, left) }]));
  const { conversions, unit } = amounts;
  const isTiny =
    conversions.length === 0 && row.usedQty > 0 && row.usedQty * 100 < row.purchasedQty;
  return {
    formula: t`Used cost = ${price} × ${used} ÷ ${bought}`,
    cost: formatYen(usedCostYen([row])),
    details: joinWithDots(
      ...conversions.map(
        ({ typed, quantity }) => `${typed} = ${formatAmount(quantity, unit, "as-is")}`,
      ),
      left > 0 && t`${rest} stays with the buyer`,
    ),
    warning: [
      ...describeChanges(changes, get(dishNameOfAtom)),
      describeComing(save),
      isTiny && t`Are both amounts in the same unit?`,
    ]
      .filter(Boolean)
      .join("\n"),
  };
}

/** What Save would charge, or why it is disabled. `justAdded` shows until the next row is begun. */
export function CostPreview({ justAdded }: { justAdded?: string }): ReactNode {
  const editor = useEditor();
  const faulty = useDerived((get) => get(editor.faultyAtom)[0]);
  const isBegun = useDerived((get) => hasChanges(get(editor.formAtom), get(editor.openedAtom)));
  const preview = useDerived((get) => previewOf(get, editor));

  if (faulty) {
    const field = labelOf(faulty);
    return (
      <WrapRow className="items-center gap-y-0">
        <Text
          size="sm"
          strong
          color="error"
          className="shrink grow basis-32"
        >{t`Correct “${field}” to save.`}</Text>
        <WaterOffer />
      </WrapRow>
    );
  }
  if (justAdded && !isBegun) {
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
      {preview.warning !== "" && (
        <LiveText strong color="destructive">
          {preview.warning}
        </LiveText>
      )}
      {preview.details !== "" && <Caption>{preview.details}</Caption>}
    </>
  );
}

/** Recipes give spoons of what is sold by weight. That is near enough only if the organiser says so. */
function WaterOffer(): ReactNode {
  const { send } = useEditor();
  const [offer] = useFormPart((_, { problems }) =>
    (["bought", "used"] as const).flatMap((field) => {
      const problem = problems[field];
      return problem?.reason === "units-differ" && problem.asWater
        ? { field, text: problem.asWater }
        : [];
    }),
  );
  if (!offer) return null;
  return (
    <Button
      label={t`Count 1 ml as 1 g`}
      variant="ghost"
      compact
      className="ml-auto pr-0"
      onPress={() => send({ kind: "type", ...offer })}
    />
  );
}
