import { t } from "@lingui/core/macro";
import { rowsOfDishAtom } from "@splitter/app/atoms/ingredients";
import { formatUsage } from "@splitter/app/wording/amounts";
import { describeShift } from "@splitter/app/wording/sharing";
import {
  type CalcLine,
  formatYen,
  type Household,
  type Ingredient,
  portionCount,
  priceDishes,
  type Result,
  skipped,
  usedCostYen,
} from "@splitter/core";
import { Caption, FigureRow, ShowMore, Text } from "@splitter/ui";
import { useAtomValue } from "jotai";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

const FIRST_DISHES = 10;

type HouseholdDetailsProps = Pick<Result, "calculation"> & { household: Household };
type LineProps = Pick<Result, "calculation"> & { line: CalcLine };

export function HouseholdDetails({ calculation, household }: HouseholdDetailsProps): ReactNode {
  const { head, others, shiftYen } = household;
  return (
    <View className="mb-2 gap-3 rounded-md bg-tint p-3">
      {[head, ...others].map((line) => (
        <Fragment key={line.participantId}>
          <PaidFor calculation={calculation} line={line} />
          <ShareByDish calculation={calculation} line={line} />
        </Fragment>
      ))}
      {shiftYen !== 0 && <Text>{describeShift({ name: head.nameSnapshot, shiftYen })}</Text>}
    </View>
  );
}

function describeRow(row: Ingredient): string {
  const { name } = row;
  if (row.usedQty === row.purchasedQty) return name;
  const usage = formatUsage(row);
  const price = formatYen(row.priceYen);
  return t`${name}: ${usage}, bought for ${price}`;
}

/** A calculation keeps no rows, so today's are shown only while they are the ones that it saw. */
function PaidFor({ calculation, line }: LineProps): ReactNode {
  const rowsOf = useAtomValue(rowsOfDishAtom);
  const { createdAt } = calculation;
  const name = line.nameSnapshot;
  const groups = calculation.dishes
    .map((dish) => ({
      dish,
      rows: rowsOf(dish.dishId).filter((row) => row.buyerId === line.participantId),
    }))
    .filter(({ rows }) => rows.length > 0);
  const bought = groups.flatMap(({ rows }) => rows);
  const isAsSaved =
    usedCostYen(bought) === Math.round(line.paidYen) &&
    !bought.some(({ updatedAt }) => createdAt && Date.parse(updatedAt) > Date.parse(createdAt));

  if (line.paidYen === 0) return null;
  if (!isAsSaved)
    return (
      <Caption>{t`What ${name} bought has changed since this was saved, so it is not listed.`}</Caption>
    );
  return (
    <View className="gap-1">
      <Text strong>{t`What ${name} paid for`}</Text>
      <ShowMore
        items={groups}
        firstCount={FIRST_DISHES}
        renderItem={({ dish, rows }) => (
          <View key={dish.dishId}>
            <FigureRow figure={formatYen(usedCostYen(rows))} strong={false}>
              <Text>{dish.name}</Text>
            </FigureRow>
            {rows.map((row) => (
              <FigureRow
                key={row.id}
                figure={formatYen(usedCostYen([row]))}
                color="subtle"
                strong={false}
                className="pl-3"
              >
                <Caption>{describeRow(row)}</Caption>
              </FigureRow>
            ))}
          </View>
        )}
      />
    </View>
  );
}

function ShareByDish({ calculation, line }: LineProps): ReactNode {
  const name = line.nameSnapshot;
  return (
    <View className="gap-1">
      <Text strong>{t`${name}'s share of each dish`}</Text>
      <ShowMore
        items={priceDishes(calculation)}
        firstCount={FIRST_DISHES}
        renderItem={(dish) => (
          <FigureRow
            key={dish.dishId}
            figure={
              skipped(line, dish.dishId)
                ? t`skipped`
                : formatYen(dish.portionYen * portionCount(line, dish))
            }
            strong={false}
          >
            <Text>{dish.name}</Text>
          </FigureRow>
        )}
      />
    </View>
  );
}
