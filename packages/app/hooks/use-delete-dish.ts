import { t } from "@lingui/core/macro";
import { deleteDishAtom, dishNameOfAtom } from "@splitter/app/atoms/dishes";
import { purchaseBookAtom, rowsOfDishAtom } from "@splitter/app/atoms/ingredients";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { describeChanges } from "@splitter/app/wording/amounts";
import { costChanges, type Dish, type Ingredient, unmatchedByDeleting } from "@splitter/core";
import { type Answer, usePrompt } from "@splitter/ui";
import { useStore } from "jotai";

export function useDeleteDish(): (dish: Dish, onDeleted?: () => void) => void {
  const store = useStore();
  const ask = usePrompt();
  return ({ id, name }, onDeleted) => {
    const remove = (unmatchedRows: readonly Ingredient[]): void => {
      if (trySaving(() => store.set(deleteDishAtom, id, unmatchedRows))) onDeleted?.();
    };
    const book = store.get(purchaseBookAtom);
    const unmatched = unmatchedByDeleting(store.get(rowsOfDishAtom)(id), book);
    const answer: Answer = {
      label: t`Delete`,
      variant: "destructive",
      onPress: () => remove(unmatched),
    };
    ask({
      title: t`Delete “${name}”?`,
      message: [
        t`Its ingredients go with it. Saved calculations keep their figures.`,
        ...describeChanges(costChanges(unmatched, book), store.get(dishNameOfAtom)),
      ].join("\n"),
      answers: [answer],
      // If the dish is only being tidied away, its receipt's other lines did cost what was matched.
      ...(unmatched.length > 0 && {
        warning: t`This undoes the match to the receipt's printed total.`,
        answers: [
          {
            label: t`Delete, but keep those prices`,
            variant: "secondary",
            onPress: () => remove([]),
          },
          answer,
        ],
      }),
    });
  };
}
