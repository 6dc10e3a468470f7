import { plural, t } from "@lingui/core/macro";
import { daysAtom } from "@splitter/app/atoms/dishes";
import { useDishTotal } from "@splitter/app/hooks/use-dish-total";
import { countDishes, formatDate, joinWithDots } from "@splitter/app/wording/formats";
import { type Dish, idsOf } from "@splitter/core";
import { Caption, CheckRow, FigureRow, Text } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useDraft } from "./draft-scope";
import { useTicks } from "./use-ticks";

export function DayChoiceRow({ date }: { date: string }): ReactNode {
  const { listedAtom, otherBillAtom, tickedIdsAtom } = useDraft();
  const dishes = useAtomValue(daysAtom).get(date) ?? [];
  const ids = idsOf(dishes);
  const { tickedCount, toggle } = useTicks(dishes);
  const tickedIds = useAtomValue(tickedIdsAtom);
  const { total } = useDishTotal(tickedCount > 0 ? ids.filter((id) => tickedIds.has(id)) : ids);
  const isBilled = ids.every(useAtomValue(otherBillAtom));
  const skipperCount = useAtomValue(listedAtom).filter(({ skippedDishIds }) =>
    skippedDishIds.some((id) => ids.includes(id)),
  ).length;
  const count = dishes.length;
  const isPartly = tickedCount > 0 && tickedCount < count;
  return (
    <CheckRow checked={isPartly ? "mixed" : tickedCount > 0} onToggle={toggle} className="flex-1">
      <FigureRow figure={total} isLimited>
        <Text strong isLimited>
          {formatDate(date)}
        </Text>
      </FigureRow>
      <Caption isLimited>
        {joinWithDots(
          isPartly ? t`${tickedCount} of ${count} dishes` : countDishes(count),
          isBilled && t`In another bill`,
          skipperCount > 0 &&
            plural(skipperCount, { one: "# person skips a dish", other: "# people skip a dish" }),
        )}
      </Caption>
    </CheckRow>
  );
}

export function DishChoiceRow({ dish, note }: { dish: Dish; note?: string }): ReactNode {
  const { tickedCount, toggle } = useTicks([dish]);
  const { total } = useDishTotal([dish.id]);
  const otherBill = useAtomValue(useDraft().otherBillAtom)(dish.id);
  return (
    <CheckRow checked={tickedCount > 0} onToggle={toggle} className="flex-1">
      <FigureRow figure={total} strong={false} isLimited>
        <Text>{dish.name}</Text>
      </FigureRow>
      {otherBill && <Caption>{t`In another bill`}</Caption>}
      {note ? <Caption color="primary">{note}</Caption> : null}
    </CheckRow>
  );
}
