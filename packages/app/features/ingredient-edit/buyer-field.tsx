import { t } from "@lingui/core/macro";
import { rosterAtom } from "@splitter/app/atoms/participants";
import { FormTextField } from "@splitter/app/forms/form-text-field";
import { findByName, formatYen } from "@splitter/core";
import { Caption, SelectControl } from "@splitter/ui";
import { useAtomValue, useStore } from "jotai";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Platform } from "react-native";
import { useIngredientForm, useReading } from "./use-ingredient-form";
import { usualTaxAtom } from "./usual-tax";

/** One box: its arrow picks from the roster, and its text takes any name. */
export function BuyerField(): ReactNode {
  const store = useStore();
  const form = useIngredientForm();
  const roster = useAtomValue(rosterAtom);
  const known = findByName(roster, useWatch({ control: form.control, name: "buyer" }));

  function followBuyer(): void {
    const values = form.getValues();
    const isTaxOpen = values.price.trim() === "" && !form.isTouched("tax");
    form.fill(isTaxOpen ? { tax: store.get(usualTaxAtom)(values) } : {});
  }

  function choose(id: string): void {
    const name = roster.find((participant) => participant.id === id)?.name ?? "";
    form.setValue("buyer", name, { shouldDirty: true, shouldTouch: true });
    followBuyer();
    // On iOS the wheel is still turning, and its sheet covers the fields.
    if (Platform.OS === "ios") return;
    if (name === "") form.focus("buyer");
    else if (form.getValues("name") === "") form.focus("name");
  }

  return (
    <FormTextField
      {...form.wire("buyer", "name")}
      placeholder={t`Type a name`}
      autoCapitalize="words"
      selectsText
      onTyped={followBuyer}
      note={<BuyerNote isKnown={known !== undefined} />}
      trailing={
        roster.length > 0 && (
          <SelectControl
            arrowOnly
            label={t`Choose the buyer`}
            choices={[
              { value: "", label: t`Someone new…` },
              ...roster.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={known?.id ?? ""}
            onChange={choose}
          />
        )
      }
    />
  );
}

/** The buyer's purchases of the day, this one included, to check against the paper. */
function BuyerNote({ isKnown }: { isKnown: boolean }): ReactNode {
  const totalYen = useReading(({ buyer, price, receipt, isFromOtherDay }) =>
    buyer.ok
      ? receipt.reduce(
          (sum, row) => sum + row.priceYen,
          price.ok && !isFromOtherDay ? price.value.priceYen : 0,
        )
      : undefined,
  );
  if (totalYen === undefined) return null;
  const total = formatYen(totalYen);
  return (
    <Caption tabular>{isKnown ? t`Their total for the day: ${total}` : t`New person`}</Caption>
  );
}
