import { plural, t } from "@lingui/core/macro";
import { billsOfDishAtom, deleteBillAtom, isOutOfDateAtom } from "@splitter/app/atoms/bills";
import { dishStateAtom } from "@splitter/app/atoms/dishes";
import { useConfirmDelete } from "@splitter/app/feedback/use-confirm-delete";
import { links } from "@splitter/app/navigation/links";
import { describeOwed } from "@splitter/app/wording/bills";
import {
  countParticipants,
  formatDateRange,
  formatNames,
  formatTime,
  joinWithDots,
} from "@splitter/app/wording/formats";
import { markName } from "@splitter/app/wording/sharing";
import { type Bill, formatYen } from "@splitter/core";
import { Button, Caption, Card, FigureRow, Tappable, Text, TrashIcon } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

const NAMED_DISHES = 5;

function useDishList({ standing }: Bill): string {
  const stateOf = useAtomValue(dishStateAtom);
  const billsOfDish = useAtomValue(billsOfDishAtom);
  const dishes = standing.dishes.map((dish) => {
    const name = markName(dish.name, stateOf(dish.dishId));
    const marked = billsOfDish(dish.dishId).length > 1 ? t`${name} (also in another bill)` : name;
    return { name: marked, isPlain: marked === dish.name };
  });
  // The marked ones come first, so that a shortened list still shows them.
  dishes.sort((a, b) => Number(a.isPlain) - Number(b.isPlain));
  return formatNames(dishes, NAMED_DISHES);
}

function describeLoss({ versions, payments }: Bill): string {
  const earlierCount = versions.length - 1;
  const paymentCount = payments.length;
  return [
    earlierCount > 0 &&
      plural(earlierCount, {
        one: "Its earlier version is deleted too.",
        other: "Its # earlier versions are deleted too.",
      }),
    paymentCount > 0 &&
      plural(paymentCount, {
        one: "Its recorded payment is deleted too.",
        other: "Its # recorded payments are deleted too.",
      }),
  ]
    .filter(Boolean)
    .join("\n");
}

export function HistoryRow({ bill }: { bill: Bill }): ReactNode {
  const { standing } = bill;
  const confirmDelete = useConfirmDelete();
  const deleteBill = useSetAtom(deleteBillAtom);
  const isOutOfDate = useAtomValue(isOutOfDateAtom)(standing);
  const dishList = useDishList(bill);

  const dates = formatDateRange(standing.dishes);
  const time = formatTime(standing.createdAt);
  const total = formatYen(standing.totalYen);
  const owed = describeOwed(bill);
  const about = joinWithDots(
    countParticipants(standing.lines.length),
    bill.versions.length > 1 ? t`Corrected ${time}` : t`Saved ${time}`,
  );

  return (
    <Card className="p-0">
      <View className="flex-row items-center pr-1">
        <Tappable
          role="button"
          onPress={() => router.navigate(links.saved(standing.id))}
          className="flex-1 py-3 pr-1 pl-4 active:opacity-70"
        >
          <FigureRow figure={total}>
            <Text strong>{dates}</Text>
          </FigureRow>
          <Text size="sm">{dishList}</Text>
          <Caption>{about}</Caption>
          {owed && (
            <Caption strong color="primary">
              {owed}
            </Caption>
          )}
        </Tappable>
        <Button
          label={t`Delete the bill for ${dates}, saved ${time}`}
          icon={TrashIcon}
          iconOnly
          variant="ghost"
          color="subtle"
          onPress={() =>
            confirmDelete({
              title: t`Delete the bill for ${dates}?`,
              message: [dishList, joinWithDots(total, about), "", t`Its dishes stay.`].join("\n"),
              warning: describeLoss(bill) || undefined,
              remove: () => deleteBill(bill.id),
            })
          }
        />
      </View>
      {isOutOfDate && (
        <Button
          label={t`Changed since its bill: calculate again`}
          variant="ghost"
          color="destructive"
          compact
          className="rounded-none border-border border-t"
          onPress={() => router.navigate(links.setup(bill.id))}
        />
      )}
    </Card>
  );
}
