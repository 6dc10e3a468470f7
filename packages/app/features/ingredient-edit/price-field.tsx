import { t } from "@lingui/core/macro";
import { FormTextField } from "@splitter/app/forms/form-text-field";
import { formatYen, TAX_PERCENTS } from "@splitter/core";
import { Button, Chips, Text, WrapRow } from "@splitter/ui";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import type { TaxChoice } from "./form-values";
import { useIngredientForm, useReading } from "./use-ingredient-form";

export function PriceField({ onFocus }: { onFocus: () => void }): ReactNode {
  const form = useIngredientForm();
  const { control } = form;
  const tax = useWatch({ control, name: "tax" });
  const hasDiscount = useWatch({ control, name: "percentOff", compute: (text) => text !== null });
  return (
    <View className="gap-2">
      <WrapRow>
        <FormTextField
          {...form.wire("price", "bought")}
          numeric
          prefix="¥"
          note={<FinalPrice />}
          className="shrink grow basis-[10rem]"
          onFocus={onFocus}
        />
        {hasDiscount && (
          <FormTextField
            {...form.wire("percentOff", "bought")}
            numeric
            autoFocus
            suffix="%"
            className="max-w-full basis-[6rem]"
            onFocus={onFocus}
            onTyped={() => form.fill({})}
          />
        )}
      </WrapRow>
      <WrapRow>
        <Chips<TaxChoice>
          label={t`Tax`}
          choices={[
            { value: 0, label: t`Tax included` },
            ...TAX_PERCENTS.map((value) => ({ value, label: `+${value}%` })),
          ]}
          selected={tax}
          onSelect={(choice) => {
            form.setValue("tax", choice, { shouldTouch: true });
            form.fill({ tax: choice });
          }}
        />
        <Button
          label={t`% off`}
          variant="ghost"
          compact
          aria-expanded={hasDiscount}
          onPress={() => form.fill({ percentOff: hasDiscount ? null : "" })}
        />
      </WrapRow>
    </View>
  );
}

/** Shown unless the field already says it in plain digits. */
function FinalPrice(): ReactNode {
  const yen = useReading(({ price }, values) =>
    price.ok && String(price.value.priceYen) !== values.price.trim()
      ? price.value.priceYen
      : undefined,
  );
  return (
    yen !== undefined && (
      <Text size="sm" strong tabular className="mr-auto">{`= ${formatYen(yen)}`}</Text>
    )
  );
}
