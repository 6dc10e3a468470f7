import { dishesAtom } from "@splitter/app/atoms/dishes";
import type { Concerns } from "@splitter/app/atoms/stored/damage";
import { DayList, type DayRow, underDays } from "@splitter/app/components/day-list";
import { StorageNotice } from "@splitter/app/components/storage-notice";
import { searchDishes } from "@splitter/core";
import type { ListHandle } from "@splitter/ui";
import { useAtomValue } from "jotai";
import { type ReactNode, useRef, useState } from "react";
import { DayHeading } from "./day-heading";
import { DishRow } from "./dish-row";
import { RevealNewDish } from "./reveal-new-dish";

export const CONCERNS: Concerns = {
  participants: true,
  dishes: true,
  ingredients: true,
  payments: true,
  formatVersion: true,
};

export function SearchableDishes(): ReactNode {
  const [query, setQuery] = useState("");
  const list = useRef<ListHandle<DayRow>>(null);
  const shown = underDays(searchDishes(useAtomValue(dishesAtom), query));
  return (
    <>
      <RevealNewDish shown={shown} list={list} onHidden={() => setQuery("")} />
      <DayList
        ref={list}
        data={shown}
        query={query}
        onQueryChange={setQuery}
        renderRow={({ date, dish }) =>
          dish ? <DishRow dish={dish} /> : <DayHeading date={date} />
        }
        ListHeaderComponent={<StorageNotice concerns={CONCERNS} className="mb-4" />}
      />
    </>
  );
}
