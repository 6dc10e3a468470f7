import { t } from "@lingui/core/macro";
import { dishNameOfAtom } from "@splitter/app/atoms/dishes";
import { purchaseBookAtom } from "@splitter/app/atoms/ingredients";
import { nameOfAtom } from "@splitter/app/atoms/participants";
import { describeLeftover, formatAmount, listDishesOf } from "@splitter/app/wording/amounts";
import { formatYen, type Purchase, purchaseIdOf, quantityLeft } from "@splitter/core";
import { Button, Caption, Icon, LinkIcon, Text } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useEditor, useFormPart } from "./editor";

const PANEL = "flex-row flex-wrap items-center gap-x-2 rounded-lg bg-tint py-2 pr-1 pl-3";

/** A picked leftover. Nothing in it can be typed over, so the other dishes' rows are safe. */
export function LeftoverCard(): ReactNode {
  const { send } = useEditor();
  const purchaseId = useFormPart(({ leftover }) => leftover?.purchaseId ?? "");
  const rows = useAtomValue(purchaseBookAtom).rowsOfPurchase(purchaseId);
  return (
    <View testID="leftover" className={PANEL}>
      <View className="shrink grow basis-[9rem]">
        {rows.length > 0 && <LeftoverText rows={rows as Purchase} />}
      </View>
      <Button
        label={t`Not this`}
        variant="ghost"
        compact
        className="ml-auto"
        onPress={() => send({ kind: "drop-leftover" })}
      />
    </View>
  );
}

function LeftoverText({ rows }: { rows: Purchase }): ReactNode {
  const [{ name, buyerId, priceYen, purchasedQty, unit }] = rows;
  const buyer = useAtomValue(nameOfAtom)(buyerId);
  const dishNames = listDishesOf(rows, useAtomValue(dishNameOfAtom));
  const price = formatYen(priceYen);
  const bought = formatAmount(purchasedQty, unit);
  return (
    <>
      <Text strong>{name}</Text>
      <Caption>{t`${buyer} bought ${bought} for ${price}`}</Caption>
      <Caption>{describeLeftover(quantityLeft(purchasedQty, rows), unit, dishNames)}</Caption>
    </>
  );
}

/** Names the other dishes that draw on a stored row's purchase. */
export function SharedPurchase(): ReactNode {
  const { send } = useEditor();
  const book = useAtomValue(purchaseBookAtom);
  const dishNameOf = useAtomValue(dishNameOfAtom);
  const row = book.findRow(useFormPart(({ rowId, isSeparate }) => (isSeparate ? "" : rowId)));
  const others = row ? book.rowsOfPurchase(purchaseIdOf(row)).filter((each) => each !== row) : [];
  if (others.length === 0) return null;
  const dishNames = listDishesOf(others, dishNameOf);
  return (
    <View className={PANEL}>
      <Icon glyph={LinkIcon} color="primary" size={16} />
      <Text size="sm" className="shrink grow basis-[9rem]">
        {t`Same purchase as in ${dishNames}. Changes apply there too.`}
      </Text>
      <Button
        label={t`Separate`}
        variant="ghost"
        compact
        className="ml-auto"
        onPress={() => send({ kind: "separate" })}
      />
    </View>
  );
}
