import { t } from "@lingui/core/macro";
import { deleteIngredientAtom } from "@splitter/app/atoms/ingredients";
import { useConfirmDelete } from "@splitter/app/feedback/use-confirm-delete";
import type { Ingredient } from "@splitter/core";
import { Button, type ButtonProps, TrashIcon } from "@splitter/ui";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";

/** It follows the errors by itself, so that a keystroke does not render the whole form again. */
export function SaveButton(props: ButtonProps): ReactNode {
  const { errors } = useFormState();
  return <Button {...props} disabled={Object.keys(errors).length > 0} className="grow" />;
}

export function DeleteButton({
  row,
  onDeleted,
}: {
  row: Ingredient;
  onDeleted: () => void;
}): ReactNode {
  const confirmDelete = useConfirmDelete();
  const deleteIngredient = useSetAtom(deleteIngredientAtom);
  return (
    <Button
      label={t`Delete`}
      icon={TrashIcon}
      variant="outline"
      color="destructive"
      onPress={() =>
        confirmDelete({
          title: t`Delete “${{ name: row.name }}”?`,
          message: t`It will no longer count towards this dish.`,
          remove: () => deleteIngredient(row.id),
          onDeleted,
        })
      }
    />
  );
}
