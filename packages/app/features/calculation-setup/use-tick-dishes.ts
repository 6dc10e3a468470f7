import { t } from "@lingui/core/macro";
import {
  type PartyAnswer,
  tickDishesAtom,
  untickDishesAtom,
} from "@splitter/app/atoms/setup-actions";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { usePrompt } from "@splitter/ui";
import { useStore } from "jotai";

/** Ticks or unticks dishes, and asks first if they may belong to another party. */
export function useTickDishes(): (ids: readonly string[], isTicked: boolean) => void {
  const store = useStore();
  const ask = usePrompt();

  return (ids, isTicked) => {
    const answer = (party: PartyAnswer): boolean =>
      trySaving(() => store.set(tickDishesAtom, ids, party));
    trySaving(() => {
      if (!isTicked) return store.set(untickDishesAtom, ids);
      if (store.set(tickDishesAtom, ids)) return;
      ask({
        title: t`Is this a new party?`,
        message: t`Other dishes have been calculated already. A new party leaves those out. For the same party, all go into one corrected bill.`,
        answers: [
          { label: t`Same party`, variant: "secondary", onPress: () => answer("same") },
          { label: t`New party`, onPress: () => answer("new") },
        ],
      });
    });
  };
}
