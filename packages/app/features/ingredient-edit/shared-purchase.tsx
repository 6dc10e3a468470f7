import { t } from "@lingui/core/macro";
import { newId } from "@splitter/app/atoms/new-id";
import { Button, Icon, LinkIcon, Text } from "@splitter/ui";
import { useStore } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { purchaseBookAtom } from "./purchase-book";
import { readForm } from "./read-form";
import { useDishNames } from "./use-dish-names";
import { useIngredientForm, useReading } from "./use-ingredient-form";

/** Names the other dishes that draw on this row's purchase. */
export function SharedPurchase({ isStoredRow }: { isStoredRow: boolean }): ReactNode {
  const store = useStore();
  const form = useIngredientForm();
  const namesOf = useDishNames();
  const dishNames = useReading(({ others }) => namesOf(others));

  /** The till taxed it as a line of its own, so a copied price goes back to how it was printed. */
  function separate(): void {
    const values = form.getValues();
    const { price } = readForm(values, store.get(purchaseBookAtom));
    const isCopied = values.tax === 0 && !form.isTouched("price");
    if (isCopied && price.ok && price.value.taxPercent) {
      // Touched, or a later suggestion would put the stored, taxed price back under this tax.
      form.setValue("price", String(price.value.preTaxYen), { shouldTouch: isStoredRow });
      form.setValue("tax", price.value.taxPercent);
    }
    form.setValue("purchaseId", newId(), { shouldDirty: true, shouldTouch: true });
    form.fill({});
  }

  if (dishNames === "") return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 rounded-lg bg-tint py-2 pr-1 pl-3">
      <Icon glyph={LinkIcon} color="primary" size={16} />
      <Text size="sm" className="shrink grow basis-[9rem]">
        {t`Same purchase as in ${dishNames}. Changes apply there too.`}
      </Text>
      <Button label={t`Separate`} variant="ghost" compact className="ml-auto" onPress={separate} />
    </View>
  );
}
