import { useDishNames } from "@splitter/app/hooks/use-dish-names";
import { roundingUnitLabel } from "@splitter/app/wording/rounding";
import { formatYen, type Report, sumOfRatios } from "@splitter/core";
import { Caption, Card, FigureRow, Text } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { datesOf, NAMED_DISHES, verdictOf } from "./words";

type SummaryCardProps = {
  report: Report;
  /** A button beside the verdict. */
  action?: ReactNode;
};

export function SummaryCard({ report, action }: SummaryCardProps): ReactNode {
  const dishNames = useDishNames(report.dishes, NAMED_DISHES);
  const verdict = verdictOf(report);
  return (
    <Card className="gap-3">
      <View>
        <Caption>{datesOf(report)}</Caption>
        <Text strong>{dishNames}</Text>
      </View>
      <View>
        <FigureRow figure={formatYen(report.totalYen)} size="2xl">
          <Caption>Total used cost</Caption>
        </FigureRow>
        <FigureRow figure={String(sumOfRatios(report.lines))} size="sm">
          <Caption>Sum of ratios</Caption>
        </FigureRow>
        <FigureRow figure={roundingUnitLabel(report.roundingUnit)} size="sm">
          <Caption>Rounding unit</Caption>
        </FigureRow>
      </View>
      <View className="flex-row flex-wrap items-center border-border border-t pt-3">
        <View className="shrink grow basis-32">
          <Text strong color="primary">
            {verdict.title}
          </Text>
          <Caption>{verdict.detail}</Caption>
        </View>
        {action}
      </View>
    </Card>
  );
}
