import { deleteIngredientAtom, ingredientsAtom } from "@splitter/app/atoms/ingredients";
import { FormTextField } from "@splitter/app/components/form-text-field";
import { useConfirmDelete } from "@splitter/app/components/use-confirm-delete";
import { links } from "@splitter/app/navigation/links";
import { useLeaveGuard } from "@splitter/app/navigation/use-leave-guard";
import type { Ingredient } from "@splitter/core";
import { Button, FieldGroup, FormScroll, Page, PageFooter, TrashIcon, WrapRow } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue, useStore } from "jotai";
import { type ReactNode, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { AmountFields } from "./amount-fields";
import { BuyerFields } from "./buyer-fields";
import { CostPreview } from "./cost-preview";
import { DishPicker } from "./dish-picker";
import { earlierPurchasesAtom } from "./earlier-purchases";
import { blankValues, valuesOf } from "./form-values";
import { NameField } from "./name-field";
import { PriceField } from "./price-field";
import { useIngredientForm } from "./use-ingredient-form";
import { useSaveRow } from "./use-save-row";

export function IngredientEditor({ dishId, row }: { dishId: string; row?: Ingredient }): ReactNode {
  const store = useStore();
  const confirmDelete = useConfirmDelete();
  const [initialValues] = useState(() =>
    row ? valuesOf(row) : blankValues(dishId, store.get(ingredientsAtom).at(-1)?.buyerId ?? ""),
  );
  const form = useIngredientForm(initialValues);
  const { isDirty, errors } = form.formState;
  const finish = useLeaveGuard(isDirty);
  const close = (): void => finish(links.dish(dishId));
  const { save, saveAndAddAnother, justAdded } = useSaveRow(form, row, close);

  const chosenDishId = useWatch({ control: form.control, name: "dishId" });
  const earlier = useAtomValue(
    useMemo(() => earlierPurchasesAtom(chosenDishId, row?.id), [chosenDishId, row]),
  );
  const [isSuggesting, setIsSuggesting] = useState(false);
  const stopSuggesting = (): void => setIsSuggesting(false);
  const showsError = Object.keys(errors).length > 0;

  return (
    <Page
      title={row ? "Edit ingredient" : "New ingredient"}
      onBack={() => router.dismissTo(links.dish(dishId))}
    >
      <FormScroll>
        <NameField
          form={form}
          earlier={earlier}
          isSuggesting={isSuggesting}
          onSuggestingChange={setIsSuggesting}
        />
        <PriceField form={form} onFocus={stopSuggesting} />
        <AmountFields form={form} onFocus={stopSuggesting} />
        <FieldGroup>
          <FormTextField
            {...form.wire("unit")}
            label="Unit"
            placeholder="Optional: pcs, g, ml"
            autoCapitalize="none"
          />
        </FieldGroup>
        <BuyerFields form={form} onDone={save} />
        {row && <DishPicker control={form.control} />}
      </FormScroll>
      <PageFooter>
        <CostPreview form={form} earlier={earlier} justAdded={justAdded} />
        <WrapRow>
          {row && (
            <Button
              label="Delete"
              icon={TrashIcon}
              variant="outline"
              color="destructive"
              onPress={() =>
                confirmDelete({
                  name: `“${row.name}”`,
                  consequence: "It will no longer count towards this dish.",
                  remove: () => store.set(deleteIngredientAtom, row.id),
                  onDeleted: close,
                })
              }
            />
          )}
          <Button
            label="Save"
            variant={row ? "solid" : "outline"}
            disabled={showsError}
            className="grow"
            onPress={save}
          />
          {!row && (
            <Button
              label="Save and add another"
              disabled={showsError}
              className="grow"
              onPress={saveAndAddAnother}
            />
          )}
        </WrapRow>
      </PageFooter>
    </Page>
  );
}
