import { t } from "@lingui/core/macro";
import { dishNameOfAtom } from "@splitter/app/atoms/dishes";
import { describePrice, listDishesOf } from "@splitter/app/wording/amounts";
import { joinWithDots } from "@splitter/app/wording/formats";
import { formatYen, type Purchase, unmatchedYenOf } from "@splitter/core";
import { Caption, CheckRow, Tappable, Text } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

type LineRowProps = {
  line: Purchase;
  /** What it costs, or would after the match that is being typed. */
  priceYen: number;
  isTicked: boolean;
  onToggle: () => void;
  onOpen: () => void;
};

export function LineRow({ line, priceYen, isTicked, onToggle, onOpen }: LineRowProps): ReactNode {
  const [first] = line;
  const dishNames = listDishesOf(line, useAtomValue(dishNameOfAtom));
  const ownYen = unmatchedYenOf(first);
  return (
    <View testID="receipt-line" className="flex-row items-center">
      <CheckRow label={first.name} checked={isTicked} onToggle={onToggle} className="px-3" />
      <Tappable
        role="button"
        onPress={onOpen}
        className="flex-1 flex-row flex-wrap items-center gap-x-2 py-2 pr-3 active:opacity-70"
      >
        <View className="shrink grow basis-[7rem]">
          <Text color={isTicked ? "foreground" : "subtle"}>{first.name}</Text>
          <Caption>
            {isTicked ? joinWithDots(dishNames, describePrice(first)) : t`On another receipt`}
          </Caption>
        </View>
        <View className="ml-auto max-w-full flex-row flex-wrap items-center justify-end gap-x-1">
          {ownYen !== priceYen && <Caption tabular isLimited>{`${formatYen(ownYen)} →`}</Caption>}
          <Text strong tabular isLimited color={isTicked ? "foreground" : "subtle"}>
            {formatYen(priceYen)}
          </Text>
        </View>
      </Tappable>
    </View>
  );
}
