import { t } from "@lingui/core/macro";
import { dishByIdAtom } from "@splitter/app/atoms/dishes";
import {
  type IngredientEntry,
  rowsOfDishAtom,
  saveIngredientAtom,
} from "@splitter/app/atoms/ingredients";
import { newId } from "@splitter/app/atoms/new-id";
import { showSuccess } from "@splitter/app/feedback/toast";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { formatUsage } from "@splitter/app/wording/formats";
import {
  foldName,
  formatYen,
  type Ingredient,
  priceWithTax,
  quantityLeft,
  shareOut,
  usedCostYen,
} from "@splitter/core";
import { usePrompt } from "@splitter/ui";
import { useStore } from "jotai";
import { useState } from "react";
import { blankValues, TEXT_FIELDS } from "./form-values";
import { purchaseBookAtom } from "./purchase-book";
import { readForm, receiptOf } from "./read-form";
import { useIngredientForm } from "./use-ingredient-form";
import { chosenTaxAtom, usualTaxAtom } from "./usual-tax";

type RowSaver = { save: () => void; saveAndAddAnother: () => void; justAdded?: string };
type OnEntry = (entry: IngredientEntry) => void;

export function useSaveRow(row: Ingredient | undefined, close: () => void): RowSaver {
  const store = useStore();
  const form = useIngredientForm();
  const ask = usePrompt();
  const [justAdded, setJustAdded] = useState<string>();
  const dishNameOf = (dishId: string): string => store.get(dishByIdAtom).get(dishId)?.name ?? "";

  /** It is one more line on the receipt, so the till may have taxed it a yen differently. */
  function asAnotherPack(entry: IngredientEntry): IngredientEntry {
    const { preTaxYen = 0, taxPercent } = entry;
    const receipt = receiptOf(form.getValues(), store.get(purchaseBookAtom));
    const priceYen = taxPercent ? priceWithTax(preTaxYen, taxPercent, receipt) : entry.priceYen;
    return { ...entry, priceYen, purchaseId: newId() };
  }

  /** A purchase is never charged for more than it cost, so an overuse has to be explained. */
  function fitIntoPurchase(entry: IngredientEntry, write: OnEntry): void {
    const rows = [entry, ...readForm(form.getValues(), store.get(purchaseBookAtom)).others];
    if (quantityLeft(entry.purchasedQty, rows) >= 0) {
      write(entry);
      return;
    }
    const shares = shareOut(rows).map(({ dishId, usedQty }) => {
      const dishName = dishNameOf(dishId);
      const usage = formatUsage({ ...entry, usedQty });
      return t`${dishName}: ${usage}`;
    });
    const pack = asAnotherPack(entry);
    const price = formatYen(pack.priceYen);
    ask({
      title: t`That is more than was bought`,
      message: [t`If it was all one purchase, the dishes can share it like this:`, ...shares].join(
        "\n",
      ),
      answers: [
        {
          label: t`Another pack for ${price}`,
          variant: "secondary",
          onPress: () => write(pack),
        },
        { label: t`Share the purchase`, onPress: () => write({ ...entry, sharesOut: true }) },
      ],
    });
  }

  function submit(onSaved: OnEntry): void {
    const write: OnEntry = (entry) => {
      if (!trySaving(() => store.set(saveIngredientAtom, entry))) return;
      if (!row && (form.isTouched("tax") || form.getValues("tax") !== 0)) {
        store.set(chosenTaxAtom, (taxes) =>
          new Map(taxes).set(foldName(entry.buyerName), form.getValues("tax")),
        );
      }
      onSaved(entry);
    };
    form.handleSubmit(
      (entry) => fitIntoPurchase(entry, write),
      (errors) => form.focus(TEXT_FIELDS.find((name) => errors[name]) ?? "name"),
    )();
  }

  function finish({ dishId }: IngredientEntry): void {
    const dishName = dishNameOf(dishId);
    if (row && row.dishId !== dishId) showSuccess(t`Moved to ${dishName}`);
    close();
  }

  function startNextRow(entry: IngredientEntry): void {
    const line = { dishId: entry.dishId, buyer: entry.buyerName };
    form.reset(blankValues({ ...line, rowId: newId(), tax: store.get(usualTaxAtom)(line) }));
    form.focus("name");
    const { name } = entry;
    const cost = formatYen(
      usedCostYen(
        store
          .get(rowsOfDishAtom)(entry.dishId)
          .filter(({ id }) => id === entry.id),
      ),
    );
    setJustAdded(t`Added ${name}, ${cost}`);
  }

  // After "Save and add another" the blank form is no mistake: the receipt has ended.
  const isBetweenRows = (): boolean =>
    justAdded !== undefined &&
    TEXT_FIELDS.every((name) => name === "buyer" || !form.getValues(name));

  return {
    justAdded,
    save: () => (isBetweenRows() ? close() : submit(finish)),
    saveAndAddAnother: () => (isBetweenRows() ? form.focus("name") : submit(startNextRow)),
  };
}
