import { t } from "@lingui/core/macro";
import { newId } from "@splitter/app/atoms/new-id";
import { findByName, foldFoodName, formatQuantity, purchaseIdOf } from "@splitter/core";
import { usePrompt } from "@splitter/ui";
import { useStore } from "jotai";
import { type FormValues, valuesOf } from "./form-values";
import { purchaseBookAtom } from "./purchase-book";
import { isSamePrice, readForm } from "./read-form";
import type { Suggestion } from "./suggest";
import { useIngredientForm } from "./use-ingredient-form";
import { usualTaxAtom } from "./usual-tax";

const FILLED_FIELDS = ["buyer", "price", "bought", "used", "unit"] as const;
type FilledField = (typeof FILLED_FIELDS)[number];

type Picker = {
  pick(suggestion: Suggestion): void;
  /** Takes a picked leftover back once the name has become another food's. */
  followName(name: string): void;
};

/** A suggestion fills only what the user has not typed, and replaces all that an earlier one filled. */
export function usePickSuggestion(isStoredRow: boolean): Picker {
  const store = useStore();
  const form = useIngredientForm();
  const ask = usePrompt();

  /** The form as it would be had nothing been picked. */
  function unpicked(): { values: FormValues; isOwn(field: FilledField): boolean } {
    const current = form.getValues();
    const initial = form.formState.defaultValues as FormValues;
    const isSeparated = form.isTouched("purchaseId");
    const values = { ...current, purchaseId: isSeparated ? newId() : initial.purchaseId };
    for (const field of FILLED_FIELDS) if (!form.isTouched(field)) values[field] = initial[field];
    if (values.price === "" && !form.isTouched("tax")) values.tax = store.get(usualTaxAtom)(values);
    return {
      values,
      isOwn: (field) => values[field] !== "" && (isStoredRow || form.isTouched(field)),
    };
  }

  function pick({ row, leftover }: Suggestion): void {
    const book = store.get(purchaseBookAtom);
    const { values, isOwn } = unpicked();
    const { price, bought, unit } = readForm(values, book);
    const offer = valuesOf(row, book.roster.find(({ id }) => id === row.buyerId)?.name ?? "");
    if (leftover) offer.used = leftover.quantity > 0 ? formatQuantity(leftover.quantity) : "";

    const isSameSize =
      (!isOwn("bought") || (bought.ok && bought.value === row.purchasedQty)) &&
      (unit === "" || unit === row.unit);
    const isSamePurchase =
      isSameSize &&
      (!isOwn("price") || (price.ok && isSamePrice(price.value, row))) &&
      (!isOwn("buyer") || findByName(book.roster, values.buyer)?.id === row.buyerId);

    const named = { ...values, name: row.name, unit };
    const priced = { price: offer.price, tax: offer.tax };
    const sized = { bought: isOwn("bought") ? values.bought : offer.bought, unit: row.unit };
    const used = isOwn("used") ? {} : { used: offer.used };
    const fill = (picked: FormValues): void => {
      form.focus("used");
      form.fill(picked);
    };
    const join = (): void =>
      fill({
        ...named,
        ...priced,
        ...sized,
        ...used,
        bought: offer.bought,
        percentOff: null,
        buyer: offer.buyer,
        purchaseId: purchaseIdOf(row),
      });

    if (!leftover)
      fill({ ...named, ...(!isOwn("price") && priced), ...(isSameSize && { ...sized, ...used }) });
    else if (isSamePurchase) join();
    else {
      form.fill(named);
      ask({
        title: t`Use the earlier purchase?`,
        message: t`Its price, amount or buyer differs from what you typed, and would take its place.`,
        dismissLabel: t`Keep what I typed`,
        answers: [{ label: t`Use that purchase`, onPress: join }],
      });
    }
  }

  function followName(name: string): void {
    const purchaseId = form.getValues("purchaseId");
    const [picked] =
      isStoredRow || purchaseId === ""
        ? []
        : store.get(purchaseBookAtom).rowsOfPurchase(purchaseId);
    if (!picked) return;
    const [typed, before] = [foldFoodName(name), foldFoodName(picked.name)];
    if (typed === "" || !(typed.includes(before) || before.includes(typed)))
      form.fill(unpicked().values);
  }

  return { pick, followName };
}
