import { t } from "@lingui/core/macro";
import { useDerived } from "@splitter/app/hooks/use-derived";
import { links } from "@splitter/app/navigation/links";
import { useLeaveGuard } from "@splitter/app/navigation/use-leave-guard";
import { hasChanges } from "@splitter/core";
import { FooterNote, FormScroll, Page, WrapRow } from "@splitter/ui";
import { type Href, router } from "expo-router";
import { useStore } from "jotai";
import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { BoughtFields, UsedField } from "./amount-fields";
import { BuyerField } from "./buyer-field";
import { CostPreview } from "./cost-preview";
import { DishChips, DishPicker } from "./dish-choice";
import { useEditor, useFormPart } from "./editor";
import { DeleteButton, SaveButton } from "./form-buttons";
import { NameField } from "./name-field";
import { PriceField } from "./price-field";
import { LeftoverCard, SharedPurchase } from "./shared-purchase";
import { useSaveRow } from "./use-save-row";

type Finish = (destination?: Href) => void;

/** A component of its own, so that a first keystroke does not render the whole form again. */
function LeaveGuard({ ref }: { ref: Ref<Finish> }): ReactNode {
  const { formAtom, openedAtom } = useEditor();
  const finish = useLeaveGuard(useDerived((get) => hasChanges(get(formAtom), get(openedAtom))));
  useImperativeHandle(ref, () => finish);
  return null;
}

type IngredientPageProps = { isStored: boolean; isFromReceipt: boolean };

export function IngredientPage({ isStored, isFromReceipt }: IngredientPageProps): ReactNode {
  const store = useStore();
  const { formAtom, openedAtom } = useEditor();
  const hasLeftover = useFormPart(({ leftover }) => leftover !== undefined);
  const finish = useRef<Finish>(null);
  const dishOf = (form: typeof formAtom): Href => links.dish(store.get(form).dishId);
  const closeTo = (form: typeof formAtom): void =>
    finish.current?.(isFromReceipt ? undefined : dishOf(form));
  const { save, saveAndAddAnother, justAdded } = useSaveRow(() => closeTo(formAtom));

  return (
    <Page
      title={isStored ? t`Edit ingredient` : t`New ingredient`}
      onBack={() => (isFromReceipt ? router.dismiss() : router.dismissTo(dishOf(openedAtom)))}
    >
      <LeaveGuard ref={finish} />
      <FormScroll
        footer={
          <>
            <FooterNote testID="cost-preview">
              <CostPreview justAdded={justAdded} />
            </FooterNote>
            <WrapRow>
              {isStored && <DeleteButton onDeleted={() => closeTo(openedAtom)} />}
              <SaveButton label={t`Save`} variant={isStored ? "solid" : "outline"} onPress={save} />
              {!isStored && (
                <SaveButton label={t`Save and add another`} onPress={saveAndAddAnother} />
              )}
            </WrapRow>
          </>
        }
      >
        {!isStored && <DishChips />}
        {hasLeftover ? (
          <LeftoverCard />
        ) : (
          <>
            <BuyerField opensReceipt={!isFromReceipt} />
            <NameField />
            <PriceField />
            <BoughtFields onDone={save} />
          </>
        )}
        <UsedField hasLeftover={hasLeftover} onDone={save} />
        {isStored && <SharedPurchase />}
        {isStored && <DishPicker />}
      </FormScroll>
    </Page>
  );
}
