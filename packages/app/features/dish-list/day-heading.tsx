import { t } from "@lingui/core/macro";
import { billsOfDishAtom, isOutOfDateAtom } from "@splitter/app/atoms/bills";
import { daysAtom } from "@splitter/app/atoms/dishes";
import { useDishTotal } from "@splitter/app/hooks/use-dish-total";
import { links } from "@splitter/app/navigation/links";
import { describeOwed } from "@splitter/app/wording/bills";
import { formatDate, formatNames, joinWithDots } from "@splitter/app/wording/formats";
import { type Bill, idsOf } from "@splitter/core";
import { Caption, ChevronRightIcon, FigureRow, Heading, Icon, Tappable } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

/** The whole day's total, whatever a search shows of it, and the way to its bill. */
export function DayHeading({ date }: { date: string }): ReactNode {
  const dishIds = idsOf(useAtomValue(daysAtom).get(date) ?? []);
  const billsOfDish = useAtomValue(billsOfDishAtom);
  const { total } = useDishTotal(dishIds);
  const bills = [...new Set(dishIds.flatMap(billsOfDish))];
  const title = (
    <FigureRow figure={total}>
      <Heading size="base">{formatDate(date)}</Heading>
    </FigureRow>
  );
  if (bills.length === 0) return <View className="px-4 py-3">{title}</View>;
  return bills.map((bill, index) => (
    <BillLink
      // By place, since the list recycles this for other days.
      key={index}
      bill={bill}
      isWholeDay={bills.length === 1 && dishIds.every((id) => billsOfDish(id).length > 0)}
    >
      {index === 0 && title}
    </BillLink>
  ));
}

type BillLinkProps = { bill: Bill; isWholeDay: boolean; children: ReactNode };

function BillLink({ bill, isWholeDay, children }: BillLinkProps): ReactNode {
  const isOutOfDate = useAtomValue(isOutOfDateAtom)(bill.standing);
  const news = isOutOfDate ? t`Changed since its bill: calculate again` : describeOwed(bill);
  const color = isOutOfDate ? "destructive" : "primary";
  const dishNames = formatNames(bill.standing.dishes, 2);
  return (
    <Tappable
      role="button"
      className="min-h-11 justify-center px-4 py-3 active:opacity-70"
      onPress={() => router.navigate(links.saved(bill.standing.id))}
    >
      {children}
      <View className="flex-row items-center">
        <Caption strong color={color} className="shrink">
          {isWholeDay ? (news ?? t`Open the bill`) : joinWithDots(t`Bill for ${dishNames}`, news)}
        </Caption>
        <Icon glyph={ChevronRightIcon} color={color} size={16} />
      </View>
    </Tappable>
  );
}
