import { nameOfAtom } from "@splitter/app/atoms/participants";
import { FormTextField } from "@splitter/app/components/form-text-field";
import { formatQuantity, formatYen, withUnit } from "@splitter/core";
import { Caption, FieldGroup, FigureRow, PressableCard, Text } from "@splitter/ui";
import { type PrimitiveAtom, useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactNode, useDeferredValue } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import type { EarlierPurchases, Suggestion } from "./earlier-purchases";
import type { FormValues } from "./form-values";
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
    <FieldGroup>
      <FormTextField
        {...form.wire("name")}
        label="Ingredient"
        autoFocus
        onTyped={() => setIsSuggesting(true)}
      />
      <Suggestions form={form} earlier={earlier} suggestingAtom={suggestingAtom} onPick={pick} />
    </FieldGroup>
  );
}

type OnPick = { onPick: (suggestion: Suggestion) => void };

function Suggestions({
  form,
  earlier,
  suggestingAtom,
  onPick,
}: NameFieldProps & OnPick): ReactNode {
  const typed = useWatch({ control: form.control, name: "name" });
  const isSuggesting = useAtomValue(suggestingAtom);
  // The letter is drawn first, and its suggestions in the frame after.
  const search = useDeferredValue(isSuggesting ? typed : "");
  return isSuggesting && <SuggestionCards earlier={earlier} search={search} onPick={onPick} />;
}

type SuggestionCardsProps = OnPick & { earlier: EarlierPurchases; search: string };

const SuggestionCards = memo(function SuggestionCards({
  earlier,
  search,
  onPick,
}: SuggestionCardsProps): ReactNode {
  const nameOf = useAtomValue(nameOfAtom);
  const suggestions = earlier.suggest(search);
  if (suggestions.length === 0) return null;

  const describe = ({ row, shared }: Suggestion): string => {
    if (!shared) return `Last time: ${withUnit(row.purchasedQty, row.unit)}`;
    const left = shared.left > 0 ? withUnit(shared.left, row.unit) : "None";
    return `${left} left from ${shared.dishName} · ${nameOf(row.buyerId)}`;
  };
  return (
    <View role="group" aria-label="Suggestions" className="gap-1">
      {suggestions.map((suggestion, place) => (
        <PressableCard
          // By place, so that a keystroke rewrites the cards instead of replacing them.
          key={place}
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
});
