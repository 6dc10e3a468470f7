import { deleteIngredientAtom } from "@splitter/app/atoms/ingredients";
import { useConfirmDelete } from "@splitter/app/feedback/use-confirm-delete";
import type { Ingredient } from "@splitter/core";
import { Button, TrashIcon } from "@splitter/ui";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import type { IngredientForm } from "./use-ingredient-form";

type SaveButtonProps = Pick<IngredientForm, "control"> & {
  label: string;
  isPrimary: boolean;
  onPress: () => void;
};

/** It follows the errors by itself, so that a keystroke does not render the whole form again. */
export function SaveButton({ control, label, isPrimary, onPress }: SaveButtonProps): ReactNode {
  const { errors } = useFormState({ control });
  return (
    <Button
      label={label}
      variant={isPrimary ? "solid" : "outline"}
      disabled={Object.keys(errors).length > 0}
      className="grow"
      onPress={onPress}
    />
  );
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
      label="Delete"
      icon={TrashIcon}
      variant="outline"
      color="destructive"
      onPress={() =>
        confirmDelete({
          name: `“${row.name}”`,
          consequence: "It will no longer count towards this dish.",
          remove: () => deleteIngredient(row.id),
          onDeleted,
        })
      }
    />
  );
}
