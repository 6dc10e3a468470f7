import { factsAtom } from "@splitter/app/atoms/setup";
import { countDishes, joinFacts } from "@splitter/app/wording/formats";
import { formatYen } from "@splitter/core";
import { Text } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

export function TickedTotal(): ReactNode {
  const { dishes, spending } = useAtomValue(factsAtom);
  return (
    <Text size="sm" strong tabular className="text-right">
      {joinFacts(countDishes(dishes.length), formatYen(spending.totalYen))}
    </Text>
  );
}
