import { t } from "@lingui/core/macro";
import { dishNameOfAtom } from "@splitter/app/atoms/dishes";
import { ingredientsAtom, purchaseBookAtom } from "@splitter/app/atoms/ingredients";
import { nameOfAtom } from "@splitter/app/atoms/participants";
import {
  describeLeftover,
  describePrice,
  formatAmount,
  formatUsage,
  listDishesOf,
} from "@splitter/app/wording/amounts";
import { joinWithDots } from "@splitter/app/wording/formats";
import { createSuggester, formatYen, type Ingredient, type Suggestion } from "@splitter/core";
import { OptionCard } from "@splitter/ui";
import { atom, useAtomValue, useStore } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useEditor, useFormPart } from "./editor";
import { RowTextField } from "./row-text-field";

const suggesterAtom = atom((get) => createSuggester(get(ingredientsAtom), get(purchaseBookAtom)));

export function NameField(): ReactNode {
  const isSuggesting = useAtomValue(useEditor().isSuggestingAtom);
  const hasBuyer = useFormPart(({ buyer }) => buyer !== "");
  return (
    <View className="gap-2">
      <RowTextField field="name" next="price" autoFocus={hasBuyer} />
      {isSuggesting && <Suggestions />}
    </View>
  );
}

function Suggestions(): ReactNode {
  const typed = useFormPart(({ name, dishId, rowId }) => ({ name, dishId, rowId }));
  const suggestions = useAtomValue(suggesterAtom)(typed);
  if (suggestions.length === 0) return null;
  return (
    <View role="group" aria-label={t`Suggestions`} className="gap-1">
      {suggestions.map((suggestion, place) => (
        // By place, so that a keystroke rewrites the cards instead of replacing them.
        <SuggestionCard key={place} {...suggestion} />
      ))}
    </View>
  );
}

function describeLastUse(row: Ingredient): string {
  const isAllUsed = row.usedQty === row.purchasedQty;
  if (isAllUsed && row.unit === "") return t`All used last time`;
  const usage = isAllUsed ? formatAmount(row.usedQty, row.unit) : formatUsage(row);
  return t`Last time: ${usage}`;
}

function SuggestionCard({ row, leftover }: Suggestion): ReactNode {
  const store = useStore();
  const editor = useEditor();
  const buyer = useAtomValue(nameOfAtom)(row.buyerId);
  const dishNames = listDishesOf(leftover?.purchase ?? [], useAtomValue(dishNameOfAtom));

  function pick(): void {
    store.set(editor.isSuggestingAtom, false);
    editor.send({ kind: leftover ? "pick-leftover" : "pick-suggestion", row });
    editor.focus(leftover || store.get(editor.formAtom).price !== "" ? "used" : "price");
  }

  const hasSome = leftover !== undefined && leftover.quantity > 0;
  return (
    <OptionCard
      title={row.name}
      figure={formatYen(row.priceYen)}
      detail={
        leftover
          ? joinWithDots(describeLeftover(leftover.quantity, row.unit, dishNames), buyer)
          : joinWithDots(describeLastUse(row), describePrice(row))
      }
      isStressed={hasSome}
      onPress={pick}
    />
  );
}
