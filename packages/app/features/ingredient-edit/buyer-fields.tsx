import { FormTextField } from "@splitter/app/forms/form-text-field";
import { Select, WrapRow } from "@splitter/ui";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { findBuyer, isBuyerTyped } from "./form-values";
import type { IngredientForm } from "./use-ingredient-form";

export function BuyerFields({
  form,
  onDone,
}: {
  form: IngredientForm;
  onDone: () => void;
}): ReactNode {
  const { control, surroundings } = form;
  const { roster } = surroundings;
  const { field, fieldState } = useController({ control, name: "buyerId" });
  const values = { buyerId: field.value, newBuyer: useWatch({ control, name: "newBuyer" }) };
  const isTyped = isBuyerTyped(values);
  const buyer = findBuyer(values, roster);

  const choices = [
    { value: "", label: isTyped ? "New person" : "Choose…" },
    ...roster.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <View className="gap-2">
      <WrapRow>
        {roster.length > 0 && (
          <Select
            label="Buyer"
            choices={choices}
            value={buyer?.id ?? ""}
            error={fieldState.error?.message}
            className="shrink grow basis-32"
            // Android's picker also reports a selection that the app made.
            onChange={(buyerId) =>
              buyerId !== (buyer?.id ?? "") && form.fill({ buyerId, newBuyer: "" })
            }
          />
        )}
        <FormTextField
          {...form.wire("newBuyer")}
          label={roster.length > 0 ? "Or type a name" : "Buyer"}
          autoCapitalize="words"
          enterKeyHint="done"
          className="shrink grow basis-32"
          onSubmitEditing={onDone}
          onTyped={() => form.fill({})}
        />
      </WrapRow>
    </View>
  );
}
