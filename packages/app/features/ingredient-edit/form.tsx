import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "@lingui/core/macro";
import { ERROR_DELAY_MS } from "@splitter/app/forms/form-text-field";
import { links } from "@splitter/app/navigation/links";
import type { Dish, Ingredient } from "@splitter/core";
import { FooterNote, FormScroll, Page, WrapRow } from "@splitter/ui";
import { router } from "expo-router";
import { atom, useStore } from "jotai";
import { type ReactNode, useRef, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { AmountFields } from "./amount-fields";
import { BuyerField } from "./buyer-field";
import { CostPreview } from "./cost-preview";
import { DishPicker } from "./dish-picker";
import { DeleteButton, SaveButton } from "./form-buttons";
import { FormGuard, type FormGuardHandle } from "./form-guard";
import { ingredientFormSchema } from "./form-schema";
import type { FormValues } from "./form-values";
import { NameField } from "./name-field";
import { PriceField } from "./price-field";
import { purchaseBookAtom } from "./purchase-book";
import { readForm } from "./read-form";
import { SharedPurchase } from "./shared-purchase";
import { InputsContext } from "./use-ingredient-form";
import { useSaveRow } from "./use-save-row";

type Subject = { dish: Dish; row?: Ingredient };

export function IngredientEditor({
  initialValues,
  ...subject
}: Subject & { initialValues: FormValues }): ReactNode {
  const store = useStore();
  const [inputs] = useState(() => new Map());
  const form = useForm({
    resolver: zodResolver(
      ingredientFormSchema((values) => readForm(values, store.get(purchaseBookAtom))),
    ),
    defaultValues: initialValues,
    mode: "onChange",
    delayError: ERROR_DELAY_MS,
    shouldFocusError: false,
  });
  return (
    <FormProvider {...form}>
      <InputsContext value={inputs}>
        <IngredientPage {...subject} />
      </InputsContext>
    </FormProvider>
  );
}

function IngredientPage({ dish, row }: Subject): ReactNode {
  const store = useStore();
  const guard = useRef<FormGuardHandle>(null);
  const close = (): void => guard.current?.finish(links.dish(dish.id));
  const { save, saveAndAddAnother, justAdded } = useSaveRow(row, close);
  const [suggestingAtom] = useState(() => atom(false));
  const stopSuggesting = (): void => store.set(suggestingAtom, false);

  return (
    <Page
      title={row ? t`Edit ingredient` : t`New ingredient`}
      subtitle={dish.name}
      onBack={() => router.dismissTo(links.dish(dish.id))}
    >
      <FormGuard ref={guard} />
      <FormScroll
        footer={
          <>
            <FooterNote testID="cost-preview">
              <CostPreview justAdded={justAdded} />
            </FooterNote>
            <WrapRow>
              {row && <DeleteButton row={row} onDeleted={close} />}
              <SaveButton label={t`Save`} variant={row ? "solid" : "outline"} onPress={save} />
              {!row && <SaveButton label={t`Save and add another`} onPress={saveAndAddAnother} />}
            </WrapRow>
          </>
        }
      >
        <BuyerField />
        <NameField isStoredRow={row !== undefined} suggestingAtom={suggestingAtom} />
        <PriceField onFocus={stopSuggesting} />
        <AmountFields onFocus={stopSuggesting} onDone={save} />
        <SharedPurchase isStoredRow={row !== undefined} />
        {row && <DishPicker />}
      </FormScroll>
    </Page>
  );
}
