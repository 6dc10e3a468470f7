import { t } from "@lingui/core/macro";
import { formatYen, type Report, sumOfRatios } from "@splitter/core";
import { Button, Caption, ChevronDownIcon, FigureRow, Text } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { verdictOf } from "./words";

type SummaryProps = { report: Report; onShowTransfers: () => void };

export function Summary({ report, onShowTransfers }: SummaryProps): ReactNode {
  const ratioSum = sumOfRatios(report.lines);
  return (
    <View testID="summary" className="-mb-3">
      <FigureRow figure={formatYen(report.totalYen)} size="2xl">
        <Text strong>{t`Total used cost`}</Text>
      </FigureRow>
      <View className="-mr-2 flex-row flex-wrap items-center justify-between gap-x-2">
        <Caption>{t`Sum of ratios: ${ratioSum}`}</Caption>
        <Button
          label={verdictOf(report).title}
          icon={ChevronDownIcon}
          variant="ghost"
          compact
          onPress={onShowTransfers}
        />
      </View>
    </View>
  );
}
