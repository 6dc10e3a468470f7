import { t } from "@lingui/core/macro";
import { daysAtom, dishesAtom } from "@splitter/app/atoms/dishes";
import { type Dish, groupBy } from "@splitter/core";
import { CardRow, type ListProps } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { type Search, SearchableList } from "./searchable-list";

const ROW_HEIGHT = 62;

/** Without a dish, it is the day's heading. */
export type DayRow = { id: string; date: string; dish?: Dish; isLast: boolean };

export function underDays(dishes: readonly Dish[]): DayRow[] {
  return [...groupBy(dishes, ({ date }) => date)].flatMap(([date, ofDay]) => [
    { id: date, date, isLast: false },
    ...ofDay.map((dish) => ({ id: dish.id, date, dish, isLast: dish === ofDay.at(-1) })),
  ]);
}

type DayListProps = Search &
  Pick<ListProps<DayRow>, "data" | "ref" | "ListHeaderComponent"> & {
    renderRow: (row: DayRow) => ReactNode;
  };

/** Dishes in a card for each day. */
export function DayList({ renderRow, ...listProps }: DayListProps): ReactNode {
  const rowCount = useAtomValue(dishesAtom).length + useAtomValue(daysAtom).size;
  return (
    <SearchableList
      {...listProps}
      label={t`Search dishes`}
      placeholder={t`Dish, month or year`}
      fullHeight={rowCount * ROW_HEIGHT}
      keyExtractor={({ id }) => id}
      getItemType={({ dish }) => (dish ? "dish" : "day")}
      ItemSeparatorComponent={null}
      renderItem={({ item }) => (
        <CardRow
          isFirst={!item.dish}
          isLast={item.isLast}
          className={item.dish ? (item.isLast ? "mb-4" : undefined) : "bg-tint"}
        >
          {renderRow(item)}
        </CardRow>
      )}
    />
  );
}
