import { t } from "@lingui/core/macro";
import { dishNameOfAtom } from "@splitter/app/atoms/dishes";
import { deleteIngredientAtom, purchaseBookAtom } from "@splitter/app/atoms/ingredients";
import { useConfirmDelete } from "@splitter/app/feedback/use-confirm-delete";
import { useDerived } from "@splitter/app/hooks/use-derived";
import { describeChanges } from "@splitter/app/wording/amounts";
import { costChanges, unmatchedByDeleting } from "@splitter/core";
import { Button, type ButtonProps, TrashIcon } from "@splitter/ui";
import { useStore } from "jotai";
import type { ReactNode } from "react";
import { useEditor } from "./editor";

/** It follows the errors by itself, so that a keystroke does not render the whole form again. */
export function SaveButton(props: ButtonProps): ReactNode {
  const { faultyAtom } = useEditor();
  const hasErrors = useDerived((get) => get(faultyAtom).length > 0);
  return <Button {...props} disabled={hasErrors} className="grow" />;
}

export function DeleteButton({ onDeleted }: { onDeleted: () => void }): ReactNode {
  const store = useStore();
  const { openedAtom } = useEditor();
  const confirmDelete = useConfirmDelete();

  function askToDelete(): void {
    const { rowId, name } = store.get(openedAtom);
    const book = store.get(purchaseBookAtom);
    const row = book.findRow(rowId);
    const unmatched = unmatchedByDeleting(row ? [row] : [], book);
    confirmDelete({
      title: t`Delete “${name}”?`,
      message: [
        t`It will no longer count towards this dish.`,
        ...describeChanges(costChanges(unmatched, book), store.get(dishNameOfAtom)),
      ].join("\n"),
      warning:
        unmatched.length > 0 ? t`This undoes the match to the receipt's printed total.` : undefined,
      remove: () => store.set(deleteIngredientAtom, rowId, unmatched),
      onDeleted,
    });
  }
  return (
    <Button
      label={t`Delete`}
      icon={TrashIcon}
      variant="outline"
      color="destructive"
      onPress={askToDelete}
    />
  );
}
