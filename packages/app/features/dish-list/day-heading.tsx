import { t } from "@lingui/core/macro";
import { isDaySettledAtom } from "@splitter/app/atoms/calculations";
import { useDishTotal } from "@splitter/app/hooks/use-dish-total";
import { formatDate, joinFacts } from "@splitter/app/wording/formats";
import { FigureRow, Heading } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

export function DayHeading({
  date,
  dishIds,
}: {
  date: string;
  dishIds: readonly string[];
}): ReactNode {
  const { total } = useDishTotal(dishIds);
  const isSettled = useAtomValue(isDaySettledAtom)(date);
  return (
    <FigureRow
      figure={joinFacts(isSettled && t`Calculated`, t`Total ${total}`)}
      size="sm"
      color="subtle"
      strong={false}
      className="px-1 pt-3"
    >
      <Heading size="base" color="primary">
        {formatDate(date)}
      </Heading>
    </FigureRow>
  );
}
