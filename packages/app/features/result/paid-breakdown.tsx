import { rowsOfDishAtom } from "@splitter/app/atoms/ingredients";
import {
  type CalcLine,
  countOf,
  type DishSnapshot,
  formatUsage,
  formatYen,
  usedCostYen,
} from "@splitter/core";
import { Button, Caption, FigureRow, Text } from "@splitter/ui";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

const DISHES_AT_A_TIME = 10;

type PaidBreakdownProps = { line: CalcLine; dishes: readonly DishSnapshot[] };

/** Where one person's "paid" comes from, by dish and ingredient. */
export function PaidBreakdown({ line, dishes }: PaidBreakdownProps): ReactNode {
  const rowsOf = useAtomValue(rowsOfDishAtom);
  const [limit, setLimit] = useState(DISHES_AT_A_TIME);
  const groups = dishes
    .map((dish) => ({
      dish,
      rows: rowsOf(dish.dishId).filter((row) => row.buyerId === line.participantId),
    }))
    .filter(({ rows }) => rows.length > 0);

  return (
    <View className="mb-3 gap-3 rounded-md bg-tint p-3">
      {groups.slice(0, limit).map(({ dish, rows }) => (
        <View key={dish.dishId} className="gap-1">
          <FigureRow figure={formatYen(usedCostYen(rows))} size="sm">
            <Text size="sm" strong>
              {dish.name}
            </Text>
          </FigureRow>
          {rows.map((row) => (
            <FigureRow
              key={row.id}
              figure={formatYen(usedCostYen([row]))}
              size="sm"
              color="subtle"
              strong={false}
            >
              <Caption>{`${row.name}: ${formatUsage(row)}, bought for ${formatYen(row.priceYen)}`}</Caption>
            </FigureRow>
          ))}
        </View>
      ))}
      {groups.length > limit && (
        <Button
          label={`Show more (${countOf(groups.length - limit, "dish", "dishes")} left)`}
          variant="ghost"
          compact
          onPress={() => setLimit(limit + DISHES_AT_A_TIME)}
        />
      )}
      <Text size="sm">
        {groups.length > 0
          ? "Leftovers stay with the buyer, so a receipt can show more than is counted here."
          : `${line.nameSnapshot} bought nothing for these dishes.`}
      </Text>
    </View>
  );
}
