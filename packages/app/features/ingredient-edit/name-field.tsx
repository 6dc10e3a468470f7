import { nameOfAtom } from "@splitter/app/atoms/participants";
import { FormTextField } from "@splitter/app/components/form-text-field";
import { formatQuantity, formatYen, withUnit } from "@splitter/core";
import { Caption, FieldGroup, FigureRow, PressableCard, Text } from "@splitter/ui";
import { useAtomValue } from "jotai";
import { type ReactNode, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import type { EarlierPurchases, Suggestion } from "./earlier-purchases";
import type { FormValues } from "./form-values";
import type { IngredientForm } from "./use-ingredient-form";

type NameFieldProps = {
  form: IngredientForm;
  earlier: EarlierPurchases;
  isSuggesting: boolean;
  onSuggestingChange: (isSuggesting: boolean) => void;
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

export function NameField({
  form,
  earlier,
  isSuggesting,
  onSuggestingChange,
}: NameFieldProps): ReactNode {
  const pick = (suggestion: Suggestion): void => {
    onSuggestingChange(false);
    form.focus("used");
    form.fill(valuesFrom(suggestion));
  };
  return (
    <FieldGroup>
      <FormTextField
        {...form.wire("name")}
        label="Ingredient"
        autoFocus
        onTyped={() => onSuggestingChange(true)}
      />
      {isSuggesting && <Suggestions form={form} earlier={earlier} onPick={pick} />}
    </FieldGroup>
  );
}

type SuggestionsProps = Pick<NameFieldProps, "form" | "earlier"> & {
  onPick: (suggestion: Suggestion) => void;
};

function Suggestions({ form, earlier, onPick }: SuggestionsProps): ReactNode {
  const nameOf = useAtomValue(nameOfAtom);
  const typed = useWatch({ control: form.control, name: "name" });
  const suggestions = useMemo(() => earlier.suggest(typed), [earlier, typed]);
  if (suggestions.length === 0) return null;

  const describe = ({ row, shared }: Suggestion): string => {
    if (!shared) return `Last time: ${withUnit(row.purchasedQty, row.unit)}`;
    const left = shared.left > 0 ? withUnit(shared.left, row.unit) : "None";
    return `${left} left from ${shared.dishName} · ${nameOf(row.buyerId)}`;
  };
  return (
    <View role="group" aria-label="Suggestions" className="gap-1">
      {suggestions.map((suggestion) => (
        <PressableCard
          key={suggestion.row.id}
          className="px-3 py-1"
          onPress={() => onPick(suggestion)}
        >
          <FigureRow figure={formatYen(suggestion.row.priceYen)} size="sm" color="subtle">
            <Text numberOfLines={1}>{suggestion.row.name}</Text>
            <Caption numberOfLines={1} color={suggestion.shared ? "primary" : "subtle"}>
              {describe(suggestion)}
            </Caption>
          </FigureRow>
        </PressableCard>
      ))}
    </View>
  );
}
