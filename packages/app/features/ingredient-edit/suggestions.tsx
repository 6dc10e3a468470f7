import { nameOfAtom } from "@splitter/app/atoms/participants";
import { formatYen, withUnit } from "@splitter/core";
import { OptionCard } from "@splitter/ui";
import { type Atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import type { EarlierPurchases, Suggestion } from "./earlier-purchases";
import type { IngredientForm } from "./use-ingredient-form";

type OnPick = { onPick: (suggestion: Suggestion) => void };

type SuggestionsProps = OnPick &
  Pick<IngredientForm, "control"> & { earlier: EarlierPurchases; suggestingAtom: Atom<boolean> };

export function Suggestions({
  control,
  earlier,
  suggestingAtom,
  onPick,
}: SuggestionsProps): ReactNode {
  const nameOf = useAtomValue(nameOfAtom);
  const typed = useWatch({ control, name: "name" });
  const suggestions = useAtomValue(suggestingAtom) ? earlier.suggest(typed) : [];
  if (suggestions.length === 0) return null;
  return (
    <View role="group" aria-label="Suggestions" className="gap-1">
      {suggestions.map((suggestion, place) => (
        // By place, so that a keystroke rewrites the cards instead of replacing them.
        <SuggestionCard key={place} {...suggestion} nameOf={nameOf} onPick={onPick} />
      ))}
    </View>
  );
}

type SuggestionCardProps = Suggestion & OnPick & { nameOf: (participantId: string) => string };

function SuggestionCard({ row, shared, nameOf, onPick }: SuggestionCardProps): ReactNode {
  const left = shared && shared.left > 0 ? withUnit(shared.left, row.unit) : "None";
  return (
    <OptionCard
      title={row.name}
      figure={formatYen(row.priceYen)}
      detail={
        shared
          ? `${left} left from ${shared.dishName} · ${nameOf(row.buyerId)}`
          : `Last time: ${withUnit(row.purchasedQty, row.unit)}`
      }
      isStressed={shared !== undefined}
      onPress={() => onPick({ row, shared })}
    />
  );
}
