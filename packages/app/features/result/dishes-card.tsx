import { t } from "@lingui/core/macro";
import { describeWhoHad } from "@splitter/app/wording/sharing";
import { formatYen, type Report } from "@splitter/core";
import { Card, FigureRow, ShowMore, Text } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

type DishesCardProps = { report: Report; firstCount: number };

export function DishesCard({ report, firstCount }: DishesCardProps): ReactNode {
  const eaters = report.lines
    .filter(({ ratio }) => ratio > 0)
    .map((line) => ({ ...line, name: line.nameSnapshot }));
  return (
    <Card testID="dishes" className="gap-0.5 px-3 py-2">
      <ShowMore
        items={report.dishes}
        firstCount={firstCount}
        renderItem={({ dishId, name, totalYen }) => {
          const whoHad = describeWhoHad(eaters, dishId);
          return (
            <View key={dishId}>
              <FigureRow figure={formatYen(totalYen)} strong={false}>
                <Text>{name}</Text>
              </FigureRow>
              {whoHad && (
                <Text color="subtle" className="pl-3">
                  {whoHad}
                </Text>
              )}
            </View>
          );
        }}
      />
      <FigureRow
        figure={formatYen(report.totalYen)}
        className={report.dishes.length > 0 ? "mt-1 border-border border-t pt-1" : undefined}
      >
        <Text strong>{t`Total used cost`}</Text>
      </FigureRow>
    </Card>
  );
}
