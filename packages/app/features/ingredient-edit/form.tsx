import { ingredientsAtom } from "@splitter/app/atoms/ingredients";
import { FormTextField } from "@splitter/app/forms/form-text-field";
import { links } from "@splitter/app/navigation/links";
import type { Ingredient } from "@splitter/core";
import { FormScroll, Page, WrapRow } from "@splitter/ui";
import { router } from "expo-router";
import { atom, useAtomValue, useStore } from "jotai";
import { type ReactNode, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { ScrollView, View } from "react-native";
import { AmountFields } from "./amount-fields";
import { BuyerFields } from "./buyer-fields";
import { CostPreview } from "./cost-preview";
import { DishPicker } from "./dish-picker";
import { earlierPurchasesAtom } from "./earlier-purchases";
import { DeleteButton, SaveButton } from "./form-buttons";
import { FormGuard, type FormGuardHandle } from "./form-guard";
import { blankValues, valuesOf } from "./form-values";
import { NameField } from "./name-field";
import { PriceField } from "./price-field";
import { useIngredientForm } from "./use-ingredient-form";
import { useSaveRow } from "./use-save-row";

export function IngredientEditor({ dishId, row }: { dishId: string; row?: Ingredient }): ReactNode {
  const store = useStore();
  const [initialValues] = useState(() =>
    row ? valuesOf(row) : blankValues(dishId, store.get(ingredientsAtom).at(-1)?.buyerId ?? ""),
  );
  const form = useIngredientForm(initialValues);
  const guard = useRef<FormGuardHandle>(null);
  const close = (): void => guard.current?.finish(links.dish(dishId));
  const { save, saveAndAddAnother, justAdded } = useSaveRow(form, row, close);

  const chosenDishId = useWatch({ control: form.control, name: "dishId" });
  const earlier = useAtomValue(earlierPurchasesAtom(chosenDishId, row?.id));
  const [suggestingAtom] = useState(() => atom(false));
  const stopSuggesting = (): void => store.set(suggestingAtom, false);

  return (
    <Page
      title={row ? "Edit ingredient" : "New ingredient"}
      onBack={() => router.dismissTo(links.dish(dishId))}
    >
      <FormGuard ref={guard} control={form.control} />
      <FormScroll
        footer={
          <>
            {/* Capped, so that at a large text size it leaves room for the fields and buttons. */}
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              className="max-h-28 grow-0"
            >
              <CostPreview form={form} earlier={earlier} justAdded={justAdded} />
            </ScrollView>
            <WrapRow>
              {row && <DeleteButton row={row} onDeleted={close} />}
              <SaveButton
                control={form.control}
                label="Save"
                isPrimary={row !== undefined}
                onPress={save}
              />
              {!row && (
                <SaveButton
                  control={form.control}
                  label="Save and add another"
                  isPrimary
                  onPress={saveAndAddAnother}
                />
              )}
            </WrapRow>
          </>
        }
      >
        <NameField form={form} earlier={earlier} suggestingAtom={suggestingAtom} />
        <PriceField form={form} onFocus={stopSuggesting} />
        <AmountFields form={form} onFocus={stopSuggesting} />
        <View className="gap-2">
          <FormTextField
            {...form.wire("unit")}
            label="Unit"
            placeholder="Optional: pcs, g, ml"
            autoCapitalize="none"
          />
        </View>
        <BuyerFields form={form} onDone={save} />
        {row && <DishPicker control={form.control} />}
      </FormScroll>
    </Page>
  );
}
