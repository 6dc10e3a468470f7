import { dishesAtom, lastAddedDishAtom } from "@splitter/app/atoms/dishes";
import type { DayRow } from "@splitter/app/components/day-list";
import type { ListHandle } from "@splitter/ui";
import { useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, type RefObject, useEffect, useState } from "react";

type RevealNewDishProps = {
  shown: readonly DayRow[];
  list: RefObject<ListHandle<DayRow> | null>;
  /** Called when a search hides the new dish. */
  onHidden: () => void;
};

/** Scrolls to a new dish on return, since one with an earlier date sorts far down the list. */
export function RevealNewDish({ shown, list, onHidden }: RevealNewDishProps): ReactNode {
  const isFocused = useIsFocused();
  const dishes = useAtomValue(dishesAtom);
  const newestId = useAtomValue(lastAddedDishAtom)?.id;
  const [seenIds] = useState(() => new Set(dishes.map(({ id }) => id)));

  useEffect(() => {
    if (!isFocused || !newestId || seenIds.has(newestId)) return;
    const index = shown.findIndex(({ id }) => id === newestId);
    if (index < 0) return onHidden();
    for (const { id } of dishes) seenIds.add(id);
    list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  return null;
}
