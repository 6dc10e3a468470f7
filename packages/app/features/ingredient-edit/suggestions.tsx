import { t } from "@lingui/core/macro";
import { nameOfAtom } from "@splitter/app/atoms/participants";
import { formatUsage, joinFacts, withUnit } from "@splitter/app/wording/formats";
import { formatYen } from "@splitter/core";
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

function SuggestionCard({ suggestion, onPick }: OnPick & { suggestion: Suggestion }): ReactNode {
  const { row, leftover } = suggestion;
  const buyer = useAtomValue(nameOfAtom)(row.buyerId);
  const dishNames = useDishNames()(leftover?.purchase ?? []);

  const amount = withUnit(leftover?.quantity ?? row.purchasedQty, row.unit);
  const usage = row.usedQty < row.purchasedQty ? formatUsage(row) : amount;
  const hasSome = leftover !== undefined && leftover.quantity > 0;
  const source = hasSome ? t`${amount} left from ${dishNames}` : t`None left from ${dishNames}`;
  return (
    <OptionCard
      title={row.name}
      figure={formatYen(row.priceYen)}
      detail={leftover ? joinFacts(source, buyer) : t`Last time: ${usage}`}
      isStressed={hasSome}
      onPress={() => onPick(suggestion)}
    />
  );
}
