import { plural, t } from "@lingui/core/macro";
import { daysAtom, dishByIdAtom, dishesAtom } from "@splitter/app/atoms/dishes";
import { links } from "@splitter/app/navigation/links";
import { formatDateRange, formatNames } from "@splitter/app/wording/formats";
import { datedDishesOf } from "@splitter/core";
import { Button, Caption, Text } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DayCard } from "./day-card";
import { useDraft } from "./draft-scope";

const MOST_OWN_DAYS = 4;
const MOST_OTHER_DAYS = 2;

/** The draft's own days and the latest without a bill, so that the people below stay close. */
export function RecentDishes(): ReactNode {
  const { billId, dataAtom, otherBillAtom } = useDraft();
  const data = useAtomValue(dataAtom);
  const { dishes: ticked, bill } = data;
  const otherBillOf = useAtomValue(otherBillAtom);
  const days = [...useAtomValue(daysAtom)];
  const count = useAtomValue(dishesAtom).length;

  const ownDates = new Set(datedDishesOf(data).map(({ date }) => date));
  const own = days.filter(([date]) => ownDates.has(date)).slice(0, MOST_OWN_DAYS);
  const unbilled = days.filter(([, dishes]) => dishes.some(({ id }) => !otherBillOf(id)));
  const others = (unbilled.length > 0 ? unbilled : days).slice(0, MOST_OTHER_DAYS);
  const shown = days.filter((day) => own.includes(day) || others.includes(day));

  const dishById = useAtomValue(dishByIdAtom);
  const deleted = bill?.standing.dishes.filter(({ dishId }) => !dishById.has(dishId)) ?? [];
  const unseen = ticked.filter((dish) => !shown.some(([date]) => date === dish.date));
  const unseenCount = unseen.length;
  const dates = formatDateRange(unseen);
  return (
    <View className="gap-2">
      {shown.map(([date, dishes], index) => (
        <DayCard
          key={date}
          date={date}
          dishes={dishes}
          isNext={index === 0 && ticked.length === 0}
        />
      ))}
      {deleted.length > 0 && (
        <Caption>{t`Deleted since this bill was saved: ${{ dishNames: formatNames(deleted, 5) }}`}</Caption>
      )}
      {count === 0 && <Caption>{t`There are no dishes to tick.`}</Caption>}
      {unseenCount > 0 && (
        <Text size="sm" strong>
          {t`Also ticked: ${plural(unseenCount, { one: "# dish", other: "# dishes" })} of ${dates}`}
        </Text>
      )}
      {shown.length < days.length && (
        <Button
          label={t`Show all ${count} dishes`}
          variant="ghost"
          compact
          className="-mt-1 -mb-3"
          onPress={() => router.navigate(links.allDishes(billId))}
        />
      )}
    </View>
  );
}
