import { t } from "@lingui/core/macro";
import { nameOfAtom } from "@splitter/app/atoms/participants";
import { formatUsage, joinFacts, withUnit } from "@splitter/app/wording/formats";
import { formatYen, type Ingredient } from "@splitter/core";
import { OptionCard } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { type Suggestion, suggestAtom } from "./suggest";
import { useDishNames } from "./use-dish-names";
import { useIngredientForm } from "./use-ingredient-form";

type OnPick = { onPick: (suggestion: Suggestion) => void };

export function Suggestions({ onPick }: OnPick): ReactNode {
  const { control } = useIngredientForm();
  const [name, dishId, rowId] = useWatch({ control, name: ["name", "dishId", "rowId"] });
  const suggestions = useAtomValue(suggestAtom)({ name, dishId, rowId });
  if (suggestions.length === 0) return null;
  return (
    <View role="group" aria-label={t`Suggestions`} className="gap-1">
      {suggestions.map((suggestion, place) => (
        // By place, so that a keystroke rewrites the cards instead of replacing them.
        <SuggestionCard key={place} suggestion={suggestion} onPick={onPick} />
      ))}
    </View>
  );
}

function describeLastUse(row: Ingredient): string {
  const isAllUsed = row.usedQty === row.purchasedQty;
  if (isAllUsed && row.unit === "") return t`All used last time`;
  const usage = isAllUsed ? withUnit(row.usedQty, row.unit) : formatUsage(row);
  return t`Last time: ${usage}`;
}

function SuggestionCard({ suggestion, onPick }: OnPick & { suggestion: Suggestion }): ReactNode {
  const { row, leftover } = suggestion;
  const buyer = useAtomValue(nameOfAtom)(row.buyerId);
  const dishNames = useDishNames()(leftover?.purchase ?? []);

  const amount = withUnit(leftover?.quantity ?? 0, row.unit);
  const hasSome = leftover !== undefined && leftover.quantity > 0;
  const source = hasSome ? t`${amount} left from ${dishNames}` : t`None left from ${dishNames}`;
  return (
    <OptionCard
      title={row.name}
      figure={formatYen(row.priceYen)}
      detail={leftover ? joinFacts(source, buyer) : describeLastUse(row)}
      isStressed={hasSome}
      onPress={() => onPick(suggestion)}
    />
  );
}
