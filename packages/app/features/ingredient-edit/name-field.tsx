import { FormTextField } from "@splitter/app/forms/form-text-field";
import { type PrimitiveAtom, useAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Suggestions } from "./suggestions";
import { useIngredientForm } from "./use-ingredient-form";
import { usePickSuggestion } from "./use-pick-suggestion";

type NameFieldProps = {
  isStoredRow: boolean;
  /** On from a keystroke here until a later field takes over. */
  suggestingAtom: PrimitiveAtom<boolean>;
};

export function NameField({ isStoredRow, suggestingAtom }: NameFieldProps): ReactNode {
  const form = useIngredientForm();
  const [isSuggesting, setIsSuggesting] = useAtom(suggestingAtom);
  const { pick, followName } = usePickSuggestion(isStoredRow);
  return (
    <View className="gap-2">
      <FormTextField
        {...form.wire("name", "price")}
        autoFocus
        onTyped={(name) => {
          setIsSuggesting(true);
          followName(name);
        }}
      />
      {isSuggesting && (
        <Suggestions
          onPick={(suggestion) => {
            setIsSuggesting(false);
            pick(suggestion);
          }}
        />
      )}
    </View>
  );
}
