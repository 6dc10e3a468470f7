import { FormTextField } from "@splitter/app/forms/form-text-field";
import { formatQuantity } from "@splitter/core";
import { type PrimitiveAtom, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { EarlierPurchases, Suggestion } from "./earlier-purchases";
import type { FormValues } from "./form-values";
import { Suggestions } from "./suggestions";
import type { IngredientForm } from "./use-ingredient-form";

type NameFieldProps = {
  form: IngredientForm;
  earlier: EarlierPurchases;
  /** On from a keystroke here until a later field takes over. */
  suggestingAtom: PrimitiveAtom<boolean>;
};

function valuesFrom({ row, shared }: Suggestion): Partial<FormValues> {
  return {
    name: row.name,
    price: String(row.priceYen),
    priceIsStored: true,
    taxChoice: null,
    bought: formatQuantity(row.purchasedQty),
    unit: row.unit,
    ...(shared && { buyerId: row.buyerId, newBuyer: "" }),
    ...(shared && shared.left > 0 && { used: formatQuantity(shared.left), portion: null }),
  };
}

export function NameField({ form, earlier, suggestingAtom }: NameFieldProps): ReactNode {
  const setIsSuggesting = useSetAtom(suggestingAtom);
  const pick = (suggestion: Suggestion): void => {
    setIsSuggesting(false);
    form.focus("used");
    form.fill(valuesFrom(suggestion));
  };
  return (
    <View className="gap-2">
      <FormTextField
        {...form.wire("name")}
        label="Ingredient"
        autoFocus
        onTyped={() => setIsSuggesting(true)}
      />
      <Suggestions
        control={form.control}
        earlier={earlier}
        suggestingAtom={suggestingAtom}
        onPick={pick}
      />
    </View>
  );
}
