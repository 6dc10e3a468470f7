import { t } from "@lingui/core/macro";
import { formatYen, type Result, sumOfRatios } from "@splitter/core";
import { Button, Caption, ChevronDownIcon, FigureRow, Text } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { verdictOf } from "./words";

/** With more people than this, the transfers start below the screen. */
const MOST_IN_VIEW = 8;

type SummaryProps = { result: Result; onShowTransfers: () => void };

export function Summary({ result, onShowTransfers }: SummaryProps): ReactNode {
  const { lines, totalYen } = result.calculation;
  const ratioSum = sumOfRatios(lines);
  return (
    <View testID="summary">
      <FigureRow figure={formatYen(totalYen)} size="2xl">
        <Text size="base" strong>{t`Total used cost`}</Text>
        <Caption>{t`Sum of ratios: ${ratioSum}`}</Caption>
      </FigureRow>
      {lines.length > MOST_IN_VIEW && (
        <Button
          label={verdictOf(result).title}
          icon={ChevronDownIcon}
          variant="ghost"
          compact
          className="-mr-2 -mb-2 self-end"
          onPress={onShowTransfers}
        />
      )}
    </View>
  );
}
