import { t } from "@lingui/core/macro";
import { dishByIdAtom } from "@splitter/app/atoms/dishes";
import { rowsOfDishAtom } from "@splitter/app/atoms/ingredients";
import { formatUsage } from "@splitter/app/wording/formats";
import { describeShift } from "@splitter/app/wording/sharing";
import {
  type CalcLine,
  dishShareYen,
  formatYen,
  type Household,
  type Ingredient,
  type Report,
  skipped,
  stillAddsUp,
  usedCostYen,
} from "@splitter/core";
import { Bar, Caption, FigureRow, ShowMore, Text } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

const FIRST_DISHES = 10;

type TraceProps = { report: Report; line: CalcLine };

export function ParticipantDetails({
  report,
  line,
  household,
}: TraceProps & { household: Household }): ReactNode {
  const rowsOf = useAtomValue(rowsOfDishAtom);
  const dishById = useAtomValue(dishByIdAtom);
  const isUnchanged = report.dishIds.every((id) => dishById.has(id)) && stillAddsUp(report, rowsOf);
  const barMax = Math.max(...report.lines.flatMap((each) => [each.paidYen, each.shareYen]));
  const { head, shiftYen } = household;
  const name = head.nameSnapshot;

  return (
    <View className="mb-2 gap-3 rounded-md bg-tint p-3">
      <View className="gap-1">
        <Bar value={line.paidYen} mark={line.shareYen} max={barMax} />
        <Caption>{t`The bar is what they paid, and the mark is their fair share.`}</Caption>
        {line !== head && <Text>{t`They pay with ${name}, whose balance includes theirs.`}</Text>}
        <Text>
          {shiftYen === 0
            ? t`Rounding changes nothing for them.`
            : describeShift({ name, shiftYen })}
        </Text>
      </View>
      {isUnchanged ? (
        <>
          <PaidFor report={report} line={line} />
          <ShareByDish report={report} line={line} />
        </>
      ) : (
        <Text
          strong
        >{t`The dishes have changed since this was saved, so their details can't be shown.`}</Text>
      )}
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

function PaidFor({ report, line }: TraceProps): ReactNode {
  const rowsOf = useAtomValue(rowsOfDishAtom);
  const groups = report.dishes
    .map((dish) => ({
      dish,
      rows: rowsOf(dish.dishId).filter((row) => row.buyerId === line.participantId),
    }))
    .filter(({ rows }) => rows.length > 0);
  return (
    <View className="gap-1">
      <Text strong>{t`What they paid for`}</Text>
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
      <Caption>
        {groups.length > 0
          ? t`Leftovers stay with the buyer, so a receipt can show more than is counted here.`
          : t`They bought nothing for these dishes.`}
      </Caption>
    </View>
  );
}

function ShareByDish({ report, line }: TraceProps): ReactNode {
  const rowsOf = useAtomValue(rowsOfDishAtom);
  const shareOf = (dishId: string): string => {
    if (skipped(line, dishId)) return t`skipped`;
    const whoHadIt = report.lines.filter((each) => !skipped(each, dishId));
    return formatYen(dishShareYen(rowsOf(dishId), line.ratio, whoHadIt));
  };
  return (
    <View className="gap-1">
      <Text strong>{t`Their share of each dish`}</Text>
      <ShowMore
        items={report.dishes}
        firstCount={FIRST_DISHES}
        renderItem={({ dishId, name }) => (
          <FigureRow key={dishId} figure={shareOf(dishId)} strong={false}>
            <Text>{name}</Text>
          </FigureRow>
        )}
      />
    </View>
  );
}
