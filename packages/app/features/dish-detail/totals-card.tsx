import { t } from "@lingui/core/macro";
import { nameOfAtom } from "@splitter/app/atoms/participants";
import { formatYen, groupBy, type Ingredient, usedCostYen } from "@splitter/core";
import { Bar, Caption, Card, FigureRow, ShowMore, Text } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

export function TotalsCard({ rows }: { rows: readonly Ingredient[] }): ReactNode {
  const nameOf = useAtomValue(nameOfAtom);
  const totalYen = usedCostYen(rows);
  const buyers = [...groupBy(rows, (row) => row.buyerId)]
    .map(([id, bought]) => ({ id, yen: usedCostYen(bought) }))
    .sort((a, b) => b.yen - a.yen);

  const addsUp =
    rows.reduce((sum, row) => sum + usedCostYen([row]), 0) === totalYen &&
    buyers.reduce((sum, { yen }) => sum + yen, 0) === totalYen;

  return (
    <Card testID="dish-totals" className="gap-3">
      <FigureRow figure={formatYen(totalYen)} size="2xl">
        <Text color="subtle">{t`Dish total`}</Text>
      </FigureRow>
      <ShowMore
        items={buyers}
        firstCount={6}
        renderItem={({ id, yen }) => (
          <View key={id}>
            <FigureRow figure={formatYen(yen)} size="sm">
              <Text size="sm">{nameOf(id)}</Text>
            </FigureRow>
            <Bar value={yen} max={totalYen} />
          </View>
        )}
      />
      {!addsUp && (
        <Caption>
          {t`Rows show whole yen, but the total counts the fractions too, so they don't quite add up.`}
        </Caption>
      )}
    </Card>
  );
}
