import { t } from "@lingui/core/macro";
import { deleteCalculationAtom, replacedIdsAtom } from "@splitter/app/atoms/calculations";
import { dishStateAtom } from "@splitter/app/atoms/dishes";
import { useConfirmDelete } from "@splitter/app/feedback/use-confirm-delete";
import { links } from "@splitter/app/navigation/links";
import {
  countParticipants,
  formatDateRange,
  formatList,
  formatTime,
  joinFacts,
} from "@splitter/app/wording/formats";
import { markDishName } from "@splitter/app/wording/sharing";
import { type Calculation, formatYen } from "@splitter/core";
import { Button, Caption, Card, FigureRow, Tappable, Text, TrashIcon } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";

const NAMED_DISHES = 5;

export function HistoryRow({ entry }: { entry: Calculation }): ReactNode {
  const confirmDelete = useConfirmDelete();
  const deleteCalculation = useSetAtom(deleteCalculationAtom);
  const stateOf = useAtomValue(dishStateAtom);
  const isReplaced = useAtomValue(replacedIdsAtom).has(entry.id);

  // Those that are gone come first, so that a shortened list still shows the mark.
  const dishNames = entry.dishes
    .map(({ dishId, name }) => ({ name, state: stateOf(dishId) }))
    .sort((a, b) => Number(a.state === "present") - Number(b.state === "present"))
    .map(({ name, state }) => markDishName(name, state));
  const dishList = formatList(dishNames, NAMED_DISHES);
  const dates = formatDateRange(entry.dishes);
  const time = formatTime(entry.createdAt);
  const total = formatYen(entry.totalYen);
  const facts = joinFacts(countParticipants(entry.lines.length), t`Saved ${time}`);
  const standing = isReplaced
    ? t`Replaced by a later correction`
    : entry.replacedIds && t`Correction`;

  return (
    <Card className="flex-row items-center p-0 pr-1">
      <Tappable
        role="button"
        onPress={() => router.navigate(links.saved(entry.id))}
        className="flex-1 py-3 pr-2 pl-4 active:opacity-70"
      >
        <FigureRow figure={total} color={isReplaced ? "subtle" : "foreground"}>
          <Text strong color={isReplaced ? "subtle" : "foreground"}>
            {dates}
          </Text>
        </FigureRow>
        <Text size="sm" color={isReplaced ? "subtle" : "foreground"}>
          {dishList}
        </Text>
        <Caption>{facts}</Caption>
        {standing && (
          <Caption strong color={isReplaced ? "destructive" : "primary"}>
            {standing}
          </Caption>
        )}
      </Tappable>
      <Button
        label={t`Delete the calculation for ${dates}, saved ${time}`}
        icon={TrashIcon}
        iconOnly
        variant="ghost"
        color="subtle"
        onPress={() =>
          confirmDelete({
            title: t`Delete the calculation for ${dates}?`,
            message: [dishList, joinFacts(total, facts, standing), "", t`Its dishes stay.`].join(
              "\n",
            ),
            remove: () => deleteCalculation(entry.id),
          })
        }
      />
    </Card>
  );
}
