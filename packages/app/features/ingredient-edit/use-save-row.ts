import { dishByIdAtom } from "@splitter/app/atoms/dishes";
import { saveIngredientAtom } from "@splitter/app/atoms/ingredients";
import { newId } from "@splitter/app/atoms/new-id";
import { rosterAtom } from "@splitter/app/atoms/participants";
import { showSuccess } from "@splitter/app/feedback/toast";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { useSingleFlight } from "@splitter/app/hooks/use-single-flight";
import { findByName, foldName, formatYen, type Ingredient, usedCostYen } from "@splitter/core";
import { useStore } from "jotai";
import { useRef, useState } from "react";
import type { FormOutput } from "./form-schema";
import { blankValues } from "./form-values";
import { type IngredientForm, TEXT_FIELDS, taxByBuyerAtom } from "./use-ingredient-form";

type RowSaver = { save: () => void; saveAndAddAnother: () => void; justAdded?: string };

export function useSaveRow(
  form: IngredientForm,
  row: Ingredient | undefined,
  close: () => void,
): RowSaver {
  const store = useStore();
  const { run } = useSingleFlight();
  const [justAdded, setJustAdded] = useState<string>();
  // Kept until the form is cleared, so that a retry or a second tap writes the same row.
  const rowId = useRef(row?.id);

  function write(entry: FormOutput): void {
    rowId.current ??= newId();
    store.set(saveIngredientAtom, { id: rowId.current, ...entry });
    const tax = form.getValues("taxChoice");
    if (!row && tax !== null) {
      store.set(taxByBuyerAtom, (taxes) => new Map(taxes).set(foldName(entry.buyerName), tax));
    }
  }

  function submit(onSaved: (entry: FormOutput) => void): void {
    run(
      "save",
      form.handleSubmit(
        (entry) => {
          if (trySaving(() => write(entry))) onSaved(entry);
        },
        (errors) => form.focus(TEXT_FIELDS.find((name) => errors[name]) ?? "newBuyer"),
      ),
    );
  }

  function finish({ dishId }: FormOutput): void {
    if (row && row.dishId !== dishId) {
      showSuccess(`Moved to ${store.get(dishByIdAtom).get(dishId)?.name}`);
    }
    close();
  }

  function startNextRow(entry: FormOutput): void {
    rowId.current = undefined;
    const buyerId = findByName(store.get(rosterAtom), entry.buyerName)?.id ?? "";
    form.reset(blankValues(entry.dishId, buyerId));
    form.focus("name");
    setJustAdded(`Added ${entry.name}, ${formatYen(usedCostYen([entry]))}`);
  }

  // After "Save and add another" the blank form is no mistake: the receipt has ended.
  const isBetweenRows = (): boolean =>
    justAdded !== undefined && form.getValues([...TEXT_FIELDS]).every((text) => text === "");

  return {
    justAdded,
    save: () => (isBetweenRows() ? close() : submit(finish)),
    saveAndAddAnother: () => (isBetweenRows() ? form.focus("name") : submit(startNextRow)),
  };
}
