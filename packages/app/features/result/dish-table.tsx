import { t } from "@lingui/core/macro";
import { joinWithDots } from "@splitter/app/wording/formats";
import { describeWhoHad } from "@splitter/app/wording/sharing";
import { formatYen, priceDishes, type UnsavedCalculation } from "@splitter/core";
import { FigureRow, isolate, ShowMore, Text, TextBlock, useTheme } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Cell, ColumnHeadings, useColumnWidths } from "./table-layout";

type DishTableProps = {
  calculation: UnsavedCalculation;
  /** How many dishes to show at first. With 0, only the total is shown. */
  firstCount: number;
};

/** A guest's share is their ratio times the portion of each dish that they had. */
export function DishTable({ calculation, firstCount }: DishTableProps): ReactNode {
  const { totalYen, lines } = calculation;
  const dishes = priceDishes(calculation);
  const portionYen = dishes.reduce((sum, dish) => sum + dish.portionYen, 0);
  const widths = useColumnWidths([totalYen], [portionYen]);
  const isPicture = useTheme().pictureScale !== undefined;
  const sharers = lines
    .filter(({ ratio }) => ratio > 0)
    .map((line) => ({ ...line, name: line.nameSnapshot }));

  return (
    <View testID="dishes" className={isPicture ? undefined : "gap-1"}>
      {widths && (
        <ColumnHeadings widths={widths} title={t`Dish`} labels={[t`Used cost`, t`A portion`]} />
      )}
      {firstCount > 0 && (
        <ShowMore
          items={dishes}
          firstCount={firstCount}
          renderItem={(dish) => {
            const amount = formatYen(dish.portionYen);
            const note = joinWithDots(
              dish.isEqual && t`Split equally: ${amount} a person`,
              describeWhoHad(sharers, dish.dishId),
            );
            return (
              <View key={dish.dishId}>
                <DishRow {...dish} widths={widths} />
                {note !== "" && (
                  <Text size={isPicture ? "2xs" : "xs"} color="subtle" className="pl-3">
                    {note}
                  </Text>
                )}
              </View>
            );
          }}
        />
      )}
      <View className="mt-0.5 border-border border-t pt-0.5">
        <TextBlock strong>
          <DishRow
            name={t`Total used cost`}
            totalYen={totalYen}
            portionYen={portionYen}
            widths={widths}
          />
        </TextBlock>
      </View>
    </View>
  );
}

type DishRowProps = {
  name: string;
  totalYen: number;
  portionYen: number;
  widths?: readonly number[];
};

function DishRow({ name, totalYen, portionYen, widths }: DishRowProps): ReactNode {
  const total = formatYen(totalYen);
  const amount = formatYen(portionYen);
  const portion = t`${amount} a portion`;
  if (!widths) {
    return (
      <>
        <FigureRow figure={total} strong={false}>
          <Text>{isolate(name)}</Text>
        </FigureRow>
        <Text strong={false} color="subtle" className="text-right">
          {portion}
        </Text>
      </>
    );
  }
  return (
    <View
      accessible
      role="group"
      aria-label={joinWithDots(name, total, portion)}
      className="flex-row items-center"
    >
      <Text className="flex-1">{isolate(name)}</Text>
      <Cell width={widths[0]}>{total}</Cell>
      <Cell width={widths[1]}>{amount}</Cell>
    </View>
  );
}
