import { t } from "@lingui/core/macro";
import { purchaseBookAtom } from "@splitter/app/atoms/ingredients";
import { nameOfAtom } from "@splitter/app/atoms/participants";
import { links } from "@splitter/app/navigation/links";
import { joinWithDots } from "@splitter/app/wording/formats";
import {
  formatYen,
  groupBy,
  type Ingredient,
  purchaseIdOf,
  receiptOf,
  usedCostYen,
} from "@splitter/core";
import {
  Bar,
  Card,
  ChevronRightIcon,
  FigureRow,
  Icon,
  ShowMore,
  Tappable,
  Text,
} from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue, useStore } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

export function TotalsCard({
  rows,
  date,
}: {
  rows: readonly Ingredient[];
  date: string;
}): ReactNode {
  const store = useStore();
  const nameOf = useAtomValue(nameOfAtom);
  const totalYen = usedCostYen(rows);
  const buyers = [...groupBy(rows, (row) => row.buyerId)]
    .map(([id, bought]) => ({ id, bought, yen: usedCostYen(bought) }))
    .sort((a, b) => b.yen - a.yen);

  /** Someone who brought only leftovers has their receipt on the day that those were bought. */
  function openReceipt(buyerId: string, bought: readonly Ingredient[]): void {
    const book = store.get(purchaseBookAtom);
    const hasOwn = receiptOf(book, buyerId, date).length > 0;
    const [origin] = hasOwn ? [] : bought.flatMap((row) => book.rowsOfPurchase(purchaseIdOf(row)));
    router.navigate(links.receipt(buyerId, origin ? book.dateOf(origin.dishId) : date));
  }

  return (
    <Card testID="dish-totals" className="pb-2">
      <FigureRow figure={formatYen(totalYen)} size="2xl" className="mb-1">
        <Text color="subtle">{t`Dish total`}</Text>
      </FigureRow>
      <ShowMore
        items={buyers}
        firstCount={6}
        renderItem={({ id, bought, yen }) => (
          <Tappable
            key={id}
            role="button"
            aria-label={joinWithDots(nameOf(id), formatYen(yen), t`Receipt`)}
            className="-mr-1 min-h-11 flex-row items-center gap-1 active:opacity-70"
            onPress={() => openReceipt(id, bought)}
          >
            <View className="flex-1">
              <FigureRow figure={formatYen(yen)} size="sm">
                <Text size="sm">{nameOf(id)}</Text>
              </FigureRow>
              <Bar value={yen} max={totalYen} />
            </View>
            <Icon glyph={ChevronRightIcon} color="primary" size={16} />
          </Tappable>
        )}
      />
    </Card>
  );
}
