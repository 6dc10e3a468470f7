import { type Dish, idsOf, untickDishes } from "@splitter/core";
import { useAtomValue } from "jotai";
import { useDraft, useEditDraft } from "./draft-scope";
import { useQuestions } from "./use-questions";

type Ticks = {
  tickedCount: number;
  /** All are ticked, but for any that another bill holds. */
  isFull: boolean;
  toggle: () => void;
};

/** One tick for a dish, a day or every dish. */
export function useTicks(dishes: readonly Dish[]): Ticks {
  const { tickedIdsAtom, otherBillAtom } = useDraft();
  const tickedIds = useAtomValue(tickedIdsAtom);
  const otherBillOf = useAtomValue(otherBillAtom);
  const editDraft = useEditDraft();
  const { tick } = useQuestions();

  const unticked = dishes.filter(({ id }) => !tickedIds.has(id));
  const tickedCount = dishes.length - unticked.length;
  const isFull = tickedCount > 0 && idsOf(unticked).every(otherBillOf);
  return {
    tickedCount,
    isFull,
    toggle: () =>
      isFull ? editDraft((draft) => untickDishes(draft, idsOf(dishes))) : tick(unticked),
  };
}
