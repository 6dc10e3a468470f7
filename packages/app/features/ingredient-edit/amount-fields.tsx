import { FormTextField } from "@splitter/app/forms/form-text-field";
import { portionOf } from "@splitter/core";
import { Chips, type Choice, WrapRow } from "@splitter/ui";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { type IngredientForm, useReading } from "./use-ingredient-form";

const PORTIONS: Choice<number>[] = [
  { label: "All", value: 1 },
  { label: "¾", value: 3 / 4 },
  { label: "½", value: 1 / 2 },
  { label: "⅓", value: 1 / 3 },
  { label: "¼", value: 1 / 4 },
];

export function AmountFields({
  form,
  onFocus,
}: {
  form: IngredientForm;
  onFocus: () => void;
}): ReactNode {
  const unit = useWatch({ control: form.control, name: "unit" }).trim();
  const shared = { numeric: true, suffix: unit, onFocus, className: "shrink grow basis-32" };
  return (
    <View className="gap-2">
      <WrapRow>
        <FormTextField
          {...form.wire("bought")}
          {...shared}
          label="Amount bought"
          placeholder="1"
          onTyped={() => form.fill({})}
        />
        <FormTextField
          {...form.wire("used")}
          {...shared}
          label="Amount used"
          placeholder="All"
          onTyped={() => form.setValue("portion", null)}
        />
      </WrapRow>
      <PortionChips form={form} />
    </View>
  );
}

function PortionChips({ form }: { form: IngredientForm }): ReactNode {
  const { bought, used } = useReading(form).reading;
  const selected =
    bought.ok && used.ok
      ? PORTIONS.find(({ value }) => portionOf(bought.value, value) === used.value)
      : undefined;
  return (
    <Chips
      label="Part used"
      choices={PORTIONS}
      selected={selected?.value}
      onSelect={(portion) => form.fill({ portion })}
    />
  );
}
