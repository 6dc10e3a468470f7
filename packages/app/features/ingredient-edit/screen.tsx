import { dishByIdAtom } from "@splitter/app/atoms/dishes";
import { ingredientsAtom, purchaseBookAtom } from "@splitter/app/atoms/ingredients";
import { newId } from "@splitter/app/atoms/new-id";
import { nameOfAtom } from "@splitter/app/atoms/participants";
import { MissingRecord } from "@splitter/app/components/missing-record";
import { openNewRow, openStoredRow, type RowForm } from "@splitter/core";
import { useLocalSearchParams } from "expo-router";
import { type Getter, useStore } from "jotai";
import { type ReactNode, useState } from "react";
import { createEditor, EditorContext } from "./editor";
import { IngredientPage } from "./form";

type Params = { id?: string; dishId?: string; from?: "receipt" };

function openForm(get: Getter, { id, dishId = "" }: Params): RowForm | undefined {
  const book = get(purchaseBookAtom);
  const nameOf = get(nameOfAtom);
  if (id !== undefined) {
    const row = book.findRow(id);
    return row && openStoredRow(row, nameOf(row.buyerId), newId());
  }
  if (!get(dishByIdAtom).has(dishId)) return undefined;
  // A leftover's buyer says nothing about whose receipt is being typed.
  const lastTyped = get(ingredientsAtom).findLast(({ purchaseId }) => !purchaseId);
  const buyer = lastTyped ? nameOf(lastTyped.buyerId) : "";
  return openNewRow({ rowId: newId(), spareId: newId() }, dishId, buyer, book);
}

export function IngredientEditScreen(): ReactNode {
  const { id, dishId, from } = useLocalSearchParams<Params>();
  return <OpenedForm key={id ?? dishId} id={id} dishId={dishId} from={from} />;
}

/** Opens once, so that nothing that happens to the store takes a half-typed form away. */
function OpenedForm(params: Params): ReactNode {
  const store = useStore();
  const [editor] = useState(() => {
    const form = openForm(store.get, params);
    return form && createEditor(store, form);
  });
  if (!editor) return <MissingRecord of={params.id ? "ingredients" : "dishes"} />;
  return (
    <EditorContext value={editor}>
      <IngredientPage
        isStored={params.id !== undefined}
        isFromReceipt={params.from === "receipt"}
      />
    </EditorContext>
  );
}
