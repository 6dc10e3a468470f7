import { t } from "@lingui/core/macro";
import { deleteDishAtom } from "@splitter/app/atoms/dishes";
import { useConfirmDelete } from "@splitter/app/feedback/use-confirm-delete";
import type { Dish } from "@splitter/core";
import { useSetAtom } from "jotai";

export function useDeleteDish(): (dish: Dish, onDeleted?: () => void) => void {
  const confirmDelete = useConfirmDelete();
  const deleteDish = useSetAtom(deleteDishAtom);
  return (dish, onDeleted) =>
    confirmDelete({
      title: t`Delete “${{ name: dish.name }}”?`,
      message: t`Its ingredients go with it. Saved calculations keep their figures.`,
      remove: () => deleteDish(dish.id),
      onDeleted,
    });
}
