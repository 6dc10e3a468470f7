import { FormTextField } from "@splitter/app/forms/form-text-field";
import { formatYen, hasOperator, TAX_PERCENTS, type TaxPercent } from "@splitter/core";
import { Chips, type Choice } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type IngredientForm, useReading } from "./use-ingredient-form";

const TAX_CHOICES: Choice<TaxPercent>[] = TAX_PERCENTS.map((value) => ({
  value,
  label: value === 0 ? "Tax included" : `+${value}%`,
}));

export function PriceField({
  form,
  onFocus,
}: {
  form: IngredientForm;
  onFocus: () => void;
}): ReactNode {
  const { values, reading } = useReading(form);
  const { price, tax } = reading;
  // Typing a sum or adding tax gives a price that the user has not seen yet.
  const isWorkedOut = price.ok && (tax > 0 || hasOperator(values.price));
  return (
    <View className="gap-2">
      <FormTextField
        {...form.wire("price")}
        label="Price paid"
        numeric
        prefix="¥"
        note={isWorkedOut ? `= ${formatYen(price.value)}` : undefined}
        onFocus={onFocus}
        onTyped={() => form.setValue("priceIsStored", false)}
      />
      <Chips
        label="Tax"
        choices={TAX_CHOICES}
        selected={tax}
        onSelect={(taxChoice) => form.fill({ taxChoice })}
      />
    </View>
  );
}
